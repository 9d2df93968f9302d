import { useLingui } from "@lingui/react/macro";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useProfile } from "@/session/use-profile";
import { ChipGroup } from "@/ui/chip-group";
import { Columns } from "@/ui/columns";
import { IconButton } from "@/ui/icon-button";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { Section } from "@/ui/section";
import { RowGroup } from "@/ui/row-group";
import { Text } from "@/ui/text";
import { type Entry, needsFixing } from "./checklist";
import { ChecklistSections } from "./checklist-sections";
import { DocumentSheet } from "./document-sheet";
import { checklistProgress } from "./document-words";
import { StudentEntry } from "./student-entry";
import { UploadSheet } from "./upload-sheet";
import { addingTo, replacing, type UploadTarget } from "./upload-target";
import { type Checklist, useChecklist } from "./use-checklist";

const EVERYTHING = "all";

export function DocumentsScreen(): ReactElement {
  const { t } = useLingui();
  const params = useLocalSearchParams<{ application_id?: string }>();
  const query = useChecklist(useProfile().id, params.application_id);
  const [target, setTarget] = useState<UploadTarget>();
  const [openKey, setOpenKey] = useState<string>();
  const checklist = query.data;
  const application_id = checklist?.application?.id;
  const opened = checklist?.entries.find(({ key }) => key === openKey);

  const renderEntry = (entry: Entry): ReactElement => (
    <StudentEntry
      key={entry.key}
      entry={entry}
      applications={checklist?.applications ?? []}
      onOpen={() =>
        "document" in entry ? setOpenKey(entry.key) : setTarget(addingTo(entry, application_id))
      }
      onReupload={() => setTarget(replacing(entry, entry.key))}
    />
  );

  return (
    <Screen
      wide
      title={t`Documents`}
      subtitle={checklist && checklistProgress(checklist.entries)}
      offlineText={t`Offline · we'll upload when you're back`}
      onRefresh={query.refetch}
      action={
        checklist && (
          <IconButton
            icon={IconPlus}
            label={t`Add another document`}
            onPress={() =>
              setTarget({ details: { type: "", category: "academic", application_id } })
            }
          />
        )
      }
    >
      <QueryView query={query}>
        {(loaded) => <ChecklistBody checklist={loaded} renderEntry={renderEntry} />}
      </QueryView>
      {target && <UploadSheet target={target} onClose={() => setTarget(undefined)} />}
      {checklist && opened && "document" in opened && (
        <DocumentSheet
          entry={opened}
          documents={checklist.documents}
          onClose={() => setOpenKey(undefined)}
        />
      )}
    </Screen>
  );
}

function ChecklistBody({
  checklist: { entries, applications, application },
  renderEntry,
}: {
  checklist: Checklist;
  renderEntry: (entry: Entry) => ReactElement;
}): ReactElement {
  const { t } = useLingui();
  // A new version stays where the rejected one was until it arrives, so that its progress is in sight.
  const isUrgent = (entry: Entry): boolean =>
    needsFixing(entry) || ("queued" in entry && entry.queued.payload.replaces_id !== undefined);
  const urgent = entries.filter(isUrgent);
  const sections = { entries: entries.filter((entry) => !isUrgent(entry)), renderEntry };
  const choices = applications.map(({ id, institute }) => ({ value: id, label: institute.name }));

  return (
    <>
      {(choices.length > 1 || application) && (
        <ChipGroup
          label={t`Application`}
          options={[{ value: EVERYTHING, label: t`All` }, ...choices]}
          value={application?.id ?? EVERYTHING}
          onChange={(id) =>
            router.setParams({ application_id: id === EVERYTHING ? undefined : id })
          }
        />
      )}
      <Columns
        left={
          <>
            {urgent.length > 0 && (
              <Section title={urgent.some(needsFixing) ? t`Needs you` : t`On its way`}>
                <RowGroup>{urgent.map(renderEntry)}</RowGroup>
              </Section>
            )}
            <ChecklistSections {...sections} categories={["academic", "identity"]} />
          </>
        }
        right={
          <>
            <ChecklistSections {...sections} categories={["visa"]} />
            {applications.length === 0 && (
              <Text variant="caption" color="muted">
                {t`Once you start an application, that destination's visa papers are listed here.`}
              </Text>
            )}
          </>
        }
      />
    </>
  );
}

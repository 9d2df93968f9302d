import { useLingui } from "@lingui/react/macro";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import IconUpload from "@tabler/icons-react-native/IconUpload";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useSeen } from "@/features/notices/use-seen";
import { useProfile } from "@/session/use-profile";
import { Button } from "@/ui/button";
import { ChipGroup } from "@/ui/chip-group";
import { Columns } from "@/ui/columns";
import { IconButton } from "@/ui/icon-button";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { Section } from "@/ui/section";
import { RowGroup } from "@/ui/row-group";
import { Text } from "@/ui/text";
import { type Entry, needsFixing } from "./checklist";
import { ChecklistLine } from "./checklist-line";
import { ChecklistSections } from "./checklist-sections";
import { checklistProgress } from "./document-words";
import { OwnDocumentSheet } from "./own-document-sheet";
import { UploadSheet } from "./upload-sheet";
import { addingTo, replacing, unnamed, type UploadTarget } from "./upload-target";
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
  useSeen({ kind: "document" }, checklist !== undefined);

  function renderEntry(entry: Entry): ReactElement {
    const { label } = entry;
    return (
      <ChecklistLine
        key={entry.key}
        entry={entry}
        applications={checklist?.applications ?? []}
        onOpen={() =>
          "document" in entry ? setOpenKey(entry.key) : setTarget(addingTo(entry, application_id))
        }
        remedy={
          <Button
            compact
            icon={IconUpload}
            label={t`Re-upload`}
            aria-label={t`Re-upload ${label}`}
            onPress={() => setTarget(replacing(entry))}
          />
        }
      />
    );
  }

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
            onPress={() => setTarget(unnamed(application_id))}
          />
        )
      }
    >
      <QueryView query={query}>
        {(loaded) => <ChecklistBody checklist={loaded} renderEntry={renderEntry} />}
      </QueryView>
      {checklist && target && (
        <UploadSheet checklist={checklist} target={target} onClose={() => setTarget(undefined)} />
      )}
      {checklist && opened && "document" in opened && (
        <OwnDocumentSheet
          entry={opened}
          checklist={checklist}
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
            <ChecklistSections {...sections} sections={["academic", "identity"]} />
          </>
        }
        right={
          <>
            <ChecklistSections {...sections} sections={["visa", "later", "retracted"]} />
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

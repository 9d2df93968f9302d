import { useLingui } from "@lingui/react/macro";
import { AGENDA_GROUPS, type AgendaGroup } from "@overseas/domain/applications/urgency";
import type { AgendaFilter } from "@overseas/domain/caseload/filters";
import IconCalendarCheck from "@tabler/icons-react-native/IconCalendarCheck";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { type SheetRequest, StaffSheet } from "@/features/applications/staff/staff-sheet";
import { StepActions } from "@/features/applications/staff/step-actions";
import { useMoment } from "@/features/applications/use-moment";
import { useOfferLetters } from "@/features/documents/offer-letters";
import { useSeen } from "@/features/notices/use-seen";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Heading } from "@/ui/heading";
import { LongList } from "@/ui/long-list";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { space } from "@/ui/tokens";
import { isNarrowed } from "../paged-list";
import { SavedCopyNote } from "../saved-copy-note";
import { useIsDesk } from "../use-is-desk";
import { DueFilters } from "./due-filters";
import { DueRow, DueTableRow } from "./due-row";
import { groupName } from "./due-words";
import { useAgenda } from "./use-agenda";

/** Every unfinished step of the caseload, with its action on the row. */
export function DueScreen(): ReactElement {
  const { t } = useLingui();
  const inTable = useIsDesk();
  const moment = useMoment();
  const letters = useOfferLetters();
  const [filter, setFilter] = useState<AgendaFilter>({});
  const [showsLater, setShowsLater] = useState(false);
  const [request, setRequest] = useState<SheetRequest>();
  const { query, laterQuery, items, counts, savedCounts } = useAgenda(filter, showsLater);
  useSeen({ kind: "application" }, counts !== undefined);

  const later = counts?.by_group.later ?? 0;
  const sections = AGENDA_GROUPS.flatMap((group) => {
    const rows = items.filter((item) => item.group === group);
    const heading = <GroupHeading group={group} count={counts?.by_group[group]} />;
    return rows.length > 0 ? [{ key: group, heading, rows }] : [];
  });
  const Row = inTable ? DueTableRow : DueRow;
  const filters = <DueFilters value={filter} onChange={setFilter} {...{ counts, savedCounts }} />;

  return (
    <Screen
      title={t`Due`}
      subtitle={format(parseISO(moment.today), "EEEE d MMMM")}
      action={inTable && filters}
      dense={inTable}
      scroll={false}
    >
      <LongList
        testID="agenda"
        query={showsLater && !query.hasNextPage && laterQuery.hasNextPage ? laterQuery : query}
        sections={sections}
        keyOf={({ step }) => step.id}
        renderRow={(item) => (
          <Row {...{ item, moment }} actions={<StepActions item={item} onOpen={setRequest} />} />
        )}
        header={inTable ? undefined : filters}
        empty={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon={IconCalendarCheck}
                tone="green"
                title={t`Nothing is pressing`}
                message={
                  isNarrowed(filter)
                    ? t`Under these filters, no step is due in the next 7 days, to confirm or to chase.`
                    : t`No step is due in the next 7 days, and none is left to confirm or chase.`
                }
              />
            )}
          </QueryView>
        }
        footer={
          <Stack style={styles.footer}>
            {!counts && items.length > 0 && <SavedCopyNote query={query} />}
            {later > 0 && showsLater && <QueryView query={laterQuery}>{() => null}</QueryView>}
            {later > 0 && !showsLater && (
              <Button
                compact
                variant="plain"
                label={t`Later, or with no date: ${later}`}
                onPress={() => setShowsLater(true)}
              />
            )}
          </Stack>
        }
      />
      {request && (
        <StaffSheet request={request} letters={letters} onClose={() => setRequest(undefined)} />
      )}
    </Screen>
  );
}

function GroupHeading({ group, count }: { group: AgendaGroup; count?: number }): ReactElement {
  return (
    <Stack row gap="sm" style={styles.heading}>
      <Heading>{groupName(group)}</Heading>
      <Text variant="caption" color="muted">
        {count}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "baseline", paddingBottom: 6 },
  footer: { paddingTop: space.xs },
});

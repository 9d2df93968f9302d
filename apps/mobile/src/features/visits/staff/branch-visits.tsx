import { useLingui } from "@lingui/react/macro";
import IconCalendarEvent from "@tabler/icons-react-native/IconCalendarEvent";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { type ReactElement, useState } from "react";
import { EventListView } from "@/features/branch-events/event-list-view";
import { useEventList } from "@/features/branch-events/use-event-list";
import { VISITS } from "../use-visits";
import { VisitRow } from "../visit-row";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { RowGroup } from "@/ui/row-group";
import { Section } from "@/ui/section";
import { Tag } from "@/ui/tag";
import { VisitFormSheet } from "./visit-form-sheet";
import { VisitSheet } from "./visit-sheet";

export function BranchVisits({ branchId }: { branchId?: string }): ReactElement {
  const { t } = useLingui();
  const visits = useEventList(VISITS, { branch_id: branchId });
  const [adding, setAdding] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const opened = visits.items?.find(({ id }) => id === openId);

  return (
    <Section
      title={t`Visits`}
      action={
        <Button
          compact
          variant="secondary"
          icon={IconPlus}
          label={t`New visit`}
          onPress={() => setAdding(true)}
        />
      }
    >
      <EventListView
        list={visits}
        empty={
          <EmptyState
            icon={IconCalendarEvent}
            tone="violet"
            title={t`No visits planned`}
            message={t`Publish one, and students can book its slots.`}
          />
        }
      >
        {(items) => (
          <RowGroup>
            {items.map((visit) => {
              const booked = visit.slots.filter(({ taken }) => taken).length;
              const total = visit.slots.length;
              return (
                <VisitRow
                  key={visit.id}
                  visit={visit}
                  tag={
                    <Tag
                      tone={booked > 0 ? "violet" : "neutral"}
                      label={t`${booked} of ${total} booked`}
                    />
                  }
                  onPress={() => setOpenId(visit.id)}
                />
              );
            })}
          </RowGroup>
        )}
      </EventListView>
      {adding && <VisitFormSheet onClose={() => setAdding(false)} />}
      {opened && <VisitSheet visit={opened} onClose={() => setOpenId(undefined)} />}
    </Section>
  );
}

import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { openSlots } from "@overseas/domain/visits/booking-rules";
import type { Visit } from "@overseas/domain/visits/visit";
import IconCalendarEvent from "@tabler/icons-react-native/IconCalendarEvent";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import { type ReactElement, useState } from "react";
import { BranchFilter } from "@/features/branches/branch-filter";
import { EventListView } from "@/features/branch-events/event-list-view";
import { OwnEventsSection } from "@/features/branch-events/own-events-section";
import { useEventList, useSaveUnfiltered } from "@/features/branch-events/use-event-list";
import { useSeen } from "@/features/notices/use-seen";
import { useServerNow } from "@/session/server-clock";
import { useProfile } from "@/session/use-profile";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { RowGroup } from "@/ui/row-group";
import { Screen } from "@/ui/screen";
import { Section } from "@/ui/section";
import { Tag } from "@/ui/tag";
import { BookingSheet } from "./booking-sheet";
import { SessionCard } from "./session-card";
import { slotTime } from "./slot-words";
import { useMySessions, useMyVisits, VISITS } from "./use-visits";
import { VisitRow } from "./visit-row";

interface UpcomingVisitProps {
  visit: Visit;
  now: Date;
  onOpen: () => void;
}

function UpcomingVisit({ visit, now, onOpen }: UpcomingVisitProps): ReactElement {
  const { t } = useLingui();
  const { id } = useProfile();
  const held = visit.slots.find(({ student_id }) => student_id === id);
  const free = openSlots(visit, now).length;
  if (held) {
    const time = slotTime(held);
    return (
      <VisitRow
        visit={visit}
        tag={<Tag tone="violet" icon={IconCheck} label={t`Booked for ${time}`} />}
      />
    );
  }
  if (free === 0) return <VisitRow visit={visit} tag={<Tag label={t`No slots left`} />} />;
  const label = plural(free, { one: "# slot free", other: "# slots free" });
  return <VisitRow visit={visit} tag={<Tag tone="green" label={label} />} onPress={onOpen} />;
}

export function VisitsScreen(): ReactElement {
  const { t } = useLingui();
  const now = useServerNow();
  const [branch_id, setBranch] = useState(useProfile().branch_id ?? undefined);
  const [openId, setOpenId] = useState<string>();
  const mine = useMyVisits();
  const sessions = useMySessions();
  const visits = useEventList(VISITS, { branch_id });
  useSaveUnfiltered(VISITS);
  useSeen({ kind: "visit" }, mine.isSuccess);
  const opened = visits.items?.find(({ id }) => id === openId);

  return (
    <Screen
      title={t`University visits`}
      subtitle={t`Meet a representative one-on-one`}
      back="/more"
      offlineText={t`Offline · booking needs a connection`}
      onRefresh={() => Promise.all([mine.refetch(), visits.query.refetch()])}
    >
      <OwnEventsSection
        title={t`My sessions`}
        query={mine}
        cards={sessions.map((session) => (
          <SessionCard key={session.slot.id} session={session} now={now} />
        ))}
      />
      <Section title={t`Upcoming visits`}>
        <BranchFilter value={branch_id} onChange={setBranch} />
        <EventListView
          list={visits}
          empty={
            <EmptyState
              icon={IconCalendarEvent}
              tone="violet"
              title={t`No visits planned`}
              message={t`New visits appear here as branches publish them.`}
            >
              {branch_id ? (
                <Button label={t`See all branches`} onPress={() => setBranch(undefined)} />
              ) : null}
            </EmptyState>
          }
        >
          {(items) => (
            <RowGroup>
              {items.map((visit) => (
                <UpcomingVisit
                  key={visit.id}
                  visit={visit}
                  now={now}
                  onOpen={() => setOpenId(visit.id)}
                />
              ))}
            </RowGroup>
          )}
        </EventListView>
      </Section>
      {opened && <BookingSheet visit={opened} now={now} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}

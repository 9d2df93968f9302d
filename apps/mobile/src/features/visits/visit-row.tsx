import type { Visit } from "@overseas/domain/visits/visit";
import type { ReactElement, ReactNode } from "react";
import { CancelledTag } from "@/features/branch-events/cancelled-tag";
import { Flag } from "@/ui/flag";
import { formatWeekday } from "@/ui/format-date";
import { Row } from "@/ui/row";

interface VisitRowProps {
  visit: Visit;
  /** How its slots stand, unless it is cancelled. */
  tag: ReactNode;
  onPress?: () => void;
}

export function VisitRow({ visit, tag, onPress }: VisitRowProps): ReactElement {
  return (
    <Row
      leading={<Flag destination={visit.institute.destination} />}
      title={visit.institute.name}
      subtitle={`${formatWeekday(visit.date)} · ${visit.branch_name}`}
      onPress={onPress}
    >
      {visit.status === "cancelled" ? <CancelledTag /> : tag}
    </Row>
  );
}

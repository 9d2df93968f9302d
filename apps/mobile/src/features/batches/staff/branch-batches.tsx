import { useLingui } from "@lingui/react/macro";
import IconBook from "@tabler/icons-react-native/IconBook";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { format } from "date-fns/format";
import { startOfMonth } from "date-fns/startOfMonth";
import { subMonths } from "date-fns/subMonths";
import { type ReactElement, useState } from "react";
import { batchStart, modeName } from "../batch-words";
import { BATCHES } from "../use-batches";
import { CancelledTag } from "@/features/branch-events/cancelled-tag";
import { EventListView } from "@/features/branch-events/event-list-view";
import { useEventList } from "@/features/branch-events/use-event-list";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Row } from "@/ui/row";
import { RowGroup } from "@/ui/row-group";
import { Section } from "@/ui/section";
import { Tag } from "@/ui/tag";
import { useNow } from "@/ui/use-now";
import { BatchFormSheet } from "./batch-form-sheet";
import { BatchSheet } from "./batch-sheet";

export function BranchBatches({ branchId }: { branchId?: string }): ReactElement {
  const { t } = useLingui();
  const now = useNow();
  // Batches that began lately are still running, and staff need their lists.
  const from = format(startOfMonth(subMonths(now, 2)), "yyyy-MM-dd");
  const batches = useEventList(BATCHES, { branch_id: branchId, from });
  const [adding, setAdding] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const opened = batches.items?.find(({ id }) => id === openId);

  return (
    <Section
      title={t`Batches`}
      action={
        <Button
          compact
          variant="secondary"
          icon={IconPlus}
          label={t`New batch`}
          onPress={() => setAdding(true)}
        />
      }
    >
      <EventListView
        list={batches}
        empty={
          <EmptyState
            icon={IconBook}
            title={t`No batches planned`}
            message={t`Publish one, and students can register.`}
          />
        }
      >
        {(items) => (
          <RowGroup>
            {items.map((batch) => {
              const { id, enrolled, capacity } = batch;
              return (
                <Row
                  key={id}
                  icon={IconBook}
                  title={`${batch.exam} · ${modeName(batch.mode)}`}
                  subtitle={batchStart(batch, now)}
                  onPress={() => setOpenId(id)}
                >
                  {batch.status === "cancelled" ? (
                    <CancelledTag />
                  ) : (
                    <Tag
                      tone={enrolled > 0 ? "violet" : "neutral"}
                      label={t`${enrolled} of ${capacity} registered`}
                    />
                  )}
                </Row>
              );
            })}
          </RowGroup>
        )}
      </EventListView>
      {adding && <BatchFormSheet listed={batches.items} onClose={() => setAdding(false)} />}
      {opened && <BatchSheet batch={opened} onClose={() => setOpenId(undefined)} />}
    </Section>
  );
}

import { useLingui } from "@lingui/react/macro";
import { BATCH_MODES, type BatchMode, EXAMS, examSchema } from "@overseas/domain/batches/batch";
import IconBook from "@tabler/icons-react-native/IconBook";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { BranchFilter } from "@/features/branches/branch-filter";
import { EventListView } from "@/features/branch-events/event-list-view";
import { OwnEventsSection } from "@/features/branch-events/own-events-section";
import { useEventList, useSaveUnfiltered } from "@/features/branch-events/use-event-list";
import { useSeen } from "@/features/notices/use-seen";
import { useProfile } from "@/session/use-profile";
import { Button } from "@/ui/button";
import { ChipGroup } from "@/ui/chip-group";
import { EmptyState } from "@/ui/empty-state";
import { Screen } from "@/ui/screen";
import { Section } from "@/ui/section";
import { Stack } from "@/ui/stack";
import { SelectField } from "@/ui/select-field";
import { useNow } from "@/ui/use-now";
import { useSteady } from "@/ui/use-steady";
import { WrapItem } from "@/ui/wrap-item";
import { BatchCard } from "./batch-card";
import { modeName } from "./batch-words";
import { BATCHES, useMyBatches } from "./use-batches";

export function TestPrepScreen(): ReactElement {
  const { t } = useLingui();
  const now = useNow();
  const exam = examSchema.safeParse(useLocalSearchParams().exam).data;
  const [branch_id, setBranch] = useState(useProfile().branch_id ?? undefined);
  const [mode, setMode] = useState<BatchMode>();
  const mine = useMyBatches();
  const myBatches = useSteady(mine.data) ?? [];
  const batches = useEventList(BATCHES, { branch_id, exam, mode });
  useSaveUnfiltered(BATCHES);
  useSeen({ kind: "batch" }, mine.isSuccess);

  const empty = (
    <EmptyState
      icon={IconBook}
      title={t`No open batches here`}
      message={t`Try another exam, mode or branch. New batches appear as branches publish them.`}
    >
      {branch_id ? (
        <Button label={t`See all branches`} onPress={() => setBranch(undefined)} />
      ) : null}
    </EmptyState>
  );
  return (
    <Screen
      title={t`Test prep`}
      subtitle={t`Batches for English and aptitude tests`}
      back="/more"
      offlineText={t`Offline · registering needs a connection`}
      onRefresh={() => Promise.all([mine.refetch(), batches.query.refetch()])}
    >
      <OwnEventsSection
        title={t`My batches`}
        query={mine}
        cards={myBatches.map((batch) => (
          <BatchCard key={batch.id} batch={batch} now={now} />
        ))}
      />
      <Section title={t`Upcoming batches`}>
        <ChipGroup
          label={t`Exam`}
          options={[
            { value: "all", label: t`All` },
            ...EXAMS.map((value) => ({ value, label: value })),
          ]}
          value={exam ?? "all"}
          onChange={(value) => router.setParams({ exam: value === "all" ? undefined : value })}
        />
        <Stack row wrap gap="sm">
          <WrapItem width={184}>
            <BranchFilter value={branch_id} onChange={setBranch} />
          </WrapItem>
          <WrapItem width={156}>
            <SelectField
              label={t`Mode`}
              options={[
                { value: "any", label: t`Any` },
                ...BATCH_MODES.map((value) => ({ value, label: modeName(value) })),
              ]}
              value={mode ?? "any"}
              onChange={(value) => setMode(value === "any" ? undefined : value)}
            />
          </WrapItem>
        </Stack>
        <EventListView list={batches} empty={empty}>
          {(items) => {
            // The two lists may have been saved a moment apart.
            const open = items.filter(
              ({ id, status, registered }) =>
                status === "scheduled" && !registered && !myBatches.some((own) => own.id === id),
            );
            return open.length > 0
              ? open.map((batch) => <BatchCard key={batch.id} batch={batch} now={now} />)
              : empty;
          }}
        </EventListView>
      </Section>
    </Screen>
  );
}

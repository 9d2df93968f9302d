import { useLingui } from "@lingui/react/macro";
import { destinationSchema } from "@overseas/domain/destinations/destination";
import type { Shortlist } from "@overseas/domain/shortlist/endpoints";
import IconBookmark from "@tabler/icons-react-native/IconBookmark";
import { router, useLocalSearchParams } from "expo-router";
import { type ComponentProps, type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { EligibilityPrompt } from "@/features/eligibility/eligibility-prompt";
import { useEligibility } from "@/features/eligibility/use-eligibility";
import { summariseFacts } from "@/features/eligibility/wording";
import { ChipGroup } from "@/ui/chip-group";
import { EmptyState } from "@/ui/empty-state";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { Stack } from "@/ui/stack";
import { MatchList } from "./match-list";
import { Matches } from "./matches";
import { useShortlist } from "./use-shortlist";

export function ShortlistScreen(): ReactElement {
  const { t } = useLingui();
  const eligibility = useEligibility();
  const shortlist = useShortlist();
  const facts = eligibility.data?.qualification;
  return (
    <Screen
      title={t`Shortlist`}
      subtitle={facts ? summariseFacts(facts) : undefined}
      back="/home"
      onRefresh={shortlist.refetch}
    >
      <QueryView query={eligibility}>
        {({ qualification, items }) =>
          qualification ? (
            <QueryView query={shortlist}>
              {(data) => <Lists shortlist={data} qualification={qualification} results={items} />}
            </QueryView>
          ) : (
            <EligibilityPrompt />
          )
        }
      </QueryView>
    </Screen>
  );
}

function Lists(props: Omit<ComponentProps<typeof Matches>, "asked" | "onSettled">): ReactElement {
  const { t } = useLingui();
  const { destination } = useLocalSearchParams();
  const [shown, setShown] = useState<"matches" | "saved">("matches");
  const { search, saved } = props.shortlist;
  const count = saved.length;
  return (
    <>
      {search && (
        <ChipGroup
          label={t`Show`}
          options={[
            { value: "matches", label: t`Matches` },
            { value: "saved", label: t`Saved ${count}` },
          ]}
          value={shown}
          onChange={setShown}
        />
      )}
      {/* Hidden, not removed, so that a half-typed search outlives a look at what is saved. */}
      <Stack gap="lg" style={shown === "saved" && styles.hidden}>
        <Matches
          {...props}
          asked={destinationSchema.safeParse(destination).data}
          onSettled={() => router.setParams({ destination: undefined })}
        />
      </Stack>
      {shown === "saved" && <Saved items={saved} />}
    </>
  );
}

function Saved({ items }: { items: Shortlist["saved"] }): ReactElement {
  const { t } = useLingui();
  if (items.length > 0) {
    return <MatchList items={items} note={t`Each match is as of the search that last found it.`} />;
  }
  return (
    <EmptyState
      icon={IconBookmark}
      title={t`Nothing saved yet`}
      message={t`Tap the bookmark on a match to keep it here, whatever you search for next.`}
    />
  );
}

const styles = StyleSheet.create({ hidden: { display: "none" } });

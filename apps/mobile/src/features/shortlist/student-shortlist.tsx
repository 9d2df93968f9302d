import { useLingui } from "@lingui/react/macro";
import type { Shortlist } from "@overseas/domain/shortlist/endpoints";
import IconBookmark from "@tabler/icons-react-native/IconBookmark";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { useGuidesAndRates } from "@/features/destinations/use-guides";
import { useProfile } from "@/session/use-profile";
import { Button } from "@/ui/button";
import { ChipGroup } from "@/ui/chip-group";
import { EmptyState } from "@/ui/empty-state";
import { QueryView } from "@/ui/query-view";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { MatchList } from "./match-list";
import { Matches, type MatchesProps } from "./matches";
import { useSearch, useShortlist } from "./use-shortlist";

type StudentShortlistProps = Pick<
  MatchesProps,
  "qualification" | "results" | "asked" | "onSettled"
>;

/** A student's matches and what they saved, for them or for their counsellor. */
export function StudentShortlist(props: StudentShortlistProps): ReactElement {
  const content = useGuidesAndRates();
  return (
    <QueryView query={useShortlist(props.qualification.student_id)}>
      {(shortlist) => (
        <QueryView query={content}>
          {(loaded) => <Lists {...props} shortlist={shortlist} content={loaded} />}
        </QueryView>
      )}
    </QueryView>
  );
}

function Lists({ shortlist, ...props }: Omit<MatchesProps, "onSearch">): ReactElement {
  const { t } = useLingui();
  const isStaff = useProfile().role === "counsellor";
  const { student_id } = props.qualification;
  const { run, apart, discard } = useSearch(student_id);
  const [shown, setShown] = useState<"matches" | "saved">("matches");
  const count = shortlist.saved.length;
  return (
    <>
      {shortlist.search && (
        <ChipGroup
          wrap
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
      <Stack style={shown === "saved" && styles.hidden}>
        {isStaff && (
          <Stack row wrap spread gap="xs">
            <Text variant="caption" color="muted">
              {apart
                ? t`Your search. Theirs is unchanged.`
                : t`A search of yours leaves theirs unchanged.`}
            </Text>
            {apart && shortlist.search && (
              <Button compact variant="plain" label={t`Show theirs`} onPress={discard} />
            )}
          </Stack>
        )}
        <Matches {...props} shortlist={apart ?? shortlist} onSearch={run} />
      </Stack>
      {shown === "saved" && (
        <Saved studentId={student_id} items={shortlist.saved} content={props.content} />
      )}
    </>
  );
}

interface SavedProps extends Pick<MatchesProps, "content"> {
  studentId: string;
  items: Shortlist["saved"];
}

function Saved(props: SavedProps): ReactElement {
  const { t } = useLingui();
  const isStaff = useProfile().role === "counsellor";
  if (props.items.length > 0) {
    return <MatchList {...props} note={t`Each is as last found for its own level and field.`} />;
  }
  return (
    <EmptyState
      icon={IconBookmark}
      title={t`Nothing saved yet`}
      message={
        isStaff
          ? t`Matches that the student bookmarks appear here.`
          : t`Tap the bookmark on a match to keep it here, whatever you search for next.`
      }
    />
  );
}

const styles = StyleSheet.create({ hidden: { display: "none" } });

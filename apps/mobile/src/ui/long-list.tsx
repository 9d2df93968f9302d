import { useLingui } from "@lingui/react/macro";
import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";
import { type ReactElement, useEffect, useState } from "react";
import {
  ActivityIndicator,
  FlatList,
  type ListRenderItemInfo,
  Platform,
  StyleSheet,
  View,
} from "react-native";
import { arrowKeyRow, walkedByArrowKeys } from "@/device/arrow-keys";
import { Banner } from "./banner";
import { Button } from "./button";
import { errorMessage } from "./error-message";
import { Stack } from "./stack";
import { radius, space } from "./tokens";
import { useColors } from "./use-colors";
import { useIsOnline } from "./use-is-online";
import { useRevealedLine } from "./use-revealed-line";
import { useSinglePress } from "./use-single-press";
import { notePress } from "./use-steady";

/** The rows of one card, under a heading if it has one. */
export interface ListSection<Item> {
  key: string;
  heading?: ReactElement;
  rows: readonly Item[];
}

type PagedQuery = UseInfiniteQueryResult<unknown, unknown>;

interface LongListProps<Item> {
  /** A pull refetches it. If it has pages, the next is loaded as the end comes near. */
  query: PagedQuery | UseQueryResult<unknown, unknown>;
  sections: readonly ListSection<Item>[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactElement;
  /** The row that is open beside the list. It is scrolled into view when it is opened. */
  openKey?: string;
  /** These scroll with the rows. */
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  onBackAtTop?: () => void;
  testID?: string;
}

type Line<Item> = { key: string } & (
  | { heading: ReactElement }
  | { item: Item; index: number; isLast: boolean }
);

/** Enough to fill the tallest window at once. */
const FIRST_ROWS = 20;
/** How many windows' worth of rows stay mounted: the one in view and two on each side. */
const MOUNTED_WINDOWS = 5;

/**
 * A paged list, drawn as cards, that mounts only the rows near the screen. It fills a
 * `Screen` with `scroll={false}`. FlatList, unlike a recycling list, keeps rows in
 * reading order for the keyboard and screen readers, and lets a row hold state.
 */
export function LongList<Item>({
  query,
  sections,
  keyOf,
  renderRow,
  openKey,
  header,
  footer,
  empty,
  onBackAtTop,
  testID,
}: LongListProps<Item>): ReactElement {
  const colors = useColors();
  const online = useIsOnline();
  const refresh = useSinglePress(query.refetch);
  const lines = sections.flatMap(({ key, heading, rows }): Line<Item>[] => [
    ...(heading ? [{ key, heading }] : []),
    ...rows.map((item, index) => ({
      key: keyOf(item),
      item,
      index,
      isLast: index === rows.length - 1,
    })),
  ]);

  // A live refetch takes the place of a page that is on its way, so the wish is kept until it is met.
  const [endReachedAt, setEndReachedAt] = useState<number>();
  const paged = "hasNextPage" in query ? query : undefined;
  const { hasNextPage, isFetching, isError, fetchNextPage } = paged ?? {};
  const wantsMore = endReachedAt === lines.length && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (wantsMore) void fetchNextPage?.();
  }, [wantsMore, fetchNextPage]);

  const revealing = useRevealedLine(lines, openKey);

  function drawLine({ item: line, index: place }: ListRenderItemInfo<Line<Item>>): ReactElement {
    if ("heading" in line)
      return <View style={place > 0 && styles.laterSection}>{line.heading}</View>;
    const { item, index, isLast } = line;
    const paint = { backgroundColor: colors.card, borderColor: colors.hairline };
    return (
      <View
        {...arrowKeyRow}
        style={[styles.row, paint, index === 0 && styles.first, isLast && styles.last]}
      >
        <View style={index > 0 && [styles.later, paint]}>{renderRow(item, index)}</View>
      </View>
    );
  }

  return (
    <View {...walkedByArrowKeys} onTouchStart={notePress} testID={testID} style={styles.frame}>
      <FlatList
        {...revealing}
        data={lines}
        renderItem={drawLine}
        initialNumToRender={FIRST_ROWS}
        windowSize={MOUNTED_WINDOWS}
        onEndReached={() => setEndReachedAt(lines.length)}
        onStartReached={onBackAtTop}
        onEndReachedThreshold={0.75}
        refreshing={refresh.pending}
        onRefresh={online && Platform.OS !== "web" ? refresh.press : undefined}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={empty}
        ListFooterComponent={paged?.hasNextPage ? <NextPage query={paged} /> : footer}
      />
    </View>
  );
}

function NextPage({ query }: { query: PagedQuery }): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <Stack style={styles.nextPage}>
      {query.isError ? (
        <>
          <Banner text={errorMessage(query.error)} />
          <Button variant="secondary" label={t`Show more`} onPress={() => query.fetchNextPage()} />
        </>
      ) : (
        <ActivityIndicator aria-label={t`Loading more`} color={colors.muted} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: -space.lg },
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  header: { paddingTop: space.xs, paddingBottom: space.md },
  row: { paddingHorizontal: space.md, borderStartWidth: 1, borderEndWidth: 1 },
  first: {
    paddingTop: space.xxs,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    paddingBottom: space.xxs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  laterSection: { paddingTop: space.md },
  later: { borderTopWidth: 1 },
  nextPage: { paddingTop: space.lg },
});

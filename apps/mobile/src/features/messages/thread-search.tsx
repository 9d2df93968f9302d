import { useLingui } from "@lingui/react/macro";
import { searchMessages } from "@overseas/domain/messages/endpoints";
import type { Message } from "@overseas/domain/messages/message";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { useAnnouncement } from "@/device/use-announcement";
import { useAccount } from "@/session/use-account";
import { errorMessage } from "@/ui/error-message";
import { formatMoment } from "@/ui/format-date";
import { IconButton } from "@/ui/icon-button";
import { QueryView } from "@/ui/query-view";
import { RowGroup } from "@/ui/row-group";
import { SearchBox } from "@/ui/search-box";
import { Sheet } from "@/ui/sheet";
import { ShowMoreButton } from "@/ui/show-more-button";
import { Text } from "@/ui/text";
import { size, space } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";
import { useColors } from "@/ui/use-colors";
import { useDebounced } from "@/ui/use-debounced";
import { useIsOnline } from "@/ui/use-is-online";
import { useNow } from "@/ui/use-now";
import { messageKeys } from "./message-keys";
import { excerptOf, isHit, matches } from "./search-text";
import { useThread } from "./use-thread";

interface ThreadSearchProps {
  studentId: string;
  otherName: string;
}

/** The button, for the header above a thread, that searches it. */
export function ThreadSearch(props: ThreadSearchProps): ReactElement {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={IconSearch} label={t`Search messages`} onPress={() => setIsOpen(true)} />
      {isOpen && <SearchSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function SearchSheet({
  studentId,
  otherName,
  onClose,
}: ThreadSearchProps & { onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const now = useNow();
  const highlight = { backgroundColor: useColors().amberTint };
  const { api, id: readerId } = useAccount();
  const thread = useThread(studentId);
  const isOnline = useIsOnline();
  const [text, setText] = useState("");
  const [fault, setFault] = useState<string>();
  useAnnouncement(fault);
  const q = useDebounced(text.trim());

  const search = useInfiniteQuery({
    queryKey: messageKeys.search(studentId, q),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.call(searchMessages, { params: { id: studentId }, query: { q, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    enabled: q !== "" && isOnline,
    placeholderData: keepPreviousData,
    gcTime: 60_000,
    meta: { persist: false },
  });
  const found = isOnline
    ? search.data
    : thread.state.messages.filter((message) => matches(message, q)).reverse();

  function resultRow(message: Message): ReactElement {
    const sender = message.sender_id === readerId ? t`You` : (message.sender_name ?? otherName);
    return (
      <Touchable
        key={message.id}
        onPress={() =>
          thread.jumpTo(message.seq).then(onClose, (error) => setFault(errorMessage(error)))
        }
        style={styles.result}
      >
        <Text>
          {excerptOf(message, q)
            .split(/( )/)
            .map((word, index) =>
              isHit(word, q) ? (
                <Text key={index} variant="strong" color="amber" style={highlight}>
                  {word}
                </Text>
              ) : (
                word
              ),
            )}
        </Text>
        <Text variant="caption" color="muted">
          {`${sender} · ${formatMoment(message.sent_at, now)}`}
        </Text>
      </Touchable>
    );
  }

  return (
    <Sheet
      tall
      title={t`Search messages`}
      subtitle={isOnline ? undefined : t`Offline · searching recent messages only`}
      onClose={onClose}
      header={<SearchBox label={t`Words or a file name`} value={text} onChangeText={setText} />}
    >
      {fault !== undefined && (
        <Text role="alert" color="red">
          {fault}
        </Text>
      )}
      {q !== "" && (
        <QueryView query={{ data: found, error: search.error, refetch: search.refetch }}>
          {(results) =>
            results.length > 0 ? (
              <RowGroup>{results.map(resultRow)}</RowGroup>
            ) : (
              <Text color="muted">{t`No message has those words. Try fewer.`}</Text>
            )
          }
        </QueryView>
      )}
      {q !== "" && isOnline && (
        <ShowMoreButton
          query={search}
          label={t`Show earlier results`}
          sizeOf={(items) => items.length}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  result: { minHeight: size.control, paddingVertical: space.sm },
});

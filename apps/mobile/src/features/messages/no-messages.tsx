import { useLingui } from "@lingui/react/macro";
import type { ThreadState } from "@overseas/client/messages/thread-state";
import IconMessageCircle from "@tabler/icons-react-native/IconMessageCircle";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { EmptyState } from "@/ui/empty-state";
import { QueryView } from "@/ui/query-view";

interface NoMessagesProps {
  state: ThreadState;
  isStudent: boolean;
  onRetry: () => void;
}

/** A thread that is loading, out of reach or empty. */
export function NoMessages({ state, isStudent, onRetry }: NoMessagesProps): ReactElement {
  const { t } = useLingui();
  const isEmpty = state.status === "ready" && state.messages.length === 0;
  const query = { data: isEmpty || undefined, error: state.error, refetch: async () => onRetry() };
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centred}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={IconMessageCircle}
            tone="blue"
            title={t`No messages yet`}
            message={
              isStudent
                ? t`Ask about a course, a destination or your next step. You can attach a photo or a PDF.`
                : t`Say hello, or ask for what you need next. You can attach a photo or a PDF.`
            }
          />
        )}
      </QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: "center" } });

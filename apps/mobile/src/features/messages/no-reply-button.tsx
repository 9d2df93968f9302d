import { useLingui } from "@lingui/react/macro";
import { listThreads, markAnswered } from "@overseas/domain/messages/endpoints";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import type { ReactElement } from "react";
import { toast } from "sonner-native";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { useEndpointQuery } from "@/session/use-endpoint-query";
import { Button } from "@/ui/button";
import { errorMessage } from "@/ui/error-message";
import { messageKeys } from "./message-keys";

interface NoReplyButtonProps {
  studentId: string;
  /** The seq up to which the thread has been on screen. */
  seenThrough: () => number;
  onDone: () => void;
}

/** Takes a thread out of To answer. It shows only while the thread is there. */
export function NoReplyButton({
  studentId,
  seenThrough,
  onDone,
}: NoReplyButtonProps): ReactElement | null {
  const { t } = useLingui();
  const { data: isWaiting } = useEndpointQuery(
    messageKeys.summary(studentId),
    listThreads,
    { query: { student_id: studentId, filter: "unanswered" } },
    { select: ({ items }) => items.length > 0, gcTime: 0, meta: { persist: false } },
  );
  const { mutateAsync } = useEndpointMutation(markAnswered, { invalidates: ["threads"] });

  async function clear(): Promise<void> {
    try {
      const answer = await mutateAsync({ params: { id: studentId }, body: { seq: seenThrough() } });
      if (answer.unanswered_since) {
        toast.info(t`The messages that you have not seen still wait.`);
        return;
      }
      toast.success(t`Taken out of To answer`);
      onDone();
    } catch (error) {
      toast.error(errorMessage(error));
    }
  }

  if (!isWaiting) return null;
  return (
    <Button compact variant="plain" icon={IconCheck} label={t`No reply needed`} onPress={clear} />
  );
}

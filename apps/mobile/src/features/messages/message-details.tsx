import { useLingui } from "@lingui/react/macro";
import { listMessages } from "@overseas/domain/messages/endpoints";
import type { Message } from "@overseas/domain/messages/message";
import type { Progress } from "@overseas/domain/messages/receipts";
import type { ReactElement } from "react";
import { useEndpointQuery } from "@/session/use-endpoint-query";
import { formatMoment } from "@/ui/format-date";
import { Row } from "@/ui/row";
import { RowGroup } from "@/ui/row-group";
import { Sheet } from "@/ui/sheet";
import { Text } from "@/ui/text";
import { useNow } from "@/ui/use-now";
import { Well } from "@/ui/well";
import { DELIVERY_LOOKS } from "./delivery-looks";
import { messageKeys } from "./message-keys";
import type { Entry } from "./thread-rows";

const STEPS: Progress[] = ["sent", "delivered", "read"];

interface MessageDetailsProps {
  entry: Entry;
  studentId: string;
  onClose: () => void;
}

/** When a message was sent, delivered and read. */
export function MessageDetails({ entry, studentId, onClose }: MessageDetailsProps): ReactElement {
  const { t } = useLingui();
  const now = useNow();
  const { id, seq, body, state } = entry;
  const stored = useEndpointQuery(
    messageKeys.times(studentId, id, state),
    listMessages,
    { params: { id: studentId }, query: { after: (seq ?? 1) - 1, limit: 1 } },
    {
      enabled: state === "delivered" || state === "read",
      select: ({ items }): Message | undefined => items[0],
      meta: { persist: false },
    },
  );
  const times = {
    sent: entry.at,
    delivered: stored.data?.delivered_at,
    read: stored.data?.read_at,
  };

  function timeOf(step: Progress): string {
    const time = times[step];
    if (time) return formatMoment(time, now);
    if (STEPS.indexOf(step) > STEPS.indexOf(state as Progress)) return t`Not yet`;
    return stored.isError ? t`The time will show once you are online` : t`Loading…`;
  }

  const waiting = seq === undefined && state && DELIVERY_LOOKS[state];
  return (
    <Sheet title={t`Message details`} onClose={onClose}>
      <Well>
        <Text numberOfLines={4}>{body || entry.file?.name}</Text>
      </Well>
      <RowGroup>
        {waiting ? (
          <Row
            icon={waiting.icon}
            tone={waiting.tone}
            title={t(waiting.word)}
            subtitle={entry.failure ?? t`Kept on this device until it is sent`}
          />
        ) : (
          (state ? STEPS : STEPS.slice(0, 1)).map((step) => {
            const { icon, tone, word } = DELIVERY_LOOKS[step];
            return (
              <Row key={step} icon={icon} tone={tone} title={t(word)} subtitle={timeOf(step)} />
            );
          })
        )}
      </RowGroup>
    </Sheet>
  );
}

import { useLingui } from "@lingui/react/macro";
import { type Quote, quoteOf } from "@overseas/domain/messages/message";
import IconArrowBackUp from "@tabler/icons-react-native/IconArrowBackUp";
import IconCopy from "@tabler/icons-react-native/IconCopy";
import IconFileImport from "@tabler/icons-react-native/IconFileImport";
import IconInfoCircle from "@tabler/icons-react-native/IconInfoCircle";
import IconListCheck from "@tabler/icons-react-native/IconListCheck";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import { setStringAsync } from "expo-clipboard";
import { type ComponentProps, type ReactElement, useState } from "react";
import { toast } from "sonner-native";
import { NewStepSheet } from "@/features/applications/staff/new-step-sheet";
import { FileAsDocumentSheet } from "@/features/documents/file-as-document-sheet";
import { useProfile } from "@/session/use-profile";
import { Row } from "@/ui/row";
import { RowGroup } from "@/ui/row-group";
import { Sheet } from "@/ui/sheet";
import { Text } from "@/ui/text";
import type { BubbleContext } from "./bubble";
import { MessageDetails } from "./message-details";
import { messageLine } from "./message-line";
import type { Entry } from "./thread-rows";

interface MessageMenuProps {
  entry: Entry;
  context: BubbleContext;
  /** Left out where nothing can be written. */
  onReply?: (quote: Quote) => void;
  onClose: () => void;
}

/** What can be done with one message. A choice that needs a sheet takes the menu's place. */
export function MessageMenu({ entry, context, onReply, onClose }: MessageMenuProps): ReactElement {
  const { t } = useLingui();
  const isStaff = useProfile().role === "counsellor";
  const [chosen, setChosen] = useState<"document" | "step" | "details">();
  const { id, body, about, file, stored, state } = entry;
  const { studentId } = context;
  const sentFile = file && "endpoint" in file ? file : undefined;
  const sheet = {
    studentId,
    onClose,
    applicationId: about?.kind === "application" ? about.id : undefined,
  };

  if (chosen === "details") return <MessageDetails {...{ entry, studentId, onClose }} />;
  if (chosen === "step") return <NewStepSheet {...sheet} text={messageLine(body, null)} />;
  if (chosen === "document" && sentFile)
    return <FileAsDocumentSheet {...sheet} messageId={id} file={sentFile} />;

  async function copy(): Promise<void> {
    const isCopied = await setStringAsync(body).catch(() => false);
    onClose();
    if (isCopied) toast.success(t`Copied`);
    else toast.error(t`This device did not allow the copy.`);
  }

  const sender = entry.senderName ?? context.otherName;
  return (
    <Sheet title={state ? t`Your message` : t`From ${sender}`} onClose={onClose}>
      <Text color="muted" numberOfLines={2}>
        {messageLine(body, file?.name)}
      </Text>
      <RowGroup>
        {stored && onReply && (
          <Choice
            icon={IconArrowBackUp}
            title={t`Reply`}
            onPress={() => onReply(quoteOf(stored))}
          />
        )}
        {sentFile && (
          <Choice
            icon={IconFileImport}
            tone="green"
            title={t`File as a document`}
            subtitle={t`No second upload`}
            onPress={() => setChosen("document")}
          />
        )}
        {isStaff && (
          <Choice
            icon={IconListCheck}
            tone="amber"
            title={t`Make it a step`}
            subtitle={t`With an owner and a date`}
            onPress={() => setChosen("step")}
          />
        )}
        {body !== "" && <Choice icon={IconCopy} tone="neutral" title={t`Copy`} onPress={copy} />}
        <Choice
          icon={IconInfoCircle}
          tone="neutral"
          title={t`Details`}
          onPress={() => setChosen("details")}
        />
        {!stored && (
          <Choice
            icon={IconTrash}
            tone="red"
            title={state === "failed" ? t`Discard` : t`Cancel sending`}
            onPress={() => {
              context.discard(id);
              onClose();
            }}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}

function Choice(row: ComponentProps<typeof Row>): ReactElement {
  return <Row {...row} trailing={null} />;
}

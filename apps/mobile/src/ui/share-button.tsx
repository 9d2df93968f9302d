import { t } from "@lingui/core/macro";
import IconShare2 from "@tabler/icons-react-native/IconShare2";
import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { toast } from "sonner-native";
import { shareText } from "@/device/share-text";
import { IconButton } from "./icon-button";

async function shareOrCopy(text: string): Promise<void> {
  try {
    await shareText(text);
  } catch {
    if (await setStringAsync(text)) toast.success(t`Copied. Paste it into a message.`);
    else toast.error(t`This device would not share or copy it.`);
  }
}

interface ShareButtonProps {
  /** Spoken in place of the icon. */
  label: string;
  /** Plain text, which reads the same in any chat app. */
  text: () => string;
}

/** A title bar's share action. Where there is no share sheet, it copies the text. */
export function ShareButton({ label, text }: ShareButtonProps): ReactElement {
  return <IconButton icon={IconShare2} label={label} onPress={() => shareOrCopy(text())} />;
}

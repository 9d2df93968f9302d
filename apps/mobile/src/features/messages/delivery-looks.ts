import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import IconArrowUp from "@tabler/icons-react-native/IconArrowUp";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconChecks from "@tabler/icons-react-native/IconChecks";
import IconClock from "@tabler/icons-react-native/IconClock";
import type { IconSource } from "@/ui/icon";
import type { Tone } from "@/ui/tokens";
import type { DeliveryState } from "./thread-rows";

export const DELIVERY_LOOKS: Record<
  DeliveryState,
  { word: MessageDescriptor; icon: IconSource; tone: Tone }
> = {
  queued: { word: msg`Queued`, icon: IconClock, tone: "neutral" },
  sending: { word: msg`Sending`, icon: IconArrowUp, tone: "neutral" },
  sent: { word: msg`Sent`, icon: IconCheck, tone: "neutral" },
  delivered: { word: msg`Delivered`, icon: IconChecks, tone: "neutral" },
  read: { word: msg`Read`, icon: IconChecks, tone: "blue" },
  failed: { word: msg`Failed`, icon: IconAlertCircle, tone: "red" },
};

import type { Outcome } from "@overseas/domain/eligibility/assessment";
import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconX from "@tabler/icons-react-native/IconX";
import type { IconSource } from "@/ui/icon";
import type { Tone } from "@/ui/tokens";

export const OUTCOME_LOOKS: Record<Outcome, { tone: Tone; icon: IconSource }> = {
  eligible: { tone: "green", icon: IconCheck },
  borderline: { tone: "amber", icon: IconAlertCircle },
  not_eligible: { tone: "red", icon: IconX },
};

import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useAnnouncement } from "@/device/use-announcement";
import { Chip } from "@/ui/chip";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { Well } from "@/ui/well";
import type { Doubt, GapDoubt } from "./use-doubts";

interface QuestionProps {
  title: string;
  text: string;
  /** The answers. */
  children: ReactNode;
}

function Question({ title, text, children }: QuestionProps): ReactElement {
  useAnnouncement(title);
  return (
    <View role="alert" aria-live="polite">
      <Well>
        <Text variant="strong" color="amber">
          {title}
        </Text>
        <Text variant="caption">{text}</Text>
        <Stack row wrap gap="sm">
          {children}
        </Stack>
      </Well>
    </View>
  );
}

export function CgpaQuestion({ dismiss }: Doubt): ReactElement {
  const { t } = useLingui();
  return (
    <Question
      title={t`Is this a CGPA?`}
      text={t`Enter the percentage on your marksheet, or ask your college for it. We do not convert a CGPA, because universities' formulas differ by up to nine points.`}
    >
      <Chip label={t`No, it is a percentage`} onPress={dismiss} />
    </Question>
  );
}

export function GapQuestion({ year, likely, accept, dismiss }: GapDoubt): ReactElement {
  const { t } = useLingui();
  const gap = plural(likely, { one: "# year", other: "# years" });
  return (
    <Question
      title={t`Is your gap right?`}
      text={t`Passing in ${year} points to a gap of about ${gap}. Years of work count as a gap; years of other full-time study do not.`}
    >
      <Chip label={t`Make it ${gap}`} onPress={accept} />
      <Chip label={t`Yes, it is right`} onPress={dismiss} />
    </Question>
  );
}

import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import type { ReactElement, ReactNode } from "react";
import type { TextStyle } from "react-native";
import { useAnnouncement } from "@/device/use-announcement";
import { Icon } from "./icon";
import { Stack } from "./stack";
import { Text } from "./text";
import { fonts, radius, size, space } from "./tokens";
import { useColors } from "./use-colors";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

interface FrameProps extends FieldProps {
  /** The id that the input names in `aria-describedby`. */
  noteId?: string;
  children: ReactNode;
}

/** A label above an input, and its hint or its error below. The input carries the label itself too. */
export function Field({ label, hint, error, noteId, children }: FrameProps): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Stack gap="xs">
      <Text aria-hidden variant="captionStrong">
        {label}
      </Text>
      {children}
      {error ? (
        <Stack row gap="xs" role="alert" aria-live="polite" id={noteId}>
          <Icon icon={IconAlertCircle} size={14} color="red" />
          <Text variant="caption" color="red">
            {error}
          </Text>
        </Stack>
      ) : null}
      {!error && hint ? (
        <Text variant="caption" color="muted" id={noteId}>
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

/** The box and the type that every input shares. */
export function useInputStyle(error?: string): TextStyle {
  const colors = useColors();
  return {
    ...BOX,
    color: colors.ink,
    backgroundColor: colors.card,
    borderColor: error ? colors.red : colors.outline,
  };
}

const BOX = {
  minHeight: size.control,
  paddingLeft: space.lg,
  paddingRight: space.lg,
  paddingVertical: space.md,
  borderRadius: radius.tile,
  borderWidth: 1,
  fontFamily: fonts.mono,
  // Safari on a phone zooms in on anything smaller.
  fontSize: 16,
};

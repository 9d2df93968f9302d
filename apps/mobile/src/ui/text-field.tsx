import { useLingui } from "@lingui/react/macro";
import IconEye from "@tabler/icons-react-native/IconEye";
import IconEyeOff from "@tabler/icons-react-native/IconEyeOff";
import { type ComponentProps, type ReactElement, useId, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { Field, type FieldProps, useInputStyle } from "./field";
import { IconButton } from "./icon-button";
import { size, space } from "./tokens";
import { useColors } from "./use-colors";

export type TextFieldProps = FieldProps & Omit<ComponentProps<typeof TextInput>, "style">;

/** With `secureTextEntry` it gains a button that shows what was typed. */
export function TextField({
  label,
  hint,
  error,
  secureTextEntry,
  ...input
}: TextFieldProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const look = useInputStyle(error);
  const noteId = useId();
  const [revealed, setRevealed] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} noteId={noteId}>
      <View style={styles.box}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          secureTextEntry={secureTextEntry && !revealed}
          {...input}
          style={[look, input.multiline && styles.multiline, secureTextEntry && styles.secret]}
        />
        {secureTextEntry && (
          <View style={styles.reveal}>
            <IconButton
              variant="plain"
              icon={revealed ? IconEyeOff : IconEye}
              label={revealed ? t`Hide what I typed` : t`Show what I typed`}
              onPress={() => setRevealed(!revealed)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: "center" },
  multiline: { minHeight: 2 * size.control, textAlignVertical: "top" },
  secret: { paddingRight: size.control },
  reveal: { position: "absolute", right: space.xs },
});

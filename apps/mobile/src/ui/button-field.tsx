import IconChevronDown from "@tabler/icons-react-native/IconChevronDown";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Field, type FieldProps, useInputStyle } from "./field";
import { Icon } from "./icon";
import { Text } from "./text";
import { space } from "./tokens";
import { Touchable } from "./touchable";

interface ButtonFieldProps extends FieldProps {
  /** The words for what is chosen. */
  value: string | undefined;
  placeholder: string;
  onPress: () => void;
}

/** Looks like an input, and opens a sheet in which to choose. */
export function ButtonField({
  value,
  placeholder,
  onPress,
  ...field
}: ButtonFieldProps): ReactElement {
  const look = useInputStyle(field.error);
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[look, styles.box]}
      >
        <Text variant="large" color={value === undefined ? "muted" : "ink"}>
          {value ?? placeholder}
        </Text>
        <Icon icon={IconChevronDown} size={18} color="muted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.sm,
  },
});

import { useLingui } from "@lingui/react/macro";
import { Picker } from "@react-native-picker/picker";
import IconChevronDown from "@tabler/icons-react-native/IconChevronDown";
import { type ReactElement, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Button } from "./button";
import { ButtonField } from "./button-field";
import { Field, type FieldProps, useInputStyle } from "./field";
import { Icon } from "./icon";
import type { Option } from "./option";
import { Sheet } from "./sheet";
import { fonts, size, space } from "./tokens";
import { useColors } from "./use-colors";

export interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

/** The platform's own picker: a wheel in a sheet on iOS, a menu on Android and the web. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const look = useInputStyle(field.error);
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const prompt = placeholder ?? t`Choose`;
  const unboxed = Platform.OS === "android" ? { color: colors.ink } : null;

  const picker = (
    <Picker<string>
      // The phones' pickers pass on only the older prop, which the web's does not know.
      {...{ [Platform.OS === "web" ? "aria-label" : "accessibilityLabel"]: field.label }}
      testID="select"
      mode="dropdown"
      selectedValue={chosen?.value ?? ""}
      onValueChange={(picked) => {
        const option = options.find((candidate) => candidate.value === picked);
        if (option) onChange(option.value);
      }}
      dropdownIconColor={colors.muted}
      itemStyle={{ color: colors.ink, fontFamily: fonts.mono }}
      style={Platform.OS === "web" ? [look, styles.web] : unboxed}
    >
      {chosen ? null : <Picker.Item value="" label={prompt} />}
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  if (Platform.OS === "ios") {
    const close = (): void => setOpen(false);
    return (
      <View>
        <ButtonField
          {...field}
          value={chosen?.label}
          placeholder={prompt}
          onPress={() => setOpen(true)}
        />
        <Sheet
          open={open}
          title={field.label}
          onClose={close}
          footer={<Button label={t`Done`} onPress={close} />}
        >
          {picker}
        </Sheet>
      </View>
    );
  }
  return (
    <Field {...field}>
      {Platform.OS === "android" ? (
        <View style={[look, styles.android]}>{picker}</View>
      ) : (
        <View style={styles.box}>
          {picker}
          <View style={styles.chevron}>
            <Icon icon={IconChevronDown} size={18} color="muted" />
          </View>
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: "center" },
  web: { width: "100%", paddingRight: size.target },
  android: { paddingVertical: 0, paddingLeft: space.xs, paddingRight: space.xs },
  chevron: { position: "absolute", right: space.lg, pointerEvents: "none" },
});

import { useLingui } from "@lingui/react/macro";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import IconX from "@tabler/icons-react-native/IconX";
import type { ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { useInputStyle } from "./field";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { radius, size, space } from "./tokens";
import { useColors } from "./use-colors";

interface SearchBoxProps {
  label: string;
  /** Defaults to the label. */
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox({
  label,
  placeholder,
  value,
  onChangeText,
}: SearchBoxProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const look = useInputStyle();
  return (
    <View style={styles.box}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder ?? label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[look, styles.input, value !== "" && styles.filled]}
      />
      <View style={styles.lens}>
        <Icon icon={IconSearch} size={18} color="muted" />
      </View>
      {value !== "" && (
        <View style={styles.clear}>
          <IconButton
            variant="plain"
            icon={IconX}
            label={t`Clear`}
            onPress={() => onChangeText("")}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: "center" },
  input: { minHeight: 48, paddingLeft: size.target, borderRadius: radius.pill },
  filled: { paddingRight: size.target },
  lens: { position: "absolute", left: space.lg, pointerEvents: "none" },
  clear: { position: "absolute", right: space.xxs },
});

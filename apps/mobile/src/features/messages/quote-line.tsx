import { useLingui } from "@lingui/react/macro";
import type { Quote } from "@overseas/domain/messages/message";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/ui/text";
import { space } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";
import { useColors } from "@/ui/use-colors";
import { messageLine } from "./message-line";

interface QuoteLineProps {
  quote: Quote;
  onPress: (quote: Quote) => unknown;
  onLongPress?: () => void;
}

/** The message that a reply answers, as a way back to it. */
export function QuoteLine({ quote, onPress, onLongPress }: QuoteLineProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const line = messageLine(quote.body, quote.file_name);
  return (
    <Touchable
      aria-label={t`In reply to: ${line}`}
      hitSlop={space.sm}
      onPress={() => onPress(quote)}
      onLongPress={onLongPress}
      style={styles.target}
    >
      <Text
        variant="caption"
        color="muted"
        numberOfLines={1}
        style={[styles.line, { borderColor: colors.blue }]}
      >
        {line}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, paddingVertical: 6, marginVertical: -space.xs },
  line: { paddingStart: space.sm, borderStartWidth: 3 },
});

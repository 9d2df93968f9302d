import type { Basis } from "@overseas/domain/destinations/guide";
import IconHelpCircle from "@tabler/icons-react-native/IconHelpCircle";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Tag } from "@/ui/tag";
import { Text } from "@/ui/text";
import { space } from "@/ui/tokens";
import { describeBasis } from "@/features/destinations/wording";

/** The date that a figure applies to, and whether it is only typical. An unsettled one stands out. */
export function BasisNote({ basis }: { basis: Basis }): ReactElement {
  const words = describeBasis(basis);
  if (basis.standing === "unsettled") {
    return (
      <View style={styles.apart}>
        <Tag tone="amber" icon={IconHelpCircle} label={words} />
      </View>
    );
  }
  return (
    <Text variant="caption" color="muted">
      {words}
    </Text>
  );
}

const styles = StyleSheet.create({ apart: { marginTop: space.xs } });

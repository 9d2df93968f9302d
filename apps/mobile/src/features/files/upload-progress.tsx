import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius } from "@/ui/tokens";
import { useColors } from "@/ui/use-colors";

/** How much of a file has been sent, from 0 to 1. */
export function UploadProgress({ share }: { share: number }): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const percent = Math.round(share * 100);
  return (
    <View
      role="progressbar"
      aria-label={t`Uploading`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.hairline }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.blue }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: radius.pill } });

import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/ui/button";
import { Text } from "@/ui/text";
import { Well } from "@/ui/well";

export function CgpaQuestion({ onDeny }: { onDeny: () => void }): ReactElement {
  const { t } = useLingui();
  return (
    <View role="alert" aria-live="polite">
      <Well>
        <Text variant="strong" color="amber">{t`Is this a CGPA?`}</Text>
        <Text variant="caption">
          {t`Enter the percentage on your marksheet, or ask your college for it. We do not convert a CGPA, because universities' formulas differ by up to nine points.`}
        </Text>
        <Button
          compact
          variant="plain"
          label={t`No, it is a percentage`}
          onPress={onDeny}
          style={styles.deny}
        />
      </Well>
    </View>
  );
}

const styles = StyleSheet.create({ deny: { paddingHorizontal: 0 } });

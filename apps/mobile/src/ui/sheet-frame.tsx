import { useLingui } from "@lingui/react/macro";
import IconX from "@tabler/icons-react-native/IconX";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { Animated, Easing, Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { KeyboardAvoidingView } from "@/device/keyboard";
import { useReducedMotion } from "@/device/use-reduced-motion";
import { Heading } from "./heading";
import { IconButton } from "./icon-button";
import { Overlay } from "./overlay";
import { Stack } from "./stack";
import { Text } from "./text";
import { space } from "./tokens";
import { useColors } from "./use-colors";
import { useIsCramped } from "./use-is-cramped";

export interface SheetFrameProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Pinned above the content, such as a search field. */
  header?: ReactNode;
  /** Pinned below the content, for the main button. */
  footer?: ReactNode;
  /** Keep the full height, so that the sheet holds still while its list is filtered. */
  tall?: boolean;
  children?: ReactNode;
}

/** The panel of a sheet. */
export function SheetFrame({
  title,
  subtitle,
  onClose,
  header,
  footer,
  tall,
  children,
}: SheetFrameProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const cramped = useIsCramped();
  const still = useReducedMotion();
  const [drop] = useState(() => new Animated.Value(still ? 0 : 120));

  useEffect(() => {
    Animated.timing(drop, {
      toValue: 0,
      duration: 200,
      easing: Easing.bezier(0.2, 0.8, 0.2, 1),
      useNativeDriver: Platform.OS !== "web",
    }).start();
  }, [drop]);

  const caption = subtitle ? (
    <Text variant="caption" color="muted">
      {subtitle}
    </Text>
  ) : null;

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: colors.scrim }]}
      >
        <View style={[styles.stage, { paddingTop: insets.top + space.xl }]}>
          {/* A plain responder, so that the scrim takes taps but never the keyboard's focus. */}
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <Animated.View
            style={[
              styles.panel,
              tall && styles.fill,
              {
                backgroundColor: colors.page,
                paddingBottom: insets.bottom + space.sm,
                transform: [{ translateY: drop }],
              },
            ]}
          >
            <Stack style={styles.top}>
              <Stack row>
                <Stack fill gap="xxs">
                  <Heading variant={cramped ? "subheading" : "heading"} numberOfLines={3}>
                    {title}
                  </Heading>
                  {!cramped && caption}
                </Stack>
                <IconButton icon={IconX} label={t`Close`} variant="plain" onPress={onClose} />
              </Stack>
              {header}
            </Stack>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              tabIndex={Platform.OS === "web" ? 0 : undefined}
              style={styles.scroller}
              contentContainerStyle={styles.content}
            >
              {/* Pinned, it would leave large text no room to scroll in. */}
              {cramped && caption}
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, justifyContent: "flex-end", alignItems: "center", overflow: "hidden" },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 560,
    borderTopLeftRadius: space.xl,
    borderTopRightRadius: space.xl,
  },
  top: { padding: space.lg, paddingBottom: space.xs },
  scroller: { outlineOffset: -2 },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
});

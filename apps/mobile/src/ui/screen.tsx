import { useLingui } from "@lingui/react/macro";
import IconChevronLeft from "@tabler/icons-react-native/IconChevronLeft";
import IconWifiOff from "@tabler/icons-react-native/IconWifiOff";
import { type Href, useIsFocused } from "expo-router";
import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { type ReactElement, type ReactNode, use } from "react";
import { Platform, RefreshControl, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { KeyboardAvoidingView, KeyboardAwareScrollView } from "@/device/keyboard";
import { PageTitle } from "@/device/page-title";
import { Banner } from "./banner";
import { goBack } from "./go-back";
import { IconButton } from "./icon-button";
import { TitleBar } from "./title-bar";
import { size, space } from "./tokens";
import { useColors } from "./use-colors";
import { useIsCramped } from "./use-is-cramped";
import { useIsOnline } from "./use-is-online";
import { useSinglePress } from "./use-single-press";

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Makes the title a link, such as to the person whom it names. */
  titleHref?: Href;
  /** Shows the back button, which leads here when there is no screen to return to. */
  back?: Href;
  /** Before the title of a screen with no back button, such as an avatar. */
  leading?: ReactNode;
  /** After the title, such as an icon button. */
  action?: ReactNode;
  /** Pinned under the content, for the main button. */
  footer?: ReactNode;
  /** Turn it off for content that scrolls by itself. The header then stays in place. */
  scroll?: boolean;
  /** Makes room for two columns. */
  wide?: boolean;
  /** A pane of the counsellor's desk: a one-line title, and the width that a table needs. */
  dense?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** The Offline banner's words. `null` leaves the banner to another pane. */
  offlineText?: string | null;
  children?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  titleHref,
  back,
  leading,
  action,
  footer,
  scroll = true,
  wide,
  dense,
  onRefresh,
  offlineText,
  children,
}: ScreenProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const online = useIsOnline();
  const cramped = useIsCramped();
  const focused = useIsFocused();
  const insets = useSafeAreaInsets();
  const refresh = useSinglePress(onRefresh);
  // Our own tab bar sits below the screen and clears the home bar; the iOS one floats over it.
  const bottom = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const column = [
    styles.column,
    { maxWidth: wide ? size.wideColumn : size.column },
    dense && styles.table,
  ];

  const backButton = back !== undefined && (
    <IconButton icon={IconChevronLeft} label={t`Back`} onPress={() => goBack(back)} />
  );
  // Back stays in reach, but a header that never scrolls away must leave large text some room.
  const isPinned = scroll && back !== undefined && !cramped;
  const offlineWords = cramped && !scroll ? t`Offline` : offlineText;
  const top = (
    <>
      <TitleBar
        title={title}
        subtitle={subtitle}
        titleHref={titleHref}
        fixed={!scroll}
        leading={backButton || leading}
        action={action}
        dense={dense}
      />
      {!online && focused && offlineText !== null && (
        <Banner icon={IconWifiOff} text={offlineWords ?? t`Offline · showing a saved copy`} />
      )}
    </>
  );

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.page,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <PageTitle title={title} />
      {isPinned && <View style={[column, styles.content, styles.pinned]}>{top}</View>}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={size.control}
          keyboardShouldPersistTaps="handled"
          // A page with nothing to press must still scroll by keyboard.
          tabIndex={Platform.OS === "web" ? 0 : undefined}
          style={styles.scroller}
          contentContainerStyle={{ paddingBottom: space.xl + (footer ? 0 : bottom) }}
          refreshControl={
            onRefresh && online && Platform.OS !== "web" ? (
              <RefreshControl refreshing={refresh.pending} onRefresh={refresh.press} />
            ) : undefined
          }
        >
          <View style={[column, styles.content, isPinned && styles.underPinned]}>
            {!isPinned && top}
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, { paddingBottom: footer ? 0 : bottom }]}>
          <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
            <View style={[column, styles.content, styles.fill]}>
              {top}
              {children}
            </View>
          </KeyboardAvoidingView>
        </View>
      )}
      {footer ? (
        <View style={[column, styles.footer, { paddingBottom: space.md + bottom }]}>{footer}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scroller: { flex: 1, outlineOffset: -2 },
  column: { width: "100%", alignSelf: "center", paddingHorizontal: space.lg },
  table: { maxWidth: size.table },
  content: { gap: space.md, paddingTop: space.lg },
  pinned: { paddingBottom: space.sm },
  underPinned: { paddingTop: space.xs },
  footer: { gap: space.sm, paddingTop: space.sm },
});

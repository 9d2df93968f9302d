import { useLingui } from "@lingui/react/macro";
import IconChevronLeft from "@tabler/icons-react-native/IconChevronLeft";
import IconWifiOff from "@tabler/icons-react-native/IconWifiOff";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { KeyboardAwareScrollView } from "@/device/keyboard";
import { PageTitle } from "@/device/page-title";
import { Banner } from "@/ui/banner";
import { goBack } from "@/ui/go-back";
import { IconButton } from "@/ui/icon-button";
import { TitleBar } from "@/ui/title-bar";
import { size, space } from "@/ui/tokens";
import { useColors } from "@/ui/use-colors";
import { useIsOnline } from "@/ui/use-is-online";
import { useIsWide } from "@/ui/use-is-wide";
import { WelcomePanel } from "./welcome-panel";

interface AuthScreenProps {
  title: string;
  subtitle?: string;
  /** Shows the way back to Sign in. */
  back?: boolean;
  /** Keeps the welcome picture on a phone too. */
  welcome?: boolean;
  children: ReactNode;
}

/** The frame of every screen before Home: a narrow form, with the welcome picture beside it where there is room. */
export function AuthScreen({
  title,
  subtitle,
  back,
  welcome,
  children,
}: AuthScreenProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const online = useIsOnline();
  const wide = useIsWide();
  return (
    <View
      style={[
        styles.page,
        {
          backgroundColor: colors.page,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <PageTitle title={title} />
      {wide && (
        <View style={styles.aside}>
          <WelcomePanel large />
        </View>
      )}
      <KeyboardAwareScrollView
        bottomOffset={2 * size.control}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={[wide && styles.centred, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.column}>
          {welcome && !wide && <WelcomePanel />}
          <TitleBar
            title={title}
            subtitle={subtitle}
            leading={
              back && (
                <IconButton
                  icon={IconChevronLeft}
                  label={t`Back`}
                  onPress={() => goBack("/sign-in")}
                />
              )
            }
          />
          {!online && <Banner icon={IconWifiOff} text={t`Offline · this needs a connection`} />}
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: "row" },
  aside: { width: "50%", padding: space.lg },
  scroller: { flex: 1 },
  centred: { flexGrow: 1, justifyContent: "center" },
  column: {
    width: "100%",
    maxWidth: 460,
    alignSelf: "center",
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
});

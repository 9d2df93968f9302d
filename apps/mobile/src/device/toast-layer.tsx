import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Toaster } from "sonner-native";
import { BACK_BUTTON_ROOM, type ToastLayerProps } from "./toast-layer-props";

/** The app's outermost view, which takes gestures and draws toasts over its children. */
export function ToastLayer({ look, actionLook, children }: ToastLayerProps): ReactElement {
  const { color, fontFamily, fontSize, ...box } = look;
  const { color: actionColor, ...actionBox } = actionLook;
  return (
    <GestureHandlerRootView style={styles.root}>
      {children}
      <Toaster
        theme="system"
        toastOptions={{
          style: { ...box, borderWidth: 1, marginLeft: BACK_BUTTON_ROOM },
          titleStyle: { color, fontFamily, fontSize, fontWeight: "normal" },
          descriptionStyle: { color, fontFamily },
          actionButtonStyle: { ...actionBox, justifyContent: "center" },
          actionButtonTextStyle: { color: actionColor, fontFamily, fontWeight: "normal" },
        }}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

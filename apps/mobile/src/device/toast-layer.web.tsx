import type { ReactElement } from "react";
import { createPortal } from "react-dom";
import { StyleSheet, View } from "react-native";
import { Toaster } from "sonner";
import { BACK_BUTTON_ROOM, type ToastLayerProps } from "./toast-layer-props";

const TOP = "calc(env(safe-area-inset-top) + 12px)";
const WIDTH = `min(356px, 100vw - ${BACK_BUTTON_ROOM + 12}px)`;

export function ToastLayer({ look, actionLook, children }: ToastLayerProps): ReactElement {
  const actionButtonStyle = { ...actionLook, font: "inherit", paddingInline: 14, marginBlock: -8 };
  return (
    <View role="main" style={styles.root}>
      {children}
      {/* Outside the app's root, so that toasts show above an open sheet. */}
      {createPortal(
        <Toaster
          theme="system"
          position="top-center"
          offset={{ top: TOP }}
          mobileOffset={{ top: TOP, left: BACK_BUTTON_ROOM }}
          toastOptions={{ style: { ...look, width: WIDTH }, actionButtonStyle }}
        />,
        document.body,
      )}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

import type { ReactElement } from "react";
import { createPortal } from "react-dom";
import { StyleSheet, View } from "react-native";
import { Toaster } from "sonner";
import type { ToastLayerProps } from "./toast-layer-props";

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
          toastOptions={{ style: look, actionButtonStyle }}
        />,
        document.body,
      )}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

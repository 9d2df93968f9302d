import {
  Fragment,
  type ReactElement,
  type ReactNode,
  use,
  useEffectEvent,
  useId,
  useLayoutEffect,
} from "react";
import { AccessibilityInfo, BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { create } from "zustand";
import { LayerProviders, type TopLayerProps } from "./top-layer-props";

// No Modal is used. iOS presents each from the one below and can freeze when several close
// together, and Android gives each a window of its own, which would hide the toasts.

const useLayers = create<Record<string, ReactNode>>(() => ({}));

/** Draws the app, and over it each layer in the order in which they opened. */
export function TopLayerHost({ children }: { children: ReactNode }): ReactElement {
  const layers = Object.entries(useLayers());
  return (
    <>
      <View collapsable={false} aria-hidden={layers.length > 0} style={styles.app}>
        {children}
      </View>
      {layers.map(([id, layer]) => (
        <Fragment key={id}>{layer}</Fragment>
      ))}
    </>
  );
}

export function TopLayer({ label, covered, onClose, children }: TopLayerProps): ReactNode {
  const id = useId();
  const provide = use(LayerProviders);
  const onBack = useEffectEvent(onClose);
  const announce = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(label));

  useLayoutEffect(() => {
    Keyboard.dismiss();
    announce();
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return (): void => {
      back.remove();
      useLayers.setState(({ [id]: _closed, ...others }) => others, true);
    };
  }, [id]);

  useLayoutEffect(() => {
    const layer = (
      <View
        collapsable={false}
        role="dialog"
        aria-hidden={covered}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    );
    useLayers.setState({ [id]: provide(layer) });
  });
  return null;
}

const styles = StyleSheet.create({ app: { flex: 1 } });

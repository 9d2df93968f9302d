import type { ReactElement } from "react";
import { Modal } from "react-native";
import type { TopLayerProps } from "./top-layer-props";
import { useBrowserBack } from "./use-browser-back";

export { Fragment as TopLayerHost } from "react";

/** In a browser, Modal closes on Escape, and traps and returns the focus. */
export function TopLayer({ label, covered, onClose, children }: TopLayerProps): ReactElement {
  useBrowserBack(onClose);
  return (
    <Modal transparent aria-label={label} aria-hidden={covered} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

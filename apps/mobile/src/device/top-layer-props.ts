import { createContext, type ReactNode } from "react";

export interface TopLayerProps {
  label: string;
  /** Another layer lies over this one. */
  covered: boolean;
  /** Back, Escape or a screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** On a phone a layer is drawn at the app's root. This puts it back inside the providers that it left. */
export const LayerProviders = createContext((layer: ReactNode): ReactNode => layer);

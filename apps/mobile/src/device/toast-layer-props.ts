import type { ReactNode } from "react";

export interface ToastLayerProps {
  look: {
    color: string;
    backgroundColor: string;
    borderColor: string;
    borderRadius: number;
    fontFamily: string;
    fontSize: number;
  };
  /** The button in a toast, such as Open. */
  actionLook: { color: string; backgroundColor: string; borderRadius: number; height: number };
  children: ReactNode;
}

import type { ReactNode } from "react";

/** The room that a toast leaves at the left of a narrow screen, where Back is. */
export const BACK_BUTTON_ROOM = 64;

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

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
  children: ReactNode;
}

import type { ComponentProps, ReactNode } from "react";
import type { PdfFrame as PhonePdfFrame } from "./pdf-frame";

const FILL = { flex: 1, width: "100%", border: 0 };

/** The browser's own reader, which also asks for the password of a locked file. Phones' browsers have none that pages. */
export function PdfFrame({
  uri,
  title,
  children,
}: ComponentProps<typeof PhonePdfFrame>): ReactNode {
  const hasReader = navigator.pdfViewerEnabled && matchMedia("(pointer: fine)").matches;
  return hasReader ? <iframe src={uri} title={title} style={FILL} /> : children;
}

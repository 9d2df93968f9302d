import type { ReactNode } from "react";

/** A phone has no view for a PDF inside an app, so it shows `children`, which hand the file on. */
export function PdfFrame({
  children,
}: {
  uri: string;
  title: string;
  children: ReactNode;
}): ReactNode {
  return children;
}

import { useState } from "react";

/** Whether the picture at `uri` would not draw, as a HEIC will not in most browsers. */
export function useImageFailure(uri: string | undefined): {
  hasFailed: boolean;
  onError: () => void;
} {
  const [failedUri, setFailedUri] = useState<string>();
  return { hasFailed: uri !== undefined && uri === failedUri, onError: () => setFailedUri(uri) };
}

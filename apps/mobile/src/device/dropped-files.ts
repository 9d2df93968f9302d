/**
 * Hands over files that are pasted or dropped while `isTaking`, and says whether some are being
 * dragged over the window. A phone attaches through its pickers.
 */
export function useDroppedFiles(_isTaking: boolean, _onFiles: (files: File[]) => unknown): boolean {
  return false;
}

import { useEffect, useEffectEvent, useState } from "react";

function carriesFiles({ dataTransfer }: DragEvent): boolean {
  return dataTransfer?.types.includes("Files") ?? false;
}

/** Word and Excel put a picture of the copied text beside the text itself. */
function isCopiedText({ types }: DataTransfer): boolean {
  return types.includes("text/plain") && types.includes("text/html");
}

/** The whole window takes a drop, since one that missed would open the file in place of the app. */
export function useDroppedFiles(isTaking: boolean, onFiles: (files: File[]) => unknown): boolean {
  // Each element that a drag crosses is entered before the last is left.
  const [depth, setDepth] = useState(0);
  const take = useEffectEvent((event: Event, data: DataTransfer | null) => {
    if (!data?.files.length) return;
    event.preventDefault();
    onFiles([...data.files]);
  });

  useEffect(() => {
    if (!isTaking) return undefined;
    const listening = new AbortController();
    function on<Name extends keyof DocumentEventMap>(
      name: Name,
      listener: (event: DocumentEventMap[Name]) => unknown,
    ): void {
      document.addEventListener(name, listener, { capture: true, signal: listening.signal });
    }
    on("paste", (event) => {
      if (event.clipboardData && !isCopiedText(event.clipboardData))
        take(event, event.clipboardData);
    });
    on("dragenter", (event) => carriesFiles(event) && setDepth((count) => count + 1));
    on("dragleave", () => setDepth((count) => Math.max(0, count - 1)));
    on("dragover", (event) => carriesFiles(event) && event.preventDefault());
    on("drop", (event) => {
      setDepth(0);
      take(event, event.dataTransfer);
    });
    return (): void => {
      listening.abort();
      setDepth(0);
    };
  }, [isTaking]);
  return depth > 0;
}

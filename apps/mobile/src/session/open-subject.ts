import { useEffect } from "react";

let openThread: string | undefined;

/** Says that a student's thread is on screen, so that its messages raise no push. */
export function useOpenThread(studentId: string, isFocused: boolean): void {
  useEffect(() => {
    if (!isFocused) return undefined;
    openThread = studentId;
    return () => {
      if (openThread === studentId) openThread = undefined;
    };
  }, [studentId, isFocused]);
}

export function isThreadOpen(studentId: string): boolean {
  return openThread === studentId;
}

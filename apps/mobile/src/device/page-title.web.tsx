import { useIsFocused } from "expo-router";
import { useEffect } from "react";

/** Names the browser's tab after the screen in front. */
export function PageTitle({ title }: { title: string }): null {
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) document.title = `${title} · Overseas`;
  }, [focused, title]);
  return null;
}

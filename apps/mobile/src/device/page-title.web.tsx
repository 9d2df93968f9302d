import { useEffect } from "react";
import { useIsFocused } from "./routing";

let name = document.title;
let count = 0;

function draw(): void {
  document.title = count > 0 ? `(${count}) ${name}` : name;
}

function setName(title: string): void {
  name = `${title} · Overseas`;
  draw();
}

/** Names the browser's tab after the screen in front. */
export function PageTitle({ title }: { title: string }): null {
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) setName(title);
  }, [focused, title]);
  return null;
}

/** Puts a count before the tab's name. Zero takes it away. */
export function setTitleCount(latest: number): void {
  count = latest;
  draw();
}

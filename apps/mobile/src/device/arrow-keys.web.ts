import type { KeyboardEvent } from "react";

const ROW = "[data-row]";
const STEPS: Record<string, { rows: number; controls: number }> = {
  ArrowDown: { rows: 1, controls: 0 },
  ArrowUp: { rows: -1, controls: 0 },
  ArrowRight: { rows: 0, controls: 1 },
  ArrowLeft: { rows: 0, controls: -1 },
};

function controlsOf(row: Element | undefined): HTMLElement[] {
  return [...(row?.querySelectorAll<HTMLElement>("a, button") ?? [])];
}

export const walkedByArrowKeys = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const focused = event.target as HTMLElement;
    const rows = [...event.currentTarget.querySelectorAll(ROW)];
    const row = rows.findIndex((each) => each.contains(focused));
    const step = STEPS[event.key];
    if (!step || row < 0 || event.altKey || event.metaKey) return;
    event.preventDefault();
    // Up and down land on the row itself, since its buttons differ from its neighbour's.
    const control = step.rows === 0 ? controlsOf(rows[row]).indexOf(focused) + step.controls : 0;
    controlsOf(rows[row + step.rows])[control]?.focus();
  },
};

export const arrowKeyRow = {
  dataSet: { row: "" },
  /** A row that leaves the list hands the focus on, so that the keyboard keeps its place. */
  ref: (row: HTMLElement | null): void => {
    if (row) return;
    const left = document.activeElement?.closest(ROW);
    if (!left) return;
    const rows = [...document.querySelectorAll(ROW)];
    const neighbours = [1, -1].map((step) => rows[rows.indexOf(left) + step]);
    queueMicrotask(() => {
      if (left.isConnected || document.activeElement !== document.body) return;
      controlsOf(neighbours.find((each) => each?.isConnected))[0]?.focus({ preventScroll: true });
    });
  },
};

/** A phone's screen reader follows the rows as they are laid out. */
export function putRowsInReadingOrder(_list: { getScrollableNode: () => unknown }): void {}

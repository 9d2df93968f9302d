/** One pass down the list of students. It goes by who has been passed, since places change as work is done. */
export interface Walk {
  openId: string;
  /** Unknown until the student at whom it began is found in the list. */
  passed?: ReadonlySet<string>;
}

type Rows = readonly { id: string }[];

/** Whoever is above the student at whom a walk begins counts as passed. */
export function walkFrom(openId: string, list: Rows): Walk {
  const ids = list.map(({ id }) => id);
  const place = ids.indexOf(openId);
  return { openId, passed: place < 0 ? undefined : new Set(ids.slice(0, place + 1)) };
}

/** The first student not yet passed, and the walk as it stands with them open. */
export function walkOn<Row extends Rows[number]>(
  walk: Walk,
  list: readonly Row[],
  isWhole: boolean,
): { next: Row; walk: Walk } | undefined {
  const { passed = walkFrom(walk.openId, list).passed } = walk;
  // They may be on a later page. If they are on none, the walk begins at the top.
  if (!passed && !isWhole) return undefined;
  const next = list.find(({ id }) => !passed?.has(id));
  return next && { next, walk: { openId: next.id, passed: new Set(passed).add(next.id) } };
}

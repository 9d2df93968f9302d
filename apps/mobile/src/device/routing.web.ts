import { cloneElement, type ReactElement } from "react";
import type * as Routing from "./routing";

type LinkProps = Parameters<typeof Routing.Link>[0];

function PlainLink({ href, children }: LinkProps): ReactElement {
  return cloneElement(children as ReactElement<LinkProps>, { href, role: "link" });
}

export let Link: (props: LinkProps) => ReactElement = PlainLink;
export let useIsFocused = (): boolean => true;
export let router: typeof Routing.router;

/** Call it while nothing is mounted, since it replaces a hook. */
export function adoptRouter(real: typeof Routing): void {
  ({ Link, router, useIsFocused } = real);
}

// The web's second script: the router with every route, and the engines.
import { adoptRouter } from "@/device/routing.web";

export { ENGINES } from "./engines";

/** The router reads the page's address as it loads, so it is loaded only now. */
export function startRouter(): void {
  adoptRouter(require("expo-router"));
  require("expo-router/entry");
}

import { Linking } from "react-native";
import { type Area, areaOf, useSession } from "./session-store";

const STARTS: Record<Area, string> = {
  auth: "/sign-in",
  unfinished: "/finish-sign-up",
  student: "/home",
  staff: "/staff/students",
};
const BEFORE_SIGN_IN = /^\/($|\?|sign-|phone-sign-in|forgot-password|finish-sign-up)/;

let wanted: string | undefined;

/** The route of a web address, of Expo Go's `exp://host/--/…`, or of the app's own scheme. */
function routeOf(url: string): string {
  return `/${url.replace(/^(?:(?:https?|exps?):\/\/[^/?]*(?:\/--)?|[\w.+-]+:)\/*/, "")}`;
}

function remember(url: string | null | undefined): void {
  const area = areaOf(useSession.getState());
  if (!url || area === "student" || area === "staff") return;
  if (!BEFORE_SIGN_IN.test(routeOf(url))) wanted = routeOf(url);
}

/** Keeps a link that arrives before sign-in. Call it once the session has started. */
export async function watchLinks(): Promise<void> {
  Linking.addEventListener("url", ({ url }) => remember(url));
  useSession.subscribe((session, previous) => {
    if (previous.status === "signed_in" && session.status !== "signed_in") wanted = undefined;
  });
  remember(await Linking.getInitialURL());
}

/** Where a person lands in `area`: the link that they came by, if it is one of that area's. */
export function landingOf(area: Area): string {
  const wantedArea = wanted?.startsWith("/staff/") ? "staff" : "student";
  return wanted && area === wantedArea ? wanted : STARTS[area];
}

import type { Href } from "expo-router";
import { useEffect } from "react";
import { Linking } from "react-native";
import { router } from "../device/routing";
import { type Area, areaOf, useSession } from "./session-store";

const STARTS: Record<Area, string> = {
  auth: "/sign-in",
  unfinished: "/finish-sign-up",
  student: "/home",
  staff: "/staff/students",
};
const BEFORE_SIGN_IN = /^\/($|\?|sign-|phone-sign-in|forgot-password|finish-sign-up)/;

let wanted: string | undefined;
let hasNavigator = false;

/** The route of a web address, of Expo Go's `exp://host/--/…`, or of the app's own scheme. */
function routeOf(url: string): string {
  return `/${url.replace(/^(?:(?:https?|exps?):\/\/[^/?]*(?:\/--)?|[\w.+-]+:)\/*/, "")}`;
}

function isInside(area: Area): boolean {
  return area === "student" || area === "staff";
}

function remember(url: string | null | undefined): void {
  if (!url || isInside(areaOf(useSession.getState()))) return;
  if (!BEFORE_SIGN_IN.test(routeOf(url))) wanted = routeOf(url);
}

/** Keeps a link that arrives before sign-in. */
export async function watchLinks(): Promise<void> {
  Linking.addEventListener("url", ({ url }) => remember(url));
  const url = await Linking.getInitialURL();
  if (useSession.getState().status !== "starting") return remember(url);
  // The router itself opens the link of someone who turns out to be signed in.
  const unsubscribe = useSession.subscribe(() => {
    unsubscribe();
    remember(url);
  });
}

/** Where a person lands in `area`: the link that they came by, once, if it is one of that area's. */
export function takeLanding(area: Area): string {
  if (!isInside(area)) return STARTS[area];
  const link = wanted;
  wanted = undefined;
  return link && link.startsWith("/staff/") === (area === "staff") ? link : STARTS[area];
}

/** For the root navigator. An account can be open without one, in an app that the system woke. */
export function useNavigatorPresence(): void {
  useEffect(() => {
    hasNavigator = true;
    return () => {
      hasNavigator = false;
    };
  }, []);
}

/** Opens a route now or, if the app is still starting, as soon as it lands. */
export function openRoute(route: string): void {
  if (hasNavigator && isInside(areaOf(useSession.getState()))) router.navigate(route as Href);
  else wanted = route;
}

import { type Href, useRouter } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { areaOf, useSession } from "@/session/session-store";
import { takeLanding } from "@/session/wanted-link";

/** The root route draws nothing, and leads each person to their own part of the app. */
export function Landing(): null {
  const area = useSession(areaOf);
  // The hook's router works in the very first render, where a session may already be open.
  const router = useRouter();
  const land = useEffectEvent(() => router.replace(takeLanding(area) as Href));
  // Not <Redirect>: its focus effect never fires on a route that a guard has put in place.
  useEffect(() => land(), [area]);
  return null;
}

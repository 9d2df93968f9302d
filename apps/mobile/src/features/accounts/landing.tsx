import { type Href, router } from "expo-router";
import { useEffect } from "react";
import { areaOf, useSession } from "@/session/session-store";
import { takeLanding } from "@/session/wanted-link";

/** The root route draws nothing, and leads each person to their own part of the app. */
export function Landing(): null {
  const area = useSession(areaOf);
  // Not <Redirect>: its focus effect never fires on a route that a guard has put in place.
  useEffect(() => router.replace(takeLanding(area) as Href), [area]);
  return null;
}

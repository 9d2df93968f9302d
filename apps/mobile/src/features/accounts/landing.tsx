import { type Href, router, useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { areaOf, useSession } from "@/session/session-store";
import { takeLanding } from "@/session/wanted-link";

/** The root route draws nothing, and leads each person to their own part of the app. */
export function Landing(): null {
  const area = useSession(areaOf);
  useFocusEffect(useCallback(() => router.replace(takeLanding(area) as Href), [area]));
  return null;
}

import { type Destination, destinationSchema } from "@overseas/domain/destinations/destination";
import { useLocalSearchParams } from "expo-router";

/** As a link's `params`, it carries the destination on to the next screen. */
export type Asked = { destination?: Destination };

/** The destination whose guide led here, if one did. */
export function useAskedDestination(): Asked {
  const { data } = destinationSchema.safeParse(useLocalSearchParams().destination);
  return data ? { destination: data } : {};
}

import { z } from "zod";

export const DESTINATIONS = [
  "australia",
  "uk",
  "usa",
  "canada",
  "new_zealand",
  "uae",
  "europe",
  "ireland",
] as const;
export const destinationSchema = z.enum(DESTINATIONS, "Choose a destination");
export type Destination = z.infer<typeof destinationSchema>;

export const DESTINATION_NAMES: Record<Destination, string> = {
  australia: "Australia",
  uk: "UK",
  usa: "USA",
  canada: "Canada",
  new_zealand: "New Zealand",
  uae: "UAE",
  europe: "Europe",
  ireland: "Ireland",
};

export const DESTINATION_CURRENCIES: Record<Destination, string> = {
  australia: "AUD",
  uk: "GBP",
  usa: "USD",
  canada: "CAD",
  new_zealand: "NZD",
  uae: "AED",
  europe: "EUR",
  ireland: "EUR",
};

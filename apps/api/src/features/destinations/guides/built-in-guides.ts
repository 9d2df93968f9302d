import type { Destination } from "@overseas/domain/destinations/destination";
import type { Guide } from "@overseas/domain/destinations/guide";
import { australia } from "./australia.ts";
import { canada } from "./canada.ts";
import { europe } from "./europe.ts";
import { ireland } from "./ireland.ts";
import { newZealand } from "./new-zealand.ts";
import { uae } from "./uae.ts";
import { uk } from "./uk.ts";
import { usa } from "./usa.ts";

/** What is served for a destination until an operator imports their own guide for it. */
export const BUILT_IN_GUIDES: Record<Destination, Guide> = {
  australia,
  uk,
  usa,
  canada,
  new_zealand: newZealand,
  uae,
  europe,
  ireland,
};

import { addMilliseconds } from "date-fns/addMilliseconds";
import { create } from "zustand";
import { useNow } from "@/ui/use-now";

/** An answer's time is in whole seconds and takes a moment to arrive, so smaller differences mean nothing. */
const NOISE_MS = 5000;

const useClockLead = create(() => 0);

export function noteClockLead(ms: number): void {
  if (Math.abs(ms - useClockLead.getState()) > NOISE_MS) useClockLead.setState(ms, true);
}

/** The time on the server's clock, however the device's is set. Until a first answer it is the device's. */
export function useServerNow(): Date {
  return addMilliseconds(useNow(), useClockLead());
}

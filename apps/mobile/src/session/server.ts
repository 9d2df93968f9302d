import { createApiClient } from "@overseas/client/api-client";
import { systemClock } from "@overseas/client/clock";
import { Reachability } from "@overseas/client/reachability";
import { Transport } from "@overseas/client/transport";
import { getHealth } from "@overseas/domain/contract/health";
import { onlineManager } from "@tanstack/react-query";
import { serverUrl } from "../device/server-url";
import { noteClockLead } from "./server-clock";

// The probe has a transport of its own, so that its result is counted once.
const probeApi = createApiClient(new Transport({ serverUrl }));

/** Decides what `onlineManager` says, and so the Offline banner. */
export const reachability = new Reachability({
  probe: (signal) => probeApi.call(getHealth, { signal }),
  clock: systemClock,
  onChange: (isOnline) => onlineManager.setOnline(isOnline),
});

export const transport = new Transport({
  serverUrl,
  onContact: (contact) => reachability.record(contact),
  onClockLead: noteClockLead,
});

/** For the routes that need no sign-in. */
export const publicApi = createApiClient(transport);

import type { PushKind, PushPayload } from "@overseas/domain/contract/push-payload";
import DataLoader from "dataloader";
import { perPlatform } from "../../platform/per-platform.ts";
import type { Platform } from "../../platform/platform.ts";

const mutedKinds = perPlatform(
  ({ pool }) =>
    new DataLoader<string, PushKind[]>(
      async (ids) => {
        const { rows } = await pool.query<{ id: string; muted_pushes: PushKind[] }>({
          name: "muted-pushes",
          text: "select id, muted_pushes from profiles where id = any($1::uuid[]) and muted_pushes <> '{}'",
          values: [ids],
        });
        return ids.map((id) => rows.find((row) => row.id === id)?.muted_pushes ?? []);
      },
      { cache: false, batchScheduleFn: setImmediate },
    ),
);

/**
 * The sending half of `PushGateway`. Call it after the commit; it never throws.
 * A hot path that has already read the user's `muted_pushes` passes them in.
 */
export async function sendPush(
  platform: Platform,
  userId: string,
  payload: PushPayload,
  knownMuted?: PushKind[],
): Promise<void> {
  try {
    const muted = knownMuted ?? (await mutedKinds(platform).load(userId));
    if (!muted.includes(payload.kind)) platform.bus.publish([userId], { type: "push", payload });
  } catch (error) {
    platform.log.warn({ err: error }, "push not sent");
  }
}

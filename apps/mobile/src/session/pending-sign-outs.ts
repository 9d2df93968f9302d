import { ApiError } from "@overseas/client/api-error";
import { reportFailure } from "@overseas/client/report-failure";
import type { RefreshProof } from "@overseas/client/token-keeper";
import { logOut } from "@overseas/domain/accounts/endpoints";
import { secureStore } from "../device/secure-store";
import { publicApi } from "./server";

const KEY = "pending-sign-outs";

let lastEdit: Promise<unknown> = Promise.resolve();
let finishing: Promise<void> = Promise.resolve();

async function readAll(): Promise<RefreshProof[]> {
  return JSON.parse((await secureStore.read(KEY)) ?? "[]") as RefreshProof[];
}

function edit(change: (proofs: RefreshProof[]) => RefreshProof[]): Promise<void> {
  const edited = lastEdit.then(async () => {
    const proofs = change(await readAll());
    await (proofs.length > 0
      ? secureStore.write(KEY, JSON.stringify(proofs))
      : secureStore.erase(KEY));
  });
  lastEdit = edited.catch(() => {});
  return edited;
}

/** Keeps just enough of a sign-in to end it on the server, however long that has to wait. */
export function queueSignOut(proof: RefreshProof): Promise<void> {
  return edit((proofs) => [...proofs, proof]);
}

export function cancelSignOut(proof: RefreshProof): Promise<void> {
  return edit((proofs) =>
    proofs.filter((other) => JSON.stringify(other) !== JSON.stringify(proof)),
  );
}

async function sendAll(): Promise<void> {
  for (const proof of await readAll()) {
    await publicApi.call(logOut, { body: proof }).catch((error: unknown) => {
      if (error instanceof ApiError && error.isTransient) throw error;
    });
    await cancelSignOut(proof);
  }
}

/** Never rejects: what cannot be sent now waits for the next connection. */
export function finishSignOuts(): Promise<void> {
  finishing = finishing.then(sendAll).catch(reportFailure);
  return finishing;
}

import { createApiClient } from "@overseas/client/api-client";
import { LiveConnection } from "@overseas/client/live-connection";
import { TokenKeeper } from "@overseas/client/token-keeper";
import { Transport } from "@overseas/client/transport";
import { getProfile, logOut, updateProfile } from "@overseas/domain/accounts/endpoints";
import {
  getDocumentFile,
  listDocuments,
  uploadDocument,
} from "@overseas/domain/documents/endpoints";
import { addHours } from "date-fns";
import { expect, onTestFinished, test, vi } from "vitest";
import { pdfFile } from "../../testing/sample-files.ts";
import { testServer } from "../../testing/test-server.ts";

const server = await testServer({ ACCESS_TOKEN_SECONDS: 900 });

/** The app's own client, signed in to the real server with an access token that has just expired. */
async function expiredClient() {
  const student = await server.student();
  server.setClock(addHours(new Date(), 1));
  let { refresh_token } = student;
  const write = vi.fn(async (token) => void (refresh_token = token));
  const onRefused = vi.fn();
  const transport = new Transport({ serverUrl: server.url });
  const store = { read: async () => ({ refresh_token }), write };
  const tokens = new TokenKeeper({ transport, store, accessToken: student.token, onRefused });
  const live = new LiveConnection({ transport, tokens });
  onTestFinished(() => live.stop());
  return { student, api: createApiClient(transport, tokens), live, refreshes: write, onRefused };
}

test("ten calls with an expired token cause one refresh, and all succeed", async () => {
  const { student, api, refreshes } = await expiredClient();
  const profiles = await Promise.all(Array.from({ length: 10 }, () => api.call(getProfile)));
  expect(new Set(profiles.map(({ id }) => id))).toEqual(new Set([student.id]));
  expect(refreshes).toHaveBeenCalledOnce();
});

test("10 MB with an expired token makes one refresh and one document, whose bytes come back", async () => {
  const { api, refreshes } = await expiredClient();
  const file = pdfFile(10_000_000);
  const { id } = await api.call(uploadDocument, {
    body: { category: "visa", type: "Bank statement" },
    file,
  });
  expect(refreshes).toHaveBeenCalledOnce();
  expect((await api.call(listDocuments)).items).toHaveLength(1);
  const { bytes, mime } = await api.download(getDocumentFile, { params: { id } });
  expect(mime).toBe("application/pdf");
  expect(Buffer.from(bytes).equals(await file.bytes())).toBe(true);
});

test("the socket renews its token, carries events, and ends the sign-in when that is revoked", async () => {
  const { student, api, live, onRefused } = await expiredClient();
  const events = [];
  live.onEvent((event) => events.push(event));
  live.start();
  await expect.poll(() => live.isReady).toBe(true);
  await api.call(updateProfile, { body: { full_name: "Asha P" } });
  await expect.poll(() => events).toContainEqual({ type: "changed", topics: ["profile"] });

  await server.anonymous.call(logOut, { body: { refresh_token: student.refresh_token } });
  await expect.poll(() => onRefused).toHaveBeenCalledOnce();
});

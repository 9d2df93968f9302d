import { getProfile, logIn, logOut } from "@overseas/domain/accounts/endpoints";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { fakeNetwork, json, never, page, refusal } from "./testing/fake-network.ts";

const upload = {
  method: "post",
  path: "/documents",
  access: "student",
  body: {},
  file: "required",
};
const getFile = { method: "get", path: "/documents/:id/file", access: "signed_in" };
const newPair = json(200, { access_token: "access-1", refresh_token: "refresh-1" });
const urls = ({ requests }) => requests.map(({ url }) => url);

/** A server on which the first access token has expired. */
function expired(refresh = () => newPair) {
  return (request) => {
    if (request.url === "/auth/refresh") return refresh(request);
    return request.token === "access-1" ? json(200, { id: "asha" }) : refusal(401);
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe("refresh", () => {
  test("ten 401s at once cause one refresh, and all ten calls succeed", async () => {
    const { api, seen } = fakeNetwork(expired());
    const answers = await Promise.all(Array.from({ length: 10 }, () => api.call(getProfile)));
    expect(answers).toEqual(Array(10).fill({ id: "asha" }));
    expect(urls(seen).filter((url) => url === "/auth/refresh")).toHaveLength(1);
    expect(seen.storedToken).toBe("refresh-1");
  });

  test("a 401 that arrives after the refresh reuses it", async () => {
    const late = Promise.withResolvers();
    const { api, seen } = fakeNetwork((request) =>
      seen.requests[0] === request ? late.promise : expired()(request),
    );
    const slow = api.call(getProfile);
    await api.call(getProfile);
    late.resolve(refusal(401));
    await slow;
    expect(urls(seen).filter((url) => url === "/auth/refresh")).toHaveLength(1);
  });

  test("a refused refresh ends the sign-in, once", async () => {
    const { api, seen } = fakeNetwork(expired(() => refusal(401)));
    const outcomes = await Promise.allSettled([api.call(getProfile), api.call(getProfile)]);
    await expect(api.call(getProfile)).rejects.toMatchObject({ code: "signed_out" });
    expect(outcomes.map(({ reason }) => reason.code)).toEqual(["signed_out", "signed_out"]);
    expect(seen.refusals).toBe(1);
  });

  test.each([
    ["a 503", () => refusal(503)],
    ["a 429", () => refusal(429)],
    ["a lost reply", () => Promise.reject(new Error("reset"))],
    ["a portal's 401 page", () => page(401)],
  ])("%s signs nobody out", async (_name, failure) => {
    const { api, seen } = fakeNetwork(
      expired(vi.fn(() => newPair).mockImplementationOnce(failure)),
    );
    await expect(api.call(getProfile)).rejects.toMatchObject({ isTransient: true });
    await expect(api.call(getProfile)).resolves.toEqual({ id: "asha" });
    expect(seen.refusals).toBe(0);
  });

  test("a locked secure store signs nobody out, whether reading or writing", async () => {
    const read = vi
      .fn(async () => ({ refresh_token: "refresh-0" }))
      .mockRejectedValueOnce(new Error("locked"));
    const write = () => Promise.reject(new Error("locked"));
    const { api, seen } = fakeNetwork(expired(), { store: { read, write } });
    await expect(api.call(getProfile)).rejects.toMatchObject({
      code: "storage_locked",
      isTransient: true,
    });
    await expect(api.call(getProfile)).resolves.toEqual({ id: "asha" });
    expect(seen.refusals).toBe(0);
  });

  test("a wrong password is not taken for an expired token", async () => {
    const { api, seen } = fakeNetwork(() => refusal(401, "wrong_credentials"));
    await expect(api.call(logIn, { body: {} })).rejects.toMatchObject({
      code: "wrong_credentials",
    });
    expect(urls(seen)).toEqual(["/auth/login"]);
  });
});

describe("answers", () => {
  test.each([
    [200, { code: "no_connection", status: 0 }, ["unanswered"]],
    [404, { code: "no_connection", status: 0 }, ["unanswered"]],
    [502, { code: "unavailable", isTransient: true }, ["unanswered"]],
    [413, { status: 413, isTransient: false }, []],
  ])("somebody else's %i page is never taken for ours", async (status, error, contacts) => {
    const { api, seen } = fakeNetwork(() => page(status));
    await expect(api.call(logOut)).rejects.toMatchObject(error);
    expect(seen.contacts).toEqual(contacts);
    await expect(api.download(getFile, { params: { id: "1" } })).rejects.toMatchObject(error);
  });

  test("a refusal keeps its words, fields and wait", async () => {
    const error = { code: "rate_limited", message: "Slow down", fields: { phone: "Too many" } };
    const { api } = fakeNetwork(() => json(429, { error }, { "retry-after": "30" }));
    await expect(api.call(getProfile)).rejects.toMatchObject({
      ...error,
      status: 429,
      retryAfterMs: 30_000,
    });
  });

  test("a refused download is read as JSON", async () => {
    const { data, ...reply } = refusal(404, "not_found");
    const { api } = fakeNetwork(() => ({ ...reply, data: new TextEncoder().encode(data).buffer }));
    await expect(api.download(getFile, { params: { id: "1" } })).rejects.toMatchObject({
      code: "not_found",
    });
  });

  test("what people type stays text in a path or query", async () => {
    const { api, seen } = fakeNetwork(() => json(200, {}));
    await api.call(getFile, {
      params: { id: "../a" },
      query: { q: "R&D 😀\uD83D", limit: 5, cursor: undefined },
    });
    expect(urls(seen)).toEqual(["/documents/..%2Fa/file?q=R%26D%20%F0%9F%98%80%EF%BF%BD&limit=5"]);
  });

  test("a silent server times out at 15 s", async () => {
    const { api, seen } = fakeNetwork(never);
    const failed = vi.fn();
    api.call(getProfile).catch(failed);
    await vi.advanceTimersByTimeAsync(14_999);
    expect(failed).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(failed.mock.calls[0][0]).toMatchObject({ code: "timeout" });
    expect(seen.contacts).toEqual(["unanswered"]);
  });

  test("closing cancels what is in flight and what follows, and says nothing of the network", async () => {
    const { api, tokens, seen } = fakeNetwork(never);
    const held = api.call(getProfile).catch((error) => error.code);
    await vi.advanceTimersByTimeAsync(0);
    tokens.close();
    expect(await held).toBe("cancelled");
    await expect(api.call(getProfile)).rejects.toMatchObject({ code: "cancelled" });
    expect(seen).toMatchObject({ requests: { length: 1 }, contacts: [] });
  });
});

describe("uploads", () => {
  const file = new File(["%PDF-"], "marks.pdf");

  test("an expired token is renewed before any byte is sent, and the file goes last", async () => {
    const { api, seen } = fakeNetwork(expired());
    await api.call(upload, { body: { type: "Marks", application_id: undefined }, file });
    expect(urls(seen)).toEqual(["/profile", "/auth/refresh", "/profile", "/documents"]);
    const { data, headers } = seen.requests.at(-1);
    expect([...data.keys()]).toEqual(["type", "file"]);
    expect(headers.get("Content-Type")).not.toContain("json");
  });

  test("an upload outlasts the timeout while it moves, and not once it stalls", async () => {
    const { api, seen } = fakeNetwork(({ url }) => (url === "/profile" ? json(200, {}) : never()));
    const [failed, onProgress] = [vi.fn(), vi.fn()];
    api.call(upload, { body: {}, file, onProgress }).catch(failed);
    for (const progress of [0.25, 0.5, 0.75]) {
      await vi.advanceTimersByTimeAsync(14_000);
      seen.requests.at(-1).onUploadProgress({ progress });
    }
    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75]);
    expect(failed).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(15_000);
    expect(failed.mock.calls[0][0]).toMatchObject({ code: "timeout" });
  });
});

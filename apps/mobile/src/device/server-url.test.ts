import metro from "../../metro.config";

jest.mock("@sentry/react-native/metro", () => ({
  getSentryExpoConfig: () => ({ transformer: {}, resolver: { resolveRequest: () => "resolved" } }),
}));

function bundle(platform, { dev = false, url = "" } = {}) {
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: url });
  return metro.resolver.resolveRequest({ dev, originModulePath: "" }, "./src/launch", platform);
}

test.each(["ios", "android"])("a release for %s fails unless it names its server", (platform) => {
  expect(bundle(platform, { url: "https://overseas.example" })).toBe("resolved");
  expect(() => bundle(platform)).toThrow("EXPO_PUBLIC_API_URL");
});

test("development and the web find their server without it", () => {
  expect([bundle("ios", { dev: true }), bundle("web")]).toEqual(["resolved", "resolved"]);
});

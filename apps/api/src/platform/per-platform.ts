import type { Platform } from "./platform.ts";

/** Builds something, such as a prepared statement or a batch loader, once for each platform. */
export function perPlatform<Value>(
  build: (platform: Platform) => Value,
): (platform: Platform) => Value {
  const built = new WeakMap<Platform, Value>();
  return (platform) => {
    if (!built.has(platform)) built.set(platform, build(platform));
    return built.get(platform) as Value;
  };
}

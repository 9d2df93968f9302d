import { readConfig } from "../platform/config.ts";
import type { Config } from "../platform/config.ts";

export function testConfig(settings: Record<string, unknown> = {}): Config {
  return readConfig(
    {
      PORT: 0,
      TOKEN_SECRET: "a secret that only the tests ever use",
      TOLL_FREE_NUMBER: "1800 000 0000",
      LOG_LEVEL: "error",
      // Long enough to outlast any move of the clock.
      ACCESS_TOKEN_SECONDS: 1e9,
      ...settings,
    },
    null,
  );
}

import type { Platform } from "../../platform/platform.ts";

/** Opens the platform for one task, and sees that running servers hear what it publishes. */
export type WithPlatform = (task: (platform: Platform) => Promise<void>) => Promise<void>;

import { z } from "zod";

const environmentSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z.string().optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(20),
  TOKEN_SECRET: z.string().min(32),
  ACCESS_TOKEN_SECONDS: z.coerce.number().int().min(1).default(900),
  RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),
  TOLL_FREE_NUMBER: z.string(),
  PHONE_REGION: z.string().default("IN"),
  TIME_ZONE: z.string().default("Asia/Kolkata"),
  SMS_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
  SMS_GATEWAY_TOKEN: z.string().optional(),
  LOG_LEVEL: z.string().default("info"),
});

/** What sign-in offers in the demo. */
export interface DemoAccess {
  password: string;
  phone_code: string;
  accounts: { email: string; label: string }[];
}

/** Without `DATA_DIR` and `DATABASE_URL`, everything is held in memory, as tests want. */
export type Config = z.infer<typeof environmentSchema> & { demo: DemoAccess | null };

export function readConfig(environment: Record<string, unknown>, demo: DemoAccess | null): Config {
  return { ...environmentSchema.parse(environment), demo };
}

import { randomBytes } from "node:crypto";
import pg from "pg";

/** A PostgreSQL server on which tests may create databases. Without it they run on PGlite. */
export const postgresUrl: string | undefined = process.env.TEST_DATABASE_URL || undefined;

export interface ScratchDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

async function administer(serverUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(serverUrl);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createScratchDatabase(
  template = "template0",
  serverUrl = postgresUrl,
): Promise<ScratchDatabase> {
  if (!serverUrl) throw new Error("Set TEST_DATABASE_URL to a PostgreSQL server");
  const name = `overseas_test_${randomBytes(6).toString("hex")}`;
  await administer(serverUrl, `create database ${name} template ${template}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    name,
    url: url.href,
    drop: () => administer(serverUrl, `drop database ${name} with (force)`),
  };
}

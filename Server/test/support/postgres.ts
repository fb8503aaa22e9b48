import { randomBytes } from "node:crypto";
import pg from "pg";

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A throw-away database on the server that TEST_DATABASE_URL names. */
export async function createDatabase(template = "template0") {
  const name = `chairtime_test_${randomBytes(6).toString("hex")}`;
  await administer(`create database ${name} template ${template}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return {
    name,
    url: url.href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

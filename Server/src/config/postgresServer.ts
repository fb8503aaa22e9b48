import pg from "pg";
import { OperatorError, reasonFor } from "../utils/operatorError";
import type { Driver } from "./driver";
import { authorityHint, isLoopback, privateLinkHint } from "./links";

const OLDEST_POSTGRES = 15;

/** Names the database as pg finds it, without the password. */
export function describePostgres(url: string): string {
  const { database, host, port, user } = new pg.Client(url);
  return `"${database}" on PostgreSQL at ${host}:${port}, as ${user}`;
}

function explainConnecting(reason: string, url: string | undefined): string {
  if (reason.includes("client password must be"))
    return "the server asks for a password. Give it as in postgres://user:password@host/database, or in PGPASSWORD.";
  const failed = `cannot connect (${reason}).`;
  if (!reason.includes("does not support SSL"))
    return `${failed} ${authorityHint(reason)}`.trim();
  return isLoopback(new pg.Client(url).host)
    ? `${failed} Turn TLS on there, or take sslmode out of the address.`
    : `${failed} Turn TLS on there. ${privateLinkHint("database")} The address must then have no sslmode.`;
}

/** Names the setting where the server is out of reach or too old. */
export async function requirePostgres(
  driver: Driver,
  url: string | undefined,
): Promise<void> {
  const [server] = (await driver
    .query(
      "select current_setting('server_version_num')::int / 10000 as major",
      [],
    )
    .catch((error: unknown) => {
      throw new OperatorError(
        `DATABASE_URL: ${explainConnecting(reasonFor(error), url)}`,
      );
    })) as { major: number }[];
  if (!server || server.major < OLDEST_POSTGRES)
    throw new OperatorError(
      `DATABASE_URL: PostgreSQL ${OLDEST_POSTGRES} or later is needed`,
    );
}

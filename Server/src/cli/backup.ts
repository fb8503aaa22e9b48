import { z } from "zod";
import type { Connection } from "../config/driver";
import { hasTable } from "../config/migrations";
import { writeBackup } from "../utils/backup/writeBackup";
import { OperatorError } from "../utils/operatorError";
import { type Operation, parseOptions } from "./operation";

const options = z.object({ skipMissingPhotos: z.boolean().optional() });

/** In plain SQL, since a backup does not migrate the database first. */
async function schoolNames(connection: Connection): Promise<string[]> {
  if (!(await hasTable(connection, "schools"))) return [];
  const rows = await connection.query(
    "select name from schools order by name",
    [],
    "array",
  );
  return rows.flat() as string[];
}

export const backupOperation: Operation = async (site, given, output) => {
  const schools = await schoolNames(site.driver);
  if (schools.length === 0)
    throw new OperatorError(
      "This database holds no school, so no backup was written. Set DATA_DIR and DATABASE_URL as for the server.",
    );
  const { records, photos, missingPhotos } = await writeBackup(
    site,
    output,
    parseOptions(options, given),
  );
  return [
    `Backed up ${schools.join(", ")}. Records: ${records}. Photos: ${photos}.`,
    missingPhotos > 0 && `Photos whose files are missing: ${missingPhotos}.`,
  ]
    .filter(Boolean)
    .join(" ");
};

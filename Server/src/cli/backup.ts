import { z } from "zod";
import { writeBackup } from "../utils/backup/writeBackup";
import { type Operation, parseOptions } from "./operation";

const options = z.object({ skipMissingPhotos: z.boolean().optional() });

export const backupOperation: Operation = async (site, given, output) => {
  const { records, photos, missingPhotos } = await writeBackup(
    site,
    output,
    parseOptions(options, given),
  );
  return [
    `Backed up. Records: ${records}. Photos: ${photos}.`,
    missingPhotos > 0 && `Photos whose files are missing: ${missingPhotos}.`,
  ]
    .filter(Boolean)
    .join(" ");
};

import { basename, extname } from "node:path";
import { pino } from "pino";
import { dbOn, oneAtATime } from "../../config/database";
import type { Driver } from "../../config/driver";
import {
  applyMigrations,
  lockSchema,
  type Migration,
  migrationsThrough,
  readMigrations,
} from "../../config/migrations";
import { VERSION } from "../../config/paths";
import type { Settings } from "../../config/settings";
import { queueMail } from "../email/mailJob";
import { OperatorError } from "../operatorError";
import { openJobQueue } from "../scheduler/jobQueue";
import { deletePhoto, putPhoto } from "../storage/photoStore";
import { type Entry, readArchive } from "./archive";
import { allowLongWork, listPhotoIds } from "./catalog";
import { clearTarget, requireEmpty } from "./emptyTarget";
import { FORMAT, type Header, parseEntry, type Snapshot } from "./format";
import { loadRecords } from "./loadRecords";
import { readPhotoFiles } from "./photoFiles";
import type { Counts } from "./writeBackup";

export interface Backup {
  /** Those that its database had had, and all that this release has. */
  migrations: { own: Migration[]; all: Migration[] };
  entries: AsyncGenerator<Entry, void>;
}

export interface Restored extends Counts {
  takenAt: string;
  leftOut: string[];
}

async function nextOf(entries: Backup["entries"]): Promise<Entry> {
  const { value } = await entries.next();
  if (!value) throw new OperatorError("The backup ends too early.");
  return value;
}

/** Refuses a file that is damaged, or that this release cannot restore. */
export async function openBackup(
  path: string,
  all = readMigrations(),
): Promise<Backup> {
  const entries = readArchive(path);
  const { format, release, migration } = parseEntry<Header>(
    await nextOf(entries),
  );
  if (format > FORMAT)
    throw new OperatorError(
      `This backup comes from a newer Chairtime (${release}) than this one (${VERSION}). Install the newer release. Nothing was changed.`,
    );
  const own = migrationsThrough(migration, "backup", all);
  return { migrations: { own, all }, entries };
}

/** By id, whether this restore brought the photo. One that was in the store already may be another database's. */
type Brought = Map<string, boolean>;

/** Stores the photos, noting each first, and returns the snapshot that follows them. */
async function storePhotos(
  settings: Settings,
  entries: Backup["entries"],
  brought: Brought,
): Promise<Snapshot> {
  for (;;) {
    const entry = await nextOf(entries);
    if (!entry.name.startsWith("photos/")) return parseEntry(entry);
    const id = basename(entry.name, extname(entry.name));
    const files = {
      picture: entry.bytes,
      thumbnail: (await nextOf(entries)).bytes,
    };
    const there = await readPhotoFiles(settings, id);
    brought.set(id, !there);
    const same =
      there &&
      Buffer.compare(there.picture, files.picture) === 0 &&
      Buffer.compare(there.thumbnail, files.thumbnail) === 0;
    if (!same) await putPhoto(settings, id, files);
  }
}

async function takeBackPhotos(
  settings: Settings,
  brought: Brought,
  keeping = new Set<string>(),
): Promise<void> {
  for (const [id, ours] of brought)
    if (ours && !keeping.has(id)) await deletePhoto(settings, id);
}

/** One transaction builds the backup's own schema, fills it, and migrates it to this release's. */
export async function restoreBackup(
  settings: Settings,
  driver: Driver,
  { migrations, entries }: Backup,
): Promise<Restored> {
  await requireEmpty(driver);
  const jobs = await oneAtATime(driver, () =>
    openJobQueue(driver, pino({ enabled: false })),
  );
  try {
    return await driver.transaction(async (connection) => {
      await allowLongWork(connection);
      await lockSchema(connection);
      await clearTarget(connection);
      await applyMigrations(connection, migrations.own);
      const brought: Brought = new Map();
      try {
        const snapshot = await storePhotos(settings, entries, brought);
        const loaded = await loadRecords(connection, snapshot, entries);
        const ids = await listPhotoIds(connection);
        // The rest were deleted while the backup ran.
        await takeBackPhotos(settings, brought, new Set(ids));
        await applyMigrations(connection, migrations.all);
        await queueMail({ jobs }, dbOn(connection), snapshot.unsentMail);
        const photos = ids.filter((id) => brought.has(id)).length;
        return { ...loaded, photos, takenAt: snapshot.takenAt };
      } catch (error) {
        await takeBackPhotos(settings, brought);
        throw error;
      }
    });
  } finally {
    await jobs.stop({ graceful: false });
  }
}

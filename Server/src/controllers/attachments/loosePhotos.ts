import { HOUR_MS } from "@chairtime/contract";
import { eq, lt } from "drizzle-orm";
import { dbOn } from "../../config/database";
import type { Services } from "../../config/services";
import type { Work } from "../../context";
import { loosePhotos } from "../../models";
import { loggable } from "../../utils/loggable";
import { Problem } from "../../utils/problem";
import { deletePhoto } from "../../utils/storage/photoStore";

/** Far longer than an upload takes, so the job leaves live ones alone. */
const GRACE_MS = HOUR_MS;

/** Before a photo's files are written, so that a crash cannot leave files that nothing knows of. */
export async function announcePhoto(
  { db, clock }: Services,
  id: string,
): Promise<void> {
  await db.insert(loosePhotos).values({ id, createdAt: clock() });
}

/** In the transaction that makes the photo's record. Its lock keeps any sweep waiting until that has committed or failed. */
export async function keepPhoto({ db }: Work, id: string): Promise<void> {
  const kept = await db
    .delete(loosePhotos)
    .where(eq(loosePhotos.id, id))
    .returning();
  if (kept.length === 0)
    throw new Problem(
      503,
      "unavailable",
      "The upload took too long. Please try again.",
    );
}

function removeIfLoose(
  { driver, settings }: Services,
  id: string,
): Promise<void> {
  return driver.transaction(async (connection) => {
    const loose = await dbOn(connection)
      .delete(loosePhotos)
      .where(eq(loosePhotos.id, id))
      .returning();
    if (loose.length > 0) await deletePhoto(settings, id);
  });
}

/** Removes a photo's files unless a record has them. A failure is not the request's: the photo stays loose for the job. */
export function sweepPhoto(services: Services, id: string): Promise<void> {
  return removeIfLoose(services, id).catch((error: unknown) =>
    services.log.warn(
      { ...loggable(error), id },
      "a photo's files will be removed later",
    ),
  );
}

export async function sweepLoosePhotos(services: Services): Promise<void> {
  const cutoff = new Date(services.clock().getTime() - GRACE_MS);
  const loose = await services.db
    .select()
    .from(loosePhotos)
    .where(lt(loosePhotos.createdAt, cutoff));
  for (const { id } of loose) await removeIfLoose(services, id);
}

import { randomUUID } from "expo-crypto";
import { t } from "../../translations/i18n";
import { ApiError } from "../api/apiError";
import { exclusively } from "../storage/sharing";
import {
  type Draft,
  isSynced,
  type QueuedPhoto,
  refusalOf,
  type Sending,
  type ServerCopy,
} from "./draft";
import { type DraftServer, whatIsMissing } from "./draftServer";
import { sameValues } from "./draftText";
import { newDraft, type Outbox } from "./outbox";

/** The server has judged the request itself, so sending the same again is of no use. */
function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    !error.inconclusive &&
    ![401, 408, 429].includes(error.status)
  );
}

function reasonFor(error: ApiError): string {
  return error.notAvailable
    ? t("What this draft belongs to is no longer available to you.")
    : (Object.values(error.errors)[0] ?? error.message);
}

/** A procedure note's fields travel inside its `form`. */
function byField({ errors }: ApiError): Record<string, string> {
  return Object.fromEntries(
    Object.entries(errors).map(([path, message]) => [
      path.replace(/^form\./, ""),
      message,
    ]),
  );
}

function hasNews(draft: Draft): boolean {
  return (
    draft.stamp !== draft.syncedStamp &&
    !(
      draft.discarded ||
      draft.gone ||
      refusalOf(draft) ||
      whatIsMissing(draft)
    ) &&
    draft.rivals.length === 0
  );
}

function afterRefusal(
  draft: Draft,
  sent: Sending,
  error: ApiError,
  theirs?: ServerCopy,
): Partial<Draft> {
  if (theirs && theirs.version !== sent.version)
    return {
      version: theirs.version,
      syncedStamp: undefined,
      rivals: sameValues(theirs.values, draft.values)
        ? draft.rivals
        : [...draft.rivals, theirs.values],
      // What another device wrote is not this one's to delete.
      discarded: false,
    };
  return !theirs && (sent.version !== null || error.code === "duplicate")
    ? { gone: true }
    : {
        refusal: {
          stamp: sent.stamp,
          reason: reasonFor(error),
          errors: byField(error),
        },
      };
}

function sameAttachments(draft: Draft, copy: ServerCopy): boolean {
  return JSON.stringify(draft.attachments) === JSON.stringify(copy.attachments);
}

/** Moves drafts between this device and the server. It never submits one. */
class Sync {
  constructor(
    private readonly outbox: Outbox,
    private readonly server: DraftServer,
  ) {}

  private async sendValues(draft: Draft, sent: Sending): Promise<void> {
    let outcome: (stored: Draft) => Partial<Draft>;
    try {
      const { wording } = await this.server.save(draft, sent);
      // Not the reply's version: a repeat is answered with the record as it is now, which another device may have changed.
      outcome = () => ({
        version: (sent.version ?? 0) + 1,
        syncedStamp: sent.stamp,
        wording,
      });
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const theirs = await this.server.read(draft);
      outcome = (stored) => afterRefusal(stored, sent, error, theirs);
    }
    await this.outbox.update(draft.id, (stored) => ({
      ...outcome(stored),
      sending: undefined,
    }));
  }

  private async sendPhoto(draft: Draft, photo: QueuedPhoto): Promise<void> {
    const refuse = (refusal: string): Promise<unknown> =>
      this.outbox.update(draft.id, ({ photos }) => ({
        photos: photos.map((each) =>
          each.key === photo.key ? { ...each, refusal } : each,
        ),
      }));
    const bytes = await this.outbox.shelf
      .getPhoto(photo.key)
      .catch(() => undefined);
    if (!bytes)
      return void (await refuse(t("This photo is no longer on the device.")));
    try {
      const added = await this.server.addPhoto(draft, photo, bytes);
      await this.outbox.update(draft.id, ({ photos, attachments }) => ({
        photos: photos.filter(({ key }) => key !== photo.key),
        attachments: [
          ...attachments.filter(({ id }) => id !== added.id),
          added,
        ],
      }));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await ((await this.server.read(draft))
        ? refuse(reasonFor(error))
        : this.outbox.update(draft.id, () => ({ gone: true })));
    }
  }

  private async sendDeletion(draft: Draft): Promise<void> {
    // If another device has written to it since, it stays, and comes back here.
    if ((await this.server.read(draft))?.version === draft.version)
      await this.server.remove(draft);
    await this.outbox.change(draft.id, (stored) =>
      stored?.discarded ? undefined : stored,
    );
  }

  /** Returns whether it did anything. */
  private async takeStep(id: string): Promise<boolean> {
    const draft = await this.outbox.change(id, (stored) => {
      if (!stored || stored.sending || !hasNews(stored)) return stored;
      const { stamp, values, version } = stored;
      return {
        ...stored,
        sending: { key: randomUUID(), stamp, values, version },
      };
    });
    const photo = draft?.photos.find(({ refusal }) => !refusal);
    if (draft?.sending) await this.sendValues(draft, draft.sending);
    else if (draft?.discarded) await this.sendDeletion(draft);
    else if (photo && draft && draft.version !== null && !draft.gone)
      await this.sendPhoto(draft, photo);
    else return false;
    return true;
  }

  async push(held: Draft[]): Promise<void> {
    let failure: unknown;
    for (const { id } of held.filter((draft) => !isSynced(draft)))
      try {
        while (await this.takeStep(id));
      } catch (error) {
        // With no answer at all, the rest would only wait as long. A fault with one draft must not hold the others back.
        if (error instanceof ApiError && error.status === 0) throw error;
        failure ??= error;
      }
    if (failure) throw failure;
  }

  private async take(copy: ServerCopy): Promise<void> {
    const { id, kind, version, values, attachments, wording } = copy;
    await this.outbox.change(id, (stored) => {
      const stamp = randomUUID();
      const theirs = {
        values,
        version,
        attachments,
        wording,
        stamp,
        syncedStamp: stamp,
      };
      if (!stored)
        return { ...newDraft({ id, kind, values, stamp }), ...theirs };
      if (isSynced(stored) && version !== stored.version)
        return { ...stored, ...theirs };
      return sameAttachments(stored, copy)
        ? stored
        : { ...stored, attachments };
    });
  }

  async pull(held: Draft[]): Promise<void> {
    const copies = await this.server.list();
    for (const copy of copies) {
      const known = held.find(({ id }) => id === copy.id);
      if (known?.version !== copy.version || !sameAttachments(known, copy))
        await this.take(copy);
    }
    const kept = new Set(copies.map(({ id }) => id));
    for (const { id } of held) if (!kept.has(id)) await this.outbox.release(id);
  }
}

/** Sends what waits, oldest first, then takes what other devices wrote. One tab does so at a time. */
export function syncDrafts(outbox: Outbox, server: DraftServer): Promise<void> {
  return exclusively("sync", async () => {
    const held = await outbox.readAll();
    const sync = new Sync(outbox, server);
    await sync.push(held);
    await sync.pull(held);
  });
}

import { randomUUID } from "expo-crypto";
import { exclusively } from "../storage/sharing";
import {
  type Draft,
  DRAFT_FORMAT,
  type DraftKind,
  type DraftValues,
  isSynced,
  type QueuedPhoto,
} from "./draft";
import type { DraftShelf } from "./draftShelf";
import { sameValues } from "./draftText";

export interface Typed<Kind extends DraftKind = DraftKind> {
  id: string;
  kind: Kind;
  values: DraftValues[Kind];
  stamp: string;
  /** The stamp of what the editor showed before. */
  after?: string;
}

export function newDraft({ id, kind, values, stamp }: Typed): Draft {
  return {
    format: DRAFT_FORMAT,
    id,
    kind,
    values,
    stamp,
    version: null,
    rivals: [],
    photos: [],
    attachments: [],
    begunAt: Date.now(),
  };
}

export interface OutboxWatcher {
  onChange(id: string, draft: Draft | undefined): void;
  onRead(all: Draft[]): void;
}

/** What the author does to drafts on this device. It never waits for the server: `syncDrafts` does that. */
export class Outbox {
  constructor(
    readonly shelf: DraftShelf,
    private readonly watcher: OutboxWatcher,
  ) {}

  /** Oldest first. It decrypts every draft on the device, so a sync does it once. */
  readAll(): Promise<Draft[]> {
    return exclusively("drafts", async () => {
      await this.shelf.writeWhatWaits();
      const all = await this.shelf.all();
      this.watcher.onRead(all);
      return all;
    });
  }

  /** Every change reads the stored draft afresh and takes its turn, so that tabs and the sync cannot undo each other. */
  change(
    id: string,
    next: (stored: Draft | undefined) => Draft | undefined,
  ): Promise<Draft | undefined> {
    return exclusively("drafts", async () => {
      const stored = await this.shelf.get(id);
      const draft = next(stored);
      if (draft === stored) return draft;
      await (draft ? this.shelf.put(draft) : this.shelf.drop(id));
      for (const { key } of stored?.photos ?? [])
        if (!draft?.photos.some((photo) => photo.key === key))
          await this.shelf.dropPhoto(key);
      this.watcher.onChange(id, draft);
      return draft;
    });
  }

  update(
    id: string,
    changes: (stored: Draft) => Partial<Draft>,
  ): Promise<Draft | undefined> {
    return this.change(
      id,
      (stored) => stored && { ...stored, ...changes(stored) },
    );
  }

  async save(typed: Typed): Promise<void> {
    const { id, values, stamp, after } = typed;
    await this.change(id, (stored) => {
      if (!stored) return newDraft(typed);
      const unseen =
        stored.stamp !== after && !sameValues(stored.values, values);
      return {
        ...stored,
        values,
        stamp,
        discarded: false,
        rivals: unseen ? [...stored.rivals, stored.values] : stored.rivals,
      };
    });
  }

  async addPhoto(
    id: string,
    photo: QueuedPhoto,
    bytes: Uint8Array,
  ): Promise<void> {
    await exclusively("drafts", () => this.shelf.putPhoto(photo.key, bytes));
    await this.update(id, ({ photos }) => ({ photos: [...photos, photo] }));
  }

  async leaveOutPhoto(id: string, key: string): Promise<void> {
    await this.update(id, ({ photos }) => ({
      photos: photos.filter((photo) => photo.key !== key),
    }));
  }

  /** Ends the conflict with the first rival. */
  async settle(
    id: string,
    choose: (mine: Draft["values"], theirs: Draft["values"]) => Draft["values"],
  ): Promise<void> {
    await this.update(id, ({ values, rivals: [theirs, ...rivals] }) =>
      theirs
        ? { values: choose(values, theirs), rivals, stamp: randomUUID() }
        : {},
    );
  }

  async tryAgain(id: string): Promise<void> {
    await this.update(id, ({ photos }) => ({
      refusal: undefined,
      photos: photos.map((photo) => ({ ...photo, refusal: undefined })),
    }));
  }

  /** For one that is gone from the server. Returns the id under which it carries on. */
  async saveAsNew(id: string): Promise<string> {
    const newId = randomUUID();
    await exclusively("drafts", async () => {
      const stored = await this.shelf.get(id);
      if (!stored) return;
      const photos = stored.photos.map((photo) => ({
        ...photo,
        refusal: undefined,
      }));
      const draft = {
        ...newDraft({ ...stored, id: newId }),
        rivals: stored.rivals,
        photos,
      };
      await this.shelf.put(draft);
      await this.shelf.drop(id);
      this.watcher.onChange(newId, draft);
      this.watcher.onChange(id, undefined);
    });
    return newId;
  }

  async discard(id: string): Promise<void> {
    await this.change(id, (stored) =>
      stored && !stored.gone && (stored.version !== null || stored.sending)
        ? { ...stored, discarded: true, photos: [] }
        : undefined,
    );
  }

  /** For one that the server no longer has as a draft. Anything written here since then stays. */
  async release(id: string): Promise<void> {
    await this.change(id, (stored) =>
      stored && isSynced(stored) ? undefined : stored,
    );
  }

  /** At sign-out. What the server has is only a copy, and the rest waits for its author. */
  async releaseAll(): Promise<void> {
    for (const { id } of await this.shelf.all()) await this.release(id);
  }
}

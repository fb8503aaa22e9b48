import { create } from "zustand";
import { t } from "../../translations/i18n";
import { type Draft, type DraftKind, isSynced, needsAttention } from "./draft";
import type { Outbox } from "./outbox";

export type ShownDraft<Kind extends DraftKind = DraftKind> = Draft<Kind> & {
  /** The device had no room for it, so it lasts only while the app is open. */
  unsafe: boolean;
};

interface Drafts {
  /** Oldest first. */
  drafts: ShownDraft[];
  outbox: Outbox;
  sync(): Promise<void>;
}

/** Null until `useDraftSync` has read the device's drafts. */
export const useDraftState = create<Drafts | null>(() => null);

export function useDraftsReady(): boolean {
  return useDraftState((state) => state !== null);
}

export function useDrafts(): ShownDraft[] {
  return useDraftState((state) => state?.drafts) ?? [];
}

export function useDraftsOf<Kind extends DraftKind>(
  kind: Kind,
): ShownDraft<Kind>[] {
  return useDrafts().filter(
    (draft): draft is ShownDraft<Kind> => draft.kind === kind,
  );
}

export function useDraft<Kind extends DraftKind>(
  kind: Kind,
  id: string,
): ShownDraft<Kind> | undefined {
  return useDraftsOf(kind).find((draft) => draft.id === id);
}

export function ownDrafts(): Drafts {
  const state = useDraftState.getState();
  if (!state) throw new Error(t("Sign in again to reach your drafts."));
  return state;
}

export function standingOf(
  draft: ShownDraft,
): "attention" | "waiting" | "synced" {
  if (draft.unsafe || needsAttention(draft)) return "attention";
  return isSynced(draft) ? "synced" : "waiting";
}

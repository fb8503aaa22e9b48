import { useEffect } from "react";
import { t } from "../../translations/i18n";
import { announce } from "../announcements";
import { ApiError, unreachable } from "../api/apiError";
import { useLive } from "../api/liveUpdates";
import { request } from "../api/request";
import { useWriteCount } from "../api/useWrite";
import { useOffline } from "../offline/connection";
import { emptyStoredReads } from "../offline/storedReads";
import { useSignIn } from "../signIn";
import { photoStore, recordStore } from "../storage/deviceStores";
import { sealed } from "../storage/sealed";
import { onOtherTabs, tellOtherTabs } from "../storage/sharing";
import { askBeforeUnload } from "../unloading";
import { type Draft, isSynced } from "./draft";
import { draftServerOver } from "./draftServer";
import { DraftShelf } from "./draftShelf";
import { Outbox } from "./outbox";
import { syncDrafts } from "./syncDrafts";
import { useDraftState } from "./useDrafts";

/** A pause in the typing. */
const QUIET_MS = 1500;
const POLL_MS = 30_000;

function followDrafts(
  token: string,
  userId: string,
  deviceKey: string,
): () => void {
  const shelf = new DraftShelf({
    userId,
    records: sealed(recordStore, deviceKey),
    photos: sealed(photoStore, deviceKey),
    makeRoom: emptyStoredReads,
  });
  const outbox = new Outbox(shelf, { onChange: changed, onRead: show });
  // The next user's token must never carry this one's drafts.
  const server = draftServerOver((name, call, idempotencyKey) =>
    useSignIn.getState().token === token
      ? request(name, call, { idempotencyKey })
      : Promise.reject(unreachable()),
  );
  const news = `drafts of ${userId}`;
  let [held, open] = [[] as Draft[], true];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let mayUnload: (() => void) | undefined;

  function show(all: Draft[]): void {
    held = [...all].sort((one, other) => one.begunAt - other.begunAt);
    if (!open) return;
    const drafts = held
      .filter(({ discarded }) => !discarded)
      .map((draft) => ({
        ...draft,
        unsafe: !isSynced(draft) && !shelf.isSafe(draft),
      }));
    useDraftState.setState({ drafts, outbox, sync });
    mayUnload?.();
    mayUnload = drafts.some(({ unsafe }) => unsafe)
      ? askBeforeUnload()
      : undefined;
  }

  function changed(id: string, draft: Draft | undefined): void {
    show([...held.filter((each) => each.id !== id), ...(draft ? [draft] : [])]);
    tellOtherTabs(news);
    if (draft && !isSynced(draft) && !draft.sending) syncIn(QUIET_MS);
  }

  function sync(): Promise<void> {
    return syncDrafts(outbox, server);
  }

  function syncIn(delayMs: number): void {
    clearTimeout(timer);
    if (!open) return;
    timer = setTimeout(() => void syncQuietly(), delayMs);
  }

  async function syncQuietly(): Promise<void> {
    syncIn(POLL_MS);
    if (useOffline.getState()) return;
    // Each draft goes on saying that it is only on this device, and the next round tries again.
    await sync().catch(
      (error: unknown) => error instanceof ApiError || Promise.reject(error),
    );
  }

  void outbox.readAll().then(() => syncIn(0));
  const stops = [
    onOtherTabs(news, () => void outbox.readAll()),
    useOffline.subscribe((offline) => offline || syncIn(0)),
    useLive.subscribe(
      ({ draftNews }, before) =>
        draftNews !== before.draftNews && syncIn(QUIET_MS),
    ),
    useWriteCount.subscribe(() => syncIn(0)),
  ];
  return () => {
    open = false;
    clearTimeout(timer);
    for (const stop of [...stops, mayUnload]) stop?.();
    useDraftState.setState(null);
    void outbox.releaseAll();
    const count = held.filter(
      (draft) => !draft.discarded && !isSynced(draft) && shelf.isSafe(draft),
    ).length;
    if (count > 0 && useSignIn.getState().token === null)
      announce(t("draftsWait", { count }));
  };
}

/** Keeps the signed-in user's drafts on show and in sync. */
export function useDraftSync(): void {
  const signedIn = useSignIn((state) => state.signedIn);
  useEffect(() => {
    if (signedIn?.userId && signedIn.deviceKey)
      return followDrafts(signedIn.token, signedIn.userId, signedIn.deviceKey);
  }, [signedIn]);
}

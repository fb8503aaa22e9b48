import {
  LIVE_HEARTBEAT_MS,
  LIVE_PATH,
  LIVE_SIGNED_OUT,
  type LiveMessage,
} from "@chairtime/contract";
import { create } from "zustand";
import { doubtConnection } from "../offline/connection";
import { queryClient } from "./queryClient";
import { readAgain } from "./readAgain";
import { serverAddress } from "./serverAddress";

const REFETCH_GAP_MS = 600;
const LONGEST_RETRY_MS = 20_000;

/** `draftNews` goes up whenever the user's drafts may have changed on the server. */
export const useLive = create(() => ({ connected: false, draftNews: 0 }));

function actOn(messages: LiveMessage[]): void {
  readAgain(messages);
  if (
    messages.some(
      ({ everything, mine, drafts }) => everything ?? mine ?? drafts,
    )
  )
    useLive.setState(({ draftNews }) => ({ draftNews: draftNews + 1 }));
}

/** Keeps a socket open until the returned function is called. Without it, screens still poll. */
export function followLiveUpdates(token: string): () => void {
  let socket: WebSocket;
  let failures = 0;
  let heard: LiveMessage[] = [];
  const timers: Partial<
    Record<"retry" | "silence" | "gap", ReturnType<typeof setTimeout>>
  > = {};

  // The first message acts at once; those that follow closely wait and act together.
  function refetch(): void {
    const messages = heard;
    heard = [];
    timers.gap =
      messages.length > 0 ? setTimeout(refetch, REFETCH_GAP_MS) : undefined;
    if (messages.length > 0) actOn(messages);
  }

  function hangUp(): void {
    clearTimeout(timers.silence);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    useLive.setState({ connected: false });
  }

  function retry(): void {
    hangUp();
    doubtConnection();
    // Spread out, so that a restarted server is not met by every tablet at once.
    timers.retry = setTimeout(
      connect,
      Math.min(LONGEST_RETRY_MS, 500 * 2 ** failures++) * (0.5 + Math.random()),
    );
  }

  function expectWord(): void {
    clearTimeout(timers.silence);
    timers.silence = setTimeout(retry, 2 * LIVE_HEARTBEAT_MS);
  }

  function connect(): void {
    socket = new WebSocket(
      `${serverAddress() || location.origin}${LIVE_PATH}`.replace(
        /^http/,
        "ws",
      ),
    );
    expectWord();
    socket.onopen = () => socket.send(token);
    socket.onmessage = ({ data }) => {
      expectWord();
      // Anything may have changed while there was no socket.
      const message: LiveMessage = useLive.getState().connected
        ? JSON.parse(String(data))
        : { everything: true };
      useLive.setState({ connected: true });
      failures = 0;
      if (Object.keys(message).length > 0) heard.push(message);
      if (!timers.gap) refetch();
    };
    socket.onclose = ({ code }) => {
      // The read's 401 then signs the user out.
      if (code === LIVE_SIGNED_OUT)
        void queryClient.invalidateQueries({ queryKey: ["getMe"] });
      retry();
    };
  }

  connect();
  return () => {
    hangUp();
    Object.values(timers).forEach(clearTimeout);
  };
}

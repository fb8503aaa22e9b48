import type { EndpointName, ReplyOf } from "@chairtime/contract";
import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";
import { create } from "zustand";
import { ApiError } from "./apiError";
import { queryClient } from "./queryClient";
import { type CallWithFile, request } from "./request";

/** Goes up each time one of this user's writes has succeeded and its effects are on screen. */
export const useWriteCount = create(() => 0);

/** The one path for every write. After any answer, what is on screen is read again. */
export async function sendWrite<Name extends EndpointName>(
  name: Name,
  call: CallWithFile<Name>,
  idempotencyKey: string,
  refreshes = true,
): Promise<ReplyOf<Name>> {
  const refresh = (): Promise<void> | false =>
    refreshes && queryClient.invalidateQueries();
  try {
    const reply = await request(name, call, { idempotencyKey });
    await refresh();
    useWriteCount.setState((count) => count + 1);
    return reply;
  } catch (error) {
    if (error instanceof ApiError && !error.inconclusive) await refresh();
    throw error;
  }
}

export interface Writer<Name extends EndpointName> {
  send(call: CallWithFile<Name>, name?: Name): Promise<ReplyOf<Name>>;
  pending: boolean;
}

/** Trying the same thing again after no answer reuses its idempotency key, so it takes effect once. */
export function useWrite<Name extends EndpointName>(
  usualName: Name,
  { refreshes = true } = {},
): Writer<Name> {
  const unanswered = useRef<{ call: string; key: string }>(null);
  const { mutateAsync, isPending } = useMutation({
    mutationFn({ name, call }: { name: Name; call: CallWithFile<Name> }) {
      const sent = JSON.stringify([name, call]);
      if (unanswered.current?.call !== sent)
        unanswered.current = { call: sent, key: randomUUID() };
      return sendWrite(name, call, unanswered.current.key, refreshes);
    },
    onSettled(_, error) {
      if (!(error instanceof ApiError && error.inconclusive))
        unanswered.current = null;
    },
  });
  return {
    send: (call, name = usualName) => mutateAsync({ name, call }),
    pending: isPending,
  };
}

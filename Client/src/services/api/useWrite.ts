import type { Call, EndpointName, ReplyOf } from "@chairtime/contract";
import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";
import { ApiError } from "./apiError";
import { queryClient } from "./queryClient";
import { request } from "./request";

export interface Writer<Name extends EndpointName> {
  send(call: Call<Name>, name?: Name): Promise<ReplyOf<Name>>;
  pending: boolean;
}

/**
 * The one path for every write. Trying the same thing again after no answer reuses its
 * idempotency key, so it takes effect once. After any answer, what is on screen is read again.
 */
export function useWrite<Name extends EndpointName>(
  usualName: Name,
  { refreshes = true } = {},
): Writer<Name> {
  const unanswered = useRef<{ call: string; key: string }>(null);
  const { mutateAsync, isPending } = useMutation({
    async mutationFn({ name, call }: { name: Name; call: Call<Name> }) {
      const sent = JSON.stringify([name, call]);
      if (unanswered.current?.call !== sent)
        unanswered.current = { call: sent, key: randomUUID() };
      return request(name, call, { idempotencyKey: unanswered.current.key });
    },
    async onSettled(_, error) {
      if (error instanceof ApiError && error.inconclusive) return;
      unanswered.current = null;
      if (refreshes) await queryClient.invalidateQueries();
    },
  });
  return {
    send: (call, name = usualName) => mutateAsync({ name, call }),
    pending: isPending,
  };
}

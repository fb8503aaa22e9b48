import type { Call, EndpointName } from "@chairtime/contract";
import { announce, announceFailure } from "../announcements";
import { useWrite } from "./useWrite";

export interface Action<Name extends EndpointName> {
  run(call: Call<Name>): void;
  pending: boolean;
}

/** A write made by one tap, with no form to show its outcome in. */
export function useAction<Name extends EndpointName>(
  name: Name,
  done?: string,
): Action<Name> {
  const { send, pending } = useWrite(name);
  const run = (call: Call<Name>): void =>
    void send(call).then(() => done && announce(done), announceFailure);
  return { run, pending };
}

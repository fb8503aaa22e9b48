import {
  type Call,
  type EndpointName,
  endpoints,
  type ReplyOf,
  splitRoute,
} from "@chairtime/contract";
import axios from "axios";
import { noteServerDate } from "../clock";
import { endSignIn, useSignIn } from "../signIn";
import { toApiError } from "./apiError";
import { serverAddress } from "./serverAddress";

const TIMEOUT_MS = 15_000;

export async function request<Name extends EndpointName>(
  name: Name,
  call: Call<Name>,
  {
    signal,
    idempotencyKey,
  }: { signal?: AbortSignal; idempotencyKey?: string } = {},
): Promise<ReplyOf<Name>> {
  const endpoint = endpoints[name];
  const { method, path } = splitRoute(endpoint);
  const token =
    endpoint.access === "public" ? null : useSignIn.getState().token;
  try {
    const response = await axios.request<ReplyOf<Name>>({
      method,
      url: `${serverAddress()}${path.replace(":id", encodeURIComponent(call.id ?? ""))}`,
      params: call.query,
      data:
        method === "POST" || method === "PATCH" ? (call.body ?? {}) : undefined,
      headers: {
        Authorization: token ? `Bearer ${token}` : undefined,
        "Idempotency-Key": idempotencyKey,
      },
      timeout: TIMEOUT_MS,
      signal,
    });
    noteServerDate(response.headers.date);
    return response.data;
  } catch (thrown) {
    const error = toApiError(thrown);
    // A late refusal of an earlier user's token must not sign out the next one.
    if (error.status === 401 && token && token === useSignIn.getState().token)
      await endSignIn({ expired: true });
    throw error;
  }
}

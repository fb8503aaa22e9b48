import {
  type Call,
  type Endpoint,
  type EndpointName,
  endpoints,
  type ReplyOf,
  splitRoute,
} from "@chairtime/contract";
import axios from "axios";
import { noteServerDate } from "../clock";
import { doubtConnection } from "../offline/connection";
import { endSignIn, useSignIn } from "../signIn";
import { toApiError } from "./apiError";
import { serverAddress } from "./serverAddress";
import { taggedReplies } from "./taggedReplies";
import type { Upload } from "../files/pickedFile";
import { uploadConfig } from "../files/uploadConfig";

const NOT_MODIFIED = 304;
const TIMEOUT_MS = 15_000;
/** Ten megabytes take a while on clinic Wi-Fi. */
const FILE_TIMEOUT_MS = 120_000;

export type CallWithFile<Name extends EndpointName> =
  Call<Name> | (Call<Name> & Upload);

function formFields(body: object = {}): Record<string, string> {
  return Object.fromEntries(
    Object.entries(body).filter(([, value]) => value !== undefined),
  );
}

export async function request<Name extends EndpointName>(
  name: Name,
  call: CallWithFile<Name>,
  {
    signal,
    idempotencyKey,
    timeoutMs,
  }: { signal?: AbortSignal; idempotencyKey?: string; timeoutMs?: number } = {},
): Promise<ReplyOf<Name>> {
  const endpoint: Endpoint = endpoints[name];
  const { file, onProgress } = call as Upload;
  const { method, path } = splitRoute(endpoint);
  const token =
    endpoint.access === "public" ? null : useSignIn.getState().token;
  const url = axios.getUri({
    url: `${serverAddress()}${path.replace(":id", encodeURIComponent(call.id ?? ""))}`,
    params: call.query,
  });
  const last = method === "GET" ? taggedReplies.get(url) : undefined;
  const isCurrent = (): boolean =>
    token !== null && token === useSignIn.getState().token;
  try {
    const response = await axios.request<ReplyOf<Name>>({
      method,
      url,
      data:
        method === "POST" || method === "PATCH" ? (call.body ?? {}) : undefined,
      headers: {
        Authorization: token ? `Bearer ${token}` : undefined,
        "Idempotency-Key": idempotencyKey,
        "If-None-Match": last?.etag,
      },
      validateStatus: (status) => status < 300 || status === NOT_MODIFIED,
      timeout:
        timeoutMs ??
        (file || name === "getPicture" ? FILE_TIMEOUT_MS : TIMEOUT_MS),
      responseType: endpoint.reply === "image/*" ? "blob" : undefined,
      signal,
      ...(file &&
        (await uploadConfig(file, formFields(call.body), onProgress))),
    });
    noteServerDate(response.headers.date);
    const { etag } = response.headers;
    const data =
      response.status === NOT_MODIFIED
        ? (last?.data as ReplyOf<Name>)
        : response.data;
    if (typeof etag === "string" && isCurrent())
      taggedReplies.set(url, { etag, data });
    return data;
  } catch (thrown) {
    const error = toApiError(thrown);
    if (error.inconclusive && !signal?.aborted) doubtConnection();
    // A late refusal of an earlier user's token must not sign out the next one.
    if (error.status === 401 && isCurrent()) await endSignIn({ expired: true });
    throw error;
  }
}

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
import { endSignIn, useSignIn } from "../signIn";
import { toApiError } from "./apiError";
import { serverAddress } from "./serverAddress";
import type { Upload } from "../files/pickedFile";
import { uploadConfig } from "../files/uploadConfig";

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
  }: { signal?: AbortSignal; idempotencyKey?: string } = {},
): Promise<ReplyOf<Name>> {
  const endpoint: Endpoint = endpoints[name];
  const { file, onProgress } = call as Upload;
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
      timeout: file || name === "getPicture" ? FILE_TIMEOUT_MS : TIMEOUT_MS,
      responseType: endpoint.reply === "image/*" ? "blob" : undefined,
      signal,
      ...(file &&
        (await uploadConfig(file, formFields(call.body), onProgress))),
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

import {
  type Call,
  type EndpointName,
  endpoints,
  type ReplyOf,
  splitRoute,
} from "@chairtime/contract";

export type Api = <Name extends EndpointName>(
  name: Name,
  call: Call<Name>,
) => Promise<ReplyOf<Name>>;

/** Calls the server by the Contract's names, and throws at a refusal. */
export function apiAt(url: string, token?: string): Api {
  return async (name, { id = "", query = {}, body = {} }) => {
    const { method, path } = splitRoute(endpoints[name]);
    const sends = method === "POST" || method === "PATCH";
    const response = await fetch(
      `${url}${path.replace(":id", id)}?${new URLSearchParams(query as Record<string, string>)}`,
      {
        method,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(method !== "GET" && { "Idempotency-Key": crypto.randomUUID() }),
          ...(sends && { "Content-Type": "application/json" }),
        },
        body: sends ? JSON.stringify(body) : undefined,
      },
    );
    const text = await response.text();
    if (!response.ok) throw new Error(`${name} was refused: ${text}`);
    return text ? JSON.parse(text) : undefined;
  };
}

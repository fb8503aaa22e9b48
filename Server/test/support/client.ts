import { endpoints, problem, splitRoute } from "@chairtime/contract";
import { expect } from "vitest";

/** How a call fails when the server answers with a problem. */
export class Refused extends Error {
  constructor(name, body) {
    super(`${name} answered ${JSON.stringify(body)}`);
    Object.assign(this, body, { body });
  }
}

/** Parsing drops unknown keys, so a reply that says too much fails too. */
function parseExactly(schema, text) {
  const value = JSON.parse(text);
  expect(value).toEqual(schema.parse(value));
  return value;
}

export function checkedProblem({ statusCode, headers, body }) {
  expect(headers["content-type"]).toMatch(/^application\/problem\+json/);
  const parsed = parseExactly(problem, body);
  expect(parsed.status).toBe(statusCode);
  expect("errors" in parsed).toBe(statusCode === 422);
  return parsed;
}

function checkedReply(name, response) {
  if (response.statusCode >= 400)
    throw new Refused(name, checkedProblem(response));
  const { reply, status = 200 } = endpoints[name];
  expect(response.statusCode).toBe(status);
  if (!reply) return void expect(response.body).toBe("");
  if (reply === "image/*")
    return {
      mime: response.headers["content-type"],
      bytes: response.rawPayload,
    };
  const isJson = typeof reply !== "string";
  expect(response.headers["content-type"]).toContain(
    isJson ? "application/json" : reply,
  );
  return isJson ? parseExactly(reply, response.body) : response.body;
}

const BOUNDARY = "test-boundary-7d1a";

/** The file is always named as a JPEG, since only its bytes may count. */
function multipart({ file, ...fields }) {
  const part = (disposition, content) => [
    `--${BOUNDARY}\r\ncontent-disposition: form-data; ${disposition}\r\n\r\n`,
    Buffer.isBuffer(content) ? content : String(content),
    "\r\n",
  ];
  return Buffer.concat(
    [
      ...(file === undefined
        ? []
        : part('name="file"; filename="a.jpg"', file)),
      ...Object.entries(fields).flatMap(([name, value]) =>
        part(`name="${name}"`, value),
      ),
      `--${BOUNDARY}--\r\n`,
    ].map((piece) => Buffer.from(piece)),
  );
}

/** `input.id` fills the path, if that takes one; the rest is the query of a GET or an import, and the body of anything else. */
export function requestFor(name, { id, ...rest } = {}, headers = {}) {
  const { method, path } = splitRoute(endpoints[name]);
  const url = path.replace(":id", id);
  const given = Object.entries(rest).filter(([, value]) => value !== undefined);
  const { upload, query } = endpoints[name];
  if (upload) {
    const search = given.filter(([key]) => query && key !== "file");
    return {
      method,
      url: `${url}?${new URLSearchParams(search)}`,
      headers: {
        "content-type": `multipart/form-data; boundary=${BOUNDARY}`,
        ...headers,
      },
      body: multipart(query ? { file: rest.file } : Object.fromEntries(given)),
    };
  }
  if (method !== "GET")
    return {
      method,
      url,
      headers: { "content-type": "application/json", ...headers },
      body: JSON.stringify(url === path ? { id, ...rest } : rest),
    };
  return { method, url: `${url}?${new URLSearchParams(given)}`, headers };
}

/** A method for each endpoint of the Contract. Each checks what comes back against the Contract. */
export function clientOn(send, token) {
  const authorization = token ? { authorization: `Bearer ${token}` } : {};
  return Object.fromEntries(
    Object.keys(endpoints).map((name) => [
      name,
      async (input, headers) =>
        checkedReply(
          name,
          await send(requestFor(name, input, { ...authorization, ...headers })),
        ),
    ]),
  );
}

/** Sends to a running process, as `inject` sends to an app. */
export function overHttp(origin) {
  return async ({ url, ...request }) => {
    const response = await fetch(origin + url, request);
    const rawPayload = Buffer.from(await response.arrayBuffer());
    return {
      statusCode: response.status,
      headers: Object.fromEntries(response.headers),
      body: rawPayload.toString(),
      rawPayload,
    };
  };
}

/** The problem that a call was refused with, or null. Any other failure is passed on. */
export function refusalOf(call) {
  return call.then(
    () => null,
    (error) => {
      if (error instanceof Refused) return error.body;
      throw error;
    },
  );
}

const STATUS_OF = {
  bad_credentials: 401,
  link_invalid: 401,
  signed_out: 401,
  forbidden: 403,
  no_membership: 403,
  not_found: 404,
  slot_unavailable: 409,
  stale_version: 409,
  slow_down: 429,
  unavailable: 503,
};

expect.extend({
  /** The call is refused with this code, its status (422 unless listed above) and, if given, an error at this field. */
  async toBeRefused(call, code, field) {
    const actual = await refusalOf(call);
    return {
      pass:
        actual?.code === code &&
        actual.status === (STATUS_OF[code] ?? 422) &&
        (!field || field in actual.errors),
      message: () =>
        `expected the refusal ${code} ${field ?? ""}, got ${actual ? JSON.stringify(actual) : "success"}`,
    };
  },
});

import {
  type Endpoint,
  type EndpointName,
  endpoints,
  fields,
  type Picture,
  splitRoute,
} from "@chairtime/contract";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { Services } from "../config/services";
import type { Caller } from "../middleware/authenticate";
import { type RateLimits, rateLimits } from "../middleware/rateLimits";
import { keepRepliesSmall } from "../middleware/smallReplies";
import { notAvailable, Problem } from "../utils/problem";
import { JsonText } from "../utils/sql/json";
import { handlers } from "./bindings";
import type { Handler } from "./handlers";
import multipart from "@fastify/multipart";
import { hash } from "node:crypto";
import { UPLOAD_LIMITS, withUpload } from "../middleware/upload";

declare module "fastify" {
  interface FastifyRequest {
    caller?: Caller;
  }
}

const NO_FILE = new Uint8Array();

function register(
  app: FastifyInstance,
  services: Services,
  limits: RateLimits,
  name: EndpointName,
): void {
  const endpoint: Endpoint = endpoints[name];
  const handle = handlers[name] as Handler<unknown, unknown>;
  const { method, path } = splitRoute(endpoint);
  const { access, reply: replySchema, status = 200 } = endpoint;

  function run(
    request: FastifyRequest,
    id: string | undefined,
    body: unknown,
    file: Uint8Array,
  ): Promise<unknown> {
    const input = {
      id: id?.toLowerCase(),
      query: endpoint.query?.parse(request.query),
      body: endpoint.body?.parse(body ?? {}),
    };
    const repeatable = {
      key: request.headers["idempotency-key"]?.toString(),
      request: [name, input, endpoint.upload && hash("sha256", file)],
    };
    return handle({
      services,
      caller: request.caller,
      input: { ...input, file },
      repeatable,
    });
  }

  app.route<{ Params: { id?: string } }>({
    method,
    url: path,
    // Before the body is read, so that a stranger's upload costs nothing.
    async onRequest(request, reply) {
      if (access === "public") await limits.admitStranger(request, reply);
      else request.caller = await limits.admitCaller(request, reply, access);
    },
    async handler(request, reply) {
      const { id } = request.params;
      if (id !== undefined && !fields.id.safeParse(id).success)
        throw notAvailable();
      if (!endpoint.upload && request.isMultipart())
        throw new Problem(415, "bad_request", "Send JSON.");
      const result = await (endpoint.upload
        ? withUpload(request, (body, file) => run(request, id, body, file))
        : run(request, id, request.body, NO_FILE));

      void reply.code(status).header("cache-control", "no-store");
      if (!replySchema) return reply.send();
      if (replySchema === "image/*")
        return reply
          .type((result as Picture).mime)
          .send((result as Picture).bytes);
      if (typeof replySchema === "string")
        return reply.type(`${replySchema}; charset=utf-8`).send(result);
      return reply
        .type("application/json; charset=utf-8")
        .send(
          result instanceof JsonText ? result.text : JSON.stringify(result),
        );
    },
  });
}

export async function registerApi(
  app: FastifyInstance,
  services: Services,
): Promise<void> {
  app.decorateRequest("caller");
  // An action with nothing to say may still arrive labelled as JSON.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, text, done) =>
      text === "" ? done(null) : void parseJson(request, text, done),
  );
  await keepRepliesSmall(app);
  await app.register(multipart, { limits: UPLOAD_LIMITS });
  const limits = await rateLimits(app, services);
  for (const name of Object.keys(endpoints) as EndpointName[])
    register(app, services, limits, name);
}

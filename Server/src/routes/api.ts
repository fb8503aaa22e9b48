import {
  type Endpoint,
  type EndpointName,
  endpoints,
  fields,
  splitRoute,
} from "@chairtime/contract";
import type { FastifyInstance } from "fastify";
import type { Services } from "../config/services";
import { authenticate, type Caller } from "../middleware/authenticate";
import { notAvailable } from "../utils/problem";
import { JsonText } from "../utils/sql/json";
import { handlers } from "./bindings";
import type { Handler } from "./handlers";

declare module "fastify" {
  interface FastifyRequest {
    caller?: Caller;
  }
}

function register(
  app: FastifyInstance,
  services: Services,
  name: EndpointName,
): void {
  const endpoint: Endpoint = endpoints[name];
  const handle = handlers[name] as Handler<unknown, unknown>;
  const { method, path } = splitRoute(endpoint);
  const { access, reply: replySchema, status = 200 } = endpoint;

  app.route<{ Params: { id?: string } }>({
    method,
    url: path,
    // Before the body is read, so that a stranger's upload costs nothing.
    async onRequest(request) {
      if (access !== "public")
        request.caller = await authenticate(
          services,
          access,
          request.headers.authorization,
        );
    },
    async handler(request, reply) {
      const { id } = request.params;
      if (id !== undefined && !fields.id.safeParse(id).success)
        throw notAvailable();
      const input = {
        id: id?.toLowerCase(),
        query: endpoint.query?.parse(request.query),
        body: endpoint.body?.parse(request.body ?? {}),
      };
      const repeatable = {
        key: request.headers["idempotency-key"]?.toString(),
        request: [name, input],
      };
      const result = await handle({
        services,
        caller: request.caller,
        input,
        repeatable,
      });

      void reply.code(status).header("cache-control", "no-store");
      if (!replySchema) return reply.send();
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

export function registerApi(app: FastifyInstance, services: Services): void {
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
  for (const name of Object.keys(endpoints) as EndpointName[])
    register(app, services, name);
}

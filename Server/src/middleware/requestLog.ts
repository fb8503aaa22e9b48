import {
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from "fastify";
import { HEALTH_PATHS } from "../config/paths";
import { loggable } from "../utils/loggable";
import { Problem } from "../utils/problem";

/** One line for each request. It names the route and never the address, whose query may hold a token or a search. */
export class RequestLog extends LogController {
  constructor() {
    super({ disableRequestLogging: true, requestIdLogLabel: "requestId" });
  }

  override requestCompleted(
    _: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const { statusCode: status } = reply;
    if (status === 200 && HEALTH_PATHS.includes(request.url)) return;
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status,
        ms: Math.round(reply.elapsedTime),
        userId: request.caller?.actor?.id,
      },
      "request",
    );
  }

  // Fastify's own words for these two quote the address.
  override replyAlreadySent(_: Error, request: FastifyRequest): void {
    request.log.warn({ route: request.routeOptions.url }, "replied twice");
  }

  override headersAlreadySent(error: Error, request: FastifyRequest): void {
    this.replyAlreadySent(error, request);
  }
}

export function tellRequestId(
  { id }: FastifyRequest,
  reply: FastifyReply,
): void {
  reply.raw.setHeader("x-request-id", id);
}

export function traceRequests(app: FastifyInstance): void {
  app.addHook("onRequest", (request, reply, done) => {
    tellRequestId(request, reply);
    done();
  });
  // A refusal is no fault, unless one lies behind it.
  app.addHook("onError", (request, _, error, done) => {
    if (error instanceof Problem && error.cause)
      request.log.error(loggable(error.cause), error.message);
    done();
  });
}

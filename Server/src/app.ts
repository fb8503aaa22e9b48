import { randomUUID } from "node:crypto";
import { LIMITS } from "@chairtime/contract";
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from "fastify";
import { readCertificate } from "./config/certificate";
import type { Services } from "./config/services";
import { sendProblem } from "./middleware/errors";
import {
  RequestLog,
  tellRequestId,
  traceRequests,
} from "./middleware/requestLog";
import { secureTransport } from "./middleware/transport";
import { registerApi } from "./routes/api";
import { registerHealth } from "./routes/health";
import { registerLive } from "./routes/live";
import { openApiDocument } from "./routes/openApi";
import { registerWebApp } from "./routes/webApp";

/** `extend` adds to the app before its routes do, as the stand-in's switches need. */
export async function buildApp(
  services: Services,
  extend?: (app: FastifyInstance) => Promise<void>,
): Promise<FastifyInstance> {
  const { settings } = services;
  const app = Fastify({
    https: readCertificate(settings, services.clock(), services.log) ?? null,
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new RequestLog(),
    genReqId: () => randomUUID(),
    bodyLimit: LIMITS.bodyBytes,
    trustProxy: settings.trustProxy,
    // A request that slips in while the server stops is served, not refused.
    return503OnClosing: false,
    frameworkErrors(error, request, reply) {
      tellRequestId(request, reply);
      sendProblem(error, request, reply);
    },
  }) as unknown as FastifyInstance;
  app.setErrorHandler(sendProblem);
  traceRequests(app);
  secureTransport(app, settings);
  await extend?.(app);

  registerHealth(app, services);
  let document: object | undefined;
  app.get("/openapi.json", () => (document ??= openApiDocument()));
  await registerLive(app, services);
  await registerApi(app, services);
  await registerWebApp(app);
  return app;
}

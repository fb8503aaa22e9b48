import { readFileSync } from "node:fs";
import { LIMITS } from "@chairtime/contract";
import helmet from "@fastify/helmet";
import { sql } from "drizzle-orm";
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from "fastify";
import type { Services } from "./config/services";
import { sendProblem } from "./middleware/errors";
import { registerApi } from "./routes/api";
import { openApiDocument } from "./routes/openApi";
import { registerWebApp } from "./routes/webApp";
import { Problem } from "./utils/problem";
import { registerLive } from "./routes/live";

/** `extend` adds to the app before its routes do, as the stand-in's switches need. */
export async function buildApp(
  services: Services,
  extend?: (app: FastifyInstance) => Promise<void>,
): Promise<FastifyInstance> {
  const { tls, trustProxy, publicUrl } = services.settings;
  const app = Fastify({
    https: tls
      ? { cert: readFileSync(tls.certFile), key: readFileSync(tls.keyFile) }
      : null,
    loggerInstance: services.log as FastifyBaseLogger,
    bodyLimit: LIMITS.bodyBytes,
    trustProxy,
    frameworkErrors: sendProblem,
  }) as unknown as FastifyInstance;
  app.setErrorHandler(sendProblem);

  const secure = publicUrl.startsWith("https:");
  await app.register(helmet, {
    strictTransportSecurity: secure,
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'"],
        connectSrc: ["'self'", "blob:"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:", "blob:"],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
  });
  if (trustProxy) {
    app.addHook("onRequest", (request, _, done) =>
      done(
        request.protocol === "https" || request.url === "/health"
          ? undefined
          : new Problem(
              403,
              "https_required",
              `Use ${publicUrl}. A proxy in front must send X-Forwarded-Proto.`,
            ),
      ),
    );
  }
  await extend?.(app);

  app.get("/health", async () => {
    await services.db.rows(sql`select 1`);
    return { status: "ok" };
  });
  let document: object | undefined;
  app.get("/openapi.json", () => (document ??= openApiDocument()));
  await registerLive(app, services);
  await registerApi(app, services);
  await registerWebApp(app);
  return app;
}

import type { FastifyInstance } from "fastify";
import helmet from "helmet";
import type { Settings } from "../config/settings";
import { HEALTH_PATHS } from "../config/paths";
import { Problem } from "../utils/problem";

const [SELF, NONE] = ["'self'", "'none'"];

const CONTENT_POLICY = {
  defaultSrc: [NONE],
  scriptSrc: [SELF],
  workerSrc: [SELF],
  manifestSrc: [SELF],
  fontSrc: [SELF],
  // React Native for Web writes its style sheet as it runs.
  styleSrc: [SELF, "'unsafe-inline'"],
  // Photos are fetched with the bearer token, and shown from memory.
  imgSrc: [SELF, "data:", "blob:"],
  connectSrc: [SELF, "data:", "blob:"],
  baseUri: [NONE],
  formAction: [NONE],
  frameAncestors: [NONE],
};

/** Sets the security headers, and behind a proxy refuses what did not come over TLS. */
export function secureTransport(
  app: FastifyInstance,
  { publicUrl, trustProxy }: Settings,
): void {
  const setHeaders = helmet({
    strictTransportSecurity: publicUrl.startsWith("https:"),
    xFrameOptions: { action: "deny" },
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
  });
  app.addHook("onRequest", (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
  if (!trustProxy) return;
  app.addHook("onRequest", (request, _, done) =>
    done(
      request.protocol === "https" || HEALTH_PATHS.includes(request.url)
        ? undefined
        : new Problem(
            403,
            "https_required",
            `Use ${publicUrl}. A proxy in front must be in TRUST_PROXY and send X-Forwarded-Proto.`,
          ),
    ),
  );
}

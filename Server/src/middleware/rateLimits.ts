import { type Access, MINUTE_MS } from "@chairtime/contract";
import rateLimit from "@fastify/rate-limit";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import type { Services } from "../config/services";
import { Problem } from "../utils/problem";
import { authenticator, type Caller, tokenHashOf } from "./authenticate";

/** A whole school sits behind one address. */
const SIGN_INS_PER_ADDRESS = 5;
const COUNTERS_KEPT = 50_000;

type Admit = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

export interface RateLimits {
  /** Counts a request against its network address. */
  admitStranger: Admit;
  /** Counts a request against its sign-in, so that no neighbour can use up a signed-in user's share. */
  admitCaller(
    request: FastifyRequest,
    reply: FastifyReply,
    access: Exclude<Access, "public">,
  ): Promise<Caller>;
}

/** A new set of counters. They shield this process from overload, so they live in its memory. */
export async function rateLimits(
  app: FastifyInstance,
  services: Services,
): Promise<RateLimits> {
  if (!app.hasDecorator("createRateLimit"))
    await app.register(rateLimit, { global: false });

  function limiter(
    shares: number,
    keyedBy: { keyGenerator?: (request: FastifyRequest) => string } = {},
  ): Admit {
    const options = {
      ...keyedBy,
      max: () => shares * services.settings.requestsPerMinute,
      timeWindow: MINUTE_MS,
      cache: COUNTERS_KEPT,
    };
    const count = app.createRateLimit(options);
    return async (request, reply) => {
      const counted = await count(request);
      if (counted.isAllowed || !counted.isExceeded) return;
      void reply.header("retry-after", counted.ttlInSeconds);
      throw new Problem(
        429,
        "too_many_requests",
        "Too many requests. Wait a minute, then try again.",
      );
    };
  }

  const authenticate = authenticator(services);
  const admitStranger = limiter(SIGN_INS_PER_ADDRESS);
  const admitSignIn = limiter(1, {
    keyGenerator: ({ headers }) => tokenHashOf(headers.authorization),
  });
  return {
    admitStranger,
    async admitCaller(request, reply, access) {
      await admitSignIn(request, reply);
      try {
        return await authenticate(
          access,
          tokenHashOf(request.headers.authorization),
        );
      } catch (error) {
        // Otherwise each made-up token would bring a share of its own.
        if (error instanceof Problem && error.body.status === 401)
          await admitStranger(request, reply);
        throw error;
      }
    },
  };
}

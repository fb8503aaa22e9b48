import {
  LIMITS,
  LIVE_HEARTBEAT_MS,
  LIVE_PATH,
  LIVE_SIGNED_OUT,
  type LiveMessage,
  ROLES,
} from "@chairtime/contract";
import websocket, { type WebSocket } from "@fastify/websocket";
import type { FastifyInstance } from "fastify";
import type { Services } from "../config/services";
import type { Actor } from "../context";
import {
  authenticator,
  findCallers,
  tokenHashOf,
} from "../middleware/authenticate";
import { rateLimits } from "../middleware/rateLimits";
import { addressees, idsOf } from "../utils/live/audience";
import { type Announcement, LIVE_CHANNEL } from "../utils/live/publisher";
import { loggable } from "../utils/loggable";
import { Problem } from "../utils/problem";

const TOKEN_WAIT_MS = 10_000;
const SERVER_FAULT = 1011;
const TRY_LATER = 1013;

interface Listener {
  socket: WebSocket;
  tokenHash: string;
  actor: Actor;
  schoolId: string;
  answeredPing: boolean;
}

function tell({ socket }: Listener, message: LiveMessage | undefined): void {
  if (message) socket.send(JSON.stringify(message));
}

/** Passes what any process announces through PostgreSQL on to this process's sockets. */
export async function registerLive(
  app: FastifyInstance,
  services: Services,
): Promise<void> {
  const listeners = new Set<Listener>();
  const authenticate = authenticator(services);
  const report = (error: unknown): void =>
    services.log.warn(loggable(error), "live updates");

  async function dropSignedOut(checked: Listener[]): Promise<void> {
    if (checked.length === 0) return;
    const valid = await findCallers(
      services,
      checked.map(({ tokenHash }) => tokenHash),
    );
    for (const listener of checked) {
      const role = valid.get(listener.tokenHash)?.actor?.role;
      if (role) listener.actor.role = role;
      else if (listeners.delete(listener))
        listener.socket.close(LIVE_SIGNED_OUT);
    }
  }

  async function deliver({ schoolId, topics }: Announcement): Promise<void> {
    const present = (): Listener[] =>
      [...listeners].filter((listener) => listener.schoolId === schoolId);
    const changed = idsOf(topics, "access");
    await dropSignedOut(
      present().filter(
        ({ actor }) => topics.includes("*") || changed.includes(actor.id),
      ),
    );
    if (present().length === 0) return;
    const messageFor = await addressees(services, topics);
    for (const listener of present())
      tell(
        listener,
        changed.includes(listener.actor.id)
          ? { everything: true }
          : messageFor(listener.actor),
      );
  }

  async function admit(socket: WebSocket, token: string): Promise<void> {
    const { tokenHash, actor, school } = await authenticate(
      ROLES,
      tokenHashOf(token),
    );
    if (!actor || !school || socket.readyState !== socket.OPEN) return;
    if (
      [...listeners].filter((open) => open.tokenHash === tokenHash).length >=
      LIMITS.socketsPerSignIn
    )
      return socket.close(TRY_LATER);
    const listener = {
      socket,
      tokenHash,
      actor: { ...actor },
      schoolId: school.id,
      answeredPing: true,
    };
    listeners.add(listener);
    socket
      .on("pong", () => (listener.answeredPing = true))
      .on("close", () => listeners.delete(listener));
    tell(listener, {});
  }

  const { admitStranger } = await rateLimits(app, services);
  await app.register(websocket, { options: { maxPayload: 1024 } });
  // The token comes as a message, since an address would reach logs and a browser cannot set a header here.
  app.get(
    LIVE_PATH,
    { websocket: true, onRequest: admitStranger },
    (socket) => {
      const waiting = setTimeout(
        () => socket.terminate(),
        TOKEN_WAIT_MS,
      ).unref();
      socket.once("message", (token) => {
        clearTimeout(waiting);
        // The token is all that a client has to say.
        socket.once("message", () => socket.terminate());
        admit(socket, String(token)).catch((error: unknown) =>
          socket.close(
            error instanceof Problem ? LIVE_SIGNED_OUT : SERVER_FAULT,
          ),
        );
      });
    },
  );

  // One at a time, so that a later announcement cannot overtake an earlier one.
  let delivered = Promise.resolve();
  const stopListening = await services.driver.listen(
    LIVE_CHANNEL,
    (payload) => {
      delivered = delivered
        .then(() => deliver(JSON.parse(payload) as Announcement))
        .catch(report);
    },
    () => listeners.forEach((listener) => tell(listener, { everything: true })),
  );
  const heartbeat = setInterval(() => {
    for (const listener of listeners) {
      if (!listener.answeredPing) listener.socket.terminate();
      listener.answeredPing = false;
      listener.socket.ping();
      tell(listener, {});
    }
    dropSignedOut([...listeners]).catch(report);
  }, LIVE_HEARTBEAT_MS).unref();

  app.addHook("onClose", async () => {
    clearInterval(heartbeat);
    await stopListening();
  });
}

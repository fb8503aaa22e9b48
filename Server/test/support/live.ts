import { on, once } from "node:events";
import { LIVE_PATH } from "@chairtime/contract";
import { onTestFinished } from "vitest";
import WebSocket from "ws";

export async function connect(origin, token) {
  const socket = new WebSocket(origin.replace("http", "ws") + LIVE_PATH);
  onTestFinished(() => socket.terminate());
  const messages = on(socket, "message");
  const closed = new Promise((resolve) => socket.once("close", resolve));
  await once(socket, "open");
  socket.send(token);
  /** Every message up to and including the first that passes the check. */
  async function until(check) {
    const heard = [];
    do heard.push(JSON.parse((await messages.next()).value[0]));
    while (!check(heard.at(-1)));
    return heard;
  }
  return { closed, until };
}

/** A socket that the server has admitted, which it shows with a first heartbeat. */
export async function listenAs(origin, { token }) {
  const listener = await connect(origin, token);
  await listener.until(() => true);
  return listener;
}

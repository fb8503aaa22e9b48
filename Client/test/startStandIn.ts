import { startServer } from "./server";

export default async function startStandIn(): Promise<void> {
  const { server, stop } = await startServer("stand-in");
  process.env.EXPO_PUBLIC_API_URL = server.url;
  process.env.SAMPLE_PASSWORD = server.password;
  Object.assign(globalThis, { stopStandIn: stop });
}

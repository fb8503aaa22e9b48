import type { TestProject } from "vitest/node";
import { type Server, startServer } from "../../test/server";

declare module "vitest" {
  interface ProvidedContext {
    standIn: Server;
  }
}

/** JOURNEY_SERVER, which the cluster drill sets, names a running server to use instead. */
export default async function setup(project: TestProject) {
  if (process.env.JOURNEY_SERVER)
    return project.provide(
      "standIn",
      JSON.parse(process.env.JOURNEY_SERVER) as Server,
    );
  const { server, stop } = await startServer("stand-in");
  project.provide("standIn", server);
  return stop;
}

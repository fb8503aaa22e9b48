import type { TestProject } from "vitest/node";
import { type Server, startServer } from "../../test/server";

declare module "vitest" {
  interface ProvidedContext {
    standIn: Server;
  }
}

export default async function setup(project: TestProject) {
  const { server, stop } = await startServer("stand-in");
  project.provide("standIn", server);
  return stop;
}

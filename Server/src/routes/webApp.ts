import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { WEB_APP_DIR } from "../config/paths";
import { notAvailable } from "../utils/problem";

export async function registerWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: WEB_APP_DIR,
    serve: false,
    preCompressed: true,
  });
  for (const path of ["/", "/app"])
    app.get(path, (_, reply) => reply.redirect("/app/"));

  // Built files have a hash in their names and never change.
  for (const folder of ["_expo", "assets"]) {
    app.get<{ Params: { "*": string } }>(`/app/${folder}/*`, (request, reply) =>
      reply.sendFile(`${folder}/${request.params["*"]}`, {
        immutable: true,
        maxAge: "1y",
      }),
    );
  }
  app.get("/app/favicon.ico", (_, reply) => reply.sendFile("favicon.ico"));
  // Every other path is a screen, which the app finds by itself.
  app.get("/app/*", (_, reply) => reply.sendFile("index.html"));
  app.setNotFoundHandler(() => Promise.reject(notAvailable()));
}

import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { WEB_APP_DIR } from "../config/paths";
import { notAvailable } from "../utils/problem";

const FIXED_NAMES = [
  "favicon.ico",
  "manifest.webmanifest",
  "sw.js",
  "logo/icon-192.png",
  "logo/icon-512.png",
];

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
  for (const file of FIXED_NAMES)
    app.get(`/app/${file}`, (_, reply) => reply.sendFile(file));
  // Every other path is a screen, which the app finds by itself.
  app.get("/app/*", (_, reply) => reply.sendFile("index.html"));
  app.setNotFoundHandler(() => Promise.reject(notAvailable()));
}

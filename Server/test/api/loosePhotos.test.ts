import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";
import { HOUR_MS } from "@chairtime/contract";
import { dbOn } from "../../src/config/database";
import {
  announcePhoto,
  keepPhoto,
  sweepPhoto,
} from "../../src/controllers/attachments/loosePhotos";
import { listPhotos, putPhoto } from "../../src/utils/storage/photoStore";
import { expect, test } from "../support/harness";

async function addFiles({ services }) {
  const [id, bytes] = [randomUUID(), Buffer.from("a picture")];
  await putPhoto(services.settings, id, { picture: bytes, thumbnail: bytes });
  return id;
}

/** An upload that has got as far as its transaction. */
async function stage(server) {
  const id = await addFiles(server);
  await announcePhoto(server.services, id);
  return id;
}

const keep = (connection, id) => keepPhoto({ db: dbOn(connection) }, id);

test("the job removes what a crash left of an upload or a removal, and nothing else", async ({
  server,
  ana,
  clock,
}) => {
  const [recorded, removed] = [await ana.addPhoto(), await ana.addPhoto()];
  await server.sql("delete from attachments where id = $1", removed.id);
  const abandoned = await stage(server);
  const ofAnotherDatabase = await addFiles(server);
  await server.sql("update loose_photos set created_at = $1", clock.now());
  clock.advance(HOUR_MS + 1);
  const underWay = await stage(server);

  await server.runJob("sweep-photos");
  const left = [];
  for await (const id of listPhotos(server.services.settings)) left.push(id);
  expect(left.sort()).toEqual(
    [recorded.id, ofAnotherDatabase, underWay].sort(),
  );
  for (const id of [removed.id, abandoned])
    expect(await server.filesOf({ id })).toEqual([]);
});

test("a sweep waits for a transaction that may yet keep the photo", async ({
  server,
}) => {
  const { services } = server;
  const id = await stage(server);
  let sweep;
  await services.driver.transaction(async (connection) => {
    await keep(connection, id);
    sweep = sweepPhoto(services, id);
    await Promise.race([sweep, delay(200)]);
  });
  await sweep;
  expect(await server.filesOf({ id })).toHaveLength(2);
});

test("a photo whose files were swept gets no record", async ({ server }) => {
  const id = await stage(server);
  await sweepPhoto(server.services, id);
  await expect(keep(server.services.driver, id)).rejects.toThrow("try again");
});

import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { readSettings } from "../src/config/settings";
import {
  checkPhotoStore,
  deletePhoto,
  getPhoto,
  listPhotos,
  putPhoto,
} from "../src/utils/storage/photoStore";
import { addSchool } from "../test/support/school";
import { startCluster } from "./cluster/startCluster";
import { startSeaweed } from "./cluster/seaweed";

async function listed(settings) {
  const ids = [];
  for await (const id of listPhotos(settings)) ids.push(id);
  return ids.sort();
}

test("a bucket keeps, lists and removes photos, past a page of a thousand files", async () => {
  const settings = readSettings((await startSeaweed()).settings);
  await checkPhotoStore(settings);
  expect(await listed(settings)).toEqual([]);

  const ids = Array.from({ length: 520 }, () => randomUUID()).sort();
  for (const id of ids)
    await putPhoto(settings, id, {
      picture: Buffer.from(`picture ${id}`),
      thumbnail: Buffer.from(`thumbnail ${id}`),
    });
  expect(await listed(settings)).toEqual(ids);
  const [id, ...others] = ids;
  expect(String(await getPhoto(settings, id, "thumbnail"))).toBe(
    `thumbnail ${id}`,
  );

  await deletePhoto(settings, id);
  await deletePhoto(settings, id);
  for (const size of ["picture", "thumbnail"])
    await expect(getPhoto(settings, id, size)).rejects.toMatchObject({
      code: "ENOENT",
    });
  expect(await listed(settings)).toEqual(others);
});

test("a wrong key stops the start", async () => {
  const { settings } = await startSeaweed();
  for (const name of ["S3_ACCESS_KEY", "S3_SECRET_KEY"])
    await expect(
      checkPhotoStore(readSettings({ ...settings, [name]: "wrong" })),
    ).rejects.toThrow(/^S3_URL: .*403/);
});

test("while the store is down, photos fail clearly and the clinic goes on; then they work again", async () => {
  const cluster = await startCluster();
  const student = await (await addSchool(cluster)).addStudent();
  const { id } = await student.addPhoto();
  const { bytes } = await student.getPicture({ id });

  await cluster.store.stop();
  await expect(student.addPhoto()).toBeRefused("unavailable");
  await expect(student.getPicture({ id })).toBeRefused("unavailable");
  expect(
    (await student.getCase({ id: student.case.id })).attachments,
  ).toMatchObject([{ id }]);
  expect(cluster.nodes.map((node) => node.log()).join("")).toContain(
    "ECONNREFUSED",
  );

  await cluster.store.start();
  expect((await student.getPicture({ id })).bytes).toEqual(bytes);
  const later = await student.addPhoto();
  await student.removeAttachment({ id });
  expect(await listed(cluster.services.settings)).toEqual([later.id]);
});

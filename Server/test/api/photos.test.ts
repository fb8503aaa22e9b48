import { readdir } from "node:fs/promises";
import { crc32 } from "node:zlib";
import sharp from "sharp";
import { expect, idsOf, plainPicture, ref, test } from "../support/harness";

const LIMIT = 10_485_760;

async function storedFiles(server) {
  const names = await readdir(server.services.settings.dataDir, {
    recursive: true,
  });
  return names.filter((name) => /\.(picture|thumbnail)$/.test(name)).sort();
}

/** Decoders ignore whatever follows a JPEG's end. */
async function jpegOfSize(size) {
  return Buffer.concat([await plainPicture().jpeg().toBuffer()], size);
}

async function pngClaiming(width, height) {
  const bytes = await plainPicture().png().toBuffer();
  bytes.writeUInt32BE(width, 16);
  bytes.writeUInt32BE(height, 20);
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  return bytes;
}

test("a sideways photo is stored upright, without its location or device", async ({
  ana,
}) => {
  // Black on the left, which is the top once it is turned.
  const file = await plainPicture(400, 400)
    .extend({ left: 400, background: "black" })
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Make: "PhoneMaker" },
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "40/1 44/1 0/1" },
    })
    .jpeg()
    .toBuffer();
  expect(file.includes("PhoneMaker")).toBe(true);
  const photo = await ana.addPhoto({ file, caption: "Bitewing" });
  expect(photo).toMatchObject({
    width: 400,
    height: 800,
    caption: "Bitewing",
    uploaderName: "Ana Moreno",
  });
  for (const [read, height] of [
    [ana.getPicture, 800],
    [ana.getThumbnail, 360],
  ]) {
    const { mime, bytes } = await read({ id: photo.id });
    const { exif, xmp, orientation, ...facts } = await sharp(bytes).metadata();
    const pixels = await sharp(bytes).greyscale().raw().toBuffer();
    expect([mime, facts.height, exif, xmp, orientation]).toEqual([
      "image/jpeg",
      height,
      undefined,
      undefined,
      undefined,
    ]);
    expect([pixels[facts.width - 1], pixels.at(-facts.width)]).toEqual([
      0, 255,
    ]);
  }
  expect((await ana.getCase({ id: ana.case.id })).attachments).toEqual([photo]);
});

test("the type comes from the bytes, and a 16-bit radiograph keeps its depth", async ({
  server,
  ana,
}) => {
  const { uri, mime, sizeBytes } = await ana.addPhoto({
    file: await plainPicture().toColourspace("grey16").png().toBuffer(),
  });
  const { rawPayload, headers } = await server.send({
    url: uri,
    headers: { authorization: `Bearer ${ana.token}` },
  });
  expect([mime, headers["content-type"], rawPayload.length]).toEqual([
    "image/png",
    "image/png",
    sizeBytes,
  ]);
  expect(await sharp(rawPayload).metadata()).toMatchObject({ depth: "ushort" });
});

test("a file of exactly 10,485,760 bytes is accepted", async ({ ana }) => {
  expect(await ana.addPhoto({ file: await jpegOfSize(LIMIT) })).toMatchObject({
    width: 8,
  });
});

test.for([
  ["one byte too many", () => jpegOfSize(LIMIT + 1), "too_large"],
  ["text", () => Buffer.from("<svg></svg>"), "wrong_type"],
  ["a WebP", () => plainPicture().webp().toBuffer(), "wrong_type"],
  [
    "half a JPEG",
    async () =>
      (await plainPicture(800, 800).jpeg().toBuffer()).subarray(0, 2000),
    "damaged",
  ],
  ["absurd pixel counts", () => pngClaiming(60_000, 60_000), "too_many_pixels"],
  ["an empty file", () => Buffer.alloc(0), "invalid"],
  ["no file", () => undefined, "invalid"],
])(
  "%s is refused and leaves no file",
  async ([, make, code], { server, ana }) => {
    const before = await storedFiles(server);
    await expect(ana.addPhoto({ file: await make() })).toBeRefused(
      code,
      "file",
    );
    expect(await storedFiles(server)).toEqual(before);
  },
);

test("HEIC named as a JPEG is refused by its real name", async ({ ana }) => {
  const file = Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic");
  await expect(ana.addPhoto({ file })).rejects.toThrow("This is a HEIC file");
});

test("a good picture that its case or entry refuses leaves no file", async ({
  server,
  school,
  admin,
  preceptor,
  ana,
}) => {
  const before = await storedFiles(server);
  await school.supervise(ana.case);
  const signed = await preceptor.approveEntry(ref(await ana.log()));
  const elsewhere = await ana.log({ of: await school.addCase(ana) });
  await expect(ana.addPhoto({ entryId: signed.id })).toBeRefused(
    "entry_locked",
    "entryId",
  );
  await expect(ana.addPhoto({ entryId: elsewhere.id })).toBeRefused(
    "other_entry",
    "entryId",
  );
  await admin.closeCase({ id: ana.case.id });
  await expect(ana.addPhoto()).toBeRefused("case_ended");
  expect(await storedFiles(server)).toEqual(before);
});

test("a repeated upload keeps one photo, and its key fits no other picture", async ({
  server,
  ana,
}) => {
  const key = { "idempotency-key": "upload-1" };
  const photo = await ana.addPhoto({}, key);
  const files = await storedFiles(server);
  expect(await ana.addPhoto({}, key)).toEqual(photo);
  await expect(ana.addPhoto({ file: await jpegOfSize(5000) }, key)).toBeRefused(
    "key_reused",
  );
  expect(await storedFiles(server)).toEqual(files);
});

test("removal deletes the files, and it and every read are on the audit trail", async ({
  server,
  admin,
  ana,
  ben,
}) => {
  const before = await storedFiles(server);
  const { id } = await ana.addPhoto();
  await admin.getPicture({ id });
  await ana.getThumbnail({ id });
  await expect(ben.getPicture({ id })).toBeRefused("not_found");
  await admin.removeAttachment({ id });
  await expect(ana.getPicture({ id })).toBeRefused("not_found");
  expect(await storedFiles(server)).toEqual(before);
  expect(
    await server.sql(
      "select action, actor_id from audit_events where record_id = $1 order by id",
      id,
    ),
  ).toEqual(
    [
      ["insert", ana],
      ["read", ana],
      ["read", admin],
      ["read", ana],
      ["delete", admin],
    ].map(([action, actor]) => ({ action, actor_id: actor.id })),
  );
});

test("a student removes only their own photo, and none from a signed entry", async ({
  school,
  preceptor,
  ana,
}) => {
  await school.supervise(ana.case);
  const entry = await ana.log();
  const [own, signed] = [
    await ana.addPhoto(),
    await ana.addPhoto({ entryId: entry.id }),
  ];
  const theirs = await preceptor.addAttachment({
    ownerType: "case",
    ownerId: ana.case.id,
    file: await jpegOfSize(1000),
  });
  // The photo came after the version that was logged, so a signature cannot name that one.
  await expect(preceptor.approveEntry(ref(entry))).toBeRefused("stale_version");
  await preceptor.approveEntry(ref(await preceptor.getEntry({ id: entry.id })));
  for (const { id } of [signed, theirs])
    await expect(ana.removeAttachment({ id })).toBeRefused("staff_only");
  await ana.removeAttachment({ id: own.id });
  expect(idsOf((await ana.getCase({ id: ana.case.id })).attachments)).toEqual([
    signed.id,
    theirs.id,
  ]);
});

test("a former student keeps sight of their entries' photos and of no others", async ({
  admin,
  ana,
  ben,
}) => {
  const entry = await ana.log();
  const [kept, loose] = [
    await ana.addPhoto({ entryId: entry.id }),
    await ana.addPhoto(),
  ];
  await admin.transferCase({ id: ana.case.id, studentId: ben.id });
  const newer = await ben.addPhoto({ ownerId: ana.case.id });
  await expect(
    ben.addPhoto({ ownerId: ana.case.id, entryId: entry.id }),
  ).toBeRefused("other_entry");
  expect(idsOf((await ana.getEntry({ id: entry.id })).attachments)).toEqual([
    kept.id,
  ]);
  expect(await ana.getPicture({ id: kept.id })).toMatchObject({
    mime: "image/jpeg",
  });
  for (const { id } of [loose, newer])
    await expect(ana.getThumbnail({ id })).toBeRefused("not_found");
  await expect(ana.addPhoto()).toBeRefused("not_found");
});

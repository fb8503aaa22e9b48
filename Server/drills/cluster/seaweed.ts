import { randomBytes } from "node:crypto";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { S3mini } from "s3mini";
import { freePort } from "../../../scripts/throwAwayPostgres";
import { tempFolder } from "../../test/support/process";
import { requireProgram, startProgram } from "./programs";

/** SeaweedFS on loopback, with one bucket that takes only signed requests. */
export async function startSeaweed() {
  const folder = await tempFolder();
  const [accessKey, secretKey] = ["chairtime", randomBytes(16).toString("hex")];
  await writeFile(
    join(folder, "s3.json"),
    JSON.stringify({
      identities: [
        {
          name: accessKey,
          credentials: [{ accessKey, secretKey }],
          actions: ["Admin", "Read", "Write", "List"],
        },
      ],
    }),
  );
  const options = {
    dir: folder,
    ip: "127.0.0.1",
    "ip.bind": "127.0.0.1",
    "master.telemetry": false,
    "master.volumeSizeLimitMB": 64,
    "volume.max": 20,
    "volume.minFreeSpace": "100MiB",
    "filer.localSocket": join(folder, "filer.sock"),
    s3: true,
    "s3.config": join(folder, "s3.json"),
    "s3.localSocket": join(folder, "s3.sock"),
    "s3.port.iceberg": 0,
  };
  for (const part of ["master", "volume", "filer", "s3"])
    for (const port of ["port", "port.grpc"])
      options[`${part}.${port}`] = await freePort();

  const url = `http://127.0.0.1:${options["s3.port"]}/chairtime`;
  const bucket = new S3mini({
    endpoint: url,
    region: "us-east-1",
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
  });
  let weed;
  async function start() {
    weed = startProgram(
      requireProgram("weed", "SeaweedFS"),
      [
        "server",
        ...Object.entries(options).map(([name, value]) => `-${name}=${value}`),
      ],
      { HOME: folder },
      folder,
    );
    await weed.until(async () => {
      if (!(await bucket.bucketExists())) await bucket.createBucket();
      await bucket.putObject("up", "yes");
      await bucket.deleteObject("up");
    });
  }
  await start();
  return {
    settings: {
      S3_URL: url,
      S3_ACCESS_KEY: accessKey,
      S3_SECRET_KEY: secretKey,
    },
    start,
    stop: () => weed.stop(),
  };
}

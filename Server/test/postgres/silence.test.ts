import { once } from "node:events";
import { connect, createServer } from "node:net";
import { expect, test } from "vitest";
import { openPostgres } from "../../src/config/postgresDriver";
import { outageOf } from "../../src/utils/outage";

/** Passes connections on to the tests' server until it is frozen. It then accepts them and says nothing. */
async function startRelay(onTestFinished) {
  const url = new URL(process.env.TEST_DATABASE_URL);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = [];
  let frozen = false;
  const relay = createServer((near) => {
    sockets.push(near.on("error", () => undefined));
    if (frozen) return;
    const far = connect(target).on("error", () => undefined);
    sockets.push(far);
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  });
  url.host = `127.0.0.1:${relay.address().port}`;
  function freeze() {
    frozen = true;
    for (const socket of sockets) socket.unpipe();
  }
  return { url: url.href, freeze };
}

test.concurrent(
  "work on a server that stops answering fails as an outage",
  async ({ onTestFinished }) => {
    const { url, freeze } = await startRelay(onTestFinished);
    const driver = openPostgres(url);
    const work = () => [
      driver.query("select 1", []),
      driver.transaction((connection) => connection.query("select 1", [])),
    ];
    await Promise.all(work());
    freeze();
    expect(
      await Promise.all(work().map((each) => each.catch(outageOf))),
    ).toEqual(["unavailable", "unavailable"]);
    await driver.close();
  },
);

test.concurrent(
  "a long statement on a server that answers is left alone",
  async () => {
    const driver = openPostgres(process.env.TEST_DATABASE_URL);
    expect(
      await driver
        .query("select 1 as done from pg_sleep(12)", [])
        .finally(driver.close),
    ).toEqual([{ done: 1 }]);
  },
);

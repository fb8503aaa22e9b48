import { EventEmitter, once } from "node:events";
import { request } from "node:http";
import { setTimeout } from "node:timers/promises";
import { buildApp } from "../../src/app";
import { openServices } from "../../src/config/services";
import { loggable } from "../../src/utils/loggable";
import { MAIL_QUEUE } from "../../src/utils/scheduler/jobQueue";
import { emptyTarget } from "../support/backup";
import { expect, test, tokenIn } from "../support/harness";
import {
  CREATE_SCHOOL,
  migratedFolder,
  runCommand,
  startCommand,
} from "../support/process";

test("the log has a line for each request, under the id in its reply, and nothing that a user sent", async () => {
  const settings = { DATA_DIR: await migratedFolder(), LOG_LEVEL: "info" };
  const invitation = tokenIn(
    (await runCommand(CREATE_SCHOOL, settings)).output.trim(),
  );
  const running = await startCommand(["serve"], settings);
  const { token, user } = await running.guest.acceptInvitation({
    token: invitation,
    password: "a confidential password",
  });
  const headers = {
    authorization: `Bearer ${token}`,
    "content-type": "application/json",
  };
  const ids = [];
  for (const [path, body] of [
    ["/cases?q=confidential"],
    ["/calendar.ics?token=confidential"],
    ["/confidential"],
    ["/cases/confidential%ZZ"],
    ["/clinics", '{"name": confidential}'],
  ]) {
    const reply = await fetch(running.origin + path, {
      headers,
      body,
      method: body ? "POST" : "GET",
    });
    await reply.text();
    ids.push(reply.headers.get("x-request-id"));
  }
  await running.stop();

  for (const secret of [
    token,
    invitation,
    "confidential",
    user.email,
    user.fullName,
  ])
    expect(running.output).not.toContain(secret);
  expect(new Set(ids.filter(Boolean)).size).toBe(5);
  const lines = running.output.match(/^{.*/gm).map((line) => JSON.parse(line));
  expect(lines.filter(({ requestId }) => requestId === ids[0])).toMatchObject([
    {
      level: "info",
      method: "GET",
      route: "/cases",
      status: 200,
      userId: user.id,
    },
  ]);
});

test("an error is logged without the value that caused it", async ({
  server,
}) => {
  const errors = await Promise.all([
    server
      .sql("select $1::text::uuid", "tooth 14 aches")
      .catch((error) => error),
    new Response("tooth 14 aches").json().catch((error) => error),
  ]);
  for (const error of errors) {
    expect(error.message).toContain("tooth");
    expect(loggable(error).stack).toMatch(
      /invalid input syntax|Unexpected token/,
    );
    expect(loggable(error).stack).not.toContain("tooth");
  }
});

test("without its database a process is healthy but not ready", async ({
  server: { services },
  onTestFinished,
}) => {
  const query = () => Promise.reject(new Error("Connection terminated"));
  const app = await buildApp({
    ...services,
    driver: { ...services.driver, query },
  });
  onTestFinished(() => app.close());
  expect((await app.inject("/health")).statusCode).toBe(200);
  expect((await app.inject("/ready")).json()).toMatchObject({
    status: 503,
    code: "unavailable",
  });
});

test("a stop finishes the request in hand, takes no new one, and ends with 0", async () => {
  const running = await startCommand(["serve"], {
    DATA_DIR: await migratedFolder(),
  });
  const inHand = request(`${running.origin}/auth/magic-link`, {
    method: "POST",
    headers: { "content-type": "application/json", expect: "100-continue" },
  });
  await once(inHand, "continue");

  const stopped = running.stop();
  await expect
    .poll(
      () => fetch(`${running.origin}/ready`).catch((error) => error.cause.code),
      { timeout: 5000 },
    )
    .toBe("ECONNREFUSED");
  const [reply] = await once(
    inHand.end('{"email": "pat@school.example"}'),
    "response",
  );
  reply.resume();
  expect(reply.statusCode).toBe(202);
  expect(await stopped).toBe(0);
});

test("a job that is being fetched at a stop is done before the database closes", async () => {
  const { settings, driver } = await emptyTarget();
  const events = [];
  const fetched = new EventEmitter();
  const services = await openServices(settings, {
    ...driver,
    async query(...statement) {
      const rows = await driver.query(...statement);
      if (rows[0]?.name === MAIL_QUEUE && rows[0].data) {
        fetched.emit("job");
        await setTimeout(100);
      }
      return rows;
    },
    close: async () => void events.push("closed"),
  });
  await services.jobs.send(MAIL_QUEUE, { kind: "invitation" });
  const fetching = once(fetched, "job");
  await services.jobs.work(MAIL_QUEUE, async () => {
    await setTimeout(50);
    events.push("done");
  });
  await fetching;
  await services.close();
  expect(events).toEqual(["done", "closed"]);
});

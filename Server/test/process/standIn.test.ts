import { expect, test as base } from "vitest";
import { startCommand } from "../support/process";
import { SAMPLE_PASSWORD, signInToSample } from "../support/sample";

const test = base.extend({
  standIn: [
    async ({}, provide) => {
      const running = await startCommand(
        ["stand-in", "--password", SAMPLE_PASSWORD],
        {},
        () => undefined,
      );
      const setFault = (fault) =>
        fetch(`${running.origin}/stand-in/faults`, {
          method: "POST",
          headers: { "content-type": "application/json" },
          body: JSON.stringify(fault),
        });
      try {
        await provide({
          ...(await signInToSample(running)),
          origin: running.origin,
          setFault,
        });
      } finally {
        await running.stop("SIGTERM");
      }
    },
    { scope: "file" },
  ],
});

const clinicsNamed = async (admin, name) =>
  (await admin.listClinics()).items.filter((clinic) => clinic.name === name);

test("fail answers 503 on the named route, so many times", async ({
  standIn: { admin, setFault },
}) => {
  await setFault({ mode: "fail", route: "GET /home", times: 2 });
  await admin.getMe();
  for (let count = 0; count < 2; count++)
    await expect(admin.getHome()).toBeRefused("unavailable");
  expect((await admin.getHome()).today).not.toEqual([]);
});

test("timeout never answers, until it is switched off", async ({
  standIn: { admin, origin, setFault },
}) => {
  await setFault({ mode: "timeout" });
  await expect(
    fetch(`${origin}/me`, { signal: AbortSignal.timeout(300) }),
  ).rejects.toMatchObject({ name: "TimeoutError" });
  await setFault({ mode: "none" });
  expect(await admin.getMe()).toMatchObject({ role: "admin" });
});

test("drop-reply loses the reply after the write, and a retry with the same key makes no second record", async ({
  standIn: { admin, setFault },
}) => {
  const create = () =>
    admin.createClinic(
      { name: "Annex", chairCount: 4 },
      { "idempotency-key": "annex" },
    );
  await setFault({ mode: "drop-reply", times: 1 });
  await expect(create()).rejects.toThrow("fetch failed");
  const stored = await clinicsNamed(admin, "Annex");
  expect([await create()]).toEqual(stored);
});

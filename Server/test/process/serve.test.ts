import { expect, test } from "vitest";
import {
  CREATE_SCHOOL,
  migratedFolder,
  runCommand,
  startCommand,
} from "../support/process";
import { tokenIn } from "../support/server";

test("the link from create-school lets its administrator in, and their work survives a crash", async () => {
  const settings = { DATA_DIR: await migratedFolder() };
  const created = await runCommand(CREATE_SCHOOL, settings);
  expect(created.exitCode).toBe(0);

  const first = await startCommand(["serve"], settings);
  const { token, school } = await first.guest.acceptInvitation({
    token: tokenIn(created.output.trim()),
    password: "a long password",
  });
  expect(school).toMatchObject({ name: "Lakeside Dental", state: "IL" });
  const clinic = await first
    .clientWith(token)
    .createClinic({ name: "Clinic A", chairCount: 20 });
  await first.stop("SIGKILL");

  const second = await startCommand(["start"], settings);
  expect((await second.clientWith(token).listClinics()).items).toEqual([
    clinic,
  ]);
  expect(second.output).not.toContain("sample");
  expect(await second.stop()).toBe(0);
});

test("serve adds no sample, has no fault switches, and says where mail goes", async () => {
  const { origin, output } = await startCommand(["serve"], {
    DATA_DIR: await migratedFolder(),
  });
  expect(origin).toMatch(/^http:\/\/127\.0\.0\.1:/);
  expect(output).toContain("mail is written to");
  expect(output).not.toContain("sample");
  const response = await fetch(`${origin}/stand-in/faults`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: '{"mode":"fail"}',
  });
  expect(response.status).toBe(404);
});

test.for([
  ["--state", "XX"],
  ["--timezone", "US/Pacific-New"],
])(
  "create-school names the option at fault in %s %s",
  async ([option, value]) => {
    expect(
      await runCommand([...CREATE_SCHOOL, option, value], {
        DATA_DIR: await migratedFolder(),
      }),
    ).toEqual({
      exitCode: 1,
      output: expect.stringMatching(`\n${option}: Enter `),
    });
  },
);

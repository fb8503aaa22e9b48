import { expect } from "vitest";
import { addSample } from "../../src/sample/addSample";
import { MAIL_DOMAIN } from "../../src/sample/cast";

export const SAMPLE_PASSWORD = "sample-password";

/** Clients for the three sign-ins that are printed. `server` is a test server or a running process. */
export async function signInToSample(server, password = SAMPLE_PASSWORD) {
  const signIn = async (role) =>
    server.clientWith(
      (await server.guest.login({ email: `${role}@${MAIL_DOMAIN}`, password }))
        .token,
    );
  return {
    student: await signIn("student"),
    preceptor: await signIn("preceptor"),
    admin: await signIn("admin"),
  };
}

export async function expectWorkForEveryone(people) {
  for (const [role, client] of Object.entries(people)) {
    const { today, requests, entries, cases } = await client.getHome();
    expect(today.length, `${role}'s sessions today`).toBeGreaterThan(0);
    expect(
      requests.count + entries.count + cases.count,
      `waiting for the ${role}`,
    ).toBeGreaterThan(0);
    if (role !== "admin")
      expect(entries.count, `${role}'s entries`).toBeGreaterThan(0);
    if (role !== "student")
      expect(requests.count, `${role}'s requests`).toBeGreaterThan(0);
  }
  expect((await people.student.getHome()).evaluations.count).toBe(1);
  expect((await people.preceptor.getHome()).portfolios.count).toBe(1);
}

export async function addSampleAt(server, wallTime) {
  server.clock.set(wallTime);
  await addSample(server.services, SAMPLE_PASSWORD);
  return signInToSample(server);
}

import { createHook } from "node:async_hooks";
import { LIVE_SIGNED_OUT } from "@chairtime/contract";
import { dbOn } from "../../src/config/database";
import {
  expect,
  newAddress,
  refusalOf,
  requestFor,
  test,
} from "../support/harness";
import { listenAs } from "../support/live";

const password = "correct horse battery";
const GUESSES = {
  login: { password: "not the password" },
  sendMagicLink: {},
  verifyMagicLink: { code: "000000" },
};

/** Runs `act` with every statement of the server passing through `see` first. */
async function watchingStatements({ services }, see, act) {
  const { driver, db } = services;
  const watched = (connection) => ({
    ...connection,
    async query(text, ...rest) {
      await see(text);
      return connection.query(text, ...rest);
    },
  });
  services.db = dbOn(watched(driver));
  services.driver = {
    ...driver,
    transaction: (work) =>
      driver.transaction((connection) => work(watched(connection))),
  };
  return act().finally(() => Object.assign(services, { driver, db }));
}

/** All that a stranger can see of a request, and all that decides how long it takes. */
async function traceOf(server, request) {
  const statements = [];
  let slowHashes = 0;
  // Argon2 is the only native work that these routes queue, and it gives that work no name.
  const hook = createHook({
    init: (_, type) => void (type === "undefined" && slowHashes++),
  }).enable();
  const { statusCode, headers, body } = await watchingStatements(
    server,
    (text) => statements.push(text),
    () => server.send(request),
  );
  hook.disable();
  const headerNames = Object.keys(headers);
  return { statusCode, headerNames, body, statements, slowHashes };
}

test.for(Object.keys(GUESSES))(
  "%s answers, slows down and works alike for every kind of address",
  async (name, { server, admin, ana, ben, cy }) => {
    const [unknown, invited] = [newAddress(), newAddress()];
    await admin.inviteUser({ email: invited, fullName: "Pat", role: "admin" });
    await ana.setPassword({ password });
    await admin.deactivateUser({ id: cy.id });
    const addresses = [unknown, invited, ana.email, ben.email, cy.email];
    for (const email of addresses) await server.guest.sendMagicLink({ email });
    await ana.mail();

    const traces = [];
    for (const email of addresses) {
      const tries = [];
      for (let count = 0; count < 12; count++)
        tries.push(
          await traceOf(server, requestFor(name, { email, ...GUESSES[name] })),
        );
      traces.push(tries);
    }
    const [ofUnknown, ...ofKnown] = traces;
    for (const tries of ofKnown) expect(tries).toEqual(ofUnknown);
    expect([ofUnknown[0], ofUnknown.at(-1)]).toMatchObject(
      name === "sendMagicLink"
        ? [{ statusCode: 202 }, { statusCode: 202 }]
        : [
            { statusCode: 401, slowHashes: 1 },
            { statusCode: 429, slowHashes: 0 },
          ],
    );
    expect(ofUnknown[0].statements.length).toBeGreaterThan(1);
  },
);

test("asking to move to an address answers alike, whether or not someone has it", async ({
  ana,
  ben,
}) => {
  for (const email of [ben.email, newAddress()])
    expect(await refusalOf(ana.changeEmail({ email }))).toBeNull();
});

test("a password change closes the other sign-ins' sockets, and keeps its own", async ({
  server,
  ana,
}) => {
  const origin = await server.listen();
  await ana.setPassword({ password });
  const other = await server.guest.login({ email: ana.email, password });
  const [own, others] = [
    await listenAs(origin, ana),
    await listenAs(origin, other),
  ];
  await ana.setPassword({
    password: "a newer password",
    currentPassword: password,
  });
  expect(await others.closed).toBe(LIVE_SIGNED_OUT);
  await own.until(({ everything }) => everything);
});

/** Runs `act` just after the server next reads a stored password. */
function whileChecking({ services }, act) {
  const { driver, db } = services;
  services.db = dbOn({
    ...driver,
    async query(text, ...rest) {
      const rows = await driver.query(text, ...rest);
      if (text.includes("password_hash")) {
        services.db = db;
        await act();
      }
      return rows;
    },
  });
}

test("whoever was having the old password checked during a change gets neither a sign-in nor a change of their own", async ({
  server,
  ana,
}) => {
  const { email } = ana;
  const [second, third] = ["a second password", "a third password"];
  await ana.setPassword({ password });
  whileChecking(server, () =>
    ana.setPassword({ password: second, currentPassword: password }),
  );
  await expect(server.guest.login({ email, password })).toBeRefused(
    "bad_credentials",
  );

  const rival = server.clientWith(
    (await server.guest.login({ email, password: second })).token,
  );
  whileChecking(server, () =>
    ana.setPassword({ password: third, currentPassword: second }),
  );
  await expect(
    rival.setPassword({
      password: "taken over at last",
      currentPassword: second,
    }),
  ).toBeRefused("signed_out");
  expect(
    await refusalOf(server.guest.login({ email, password: third })),
  ).toBeNull();
});

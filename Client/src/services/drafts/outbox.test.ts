import { randomUUID } from "node:crypto";
import * as fc from "fast-check";
import { ApiError, unreachable } from "../api/apiError";
import { request } from "../api/request";
import { useSignIn } from "../signIn";
import { sealed } from "../storage/sealed";
import { isSynced } from "./draft";
import { draftServerOver } from "./draftServer";
import { DraftShelf } from "./draftShelf";
import { joined } from "./draftText";
import { Outbox } from "./outbox";
import { syncDrafts } from "./syncDrafts";

let me;
beforeAll(async () => {
  me = await request("login", {
    body: {
      email: "student@harborpoint.example",
      password: process.env.SAMPLE_PASSWORD,
    },
  });
  useSignIn.setState({ token: me.token });
});

function memoryStore() {
  const values = new Map();
  return {
    values,
    keys: async (prefix) =>
      [...values.keys()].filter((key) => key.startsWith(prefix)),
    read: async (key) => values.get(key),
    write: async (key, bytes) => void values.set(key, bytes),
    remove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** A run of the app on that disk. It knows nothing but what is stored. */
function start(disk, { user, deviceKey } = me) {
  const records = sealed(disk, deviceKey);
  return new Outbox(
    new DraftShelf({
      userId: user.id,
      records,
      photos: memoryStore(),
      makeRoom: async () => {},
    }),
    { onChange() {}, onRead() {} },
  );
}

const FAULTS = {
  none: (send) => send(),
  unsent: () => Promise.reject(unreachable()),
  dropped: (send) => send().finally(() => Promise.reject(unreachable())),
  failed: () => Promise.reject(new ApiError(503, "unavailable", "Down")),
  throttled: () =>
    Promise.reject(new ApiError(429, "too_many_requests", "Wait")),
};

/** The real server, with each request's fate taken from `faults`. Other tests' drafts are kept out. */
function serverWith(faults, ids) {
  const server = draftServerOver((name, call, idempotencyKey) =>
    FAULTS[faults.shift() ?? "none"](() =>
      request(name, call, { idempotencyKey }),
    ),
  );
  return {
    ...server,
    list: async () =>
      (await server.list()).filter(({ id }) => ids.includes(id)),
  };
}

const blank = {
  title: "",
  body: "",
  competency: "",
  linkedCaseId: "",
  linkedEvaluationId: "",
};
const device = fc.nat(1);
const draft = fc.nat(1);
const step = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      act: fc.constant("type"),
      device,
      draft,
      refused: fc.nat(4).map((roll) => roll === 0),
      inOldTab: fc.nat(5).map((roll) => roll === 0),
    }),
  },
  {
    weight: 5,
    arbitrary: fc.record({
      act: fc.constant("sync"),
      device,
      faults: fc.array(
        fc.constantFrom("none", "dropped", ...Object.keys(FAULTS)),
        { maxLength: 3 },
      ),
    }),
  },
  fc.record({ act: fc.constantFrom("restart", "signOut", "settle"), device }),
);

test("through edits, restarts, lost replies, refusals and sign-outs, no word is lost and no draft is doubled", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 8, maxLength: 24 }),
      async (steps) => {
        const [title, ids] = [randomUUID(), [randomUUID(), randomUUID()]];
        const disks = [memoryStore(), memoryStore()];
        const apps = disks.map((disk) => start(disk));
        const typed = [[], []];
        const seen = [new Map(), new Map()];
        const settle = async (app) => {
          for (const { id, rivals } of await app.shelf.all())
            for (let left = rivals.length; left > 0; left--)
              await app.settle(id, joined);
        };

        for (const [
          index,
          { act, device, draft, refused, inOldTab, faults },
        ] of steps.entries()) {
          const app = apps[device];
          if (act === "type") {
            const [id, word, stamp] = [ids[draft], `<${index}>`, randomUUID()];
            // A second tab may still show what it last saved.
            const shown = inOldTab
              ? seen[device].get(id)
              : await app.shelf.get(id);
            const values = {
              ...blank,
              title,
              body: `${shown?.values.body ?? ""}${word}`,
              competency: refused ? "x".repeat(61) : "",
            };
            await app.save({
              id,
              kind: "portfolio",
              values,
              stamp,
              after: shown?.stamp,
            });
            seen[device].set(id, { values, stamp });
            typed[draft].push(word);
          }
          if (act === "sync")
            await syncDrafts(app, serverWith([...faults], ids)).catch((error) =>
              expect(error).toBeInstanceOf(ApiError),
            );
          if (act === "settle") await settle(app);
          if (act === "signOut") {
            await app.releaseAll();
            expect(
              await start(disks[device], {
                user: { id: randomUUID() },
                deviceKey: "0".repeat(64),
              }).shelf.all(),
            ).toEqual([]);
          }
          if (act === "restart" || act === "signOut")
            apps[device] = start(disks[device]);
        }

        // The network is back, and the author sees to whatever needs attention.
        for (const app of [...apps, apps[0]])
          for (let round = 0; round < 3; round++) {
            await settle(app);
            for (const { id, values, stamp } of await app.shelf.all())
              if (values.competency)
                await app.save({
                  id,
                  kind: "portfolio",
                  values: { ...values, competency: "" },
                  stamp: randomUUID(),
                  after: stamp,
                });
            await syncDrafts(app, serverWith([], ids));
            if ((await app.shelf.all()).every(isSynced)) break;
          }

        const onServer = (await request("getDrafts", {})).portfolio.filter(
          (each) => each.title === title,
        );
        expect(onServer.map(({ id }) => id).sort()).toEqual(
          ids.filter((_, index) => typed[index].length > 0).sort(),
        );
        for (const { id, body } of onServer) {
          for (const word of typed[ids.indexOf(id)])
            expect(body).toContain(word);
          for (const app of apps)
            expect((await app.shelf.get(id)).values.body).toBe(body);
          await request("deletePortfolioEntry", { id });
        }
      },
    ),
    { seed: 20270106, numRuns: Number(process.env.OUTBOX_RUNS ?? 20) },
  );
});

describe("one draft", () => {
  let id, disk, app;
  const type = async (body) =>
    app.save({
      id,
      kind: "portfolio",
      values: { ...blank, title: "One", body },
      stamp: randomUUID(),
      after: (await app.shelf.get(id))?.stamp,
    });
  const sync = (...faults) => syncDrafts(app, serverWith(faults, [id]));
  const onServer = () => request("getPortfolioEntry", { id });
  beforeEach(async () => {
    [id, disk] = [randomUUID(), memoryStore()];
    app = start(disk);
    await type("First");
  });

  test("whose reply was lost is sent again without a conflict with itself", async () => {
    await expect(sync("dropped")).rejects.toMatchObject({ status: 0 });
    await type("Second");
    await sync();
    expect(await onServer()).toMatchObject({
      body: "Second",
      version: 2,
      status: "draft",
    });
    expect(isSynced(await app.shelf.get(id))).toBe(true);
  });

  test("that was deleted here goes from the server, unless another device has written to it", async () => {
    await sync();
    await app.discard(id);
    await request("editPortfolioEntry", {
      id,
      body: { version: 1, body: "Theirs" },
    });
    await sync();
    expect((await app.shelf.get(id)).values.body).toBe("Theirs");

    await app.discard(id);
    await sync();
    await expect(onServer()).rejects.toMatchObject({ status: 404 });
    expect(disk.values.size).toBe(0);
  });

  test("that was deleted elsewhere keeps what was written here, and can go on as a new one", async () => {
    await sync();
    await request("deletePortfolioEntry", { id });
    await type("Second");
    await sync();
    expect(await app.shelf.get(id)).toMatchObject({
      gone: true,
      values: { body: "Second" },
    });

    id = await app.saveAsNew(id);
    await sync();
    expect(await onServer()).toMatchObject({ body: "Second" });
  });

  test("in a later release's format is neither shown nor touched", async () => {
    await app.shelf.put({ ...(await app.shelf.get(id)), format: 2 });
    const stored = [...disk.values];
    await sync();
    await app.releaseAll();
    expect(await app.shelf.all()).toEqual([]);
    expect([...disk.values]).toEqual(stored);
  });
});

import { randomUUID } from "node:crypto";
import { LIVE_SIGNED_OUT } from "@chairtime/contract";
import {
  addSchool,
  expect,
  ref,
  REFLECTION,
  test as base,
} from "../support/harness";
import { connect, listenAs } from "../support/live";

const test = base.extend({
  origin: async ({ server }, provide) => provide(await server.listen()),
  /** All that each person hears of `act`, between two marks that everyone hears. */
  heardOf: ({ server, school, origin }, provide) =>
    provide(async (people, act) => {
      const { live } = server.services;
      const listeners = await Promise.all(
        people.map((person) => listenAs(origin, person)),
      );
      async function untilMark() {
        const mark = randomUUID();
        await live.flush();
        for (const id of new Set([
          school.id,
          ...people.map(({ schoolId }) => schoolId ?? school.id),
        ]))
          live.publish(id, [`session:${mark}`]);
        await live.flush();
        return Promise.all(
          listeners.map(async ({ until }) =>
            (await until(({ sessions }) => sessions?.includes(mark))).slice(
              0,
              -1,
            ),
          ),
        );
      }
      await untilMark();
      await act();
      return untilMark();
    }),
});
const aboutCase = ({ id }, sessions = []) => [
  { sessions, cases: [id], mine: true },
];

test("only those who may see a case hear of it", async ({
  server,
  school,
  admin,
  preceptor,
  otherPreceptor,
  ana,
  ben,
  heardOf,
}) => {
  const foreign = await addSchool(server);
  await school.supervise(ana.case);
  expect(
    await heardOf(
      [
        ana,
        preceptor,
        admin,
        ben,
        otherPreceptor,
        { ...foreign.admin, schoolId: foreign.id },
      ],
      () => ana.log(),
    ),
  ).toEqual([...Array(3).fill(aboutCase(ana.case)), [], [], []]);
});

test("the whole school hears that a chair went, but not to which case", async ({
  preceptor,
  ana,
  ben,
  session,
  heardOf,
}) => {
  expect(await heardOf([preceptor, ben], () => ana.book(session))).toEqual([
    aboutCase(ana.case, [session.id]),
    [{ sessions: [session.id], cases: [] }],
  ]);
});

test("a call reaches the case and the people in that session", async ({
  admin,
  preceptor,
  ana,
  ben,
  cy,
  clock,
  session,
  heardOf,
}) => {
  const { id } = await ana.book(session);
  await ben.book(session);
  clock.set("2027-03-10 09:00");
  expect(
    await heardOf([admin, preceptor, ben, cy], () =>
      ana.callForCheck({ id, kind: "start" }),
    ),
  ).toEqual([
    ...Array(2).fill(aboutCase(ana.case, [session.id])),
    [{ sessions: [session.id], cases: [] }],
    [],
  ]);
});

test("an addendum reaches everyone who sees its case", async ({
  school,
  admin,
  preceptor,
  ana,
  heardOf,
}) => {
  await school.supervise(ana.case);
  const { id } = await preceptor.approveEntry(ref(await ana.log()));
  expect(
    await heardOf([admin], () => ana.addAddendum({ id, text: "Shade A2" })),
  ).toEqual([aboutCase(ana.case)]);
});

test("preceptors hear of a portfolio entry once it is submitted, and when a colleague reviews it", async ({
  admin,
  preceptor,
  otherPreceptor,
  ana,
  ben,
  heardOf,
}) => {
  const people = [preceptor, admin, ben];
  const toPreceptor = [[{ sessions: [], cases: [], mine: true }], [], []];
  let entry;
  expect(
    await heardOf(people, async () => {
      entry = await ana.createPortfolioEntry(REFLECTION);
    }),
  ).toEqual([[], [], []]);
  expect(await heardOf(people, () => ana.submitPortfolioEntry(entry))).toEqual(
    toPreceptor,
  );
  expect(
    await heardOf(people, () =>
      otherPreceptor.reviewPortfolioEntry({ id: entry.id, feedback: "Honest" }),
    ),
  ).toEqual(toPreceptor);
});

test("a refused write says nothing", async ({ admin, ana, heardOf }) => {
  const transfers = [{ caseId: ana.case.id, studentId: ana.id }];
  expect(
    await heardOf([admin, ana], () =>
      expect(admin.transferCases({ transfers })).toBeRefused("same_student"),
    ),
  ).toEqual([[], []]);
});

test("a socket closes on sign-out, on deactivation, and for a token that is no good", async ({
  admin,
  ana,
  ben,
  origin,
}) => {
  const sockets = [
    await listenAs(origin, ana),
    await listenAs(origin, ben),
    await connect(origin, "unknown"),
  ];
  await ana.logout();
  await admin.deactivateUser({ id: ben.id });
  expect(await Promise.all(sockets.map(({ closed }) => closed))).toEqual(
    Array(3).fill(LIVE_SIGNED_OUT),
  );
});

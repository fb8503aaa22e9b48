import { hash } from "node:crypto";
import { endpoints } from "@chairtime/contract";
import { sql } from "drizzle-orm";
import { addBusySchool, placesIn, undone } from "../support/busySchool";
import {
  clientOn,
  expect,
  NOTES,
  REFLECTION,
  Refused,
  test as base,
} from "../support/harness";
import {
  fieldsOf,
  oddValues,
  schemaOf,
  valueAt,
  withRawJson,
  withValue,
} from "../support/oddInput";

/** A round sends one odd call for each field of each endpoint. */
const ROUNDS = Number(process.env.ODD_INPUT_ROUNDS ?? 3);
const SEED = process.env.ODD_INPUT_SEED ?? "1";

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
const OUTSIDERS = ["classmate", "unrelated"];
const NOBODY = "00000000-0000-0000-0000-000000000000";

function seeded(seed) {
  let draws = 0;
  return (below) =>
    hash("sha256", `${seed} ${draws++}`, "buffer").readUInt32BE() % below;
}

/** Every record of a school, as its table and id. */
async function recordsOf(server, school) {
  const tables = await server.sql(`
    select table_name as name from information_schema.columns
    where table_schema = 'public' and table_name <> 'audit_events' and column_name in ('id', 'school_id') and data_type = 'uuid'
    group by 1 having count(*) = 2 order by 1`);
  return server.sql(
    tables
      .map(
        ({ name }) =>
          `select '${name}' as "table", id from ${name} where school_id = $1`,
      )
      .join(" union all "),
    school.id,
  );
}

const test = base.extend({
  world: [
    async ({ server }, provide) => {
      server.clock.set("2027-03-01 08:00");
      const [home, foreign] = [
        await addBusySchool(server),
        await addBusySchool(server),
      ];
      const foreignRecords = await recordsOf(server, foreign.school);
      const records = [
        ...(await recordsOf(server, home.school)),
        ...foreignRecords,
      ];
      const known = [...placesIn(home.inputs)];
      const { owner } = home.people;

      /** Ids that a field might mistake for its own: of the same kind in either school, or of another kind. */
      function idsLike(key, usual) {
        usual ??= known.find(({ path }) => path.endsWith(`.${key}`))?.value;
        const kind = records.find(({ id }) => id === usual)?.table;
        return [
          ...records.filter(({ table }) => table === kind).map(({ id }) => id),
          home.school.id,
          owner.id.toUpperCase(),
          NOBODY,
        ];
      }

      const ofOtherSchool = [
        foreign.school.id,
        ...foreignRecords.map(({ id }) => id),
        ...Object.values(foreign.people).map(({ email }) => email),
      ];
      const clinical = [
        NOTES,
        owner.email,
        ...["getEntry", "getPicture", "getEvaluation", "editStep"].map(
          (name) => home.inputs[name].id,
        ),
      ];
      const drafts = {
        owner: [
          home.inputs.editPortfolioEntry.id,
          home.inputs.editProcedureDraft.id,
        ],
        supervisor: home.inputs.editEvaluation.id,
      };
      await provide({
        home,
        foreign,
        idsLike,
        fileLike: known.map(({ value }) => value).filter(Buffer.isBuffer),
        hiddenFrom: {
          owner: [...ofOtherSchool, drafts.supervisor],
          supervisor: [...ofOtherSchool, ...drafts.owner],
          admin: [...ofOtherSchool, ...Object.values(drafts).flat()],
          unrelated: [
            ...ofOtherSchool,
            ...Object.values(drafts).flat(),
            ...clinical,
          ],
          classmate: [
            ...ofOtherSchool,
            ...Object.values(drafts).flat(),
            ...clinical,
            owner.id,
            REFLECTION.body,
            home.inputs.getCase.id,
            home.inputs.getBooking.id,
          ],
        },
      });
    },
    { scope: "file" },
  ],
});

/** The callers whose role the endpoint admits. The first is one for whom its usual input works. */
function callersOf({ access }) {
  const roles = {
    owner: "student",
    admin: "admin",
    supervisor: "preceptor",
    classmate: "student",
    unrelated: "preceptor",
  };
  return Object.keys(roles).filter(
    (caller) => typeof access === "string" || access.includes(roles[caller]),
  );
}

function oddFieldsOf(name) {
  const { route, upload } = endpoints[name];
  return [
    ...fieldsOf(schemaOf(name)),
    ...(route.includes(":id")
      ? [{ path: ["id"], schema: { format: "uuid" } }]
      : []),
    ...(upload ? Array(4).fill({ path: ["file"], schema: {} }) : []),
  ];
}

test.for(Object.keys(endpoints))(
  "%s answers odd input with no server error, and nobody else's data",
  { timeout: 180_000 + ROUNDS * 10_000 },
  async (name, { server, world }) => {
    const { home, foreign, hiddenFrom } = world;
    const random = seeded(`${SEED} ${name}`);
    const odd = oddValues(random, world);
    const [usual, fields] = [home.inputs[name] ?? {}, oddFieldsOf(name)];
    const callers = callersOf(endpoints[name]);
    const outsiders = callers.filter((caller) => OUTSIDERS.includes(caller));
    const foreignTrail = async () =>
      server.services.db.rows(
        sql`select count(*)::int from audit_events where school_id = ${foreign.school.id}`,
      );
    const trailBefore = await foreignTrail();

    /** The client also checks the reply, or the refusal, against the Contract. */
    async function attempt(caller, input, tamper) {
      let request, response, malformed;
      const client = clientOn(async (built) => {
        request = withRawJson(tamper(built));
        return (response = await server.send(request));
      }, home.people[caller].token);
      try {
        await client[name](input);
        expect(await foreignTrail()).toEqual(trailBefore);
      } catch (error) {
        if (!(error instanceof Refused) || error.status >= 500)
          return { fault: error.message.slice(0, 300) };
        malformed = ["invalid", "bad_request", "too_large"].includes(
          error.code,
        );
      }
      const sent = `${request.url} ${request.body}`.toLowerCase();
      const shown = hiddenFrom[caller].find(
        (secret) =>
          response.body.includes(secret) &&
          !sent.includes(secret.toLowerCase()),
      );
      return { fault: shown && `shows ${shown}`, malformed };
    }

    const faults = [];
    for (let round = 0; round < ROUNDS; round++)
      for (const field of [...fields, undefined]) {
        const changes = [field, random(3) === 0 && odd.pick(fields)]
          .filter(Boolean)
          .map((each) => [
            each.path,
            odd.forField(each, valueAt(usual, each.path)),
          ]);
        const input = changes.reduce(
          (changed, [path, value]) => withValue(changed, path, value),
          usual,
        );
        const tamper = field ? (built) => built : odd.envelope;
        const first = random(4) === 0 ? odd.pick(callers) : callers[0];
        for (const caller of new Set([first, ...outsiders])) {
          const { fault, malformed } = await undone(server, () =>
            attempt(caller, input, tamper),
          );
          if (fault)
            faults.push(
              `round ${round}, ${caller}, ${JSON.stringify(changes).replace(UUID, "id").slice(0, 200)}: ${fault}`,
            );
          // What the schema refuses, it refuses for everyone.
          if (malformed) break;
        }
      }
    expect(faults).toEqual([]);
  },
);

import { randomUUID } from "node:crypto";
import {
  expect,
  FORM,
  idsOf,
  ref,
  refusalOf,
  test as base,
} from "../support/harness";

const SCORES = { technique: 4, asepsis: 0 };

const test = base.extend({
  form: async ({ admin }, provide) => provide(await admin.createForm(FORM)),
  begin: ({ preceptor, ana, form }, provide) =>
    provide((fields) =>
      preceptor.createEvaluation({
        formId: form.id,
        studentId: ana.id,
        scores: SCORES,
        ...fields,
      }),
    ),
});

test("a blank required criterion blocks submitting, and a fail counts as scored", async ({
  preceptor,
  begin,
}) => {
  const draft = await begin({ scores: { technique: 4 } });
  expect((await refusalOf(preceptor.submitEvaluation(draft))).errors).toEqual({
    "scores.asepsis": "Score this before you submit.",
  });
  await preceptor.editEvaluation({ ...ref(draft), scores: SCORES });
  expect(await preceptor.submitEvaluation(draft)).toMatchObject({
    status: "submitted",
    scores: SCORES,
    submittedAt: expect.any(String),
  });
});

test("even a draft takes only scores that fit the form", async ({
  preceptor,
  begin,
}) => {
  await expect(begin({ scores: { technique: 6 } })).toBeRefused(
    "scores_invalid",
    "scores.technique",
  );
  await expect(
    preceptor.editEvaluation({ ...ref(await begin()), scores: { speed: 1 } }),
  ).toBeRefused("scores_invalid", "scores.speed");
});

test("only its author sees a draft, and other preceptors never see it", async ({
  admin,
  preceptor,
  otherPreceptor,
  ana,
  ben,
  begin,
}) => {
  const { id } = await begin();
  const counts = () =>
    Promise.all(
      [preceptor, ana, admin, otherPreceptor, ben].map(
        async (each) => (await each.listEvaluations()).items.length,
      ),
    );
  expect(await counts()).toEqual([1, 0, 0, 0, 0]);
  await expect(ana.acknowledgeEvaluation({ id })).toBeRefused("not_found");
  await expect(admin.getEvaluation({ id })).toBeRefused("not_found");
  await preceptor.submitEvaluation({ id });
  expect(await counts()).toEqual([1, 1, 1, 0, 0]);
});

test("a submitted evaluation is read-only, before and after it is acknowledged", async ({
  preceptor,
  ana,
  begin,
}) => {
  const expectReadOnly = async (evaluation) => {
    for (const change of [
      "editEvaluation",
      "deleteEvaluation",
      "submitEvaluation",
    ])
      await expect(
        preceptor[change]({ ...ref(evaluation), comment: "Later" }),
      ).toBeRefused("read_only");
  };
  const submitted = await preceptor.submitEvaluation(await begin());
  await expectReadOnly(submitted);
  await expectReadOnly(await ana.acknowledgeEvaluation(submitted));
});

test("a student is told, and acknowledging clears it from their Home", async ({
  preceptor,
  ana,
  begin,
}) => {
  const { id } = await preceptor.submitEvaluation(await begin());
  const before = await ana.getHome();
  expect(idsOf(before.evaluations)).toEqual([id]);
  expect(before.notices.items[0]).toMatchObject({
    text: "Dr. Okafor evaluated you",
    link: `/evaluations/${id}`,
  });
  expect(await ana.acknowledgeEvaluation({ id })).toMatchObject({
    status: "acknowledged",
    acknowledgedAt: expect.any(String),
  });
  const after = await ana.getHome();
  expect([after.evaluations.count, after.notices.count]).toEqual([
    0,
    before.notices.count - 1,
  ]);
  await expect(ana.acknowledgeEvaluation({ id })).toBeRefused(
    "already_acknowledged",
  );
});

test("editing a form leaves alone the evaluations that were begun on it", async ({
  admin,
  preceptor,
  form,
  begin,
}) => {
  const draft = await begin();
  const submitted = await preceptor.submitEvaluation(await begin());
  const edited = await admin.editForm({
    ...ref(form),
    title: "Shorter",
    criteria: [{ label: "Overall", scale: "pass_fail", required: true }],
  });
  expect(await admin.getEvaluation({ id: submitted.id })).toEqual(submitted);
  expect(await preceptor.submitEvaluation(draft)).toMatchObject(FORM);
  expect(
    await begin({ scores: { [edited.criteria[0].key]: 1 } }),
  ).toMatchObject({ title: "Shorter", criteria: edited.criteria });
});

test("a retired form begins nothing new, but a draft on it can be finished", async ({
  admin,
  preceptor,
  form,
  begin,
}) => {
  const draft = await begin();
  expect(await admin.editForm({ ...ref(form), active: false })).toMatchObject(
    FORM,
  );
  await expect(begin()).toBeRefused("form_inactive", "formId");
  expect((await preceptor.submitEvaluation(draft)).status).toBe("submitted");
});

test("a draft keeps the id it was given, refuses a stale edit, and can be deleted", async ({
  preceptor,
  begin,
}) => {
  const id = randomUUID();
  const draft = await begin({ id });
  await expect(begin({ id })).toBeRefused("duplicate", "id");
  expect(
    await preceptor.editEvaluation({ ...ref(draft), comment: "One" }),
  ).toMatchObject({ id, scores: SCORES });
  await expect(
    preceptor.editEvaluation({ ...ref(draft), comment: "Two" }),
  ).toBeRefused("stale_version");
  await preceptor.deleteEvaluation({ id });
  expect(idsOf(await preceptor.listEvaluations())).toEqual([]);
});

test("only a student is evaluated", async ({ preceptor, begin }) => {
  await expect(begin({ studentId: preceptor.id })).toBeRefused(
    "wrong_person",
    "studentId",
  );
});

test("a preceptor's Home lists drafts, and for 14 days the students not yet evaluated", async ({
  preceptor,
  ana,
  ben,
  session,
  clock,
  begin,
}) => {
  for (const student of [ana, ben])
    await preceptor.approveBooking({ id: (await student.book(session)).id });
  const due = async () => {
    const { evaluations, unevaluated } = await preceptor.getHome();
    return [idsOf(evaluations), idsOf(unevaluated)];
  };
  expect(await due()).toEqual([[], []]);
  clock.set("2027-03-10 13:00");
  expect(await due()).toEqual([[], [ana.id, ben.id]]);
  const { id } = await begin();
  expect(await due()).toEqual([[id], [ben.id]]);
  await preceptor.submitEvaluation({ id });
  expect(await due()).toEqual([[], [ben.id]]);
  clock.set("2027-03-25 08:00");
  expect(await due()).toEqual([[], []]);
});

test("two forms cannot share a title, nor two criteria a label", async ({
  admin,
  form,
}) => {
  const title = form.title.toUpperCase();
  await expect(admin.createForm({ ...FORM, title })).toBeRefused(
    "duplicate",
    "title",
  );
  const other = await admin.createForm({ ...FORM, title: "Weekly" });
  await expect(admin.editForm({ ...ref(other), title })).toBeRefused(
    "duplicate",
    "title",
  );
  const [first, second] = FORM.criteria;
  await expect(
    admin.editForm({
      ...ref(other),
      criteria: [first, { ...second, label: " technique " }],
    }),
  ).toBeRefused("invalid", "criteria.1.label");
});

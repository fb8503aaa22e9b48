import { randomUUID } from "node:crypto";
import { DAY_MS, MINUTE_MS } from "@chairtime/contract";
import {
  expect,
  FORM,
  ref,
  REFLECTION,
  test as base,
} from "../support/harness";
import { TYPED_NOTE } from "../support/school";
import { at } from "../support/server";

const test = base.extend({
  draft: async ({ ana }, provide) =>
    provide(
      await ana.createProcedureDraft({ caseId: ana.case.id, form: TYPED_NOTE }),
    ),
  photo: async ({ ana, draft }, provide) =>
    provide(
      await ana.addPhoto({ ownerType: "procedure_draft", ownerId: draft.id }),
    ),
  work: ({ ana, draft }, provide) =>
    provide({
      draftId: draft.id,
      planStepId: ana.case.planSteps[0].id,
      performedAt: at("2027-03-01 07:00"),
      notes: "Done",
    }),
});

test("a procedure draft and its photos are their author's alone", async ({
  admin,
  preceptor,
  ana,
  ben,
  draft,
  photo,
}) => {
  expect((await ana.getDrafts()).procedure).toMatchObject([
    {
      id: draft.id,
      caseCode: ana.case.caseCode,
      form: TYPED_NOTE,
      attachments: [{ id: photo.id }],
    },
  ]);
  for (const other of [admin, preceptor, ben]) {
    expect((await other.getDrafts()).procedure).toEqual([]);
    await expect(other.getPicture({ id: photo.id })).toBeRefused("not_found");
  }
  expect((await admin.getCase({ id: ana.case.id })).attachments).toEqual([]);
});

test("submitting a draft makes the entry, with its photos, once", async ({
  admin,
  ana,
  photo,
  work,
}) => {
  const caseId = ana.case.id;
  const entry = await ana.logEntry({ ...work, caseId });
  expect(entry.attachments).toMatchObject([
    { id: photo.id, ownerType: "case", entryId: entry.id },
  ]);
  expect((await admin.getPicture({ id: photo.id })).mime).toBe("image/jpeg");
  expect((await ana.getDrafts()).procedure).toEqual([]);
  await expect(
    ana.addProgressNote({ ...work, id: caseId, planStepId: null }),
  ).toBeRefused("not_found");
});

test("a progress note puts its draft's photos on the case", async ({
  ana,
  photo,
  work,
}) => {
  const detail = await ana.addProgressNote({ ...work, id: ana.case.id });
  expect(detail.attachments).toMatchObject([{ id: photo.id, entryId: null }]);
});

test.for(["logEntry", "addProgressNote"])(
  "a draft that %s has used cannot be made again",
  async (name, { ana, draft, work }) => {
    const caseId = ana.case.id;
    await ana[name]({
      ...work,
      ...(name === "logEntry" ? { caseId } : { id: caseId }),
    });
    await expect(
      ana.createProcedureDraft({ id: draft.id, caseId, form: TYPED_NOTE }),
    ).toBeRefused("duplicate", "id");
  },
);

test("a refused submission leaves the draft as it was", async ({
  ana,
  draft,
  photo,
  work,
}) => {
  await expect(
    ana.logEntry({
      ...work,
      caseId: ana.case.id,
      performedAt: at("2027-04-01 07:00"),
    }),
  ).rejects.toMatchObject({ status: 422 });
  expect(await ana.getProcedureDraft({ id: draft.id })).toMatchObject({
    version: 1,
    attachments: [{ id: photo.id }],
  });
});

test("a draft keeps the device's id, and an edit of an older version is refused", async ({
  ana,
}) => {
  const fields = { id: randomUUID(), caseId: ana.case.id, form: TYPED_NOTE };
  const draft = await ana.createProcedureDraft(fields);
  expect(draft.id).toBe(fields.id);
  await expect(ana.createProcedureDraft(fields)).toBeRefused("duplicate", "id");
  const edit = { ...ref(draft), form: { ...TYPED_NOTE, notes: "More" } };
  expect(await ana.editProcedureDraft(edit)).toMatchObject({
    version: 2,
    form: { notes: "More" },
  });
  await expect(ana.editProcedureDraft(edit)).toBeRefused("stale_version");
});

test("deleting a draft deletes its photos", async ({ ana, draft, photo }) => {
  await ana.deleteProcedureDraft({ id: draft.id });
  await expect(ana.getPicture({ id: photo.id })).toBeRefused("not_found");
});

test("the list of drafts leaves out what was submitted", async ({
  admin,
  preceptor,
  ana,
}) => {
  const kept = await ana.createPortfolioEntry(REFLECTION);
  await ana.submitPortfolioEntry(await ana.createPortfolioEntry(REFLECTION));
  const { id: formId } = await admin.createForm(FORM);
  const marks = {
    formId,
    studentId: ana.id,
    scores: { technique: 4, asepsis: 1 },
  };
  const begun = await preceptor.createEvaluation(marks);
  await preceptor.submitEvaluation(await preceptor.createEvaluation(marks));
  expect(await ana.getDrafts()).toMatchObject({
    portfolio: [{ id: kept.id }],
    evaluation: [],
  });
  expect(await preceptor.getDrafts()).toMatchObject({
    portfolio: [],
    evaluation: [{ id: begun.id }],
  });
});

test("an evaluation's draft can change its student and its form, which clears its scores", async ({
  admin,
  preceptor,
  ana,
  ben,
}) => {
  const first = await admin.createForm(FORM);
  const second = await admin.createForm({
    title: "Other",
    criteria: [{ label: "Tact", scale: "pass_fail", required: true }],
  });
  const draft = await preceptor.createEvaluation({
    formId: first.id,
    studentId: ana.id,
    scores: { technique: 4 },
  });
  await expect(
    preceptor.editEvaluation({ ...ref(draft), studentId: admin.id }),
  ).rejects.toMatchObject({ status: 422 });
  const changed = await preceptor.editEvaluation({
    ...ref(draft),
    formId: second.id,
    studentId: ben.id,
  });
  expect(changed).toMatchObject({
    title: "Other",
    criteria: second.criteria,
    studentId: ben.id,
  });
  expect(changed.scores).toEqual({});
});

test("every sign-in of a user brings the same device key, and a shared one ends after 12 hours", async ({
  server,
  clock,
  ana,
  ben,
}) => {
  const password = "a long password";
  for (const person of [ana, ben]) await person.setPassword({ password });
  const signIn = ({ email }, ownDevice) =>
    server.guest.login({ email, password, ownDevice });
  const [own, shared] = [await signIn(ana, true), await signIn(ana, false)];
  expect(own.deviceKey).toMatch(/^[0-9a-f]{64}$/);
  expect(shared.deviceKey).toBe(own.deviceKey);
  expect((await signIn(ben)).deviceKey).not.toBe(own.deviceKey);

  clock.advance(DAY_MS / 2 - MINUTE_MS);
  await server.clientWith(shared.token).getMe();
  clock.advance(MINUTE_MS);
  await expect(server.clientWith(shared.token).getMe()).toBeRefused(
    "signed_out",
  );
  await server.clientWith(own.token).getMe();
});

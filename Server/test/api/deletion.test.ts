import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { HOUR_MS } from "@chairtime/contract";
import { simpleParser } from "mailparser";
import { composeMail } from "../../src/utils/email/composeMail";
import { createMailer } from "../../src/utils/email/mailer";
import { MAIL_QUEUE } from "../../src/utils/scheduler/jobQueue";
import { startMailWorker } from "../../src/utils/email/mailWorker";
import { addBusySchool } from "../support/busySchool";
import {
  addSchool,
  expect,
  FORM,
  idsOf,
  newAddress,
  ref,
  REFLECTION,
  test,
  tokenIn,
} from "../support/harness";

const PHONE = "(212) 555-0177";
const FAREWELL = "Your data was deleted";
const password = "a long password";

async function deliverMail({ services, sql }) {
  await startMailWorker(services);
  await expect
    .poll(
      () =>
        sql(
          "select id from pgboss.job where name = $1 and state < 'completed'",
          MAIL_QUEUE,
        ),
      { timeout: 60_000 },
    )
    .toEqual([]);
  await services.jobs.offWork(MAIL_QUEUE);
}

/** The path and content of each file that matches. Mail is decoded, since its encoding can split a name. */
async function filesWith({ services }, pattern) {
  const texts = [];
  for (const entry of await readdir(services.settings.dataDir, {
    recursive: true,
    withFileTypes: true,
  })) {
    if (!entry.isFile()) continue;
    const path = join(entry.parentPath, entry.name);
    const bytes = await readFile(path);
    const mail = path.endsWith(".eml") ? await simpleParser(bytes) : {};
    texts.push(
      [path, mail.subject, mail.text, mail.html, bytes.toString("latin1")].join(
        "\n",
      ),
    );
  }
  return texts.filter((text) => pattern.test(text));
}

const erase = async (admin, person) =>
  admin.completeDeletion(await person.requestDeletion());

test.for(["owner", "supervisor", "admin"])(
  "deleting the %s leaves their name, addresses and phone in no table, job or file",
  async (who, { server, clock }) => {
    const { school, inputs, people } = await addBusySchool(server);
    const { owner, supervisor, admin } = people;
    const person = people[who];
    const remaining = await school.addPerson("admin");
    const [fullName, pendingAddress] = [`Wilhelmina Quist${who}`, newAddress()];
    const traces = new RegExp(
      [`Quist${who}`, person.email, pendingAddress, "555-0177"].join("|"),
      "i",
    );

    await person.editMe(
      { ...ref(await person.getMe()), fullName, phone: PHONE },
      { "idempotency-key": "tap" },
    );
    await person.setPassword({ password });
    await person.changeEmail({
      email: pendingAddress,
      currentPassword: password,
    });
    await person.createCalendarFeed();
    await supervisor.approveBooking(inputs.approveBooking);
    await supervisor.returnEntry(inputs.returnEntry);
    await supervisor.reviewPortfolioEntry(inputs.reviewPortfolioEntry);
    await supervisor.declineBooking({
      id: inputs.callForCheck.id,
      reason: "No",
    });
    await owner.acceptCase(inputs.acceptCase);
    await admin.transferCase(inputs.transferCase);
    await admin.importCredit(inputs.importCredit);
    await admin.cancelSession(inputs.cancelSession);
    await supervisor.handOverSession(inputs.handOverSession);
    await admin.rejectDeletion({
      id: (await person.requestDeletion()).id,
      reason: `Talk to us first, ${fullName}`,
    });
    await deliverMail(server);
    expect(await filesWith(server, traces)).not.toEqual([]);
    expect(await server.everythingStored()).toMatch(traces);

    // This mail is still queued when the deletion completes.
    await server.guest.sendMagicLink({ email: person.email });
    await erase(remaining, person);
    expect(await filesWith(server, traces)).toEqual([]);
    await deliverMail(server);
    expect((await server.everythingStored()).match(traces)).toBeNull();
    const [farewell, ...others] = await filesWith(server, traces);
    expect(others).toEqual([]);
    expect(farewell).toContain(`To: ${person.email}`);
    expect(farewell).toContain(FAREWELL);
    expect(farewell).toContain("pseudonym");

    clock.advance(72 * HOUR_MS);
    await server.runJob("purge-deleted");
    expect(await filesWith(server, traces)).toEqual([]);
  },
);

test("academic records stay under a pseudonym, and the portfolio, drafts and sign-in go", async ({
  server,
  school,
  admin,
  preceptor,
  ana,
  session,
}) => {
  await ana.setPassword({ password });
  await school.supervise(ana.case);
  const booking = await ana.book(session);
  const entry = await preceptor.approveEntry(ref(await ana.log()));
  const marks = {
    formId: (await admin.createForm(FORM)).id,
    studentId: ana.id,
    scores: { technique: 3, asepsis: 1 },
  };
  const evaluation = await preceptor.submitEvaluation(
    await preceptor.createEvaluation(marks),
  );
  await preceptor.createEvaluation(marks);
  const { id } = await ana.createPortfolioEntry({
    ...REFLECTION,
    linkedEvaluationId: evaluation.id,
  });
  const photo = await ana.addPhoto({ ownerType: "portfolio", ownerId: id });
  const casePhoto = await ana.addPhoto();
  await ana.submitPortfolioEntry({ id });

  const { userName: studentName } = await erase(admin, ana);
  expect(studentName).toBe("Former student 1");
  const user = await admin.getUser({ id: ana.id });
  expect(user).toMatchObject({
    fullName: studentName,
    email: null,
    phone: null,
    cohortYear: null,
    active: false,
    deleted: true,
  });
  expect(await admin.getBooking({ id: booking.id })).toMatchObject({
    studentName,
    status: "cancelled",
  });
  expect(await admin.getEntry({ id: entry.id })).toMatchObject({
    studentName,
    status: "approved",
  });
  expect((await preceptor.listEvaluations()).items).toMatchObject([
    { id: evaluation.id, studentName },
  ]);
  expect(idsOf(await preceptor.listPortfolio())).toEqual([]);
  expect(await server.filesOf(photo)).toEqual([]);
  expect(await server.filesOf(casePhoto)).toHaveLength(2);
  expect((await preceptor.notices()).join()).not.toContain("Moreno");
  await expect(ana.getMe()).toBeRefused("signed_out");
  await expect(server.guest.login({ email: ana.email, password })).toBeRefused(
    "bad_credentials",
  );
  await expect(admin.reactivateUser({ id: ana.id })).toBeRefused(
    "user_deleted",
  );
  await expect(admin.editUser({ ...ref(user), fullName: "Ana" })).toBeRefused(
    "user_deleted",
  );
});

test("the address goes after 72 hours though the last mail was never sent", async ({
  server,
  admin,
  ana,
  clock,
}) => {
  await erase(admin, ana);
  const keptAfter = async (hours) => {
    clock.advance(hours * HOUR_MS);
    await server.runJob("purge-deleted");
    return (await server.everythingStored()).includes(ana.email);
  };
  expect([await keptAfter(71), await keptAfter(1)]).toEqual([true, false]);
});

test("a mail that was on its way during the deletion is swept too", async ({
  server,
  admin,
  ana,
}) => {
  const { services } = server;
  await admin.rejectDeletion({
    id: (await ana.requestDeletion()).id,
    reason: "Not yet",
  });
  const [{ id }] = (await ana.listNotices()).items;
  const letter = await composeMail(services, { kind: "notice", id });
  await erase(admin, ana);
  await createMailer(services.settings)(letter);
  await server.runJob("purge-deleted");
  expect(await filesWith(server, new RegExp(ana.email))).toEqual([]);
});

test("another school's invitation keeps the address, but not the password", async ({
  server,
  admin,
  ana,
}) => {
  await ana.setPassword({ password });
  const other = await addSchool(server);
  const { id } = await other.admin.inviteUser({
    email: ana.email,
    fullName: "Ana",
    role: "student",
  });
  const [invitation] = await ana.mail();
  await erase(admin, ana);
  await expect(server.guest.login({ email: ana.email, password })).toBeRefused(
    "bad_credentials",
  );
  expect(
    await server.guest.acceptInvitation({
      token: tokenIn(invitation.link),
      password: "another long password",
    }),
  ).toMatchObject({ user: { id, email: ana.email }, keptPassword: false });
});

test("someone who has moved to another school keeps their sign-in there", async ({
  server,
  admin,
  ana,
}) => {
  const request = await ana.requestDeletion();
  await admin.deactivateUser({ id: ana.id });
  const other = await addSchool(server);
  const { id } = await other.admin.inviteUser({
    email: ana.email,
    fullName: "Ana",
    role: "student",
  });
  const { token } = await server.guest.acceptInvitation({
    token: tokenIn((await ana.mail()).at(-1).link),
    password,
  });
  await admin.completeDeletion(request);
  expect((await server.clientWith(token).getMe()).id).toBe(id);
  expect(
    (await server.guest.login({ email: ana.email, password })).user.id,
  ).toBe(id);
});

test("a request tells the administrators, is pending once at a time, and is rejected with a reason", async ({
  admin,
  ana,
  ben,
}) => {
  const { id } = await ana.requestDeletion();
  await expect(ana.requestDeletion()).toBeRefused("already_requested");
  expect((await admin.notices())[0]).toBe(
    "Ana Moreno asked for their data to be deleted",
  );
  expect((await admin.getHome()).pendingDeletions).toBe(1);
  expect(idsOf(await ben.listDeletionRequests())).toEqual([]);
  await admin.rejectDeletion({ id, reason: "Still enrolled" });
  await expect(admin.completeDeletion({ id })).toBeRefused("already_decided");
  expect((await admin.getHome()).pendingDeletions).toBe(0);
  expect((await ana.mail()).at(-1).subject).toBe(
    "Your deletion request was rejected",
  );
  await ana.requestDeletion();
  expect((await ana.listDeletionRequests()).items).toMatchObject([
    { status: "pending" },
    { status: "rejected", reason: "Still enrolled" },
  ]);
});

test("an administrator completes their own deletion only if another remains", async ({
  school,
  admin,
}) => {
  const { id } = await admin.requestDeletion();
  await expect(admin.completeDeletion({ id })).toBeRefused("last_admin");
  await school.addPerson("admin");
  expect(
    await admin.completeDeletion({ id }, { "idempotency-key": "tap" }),
  ).toMatchObject({ status: "completed" });
});

test("each deleted student of a school gets the next number", async ({
  admin,
  ana,
  ben,
}) => {
  for (const student of [ana, ben])
    await admin.completeDeletion({ id: (await student.requestDeletion()).id });
  expect((await admin.getUser({ id: ben.id })).fullName).toBe(
    "Former student 2",
  );
});

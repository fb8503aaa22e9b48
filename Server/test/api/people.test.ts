import {
  addSchool,
  csv,
  expect,
  idsOf,
  newAddress,
  ref,
  test,
  tokenIn,
} from "../support/harness";

test("a student lists only preceptors and themselves, and contact details go to the person and administrators", async ({
  admin,
  preceptor,
  ana,
  ben,
}) => {
  expect((await ana.listUsers()).items).toMatchObject([
    { id: ana.id, email: ana.email },
    { id: preceptor.id, email: null },
  ]);
  await ben.editMe({
    version: (await ben.getMe()).version,
    phone: "(212) 555-0142",
  });
  expect(await preceptor.getUser({ id: ben.id })).toMatchObject({
    email: null,
    phone: null,
  });
  expect(await admin.getUser({ id: ben.id })).toMatchObject({
    email: ben.email,
    phone: "(212) 555-0142",
  });
  expect(
    idsOf(
      await admin.listUsers({
        q: "osei",
        role: "student",
        cohortYear: 2028,
        active: "true",
      }),
    ),
  ).toEqual([ben.id]);
});

test("the last active administrator stays, though another is invited", async ({
  school,
  admin,
}) => {
  await admin.inviteUser({
    email: newAddress(),
    fullName: "Not Yet",
    role: "admin",
  });
  await expect(admin.deactivateUser({ id: admin.id })).toBeRefused(
    "last_admin",
  );
  await school.addPerson("admin");
  expect(await admin.deactivateUser({ id: admin.id })).toMatchObject({
    active: false,
  });
});

test("deactivating a student cancels their future bookings, and nobody can book for them", async ({
  admin,
  ana,
  session,
}) => {
  const { id } = await ana.book(session);
  await admin.deactivateUser({ id: ana.id });
  expect(await admin.getBooking({ id })).toMatchObject({
    status: "cancelled",
    cancelCause: "student_left",
  });
  await expect(
    admin.requestBooking({ sessionId: session.id, caseId: ana.case.id }),
  ).toBeRefused("student_inactive", "caseId");
});

test("a role changes only once no case, booking or session depends on it", async ({
  admin,
  preceptor,
  ana,
  session,
}) => {
  const { id } = await ana.book(session);
  const before = await admin.getUser({ id: ana.id });
  await admin.editUser({ ...ref(before), cohortYear: 2029 });
  expect(await admin.getBooking({ id })).toMatchObject({ status: "requested" });
  await expect(
    admin.editUser({ ...ref(before), role: "preceptor" }),
  ).toBeRefused("stale_version");
  for (const member of [ana, preceptor])
    await expect(
      admin.editUser({ ...ref(await member.getMe()), role: "admin" }),
    ).toBeRefused("has_commitments");
  expect(await admin.getBooking({ id })).toMatchObject({ status: "requested" });

  await admin.closeCase({ id: ana.case.id });
  await admin.editUser({
    ...ref(await ana.getMe()),
    role: "preceptor",
    cohortYear: null,
  });
  expect(await ana.getMe()).toMatchObject({
    role: "preceptor",
    cohortYear: null,
  });
});

test("the last administrator cannot be demoted", async ({ admin }) => {
  await expect(
    admin.editUser({ ...ref(await admin.getMe()), role: "preceptor" }),
  ).toBeRefused("last_admin", "role");
});

test("commitments are a person's active cases and coming sessions", async ({
  school,
  admin,
  preceptor,
  ana,
  session,
  clock,
}) => {
  await school.supervise(ana.case);
  await admin.closeCase({ id: (await school.addCase(ana)).id });
  await school.addSession({ day: "2027-03-02" });
  await admin.cancelSession({
    id: (await school.addSession({ day: "2027-03-11" })).id,
  });
  clock.set("2027-03-03 08:00");
  const listsOf = async ({ id }) =>
    Object.values(await admin.getCommitments({ id })).map(idsOf);
  expect(await listsOf(ana)).toEqual([[ana.case.id], [], []]);
  expect(await listsOf(preceptor)).toEqual([[], [ana.case.id], [session.id]]);
});

test("someone reactivated can sign in again, but not with an old token", async ({
  server,
  admin,
  ana,
}) => {
  const password = "a long password";
  await ana.setPassword({ password });
  await expect(admin.reactivateUser({ id: ana.id })).toBeRefused(
    "already_active",
  );
  await admin.deactivateUser({ id: ana.id });
  await admin.reactivateUser({ id: ana.id });
  await expect(ana.getMe()).toBeRefused("signed_out");
  expect(
    (await server.guest.login({ email: ana.email, password })).user,
  ).toMatchObject({ id: ana.id, active: true });
});

test("someone who has joined another school meanwhile is invited afresh", async ({
  server,
  admin,
  ana,
}) => {
  await admin.deactivateUser({ id: ana.id });
  const other = await addSchool(server);
  await other.admin.inviteUser({
    email: ana.email,
    fullName: "Ana",
    role: "student",
  });
  await server.guest.acceptInvitation({
    token: tokenIn((await ana.mail()).at(-1).link),
    password: "a long password",
  });
  expect(await admin.reactivateUser({ id: ana.id })).toMatchObject({
    active: true,
    invitationPending: true,
  });
  expect(await ana.mail()).toHaveLength(2);
});

test("a roster invites each new address once, and leaves known people as they are", async ({
  server,
  admin,
  ana,
}) => {
  const [student, teacher] = [newAddress(), newAddress()];
  const file = csv(
    "Surname,Given name,Email Address,Role,Class",
    `Åberg,Liv, ${student.toUpperCase()} ,Student,Class of 2030`,
    `Diaz,Rui,${teacher},Faculty,`,
    `Other,Name,${ana.email},Administrator,`,
  );
  expect(await admin.importPeople({ file, preview: "true" })).toMatchObject({
    created: 2,
    unchanged: 1,
  });
  expect(await server.mailTo(student)).toEqual([]);
  await admin.importPeople({ file });
  expect(await admin.importPeople({ file })).toMatchObject({
    created: 0,
    unchanged: 3,
  });
  const [invitation, ...more] = await server.mailTo(student);
  expect(more).toEqual([]);
  expect(
    (
      await server.guest.acceptInvitation({
        token: tokenIn(invitation.link),
        password: "a long password",
      })
    ).user,
  ).toMatchObject({ fullName: "Liv Åberg", role: "student", cohortYear: 2030 });
  expect((await admin.listUsers({ q: "Diaz" })).items).toMatchObject([
    { role: "preceptor", invitationPending: true },
  ]);
  expect(await ana.getMe()).toMatchObject({
    fullName: "Ana Moreno",
    role: "student",
  });
});

test("a roster with faults names each line, and invites nobody", async ({
  admin,
}) => {
  const email = newAddress();
  const file = csv(
    "Name,E-mail,Role,Class of",
    `Liv One,${email},student,`,
    `Liv Two,${email.toUpperCase()},student,`,
    "Liv Three,nowhere,student,",
    `Liv Four,${newAddress()},dean,`,
    `,${newAddress()},student,`,
    `Liv Six,${newAddress()},student,soon`,
  );
  expect(
    (await admin.importPeople({ file, preview: "true" })).errors.map(
      ({ line, column }) => `${line} ${column}`,
    ),
  ).toEqual(["3 E-mail", "4 E-mail", "5 Role", "6 Name", "7 Class of"]);
  await expect(admin.importPeople({ file })).toBeRefused("rows_invalid");
  expect((await admin.listUsers({ q: "Liv" })).items).toEqual([]);
});

test("Home shows an administrator what the school has so far", async ({
  school,
  admin,
  preceptor,
}) => {
  expect((await admin.getHome()).setUp).toEqual({
    clinic: true,
    term: true,
    people: true,
    sessions: false,
    cases: false,
  });
  await school.addSession();
  expect((await admin.getHome()).setUp.sessions).toBe(true);
  expect((await preceptor.getHome()).setUp).toBeNull();
});

test("only an administrator finds people by address", async ({
  admin,
  preceptor,
  ana,
}) => {
  const q = ana.email.toUpperCase();
  expect(idsOf(await admin.listUsers({ q }))).toEqual([ana.id]);
  expect(idsOf(await preceptor.listUsers({ q }))).toEqual([]);
});

test("a mistyped address is corrected: its link stops working, and the right one is invited", async ({
  server,
  admin,
  ana,
}) => {
  const [wrong, email, password] = [
    newAddress(),
    newAddress(),
    "a long password",
  ];
  const invited = await admin.inviteUser({
    email: wrong,
    fullName: "Liv Aas",
    role: "student",
  });
  const tokenTo = async (address) =>
    tokenIn((await server.mailTo(address)).at(-1).link);
  const token = await tokenTo(wrong);
  await expect(
    admin.editUser({ ...ref(invited), email: ana.email }),
  ).toBeRefused("duplicate", "email");
  await admin.editUser({ ...ref(invited), email });

  await expect(server.guest.acceptInvitation({ token, password })).toBeRefused(
    "link_invalid",
  );
  const { user } = await server.guest.acceptInvitation({
    token: await tokenTo(email),
    password,
  });
  expect(user).toMatchObject({ id: invited.id, email });
  await expect(admin.editUser({ ...ref(user), email: wrong })).toBeRefused(
    "already_joined",
    "email",
  );
});

test("the records of a former member who is invited afresh cannot be sent to another address", async ({
  server,
  admin,
}) => {
  const [email, password] = [newAddress(), "a long password"];
  async function joinAt(office) {
    const { id } = await office.inviteUser({
      email,
      fullName: "Liv Aas",
      role: "student",
    });
    const token = tokenIn((await server.mailTo(email)).at(-1).link);
    await server.guest.acceptInvitation({ token, password });
    return { id };
  }
  const member = await joinAt(admin);
  await admin.deactivateUser(member);
  await joinAt((await addSchool(server)).admin);
  const back = await admin.reactivateUser(member);
  expect(back.invitationPending).toBe(true);
  await expect(
    admin.editUser({ ...ref(back), email: newAddress() }),
  ).toBeRefused("already_joined", "email");
});

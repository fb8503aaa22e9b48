import { startSignIn } from "../../src/controllers/auth/signIn";
import { addMember } from "../../src/controllers/people/members";
import { createSchool } from "../../src/controllers/school/createSchool";
import { plainPicture } from "./files";
import { at, ZONE } from "./server";

export const COMPLAINT = "A lower molar aches at night";
export const NOTES = "Rubber dam placed and caries removed";
export const PLAN = [
  { procedureCode: "D2391", description: "Composite", category: "Restorative" },
  {
    procedureCode: "D3330",
    description: "Root canal",
    category: "Endodontics",
  },
];
export const FORM = {
  title: "Daily evaluation",
  criteria: [
    {
      key: "technique",
      label: "Technique",
      scale: "five_point",
      required: true,
    },
    { key: "asepsis", label: "Asepsis", scale: "pass_fail", required: true },
    { key: "rapport", label: "Rapport", scale: "five_point", required: false },
  ],
};
export const REFLECTION = {
  title: "My first crown",
  body: "I cut the margin too deep",
  competency: "Prosthodontics",
};

let serial = 0;

export function newAddress() {
  return `person${++serial}@school.example`;
}

/** People skip the invitation and the slow password hash. Everything else is made through the API. */
async function signedIn(server, id, fullName, email) {
  const { services } = server;
  const [{ account_id }] = await server.sql(
    "update users set joined_at = now() where id = $1 returning account_id",
    id,
  );
  const { token } = await startSignIn(services, services.db, account_id, {
    proof: "mailbox",
    ownDevice: true,
  });
  const client = server.clientWith(token);
  return {
    ...client,
    id,
    fullName,
    email,
    token,
    /** Latest first. */
    notices: async () =>
      (await client.listNotices()).items.map((notice) => notice.text),
    mail: () => server.mailTo(email),
  };
}

/** A school with an administrator, a preceptor, the term Spring 2027 and Clinic A with 20 chairs. */
export async function addSchool(
  server,
  { timezone = ZONE, isSample, year = 2027 } = {},
) {
  const adminEmail = newAddress();
  const { db } = server.services;
  const { school, adminId } = await createSchool(db, {
    name: "Test School",
    state: "NY",
    timezone,
    isSample,
    adminName: "Joan Admin",
    adminEmail,
  });
  const admin = await signedIn(server, adminId, "Joan Admin", adminEmail);

  async function addPerson(
    role,
    fullName = `Person ${++serial}`,
    cohortYear = null,
  ) {
    const email = newAddress();
    return signedIn(
      server,
      await addMember(db, school.id, { role, fullName, email, cohortYear }),
      fullName,
      email,
    );
  }

  const preceptor = await addPerson("preceptor", "Dr. Okafor");
  const term = await admin.createTerm({
    name: `Spring ${year}`,
    startDate: `${year}-01-04`,
    endDate: `${year}-05-28`,
  });
  const addClinic = (fields) =>
    admin.createClinic({
      name: `Clinic ${++serial}`,
      chairCount: 20,
      ...fields,
    });
  const clinic = await addClinic({ name: "Clinic A" });
  const staffing = {
    clinicId: clinic.id,
    termId: term.id,
    preceptorIds: [preceptor.id],
    capacity: 4,
  };

  const sessionFields = ({
    day = `${year}-03-10`,
    from = "09:00",
    to = "12:00",
    ...fields
  } = {}) => ({
    ...staffing,
    start: at(`${day} ${from}`, timezone),
    end: at(`${day} ${to}`, timezone),
    ...fields,
  });
  /** Wednesdays, March 10 to 24. */
  const seriesFields = (fields) => ({
    ...staffing,
    weekdays: [3],
    startTime: "09:00",
    endTime: "12:00",
    firstDate: `${year}-03-10`,
    lastDate: `${year}-03-24`,
    ...fields,
  });
  const addCase = (student, fields) =>
    admin.createCase({
      caseCode: `P-${++serial}`,
      studentId: student.id,
      discipline: "Restorative",
      chiefComplaint: COMPLAINT,
      planSteps: PLAN,
      ...fields,
    });

  /** A student with one open case, which has no preceptor of its own. */
  async function addStudent(fullName, cohortYear = 2028) {
    const student = await addPerson("student", fullName, cohortYear);
    const patientCase = await addCase(student);
    const wish = (session, fields) => ({
      sessionId: session.id,
      caseId: patientCase.id,
      ...fields,
    });
    return {
      ...student,
      case: patientCase,
      book: (session, fields) => student.requestBooking(wish(session, fields)),
      wait: (session, fields) => student.joinWaitlist(wish(session, fields)),
      addPhoto: async (fields, headers) =>
        student.addAttachment(
          {
            ownerType: "case",
            ownerId: patientCase.id,
            file: await plainPicture().jpeg().toBuffer(),
            ...fields,
          },
          headers,
        ),
      log: ({ of = patientCase, step = 0, ...fields } = {}) =>
        student.logEntry({
          caseId: of.id,
          planStepId: of.planSteps[step].id,
          performedAt: server.clock.now().toISOString(),
          notes: NOTES,
          ...fields,
        }),
    };
  }

  return {
    id: school.id,
    admin,
    preceptor,
    term,
    clinic,
    addPerson,
    addStudent,
    addClinic,
    addCase,
    sessionFields,
    seriesFields,
    /** March 10, 9:00 to 12:00, with four slots, unless told otherwise. */
    addSession: (fields) => admin.createSession(sessionFields(fields)),
    async addSeries(fields) {
      const { sessionIds } = await admin.createSeries(seriesFields(fields));
      return Promise.all(sessionIds.map((id) => admin.getSession({ id })));
    },
    /** Rosters the student on every session of that Wednesday, and gives the first duty. */
    async addDuty(student, day = `${year}-03-10`) {
      await admin.createRotation({
        name: "Urgent care",
        clinicId: clinic.id,
        studentIds: [student.id],
        weekdays: [3],
        firstDate: day,
        lastDate: day,
      });
      return (await student.listBookings()).items.find(({ caseId }) => !caseId);
    },
    setRules: async (rules) =>
      admin.editSchool({
        version: (await admin.getSchool()).version,
        ...rules,
      }),
    /** Makes the school's preceptor the case's own. */
    supervise: async ({ id }) =>
      admin.editCase({
        id,
        version: (await admin.getCase({ id })).version,
        preceptorId: preceptor.id,
      }),
  };
}

/** What names a record in a call: its id and the version that was read. */
export function ref({ id, version }) {
  return { id, version };
}

export function idsOf(list) {
  return (list.items ?? list).map(({ id }) => id);
}

export const TYPED_NOTE = {
  planStepId: "",
  unfinished: false,
  differed: false,
  actualStep: {
    procedureCode: "D2",
    description: "",
    category: "",
    phase: "",
    site: "",
  },
  competencyAttempt: false,
  sessionId: "",
  date: "3/1",
  time: "",
  notes: "Half written",
};

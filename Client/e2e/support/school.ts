import {
  type BodyOf,
  type Booking,
  type CaseDetail,
  type Clinic,
  HOUR_MS,
  MINUTE_MS,
  type ProcedureEntry,
  type Role,
  schoolInstant,
  type Session,
  type SignIn,
} from "@chairtime/contract";
import { randomBytes } from "node:crypto";
import type { Server } from "../../test/server";
import type { KeptSignIn } from "../../src/services/signIn";
import { type Api, apiAt } from "./api";
import { MONDAY, weeksAfter, ZONE } from "./calendar";
import { type Letter, letterIn } from "./mail";

export const PASSWORD = "a long enough password";
export const COHORT_YEAR = new Date().getFullYear() + 1;
export const STEP = {
  procedureCode: "D2391",
  description: "Composite filling",
  category: "Restorative",
};

export interface Member {
  id: string;
  fullName: string;
  email: string;
  token: string;
  /** The sign-in as the app keeps it. */
  kept: Omit<KeptSignIn, "ownDevice">;
  api: Api;
}

export function unique(name: string): string {
  return `${name}-${randomBytes(3).toString("hex").toUpperCase()}`;
}

function memberOf(
  url: string,
  { token, expiresAt, deviceKey, user }: SignIn,
): Member {
  if (!user?.email) throw new Error("This account has no school.");
  return {
    id: user.id,
    fullName: user.fullName,
    email: user.email,
    token,
    kept: { token, expiresAt, deviceKey, userId: user.id },
    api: apiAt(url, token),
  };
}

export async function sampleMember(
  { url, password }: Server,
  role: Role,
): Promise<Member> {
  const body = { email: `${role}@harborpoint.example`, password };
  return memberOf(url, await apiAt(url)("login", { body }));
}

/** Can lengthen a text, up to the limit of its field. */
type Pad = (text: string, limit: number) => string;

/** The sample school, in which each journey adds a clinic and people of its own and touches nobody else's. */
export class School {
  private constructor(
    readonly server: Server,
    readonly admin: Member,
    readonly termId: string,
    readonly pad: Pad,
  ) {}

  static async at(server: Server, pad: Pad = (text) => text): Promise<School> {
    const admin = await sampleMember(server, "admin");
    const { items } = await admin.api("listTerms", {});
    const term = items.find(({ startDate }) => startDate < MONDAY);
    return new School(server, admin, term!.id, pad);
  }

  letterTo({ email }: { email: string }, subject: string): Promise<Letter> {
    return letterIn(this.server.mailFolder, email, subject);
  }

  async invite(
    role: Role,
    classOf = COHORT_YEAR,
  ): Promise<{ fullName: string; email: string; link: string }> {
    const fullName = this.pad(
      unique(role === "student" ? "Sam Lee" : "Dr. Kim"),
      120,
    );
    const email = `${unique(role).toLowerCase()}@journeys.example`;
    const cohortYear = role === "student" ? classOf : null;
    await this.admin.api("inviteUser", {
      body: { role, fullName, email, cohortYear },
    });
    return { fullName, email, ...(await this.letterTo({ email }, "Join")) };
  }

  async addMember(role: Role, classOf?: number): Promise<Member> {
    const [, token = ""] = (await this.invite(role, classOf)).link.split(
      "#token=",
    );
    const { url } = this.server;
    return memberOf(
      url,
      await apiAt(url)("acceptInvitation", {
        body: { token, password: PASSWORD },
      }),
    );
  }

  addClinic(chairCount = 20): Promise<Clinic> {
    return this.admin.api("createClinic", {
      body: { name: this.pad(unique("Clinic"), 80), chairCount },
    });
  }

  addCase(student: Member, preceptor?: Member): Promise<CaseDetail> {
    return this.admin.api("createCase", {
      body: {
        caseCode: this.pad(unique("P"), 40),
        studentId: student.id,
        preceptorId: preceptor?.id,
        discipline: this.pad("Restorative", 60),
        chiefComplaint: this.pad(unique("Sensitive to cold"), 2000),
        planSteps: [
          {
            ...STEP,
            description: this.pad(STEP.description, 200),
            category: this.pad(STEP.category, 60),
          },
        ],
      },
    });
  }

  /** A morning, unless `start` and `end` say otherwise. */
  addSession(
    clinic: Clinic,
    preceptor: Member,
    {
      day = MONDAY,
      ...rest
    }: Partial<BodyOf<"createSession">> & { day?: string } = {},
  ): Promise<Session> {
    return this.admin.api("createSession", {
      body: {
        clinicId: clinic.id,
        termId: this.termId,
        preceptorIds: [preceptor.id],
        capacity: 4,
        start: schoolInstant(day, "09:00", ZONE).toISOString(),
        end: schoolInstant(day, "11:45", ZONE).toISOString(),
        ...rest,
      },
    });
  }

  /** An hour's session, by default so near that its students can call for checks. */
  addSessionSoon(
    clinic: Clinic,
    preceptor: Member,
    aheadMs = 30 * MINUTE_MS,
  ): Promise<Session> {
    const start = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS + aheadMs;
    return this.addSession(clinic, preceptor, {
      start: new Date(start).toISOString(),
      end: new Date(start + HOUR_MS).toISOString(),
    });
  }

  /** Three Monday mornings in a row. */
  async addSeries(
    clinic: Clinic,
    preceptor: Member,
    { firstDate = MONDAY, termId = this.termId } = {},
  ): Promise<[Session, Session, Session]> {
    await this.admin.api("createSeries", {
      body: {
        clinicId: clinic.id,
        termId,
        preceptorIds: [preceptor.id],
        capacity: 4,
        weekdays: [1],
        startTime: "09:00",
        endTime: "11:45",
        firstDate,
        lastDate: weeksAfter(firstDate, 2),
      },
    });
    return (await this.sessionsIn(clinic)) as [Session, Session, Session];
  }

  async sessionsIn(clinic: Clinic): Promise<Session[]> {
    return (
      await this.admin.api("listSessions", { query: { clinicId: clinic.id } })
    ).items;
  }

  /** Submits the case's first step for review. */
  logEntry(student: Member, patientCase: CaseDetail): Promise<ProcedureEntry> {
    return student.api("logEntry", {
      body: {
        caseId: patientCase.id,
        planStepId: patientCase.planSteps[0]!.id,
        performedAt: new Date().toISOString(),
        notes: "Bonded and cured.",
      },
    });
  }

  /** Staff book it, so it is approved. */
  book(session: Session, patientCase: CaseDetail): Promise<Booking> {
    return this.admin.api("requestBooking", {
      body: { sessionId: session.id, caseId: patientCase.id },
    });
  }

  /** Books the next free chair for a new student. */
  async seatSomeone(session: Session): Promise<Booking> {
    return this.book(
      session,
      await this.addCase(await this.addMember("student")),
    );
  }

  async bookingsIn(session: Session): Promise<Booking[]> {
    return (
      await this.admin.api("listBookings", { query: { sessionId: session.id } })
    ).items;
  }
}

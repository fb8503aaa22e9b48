import {
  DAY_MS,
  HOUR_MS,
  millis,
  MINUTE_MS,
  overlaps,
  RATINGS,
  schoolDay,
  type Session,
  shiftDay,
} from "@chairtime/contract";
import { sql } from "drizzle-orm";
import type { Actor } from "../context";
import { approveBooking } from "../controllers/bookings/decideBooking";
import { requestBooking } from "../controllers/bookings/requestBooking";
import { joinWaitlist } from "../controllers/bookings/waitlist";
import { completeCase, transferCase } from "../controllers/cases/caseLife";
import { logEntry } from "../controllers/entries/logEntry";
import { approveEntry, returnEntry } from "../controllers/entries/reviewEntry";
import { createRotation } from "../controllers/planning/rotations";
import { findSessions } from "../controllers/sessions/placement";
import { at } from "../utils/sql/fragments";
import { PROCEDURES, RETURN_COMMENTS } from "./cast";
import type { Founded, SampleCase } from "./founding";
import { nth, type Stage } from "./stage";
import { callForCheck, endVisit, passCheck } from "../controllers/checks/calls";
import { addStep } from "../controllers/plans/steps";

const DAYS_BOOKED_AHEAD = 12;

interface Visit {
  session: Session;
  patientCase: SampleCase;
}

function preceptorOf(session: Session): Actor {
  return { role: "preceptor", id: nth(session.preceptorIds, 0) };
}

async function book(
  stage: Stage,
  { session, patientCase }: Visit,
): Promise<string> {
  const { student, steps } = patientCase;
  const asked = Math.min(
    millis(session.start) - 4 * DAY_MS,
    millis(stage.now) - (3 + stage.roll(40)) * HOUR_MS,
  );
  const body = {
    sessionId: session.id,
    caseId: patientCase.id,
    planStepIds: steps.slice(0, 1).map(({ id }) => id),
  };
  const id = await stage.act(student, asked, "requestBooking", requestBooking, {
    body,
  });
  const undecided =
    millis(session.start) > millis(stage.now) + DAY_MS && stage.roll(5) === 0;
  if (!undecided)
    await stage.act(
      preceptorOf(session),
      asked + 2 * HOUR_MS,
      "approveBooking",
      approveBooking,
      { id, body: {} },
    );

  return id;
}

/** In a session that is under way, every third chair waits for a check, longest first, and the others have passed theirs. */
async function begin(
  stage: Stage,
  { session, patientCase }: Visit,
  bookingId: string,
  chair: number,
): Promise<void> {
  const waits = chair % 3 === 0;
  const called = waits
    ? millis(stage.now) - (10 - chair) * MINUTE_MS
    : millis(session.start);
  const id = await stage.act(
    patientCase.student,
    called,
    "callForCheck",
    callForCheck,
    { id: bookingId, body: { kind: "start" } },
  );
  if (!waits)
    await stage.act(
      preceptorOf(session),
      called + 5 * MINUTE_MS,
      "passCheck",
      passCheck,
      { id },
    );
}

async function treat(
  stage: Stage,
  { session, patientCase }: Visit,
  bookingId: string,
  verdict: "approved" | "returned" | "waiting",
): Promise<void> {
  const step = patientCase.steps.shift();
  if (!step) return;
  const finished = millis(session.end) - (15 + stage.roll(40)) * MINUTE_MS;
  const body = {
    caseId: patientCase.id,
    planStepId: step.id,
    sessionId: session.id,
    performedAt: new Date(finished).toISOString(),
    notes: PROCEDURES[step.code].notes,
  };
  const id = await stage.act(
    patientCase.student,
    finished,
    "logEntry",
    logEntry,
    { body },
  );
  const [preceptor, reviewed] = [
    preceptorOf(session),
    finished + 10 * MINUTE_MS,
  ];

  await stage.act(patientCase.student, finished, "endVisit", endVisit, {
    id: bookingId,
    body: { outcome: "seen" },
  });
  if (verdict === "returned")
    await stage.act(preceptor, reviewed, "returnEntry", returnEntry, {
      id,
      body: { version: 1, reviewComment: nth(RETURN_COMMENTS, stage.roll(3)) },
    });
  if (verdict === "approved")
    await stage.act(preceptor, reviewed, "approveEntry", approveEntry, {
      id,
      body: { version: 1, rating: nth(RATINGS, stage.roll(4)) },
    });
  else patientCase.steps.length = 0;

  const settled =
    verdict === "approved" &&
    patientCase.steps.length === 0 &&
    reviewed < millis(stage.now) - 5 * DAY_MS;
  if (settled)
    await stage.act(
      preceptor,
      reviewed + HOUR_MS,
      "completeCase",
      completeCase,
      { id: patientCase.id },
    );
}

/** Lives through the past weeks and books the coming ones. The first student and the first clinic always have something going on. */
export async function liveClinicDays(
  stage: Stage,
  { admin, students, clinicIds, cases }: Founded,
): Promise<void> {
  const [now, zone, star] = [
    millis(stage.now),
    stage.school.timezone,
    nth(students, 0),
  ];
  const today = schoolDay(now, zone);
  const surgery = nth(clinicIds, 3);
  const sessions = await findSessions(
    { ...stage, actor: admin },
    sql`sessions.clinic_id <> ${surgery} and sessions.starts_at < ${at(new Date(now + DAYS_BOOKED_AHEAD * DAY_MS))}`,
  );
  const main = sessions.filter((session) => session.clinicId === clinicIds[0]);
  const [starToday, starReturned] = [
    main.findLast((session) => schoolDay(session.start, zone) === today),
    main.findLast((session) => schoolDay(session.start, zone) < today),
  ];
  const [lastEnded, crowded] = [
    main.findLast((session) => millis(session.end) < now),
    sessions.find(
      (session) =>
        session.capacity <= 3 && millis(session.start) > now + 2 * DAY_MS,
    ),
  ];

  const [onDuty, handedOver] = [students.slice(-3), nth(cases, 7)];
  const rotation = {
    name: "Surgery block",
    clinicId: surgery,
    studentIds: onDuty.map(({ id }) => id),
    weekdays: [1, 3, 5],
    firstDate: shiftDay(today, -7),
    lastDate: shiftDay(today, 14),
  };
  await stage.act(admin, now - 12 * DAY_MS, "createRotation", createRotation, {
    body: rotation,
  });

  const bookable = cases.filter(
    (each) => !onDuty.includes(each.student) && each !== handedOver,
  );
  const visits: Visit[] = [];
  for (const session of sessions) {
    const past = millis(session.end) < now;
    const underWay = !past && millis(session.start) <= now;
    const busy = visits
      .filter((visit) => overlaps(visit.session, session))
      .map((visit) => visit.patientCase.student);
    const starring =
      session === starToday ||
      session === starReturned ||
      (session.clinicId === clinicIds[0] &&
        stage.roll(4) === 0 &&
        millis(session.start) < now + 6 * DAY_MS);
    const wanted =
      session === crowded
        ? session.capacity
        : Math.max(
            1,
            Math.round(
              (session.capacity *
                (underWay ? 80 : 20 + stage.roll(past ? 35 : 65))) /
                100,
            ),
          );

    for (let chair = 0; chair < wanted; chair++) {
      const isStar = chair === 0 && starring;
      // The first student keeps two steps of each case in hand, to leave a new user something to log.
      const staged = session === starReturned || session === starToday;
      const spare = isStar && past && !staged ? 2 : 0;
      const free = bookable.filter(
        (each) =>
          each.steps.length > spare &&
          !busy.includes(each.student) &&
          (each.student === star) === isStar,
      );
      if (free.length === 0) continue;
      const visit = {
        session,
        patientCase:
          isStar && session === starReturned
            ? nth(free, free.length - 1)
            : nth(free, stage.roll(free.length)),
      };
      busy.push(visit.patientCase.student);
      visits.push(visit);
      const bookingId = await book(stage, visit);
      if (underWay) await begin(stage, visit, bookingId, chair);

      const unsigned =
        session === lastEnded ||
        (millis(session.end) > now - 2 * DAY_MS && stage.roll(4) === 0);
      if (isStar && session === starReturned)
        await treat(stage, visit, bookingId, "returned");
      else if (past && !(isStar && session === starToday))
        await treat(
          stage,
          visit,
          bookingId,
          unsigned && !isStar ? "waiting" : "approved",
        );
    }

    const hopeful =
      session === crowded &&
      bookable.find(
        (each) =>
          each.steps.length > 0 &&
          each.student !== star &&
          !busy.includes(each.student),
      );
    if (hopeful)
      await stage.act(hopeful.student, now, "joinWaitlist", joinWaitlist, {
        body: { sessionId: session.id, caseId: hopeful.id },
      });
  }
  await stage.act(admin, now - HOUR_MS, "transferCase", transferCase, {
    id: handedOver.id,
    body: {
      studentId: star.id,
      note: "Prefers mornings. Needs a little extra time to get numb.",
    },
  });
  const proposer = cases.find(
    (each, index) =>
      index > 0 &&
      index % 10 === 0 &&
      each.steps.length > 0 &&
      each.student !== star,
  );
  if (proposer)
    await stage.act(proposer.student, now - 5 * HOUR_MS, "addStep", addStep, {
      id: proposer.id,
      body: { procedureCode: "D2391", phase: "disease_control", site: "31 O" },
    });
}

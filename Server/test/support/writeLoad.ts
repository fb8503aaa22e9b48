import { randomUUID } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";
import { expect, onTestFinished, vi } from "vitest";
import { openDriver } from "../../src/config/database";
import { readSettings } from "../../src/config/settings";
import { getPhoto } from "../../src/utils/storage/photoStore";
import { Refused } from "./client";
import { plainPicture } from "./files";

/** One sign-in here writes far faster than a person. */
export const UNDER_LOAD = { REQUESTS_PER_MINUTE: "100000000" };
const VISITS_PER_PHOTO = 5;

/**
 * Each student books, is approved and is cancelled on, over and over, and now and then adds a photo.
 * As in the app, a write that fails is sent again under the same key. `serving` gives the present process.
 */
export function startLoad(serving, { preceptor, session, students }) {
  const load = { writes: 0, bookings: [], photos: [], failures: {} };
  let [stopping, abandoned, broken] = [false, false, undefined];
  onTestFinished(() => void (abandoned = true));

  async function write({ token }, name, input) {
    const headers = { "idempotency-key": randomUUID() };
    while (!abandoned) {
      try {
        const reply = await serving().clientWith(token)[name](input, headers);
        load.writes++;
        return reply;
      } catch (error) {
        const lostConnection = error instanceof TypeError && error.cause;
        if (
          !lostConnection &&
          !(error instanceof Refused && error.status >= 500)
        )
          throw error;
        const kind = lostConnection
          ? "no reply"
          : `${error.status} ${error.code}`;
        load.failures[kind] = (load.failures[kind] ?? 0) + 1;
        await pause(100);
      }
    }
    throw new Error("The test ended.");
  }

  async function keepVisiting(student, place) {
    const file = await plainPicture().jpeg().toBuffer();
    for (let visit = place; !stopping; visit++) {
      const { id } = await write(student, "requestBooking", {
        sessionId: session.id,
        caseId: student.case.id,
      });
      load.bookings.push(id);
      await write(preceptor, "approveBooking", { id });
      await write(preceptor, "cancelBooking", { id, reason: "A drill" });
      if (visit % VISITS_PER_PHOTO > 0) continue;
      const owner = { ownerType: "case", ownerId: student.case.id };
      const photo = await write(student, "addAttachment", { ...owner, file });
      load.photos.push(photo);
    }
  }

  const running = Promise.all(students.map(keepVisiting));
  running.catch((error) => (broken = error));
  return Object.assign(load, {
    /** Waits until this many more writes have been acknowledged. */
    async advance(count) {
      const goal = load.writes + count;
      await vi.waitUntil(() => broken || load.writes >= goal, {
        timeout: 120_000,
        interval: 5,
      });
      if (broken) throw broken;
    },
    /** Lets each student finish the visit in hand. */
    finish: () => ((stopping = true), running),
  });
}

/** With the server stopped: each acknowledged write is stored once, with its audit row and its notice, and nothing else is. */
export async function expectAllStored(variables, { bookings, photos }) {
  const settings = readSettings(variables);
  const driver = await openDriver(settings);
  const rows = (text) => driver.query(text, []);
  try {
    expect(
      await rows(`
        select id, status,
          array(select action from audit_events where record_id = bookings.id and action <> 'read' order by id) as audit,
          (select count(*) from notices where subject_id = bookings.id and kind = 'booking_requested') as notices
        from bookings order by id`),
    ).toEqual(
      bookings.toSorted().map((id) => ({
        id,
        status: "cancelled",
        audit: ["insert", "update", "update"],
        notices: 1,
      })),
    );
    expect(
      await rows(
        "select kind, count(*) from notices where kind like 'booking%' group by kind order by kind",
      ),
    ).toEqual(
      ["booking_approved", "booking_cancelled", "booking_requested"].map(
        (kind) => ({ kind, count: bookings.length }),
      ),
    );
    expect(await rows("select count(*) from attachments")).toEqual([
      { count: photos.length },
    ]);
    for (const { id, sizeBytes } of photos)
      expect(await getPhoto(settings, id, "picture")).toHaveLength(sizeBytes);
  } finally {
    await driver.close();
  }
}

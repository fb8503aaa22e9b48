import { busyNotes, type Shift } from "./busyPreceptors";

const MORNINGS = { weekdays: [1, 2, 3], startTime: "09:00", endTime: "12:00" };

test("a preceptor is busy only on the days when their hours overlap", () => {
  const notes = busyNotes(
    [MORNINGS],
    [
      {
        ...MORNINGS,
        weekdays: [3, 4],
        clinicName: "Surgery",
        preceptorIds: ["kim"],
      },
      {
        ...MORNINGS,
        weekdays: [1],
        startTime: "11:00",
        clinicName: "Perio",
        preceptorIds: ["kim"],
      },
      {
        ...MORNINGS,
        startTime: "12:00",
        endTime: "15:00",
        clinicName: "Perio",
        preceptorIds: ["roth"],
      },
      {
        ...MORNINGS,
        weekdays: [5],
        clinicName: "Perio",
        preceptorIds: ["vale"],
      },
    ],
  );
  expect(notes).toEqual({ kim: "Busy in Surgery, Perio · Mon, Wed" });
});

test("single sessions are named by date, and meet only those of the same date", () => {
  const monday = (date: string, preceptorId: string): Shift => ({
    ...MORNINGS,
    weekdays: [1],
    date,
    clinicName: "Perio",
    preceptorIds: [preceptorId],
  });
  const shifts = [monday("2027-03-08", "kim"), monday("2027-03-22", "roth")];
  expect(busyNotes([MORNINGS], shifts).roth).toBe(
    "Busy in Perio · Mon, Mar 22",
  );
  expect(
    Object.keys(busyNotes([monday("2027-03-08", "away")], shifts)),
  ).toEqual(["kim"]);
});

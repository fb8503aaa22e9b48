import { busyNotes } from "./busyPreceptors";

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

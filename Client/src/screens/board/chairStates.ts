import {
  type Booking,
  type CheckCall,
  type EntrySummary,
  isLive,
  type SessionDetail,
} from "@chairtime/contract";

export interface Chair {
  number: number;
  booking?: Booking;
  checkedIn: boolean;
  /** The answer to its latest answered call. */
  lastAnswer?: CheckCall;
  waiting?: CheckCall;
  /** Logged from this chair, and not yet signed. */
  toSign?: EntrySummary;
}

export function chairsOf({
  chairCount,
  bookings,
  calls,
  entries,
}: SessionDetail): Chair[] {
  const seated = new Map(
    bookings.filter(isLive).map((booking) => [booking.chairNumber, booking]),
  );
  return Array.from({ length: chairCount }, (_, index) => {
    const booking = seated.get(index + 1);
    const own = calls.filter(({ bookingId }) => bookingId === booking?.id);
    return {
      number: index + 1,
      booking,
      checkedIn: own.length > 0,
      lastAnswer: own
        .filter(({ status }) => status === "passed" || status === "not_yet")
        .at(-1),
      waiting: own.find(({ status }) => status === "waiting"),
      toSign: entries.find(
        ({ studentId, status }) =>
          studentId === booking?.studentId && status === "submitted",
      ),
    };
  });
}

/** A preceptor's share of the booked chairs, in order of name, for a start until they choose their own. */
export function evenShare(
  { preceptors }: SessionDetail,
  chairs: Chair[],
  preceptorId: string,
): number[] {
  const booked = chairs
    .filter(({ booking }) => booking)
    .map(({ number }) => number);
  const [place, each] = [
    preceptors.findIndex(({ id }) => id === preceptorId),
    Math.ceil(booked.length / preceptors.length),
  ];
  return booked.slice(place * each, (place + 1) * each);
}

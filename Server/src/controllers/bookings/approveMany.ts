import { decisionRefusal, type Input, type ReplyOf } from "@chairtime/contract";
import type { Viewer, Write } from "../../context";
import { notAvailable, Problem } from "../../utils/problem";
import { bookingView } from "../../views/bookings";
import { load } from "../../views/view";
import { approveBooking } from "./decideBooking";

interface Result {
  id: string;
  approved: boolean;
}

async function unlessRefused<T>(attempt: Promise<T>): Promise<T | undefined> {
  return attempt.catch((error: unknown) => {
    if (error instanceof Problem) return undefined;
    throw error;
  });
}

/** One refusal does not stop the rest. They go in order of id, so that two preceptors' selections cannot deadlock. */
export async function approveBookings(
  write: Write,
  { body }: Input<"approveBookings">,
): Promise<Result[]> {
  const approved = new Set<string | undefined>();
  for (const id of [...body.ids].sort())
    approved.add(await unlessRefused(approveBooking(write, { id })));
  return body.ids.map((id) => ({ id, approved: approved.has(id) }));
}

export async function explainApprovals(
  viewer: Viewer,
  results: Result[],
): Promise<ReplyOf<"approveBookings">> {
  const items: ReplyOf<"approveBookings">["items"] = [];
  for (const { id, approved } of results) {
    const booking = approved
      ? undefined
      : await unlessRefused(load(viewer, bookingView, id));
    items.push({
      id,
      refusal: approved
        ? null
        : ((booking && decisionRefusal(booking, viewer.now)?.detail) ??
          notAvailable().message),
    });
  }
  return { items };
}

import type {
  Booking,
  EntrySummary,
  PortfolioEntry,
  Queue,
  WaitingCase,
} from "@chairtime/contract";
import type { Destination } from "../../routes/screenMap";

type Kinded =
  | { kind: "request"; booking: Booking }
  | { kind: "entry"; entry: EntrySummary }
  | { kind: "portfolio"; entry: PortfolioEntry }
  | { kind: "proposal" | "case"; summary: WaitingCase };

export type QueueItem = Kinded & { id: string; since: string; to: Destination };

/** All kinds in one line, oldest first. */
export function queueItems({
  requests,
  entries,
  portfolios,
  proposals,
  cases,
}: Queue): QueueItem[] {
  const ofCase =
    (kind: "proposal" | "case") =>
    (summary: WaitingCase): QueueItem => ({
      kind,
      summary,
      id: summary.id,
      since: summary.waitingSince,
      to: { name: "Case", params: { id: summary.id } },
    });
  return [
    ...requests.items.map((booking): QueueItem => ({
      kind: "request",
      booking,
      id: booking.id,
      since: booking.createdAt,
      to: { name: "Request", params: { id: booking.id } },
    })),
    ...entries.items.map((entry): QueueItem => ({
      kind: "entry",
      entry,
      id: entry.id,
      since: entry.submittedAt,
      to: { name: "Entry", params: { id: entry.id } },
    })),
    ...portfolios.items.map((entry): QueueItem => ({
      kind: "portfolio",
      entry,
      id: entry.id,
      since: entry.updatedAt,
      to: { name: "PortfolioEntry", params: { id: entry.id } },
    })),
    ...proposals.items.map(ofCase("proposal")),
    ...cases.items.map(ofCase("case")),
  ].sort((one, other) => Date.parse(one.since) - Date.parse(other.since));
}

export function queueCount({
  requests,
  entries,
  portfolios,
  proposals,
  cases,
}: Queue): number {
  return (
    requests.count +
    entries.count +
    portfolios.count +
    proposals.count +
    cases.count
  );
}

import { DAY_MS, millis, overlaps, type Span } from "@chairtime/contract";

/** Finds what overlaps a span among thousands of sessions, by filing each under its owner and its days. */
export class SpanIndex<Item extends Span> {
  private readonly drawers = new Map<string, Item[]>();

  add(owner: string, item: Item): void {
    for (const key of this.keys(owner, item)) {
      const drawer = this.drawers.get(key);
      if (drawer) drawer.push(item);
      else this.drawers.set(key, [item]);
    }
  }

  overlapping(owner: string, span: Span): Item[] {
    const near = new Set(
      this.keys(owner, span).flatMap((key) => this.drawers.get(key) ?? []),
    );
    return [...near].filter((item) => overlaps(item, span));
  }

  // A session is shorter than a day, so its first and last day are all its days.
  private keys(owner: string, { start, end }: Span): string[] {
    return [
      ...new Set(
        [start, end].map(
          (edge) => `${owner} ${Math.floor(millis(edge) / DAY_MS)}`,
        ),
      ),
    ];
  }
}

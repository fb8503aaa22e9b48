import fastq from "fastq";

type Turn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs at most `atOnce` pieces of work at a time, in the order they came. */
export function inTurns(atOnce: number): Turn {
  const queue = fastq.promise((work: () => Promise<unknown>) => work(), atOnce);
  return <Result>(work: () => Promise<Result>) =>
    queue.push(work) as Promise<Result>;
}

/** The same, with a line of its own for each key. */
export function inTurnsByKey(
  atOnce: number,
): <Result>(key: unknown, work: () => Promise<Result>) => Promise<Result> {
  const lines = new Map<unknown, { turn: Turn; length: number }>();
  return (key, work) => {
    const line = lines.get(key) ?? { turn: inTurns(atOnce), length: 0 };
    lines.set(key, line);
    line.length++;
    return line.turn(work).finally(() => {
      if (--line.length === 0) lines.delete(key);
    });
  };
}

import {
  type Call,
  type Endpoint,
  type EndpointName,
  endpoints,
  type Input,
  type School,
} from "@chairtime/contract";
import type { Db } from "../config/database";
import type { Actor, Write } from "../context";
import { perform } from "../middleware/transaction";
import { type Importer, saveImport } from "../controllers/imports/importer";

/** Lets made-up people act at made-up times, through the same validation and controllers as real ones. Their mail is not sent. */
export class Stage {
  private seed = 20_417;

  constructor(
    readonly db: Db,
    readonly school: School,
    readonly now: Date,
  ) {}

  async act<Name extends EndpointName, Outcome>(
    actor: Actor,
    moment: number,
    name: Name,
    controller: (write: Write, input: Input<Name>) => Promise<Outcome>,
    call: Call<Name>,
  ): Promise<Outcome> {
    const endpoint: Endpoint = endpoints[name];
    const input = {
      id: call.id,
      body: endpoint.body?.parse(call.body),
    } as Input<Name>;
    const now = new Date(Math.min(moment, this.now.getTime()));
    return (
      await perform(this.db, { school: this.school, actor, now }, (write) =>
        controller(write, input),
      )
    ).outcome;
  }

  async importRows<Field extends string>(
    actor: Actor,
    moment: number,
    importer: Importer<Field>,
    rows: Record<Field, string>[],
  ): Promise<void> {
    const sheet = {
      rows: rows.map((cells, line) => ({ line, cells })),
      headings: {},
      ignored: [],
    };
    await perform(
      this.db,
      { school: this.school, actor, now: new Date(moment) },
      (write) => saveImport(write, importer, sheet, false),
    );
  }

  /** A whole number below `limit`, from a fixed sequence, so that a given day always makes the same school. */
  roll(limit: number): number {
    this.seed = (this.seed * 48_271) % 2_147_483_647;
    return this.seed % limit;
  }
}

export function nth<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined)
    throw new Error("The sample school has an empty list.");
  return item;
}

import type {
  EndpointName,
  Input,
  Page,
  Paging,
  ReplyOf,
} from "@chairtime/contract";
import type { Services } from "../config/services";
import type { Viewer, Write } from "../context";
import type { Caller } from "../middleware/authenticate";
import { once, type Repeatable } from "../middleware/idempotency";
import { inTransaction, performAndTell } from "../middleware/transaction";
import { forbidden } from "../utils/problem";
import type { JsonText } from "../utils/sql/json";
import {
  type Order,
  readOne,
  readPage,
  readWritten,
  type View,
} from "../views/view";

export interface Exchange<In> {
  services: Services;
  /** Absent on public routes. */
  caller?: Caller;
  input: In;
  repeatable: Repeatable;
}

type Reply<Value> = Value extends undefined ? void : Value | JsonText<Value>;
export type Handler<In, Out> = (exchange: Exchange<In>) => Promise<Out>;
export type Handlers = {
  [Name in EndpointName]: Handler<Input<Name>, Reply<ReplyOf<Name>>>;
};

export function viewerOf({ services, caller }: Exchange<unknown>): Viewer {
  if (!caller?.actor || !caller.school) throw forbidden();
  return {
    db: services.db,
    now: services.clock(),
    school: caller.school,
    actor: caller.actor,
  };
}

export function open<In, Out>(
  controller: (services: Services, input: In) => Promise<Out>,
): Handler<In, Out> {
  return ({ services, input }) => controller(services, input);
}

export function forAccount<In, Out>(
  controller: (services: Services, caller: Caller, input: In) => Promise<Out>,
): Handler<In, Out> {
  return ({ services, caller, input }) =>
    caller ? controller(services, caller, input) : Promise.reject(forbidden());
}

export function read<In, Out>(
  controller: (viewer: Viewer, input: In) => Promise<Out>,
): Handler<In, Out> {
  return (exchange) => controller(viewerOf(exchange), exchange.input);
}

export function readById<Value>(
  view: View<Value>,
): Handler<{ id: string }, JsonText<Value>> {
  return read((viewer, { id }) => readOne(viewer, view, id));
}

export function list<Value>(
  view: View<Value>,
  order: Order,
): Handler<{ query: Paging }, JsonText<Page<Value>>> {
  return read((viewer, { query }) => readPage(viewer, view, query, order));
}

/**
 * One transaction: the change, its audit rows, notices, mail and idempotency key. The controller returns
 * only ids and counts, and `show` makes the reply from them, so a repeat needs no stored reply.
 */
export function writeThen<In, Outcome, Out>(
  controller: (write: Write, input: In) => Promise<Outcome>,
  show: (viewer: Viewer, outcome: Outcome, replayed: boolean) => Promise<Out>,
): Handler<In, Out> {
  return (exchange) => {
    const { services, input, repeatable } = exchange;
    return inTransaction(services, async (db) => {
      const viewer = { ...viewerOf(exchange), db };
      const { outcome, replayed } = await once(viewer, repeatable, () =>
        performAndTell(services, db, viewer, (write) =>
          controller(write, input),
        ),
      );
      return show(viewer, outcome, replayed);
    });
  };
}

/** Answers with the record whose id the controller returns. A repeat checks access again. */
export function write<In, Value>(
  controller: (write: Write, input: In) => Promise<string>,
  view: View<Value>,
): Handler<In, JsonText<Value>> {
  return writeThen(controller, (viewer, id, replayed) =>
    (replayed ? readOne : readWritten)(viewer, view, id),
  );
}

/** Answers with what the controller returns: counts, or nothing. */
export function writePlain<In, Out>(
  controller: (write: Write, input: In) => Promise<Out>,
): Handler<In, Out> {
  return writeThen(controller, (_, outcome) => Promise.resolve(outcome));
}

/** For a reply that holds a secret, which must not rest beside an idempotency key. A repeat makes a new one. */
export function writeSecret<Out>(
  controller: (write: Write, publicUrl: string) => Promise<Out>,
): Handler<unknown, Out> {
  return (exchange) =>
    writePlain((work) =>
      controller(work, exchange.services.settings.publicUrl),
    )({ ...exchange, repeatable: { request: null } });
}

import { fields, type Page, type Paging } from "@chairtime/contract";
import { type SQL, sql } from "drizzle-orm";
import { z } from "zod";
import type { Viewer } from "../context";
import { inSchool, type Policy, rowAllowed } from "../policies/policy";
import { found, refused } from "../utils/problem";
import { allOf, amongFew, at, type Fragment } from "../utils/sql/fragments";
import { jsonArray, JsonText } from "../utils/sql/json";

/** How a table's row looks to a viewer, and who may see it. */
export interface View<Value> {
  policy: Policy;
  json(viewer: Viewer): SQL;
  /** It holds clinical text, so reading it goes on the audit trail. */
  audited?: true;
  readonly value?: Value;
}

function rowWithId({ table }: Policy, id: string, condition: SQL): SQL {
  return sql`from ${sql.raw(table)} where ${sql.raw(table)}.id = ${id} and ${condition}`;
}

export async function readJson<Value>(
  viewer: Pick<Viewer, "db">,
  json: SQL,
  rest: SQL = sql``,
): Promise<JsonText<Value>> {
  return new JsonText(
    found(
      await viewer.db.rows<{ json: string }>(
        sql`select ${json}::text as json ${rest}`,
      ),
    ).json,
  );
}

async function show<Value>(
  viewer: Viewer,
  view: View<Value>,
  id: string,
  condition: SQL,
): Promise<JsonText<Value>> {
  const row = rowWithId(view.policy, id, condition);
  if (!view.audited) return readJson(viewer, view.json(viewer), row);
  const rows = await viewer.db.rows<{ json: string }>(sql`
    with seen as (select ${view.json(viewer)}::text as json ${row}),
    noted as (
      insert into audit_events (school_id, actor_id, action, record_type, record_id, created_at)
      select ${viewer.school.id}, ${viewer.actor.id}, 'read', ${view.policy.table}, ${id}, ${at(viewer.now)} from seen)
    select json from seen`);
  return new JsonText(found(rows).json);
}

/** One record for a reply. One that is hidden and one that does not exist both answer 404. */
export function readOne<Value>(
  viewer: Viewer,
  view: View<Value>,
  id: string,
): Promise<JsonText<Value>> {
  return show(viewer, view, id, rowAllowed(view.policy, viewer));
}

/** The reply to a write, which may itself have ended its author's access, as when a covering preceptor closes a case. */
export function readWritten<Value>(
  viewer: Viewer,
  view: View<Value>,
  id: string,
): Promise<JsonText<Value>> {
  return show(viewer, view, id, inSchool(view.policy.table, viewer));
}

/** One record for a controller to work with. */
export async function load<Value>(
  viewer: Viewer,
  view: View<Value>,
  id: string,
): Promise<Value> {
  return found(
    await viewer.db.rows<{ json: Value }>(
      sql`select ${view.json(viewer)} as json ${rowWithId(view.policy, id, rowAllowed(view.policy, viewer))}`,
    ),
  ).json;
}

/** Waits for rival writers first, so that the record is read as they left it. */
export async function loadLocked<Value>(
  viewer: Viewer,
  view: View<Value>,
  id: string,
): Promise<Value> {
  await viewer.db.ahead(
    sql`select ${rowWithId(view.policy, id, inSchool(view.policy.table, viewer))} for no key update`,
  );
  return load(viewer, view, id);
}

/** The rows that a viewer may see, for use inside a larger query. */
export function visibleRows(
  viewer: Viewer,
  { policy }: { policy: Policy },
  where?: Fragment,
): SQL {
  return sql`from ${sql.raw(policy.table)} where ${allOf(policy.allows(viewer), where)}`;
}

export function nestedList<Value>(
  viewer: Viewer,
  view: View<Value>,
  where: Fragment,
  orderBy: string,
): SQL {
  return jsonArray(
    view.json(viewer),
    sql`${visibleRows(viewer, view, where)} order by ${sql.raw(orderBy)}`,
  );
}

const SORT_VALUES = {
  text: fields.optionalText(400),
  date: fields.day,
  // The database writes positions in UTC, and refuses some offsets that ISO 8601 allows.
  timestamptz: fields.instant.endsWith("+00:00"),
};

export interface Order {
  by: string;
  type: keyof typeof SORT_VALUES;
  descending?: true;
}

function parseCursor(cursor: string, order: Order): [string, string] {
  try {
    return z
      .tuple([SORT_VALUES[order.type], fields.id])
      .parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw refused(
      "invalid",
      "This cursor did not come from this list.",
      "cursor",
    );
  }
}

/** A page that starts after the cursor's row, so that deep pages cost no more than the first. */
export async function readPage<Value>(
  viewer: Viewer,
  view: View<Value>,
  { limit, cursor }: Paging,
  order: Order,
  where?: Fragment,
): Promise<JsonText<Page<Value>>> {
  const { table } = view.policy;
  const keys = sql.raw(`${order.by}, ${table}.id`);
  const sorting = sql.raw(
    order.descending
      ? `${order.by} desc, ${table}.id desc`
      : `${order.by}, ${table}.id`,
  );
  const position = cursor ? parseCursor(cursor, order) : undefined;
  const after =
    position &&
    sql`(${keys}) ${sql.raw(order.descending ? "<" : ">")} (${position[0]}::text::${sql.raw(order.type)}, ${position[1]}::uuid)`;

  // Picking by id alone often needs only an index, and JSON is then built for just those rows.
  const page = sql`select ${sql.raw(table)}.id ${visibleRows(viewer, view, allOf(where, after))} order by ${sorting} limit ${limit + 1}`;
  const rows = await viewer.db.rows<{ json: string; position: string }>(sql`
    select ${view.json(viewer)}::text as json, json_build_array(${keys})::text as position
    from ${sql.raw(table)} where ${amongFew(`${table}.id`, page)} order by ${sorting}`);
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  const nextCursor = last
    ? Buffer.from(last.position).toString("base64url")
    : null;
  return new JsonText(
    `{"items":[${items.map((row) => row.json).join(",")}],"nextCursor":${JSON.stringify(nextCursor)}}`,
  );
}

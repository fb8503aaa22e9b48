import { type SQL, sql } from "drizzle-orm";
import { type Fragment, fragment } from "./fragments";

/** JSON that the database built. It goes to the client without being parsed. */
export class JsonText<Value> {
  declare readonly value?: Value;
  constructor(readonly text: string) {}
}

/** The SQL for each field of a record, so that the compiler notices a field left out. */
export type Shape<Value> = { [Field in keyof Value]-?: Fragment };

export function jsonObject<Value>(
  shape: Shape<Value>,
  from: Fragment = "",
): SQL {
  const chunks: SQL[] = [];
  // Neighbouring plain strings are joined here, which leaves Drizzle far fewer pieces to walk.
  let text = "(select to_json(record) from (select ";
  Object.entries<Fragment>(shape).forEach(([field, value], index) => {
    if (index > 0) text += ", ";
    if (typeof value === "string") text += value;
    else {
      chunks.push(sql.raw(text), value);
      text = "";
    }
    text += ` as "${field}"`;
  });
  return sql.fromList([
    ...chunks,
    sql.raw(`${text} `),
    fragment(from),
    sql.raw(") record)"),
  ]);
}

/** `rest` is the query after its select list: from, where, order by and limit. */
export function jsonArray(item: Fragment, rest: Fragment): SQL {
  return sql`array_to_json(array(select ${fragment(item)} ${fragment(rest)}))`;
}

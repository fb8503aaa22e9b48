import { endpoints } from "@chairtime/contract";
import { z } from "zod";

/** An endpoint's query and body as one JSON Schema. */
export function schemaOf(name) {
  const { query, body } = endpoints[name];
  const parts = [query, body].filter(Boolean);
  return {
    type: "object",
    properties: Object.assign(
      {},
      ...parts.flatMap((part) =>
        branchesOf(z.toJSONSchema(part, { io: "input" })).map(
          ({ properties }) => properties,
        ),
      ),
    ),
  };
}

/** The alternatives of a union, or the schema itself. */
export function branchesOf({ anyOf, oneOf, ...schema }) {
  return (anyOf ?? oneOf)?.flatMap(branchesOf) ?? [schema];
}

/** Every field that a schema allows, at any depth. A list's first item stands for the rest. */
export function* fieldsOf(parent, path = []) {
  const { properties, items } = parent;
  for (const [key, union] of Object.entries(
    items ? { 0: items } : (properties ?? {}),
  ))
    for (const schema of branchesOf(union))
      if (schema.type !== "null") {
        yield { path: [...path, key], schema };
        yield* fieldsOf(schema, [...path, key]);
      }
}

export function valueAt(input, path) {
  return path.reduce((value, key) => value?.[key], input);
}

export function withValue(input, [key, ...rest], value) {
  if (key === undefined) return value;
  const changed = withValue(input?.[key], rest, value);
  return key === "0"
    ? [changed, ...(Array.isArray(input) ? input.slice(1) : [])]
    : { ...input, [key]: changed };
}

/** JSON that `JSON.stringify` cannot write. It travels as its name until the request is built. */
const RAW_JSON = {
  "@deep list": "[".repeat(100_000) + "]".repeat(100_000),
  "@deep object": '{"a":'.repeat(30_000) + 1 + "}".repeat(30_000),
  "@infinity": "1e999",
  "@minus zero": "-0",
  "@prototype": '{"__proto__":{"role":"admin"}}',
};

export function withRawJson(request) {
  return typeof request.body === "string"
    ? {
        ...request,
        body: request.body.replace(
          /"(@[a-z ]+)"/g,
          (text, name) => RAW_JSON[name] ?? text,
        ),
      }
    : request;
}

const WRONG_TYPES = [
  ...[undefined, null, true, 0, 1.5, "", "text", [], [[]], [null], {}],
  { length: 1e9 },
  ...Object.keys(RAW_JSON),
];
const ODD_TEXT = [
  ...[" ", "\t\r\n", "a\u0000b", "a\u001b[2Jb", "a\u0085b", "\u200b", "\uffff"],
  ...["half \ud83e of a pair", "\u202eright to left", "a\u2028b", "İßǅﬃ"],
  ...["%", "_", "\\", "'", '"', "$1", "{a,b}", "NULL", "\\u0000", "(["],
  ...["'; select 1/0; --", "constructor", "__proto__", "=1+1", "<b>", "-1"],
];
// Where zones, leap days, changes of the clocks and the sample term begin and end.
const DAYS = [
  ...["2000-01-01", "2099-12-31", "2028-02-29", "2027-03-14", "2027-11-07"],
  ...["2027-01-04", "2027-05-28", "2027-03-01", "2027-03-10", "2027-02-28"],
  ...["2027-02-30", "0000-01-01", "9999-12-31", "infinity"],
];
const TIMES = ["00:00", "02:30", "09:00", "12:00", "23:59", "24:00"];
const OFFSETS = ["Z", "-05:00", "-05:00", "+14:00", "-23:59", "+23:59", ""];
const ZONES = ["Pacific/Kiritimati", "Etc/GMT+12", "+05:30", "EST5EDT", "utc"];
const PATH_IDS = ["1", "%00", "%zz", "..%2F", "null", "f".repeat(5000)];

/** Makes odd values for a field. Many pass its schema, since those reach the controllers and the database. */
export function oddValues(random, { idsLike, fileLike = [] }) {
  const pick = (list) => list[random(list.length)];
  const instant = () =>
    `${pick(DAYS)}T${pick(TIMES)}${pick([":00", ":59.999999999"])}${pick(OFFSETS)}`;
  const text = (most = 40) =>
    pick([
      ...Array.from({ length: 6 }, () => pick(ODD_TEXT)),
      // Some letters take more bytes, or more letters, once stored or normalised.
      pick(["x", "İ", "\ufb2c", "\\", "ﷺ"]).repeat(most),
      "🦷".repeat(most / 2),
      Array.from({ length: most }, () =>
        String.fromCharCode(0x4e00 + random(20_000)),
      ).join(""),
      "x".repeat(pick([most + 1, 300_000])),
    ]);

  function cursor() {
    const position = [
      pick([text(), pick(DAYS), instant(), `${pick(DAYS)}T00:00:00+00:00`, 1]),
      pick(idsLike("id")),
    ];
    return Buffer.from(JSON.stringify(position))
      .toString("base64url")
      .slice(0, pick([7, Infinity, Infinity, Infinity]));
  }

  function file(bytes) {
    const place = random(bytes.length);
    const spliced = (piece, skipped = 0) =>
      Buffer.concat([
        bytes.subarray(0, place),
        Buffer.from(piece),
        bytes.subarray(place + skipped),
      ]);
    const withCell = () =>
      Buffer.from(
        String(bytes).replace(
          new RegExp(`(?<=\n(?:[^,]*,){${random(3)}})[^,\r]*`),
          () => text(200),
        ),
      );
    return pick([
      () => bytes.subarray(0, place),
      () => spliced([random(256)], 1),
      () => spliced(text()),
      () => pick(fileLike),
      withCell,
      withCell,
    ])();
  }

  function ofType(schema, key, usual) {
    const { type, format, minimum = 2000, maximum = 2099 } = schema;
    if (key === "file") return file(usual);
    if (key === "cursor") return cursor();
    if (key === "timezone") return pick(ZONES);
    if (schema.enum) return pick(schema.enum);
    if (format === "uuid") return pick(idsLike(key, usual));
    if (format === "date") return pick(DAYS);
    if (format === "date-time") return instant();
    if (type === "integer" || type === "number")
      return pick([minimum, maximum, 2, 3, minimum - 1, maximum + 1, 2 ** 53]);
    if (String(type).includes("boolean")) return pick([true, false]);
    if (type === "array") {
      const most = schema.maxItems;
      const [item] = branchesOf(schema.items);
      const varied = random(2) === 0;
      return Array.from({ length: pick([0, 2, 3, most, most + 1]) }, () =>
        varied && item.type !== "object"
          ? ofType(item, key, usual?.[0])
          : usual?.[0],
      );
    }
    if (type === "object")
      return {
        ...usual,
        [pick([...Object.keys(usual ?? {}), ...ODD_TEXT])]: pick([
          -1,
          6,
          2 ** 40,
          null,
        ]),
      };
    return /^\d\d:\d\d$/.test(usual) ? pick(TIMES) : text(schema.maxLength);
  }

  /** A change to the request around its fields. */
  function envelope(request) {
    const { url, headers, body } = request;
    const header = (name, values) => ({
      headers: { ...headers, [name]: pick(values) },
    });
    const change = pick([
      () => ({ url: url.replace(/[\da-f-]{36}/, pick(PATH_IDS)) }),
      () => ({ url: url.replace(/\?(.+)/, "?$1&$1") }),
      () => ({ url: `${url}${url.includes("?") ? "&" : "?"}q=%ff&limit[a]=1` }),
      () => header("idempotency-key", ["", "\u00ff'", "k".repeat(8000)]),
      () =>
        header("content-type", [
          "text/plain",
          "application/json; charset=utf-16",
          "multipart/form-data",
          "multipart/form-data; boundary=other",
          ";",
        ]),
      () => ({ body: body?.slice(0, random(body.length)) }),
      () => ({ body: body && Buffer.concat([body, body].map(Buffer.from)) }),
      () => ({ body: body && JSON.stringify(pick(WRONG_TYPES)) }),
    ])();
    return { ...request, ...change };
  }

  return {
    pick,
    envelope,
    forField: ({ path, schema }, usual) =>
      random(4) === 0
        ? pick(WRONG_TYPES)
        : ofType(
            schema,
            path.findLast((key) => key !== "0"),
            usual,
          ),
  };
}

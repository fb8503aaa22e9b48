import { z } from "zod";
import { LIMITS } from "./fields";

export const ROLES = ["student", "preceptor", "admin"] as const;
export type Role = (typeof ROLES)[number];
export const STAFF = ["preceptor", "admin"] as const;
export const ADMIN = ["admin"] as const;
export const STUDENT = ["student"] as const;
export const PRECEPTOR = ["preceptor"] as const;

/** "account" admits anyone who is signed in, with or without a school. */
export type Access = "public" | "account" | readonly Role[];

export interface Endpoint {
  /** The method and the path, which has at most one parameter, `:id`. */
  route: `${"GET" | "POST" | "PATCH" | "DELETE"} /${string}`;
  summary: string;
  access: Access;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The request is multipart: the body's fields, and a `file`. */
  upload?: true;
  /** The schema of a JSON reply, or the media type of any other. Absent when the reply is empty. */
  reply?: z.ZodType | string;
  status?: 201 | 202 | 204;
}

export function defineEndpoints<const T extends Record<string, Endpoint>>(
  endpoints: T,
): T {
  return endpoints;
}

export function splitRoute(endpoint: Endpoint): {
  method: string;
  path: string;
} {
  const [method = "", path = ""] = endpoint.route.split(" ");
  return { method, path };
}

export const paging = z.object({
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(LIMITS.pageSize)
    .default(LIMITS.pageSize),
  cursor: z.string().max(1000).optional(),
});
export type Paging = z.infer<typeof paging>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const problem = z.object({
  status: z.int(),
  code: z.string(),
  detail: z.string(),
  errors: z.record(z.string(), z.string()).optional(),
});
export type ProblemBody = z.infer<typeof problem>;

/** The first message for each field, keyed by its dotted path. */
export function fieldErrors(
  issues: readonly z.core.$ZodIssue[],
): Record<string, string> {
  const errors: Record<string, string> = {};
  for (const issue of issues.slice(0, 500))
    errors[issue.path.join(".") || "body"] ??= issue.message;
  return errors;
}

export interface Shortlist<Item> {
  count: number;
  items: Item[];
}

export function shortlistOf<Item>(
  item: z.ZodType<Item>,
): z.ZodType<Shortlist<Item>> {
  return z.object({
    count: z.int().describe("Of all that match"),
    items: z.array(item).describe("The first few"),
  });
}

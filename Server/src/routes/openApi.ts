import {
  type Endpoint,
  endpointGroups,
  problem,
  splitRoute,
} from "@chairtime/contract";
import { z } from "zod";
import { VERSION } from "../config/paths";

function jsonSchema(
  schema: z.ZodType,
  io: "input" | "output",
): z.core.JSONSchema.BaseSchema {
  return { ...z.toJSONSchema(schema, { io }), $schema: undefined };
}

function parametersOf({ route, query, access }: Endpoint): object[] {
  const { properties = {}, required = [] } = query
    ? jsonSchema(query, "input")
    : {};
  return [
    ...(route.includes(":id")
      ? [
          {
            name: "id",
            in: "path",
            required: true,
            schema: { type: "string", format: "uuid" },
          },
        ]
      : []),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: "query",
      required: required.includes(name),
      schema,
    })),
    ...(!route.startsWith("GET") && typeof access !== "string"
      ? [{ name: "Idempotency-Key", in: "header", schema: { type: "string" } }]
      : []),
  ];
}

function requestBodyOf({ body, upload }: Endpoint): object | undefined {
  const schema = body && jsonSchema(body, "input");
  if (!upload) return schema && { content: { "application/json": { schema } } };
  const withFile = {
    type: "object",
    properties: {
      ...schema?.properties,
      file: { type: "string", format: "binary" },
    },
    required: [...(schema?.required ?? []), "file"],
  };
  return { content: { "multipart/form-data": { schema: withFile } } };
}

function operationOf(
  operationId: string,
  tag: string,
  endpoint: Endpoint,
): object {
  const { summary, access, reply, status = 200 } = endpoint;
  const content =
    typeof reply === "string"
      ? { [reply]: { schema: { type: "string" } } }
      : reply && {
          "application/json": { schema: jsonSchema(reply, "output") },
        };
  return {
    operationId,
    summary,
    description:
      typeof access === "string" ? undefined : `Roles: ${access.join(", ")}.`,
    tags: [tag],
    security: access === "public" ? [] : [{ bearer: [] }],
    parameters: parametersOf(endpoint),
    requestBody: requestBodyOf(endpoint),
    responses: {
      [status]: { description: "Success", content },
      default: { $ref: "#/components/responses/problem" },
    },
  };
}

/** The Contract, written out as OpenAPI 3.1. */
export function openApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [tag, group] of Object.entries<Record<string, Endpoint>>(
    endpointGroups,
  )) {
    for (const [name, endpoint] of Object.entries(group)) {
      const { method, path } = splitRoute(endpoint);
      (paths[path.replace(":id", "{id}")] ??= {})[method.toLowerCase()] =
        operationOf(name, tag, endpoint);
    }
  }
  return {
    openapi: "3.1.0",
    info: { title: "Chairtime", version: VERSION },
    paths,
    components: {
      securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
      responses: {
        problem: {
          description: "A refusal",
          content: {
            "application/problem+json": {
              schema: jsonSchema(problem, "output"),
            },
          },
        },
      },
    },
  };
}

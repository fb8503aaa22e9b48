import { endpoints } from "@chairtime/contract";
import { expect, test } from "../support/harness";

test("the document needs no token and describes every endpoint", async ({
  server,
}) => {
  const { paths } = (await server.send({ url: "/openapi.json" })).json();
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { operationId }]) => [
      operationId,
      `${method.toUpperCase()} ${path.replace("{id}", ":id")}`,
    ]),
  );
  expect(Object.fromEntries(described)).toEqual(
    Object.fromEntries(
      Object.entries(endpoints).map(([name, { route }]) => [name, route]),
    ),
  );
  const { requestBody, responses, security } = paths["/bookings"].post;
  expect(requestBody.content["application/json"].schema.required).toEqual([
    "caseId",
    "sessionId",
  ]);
  expect(
    responses[201].content["application/json"].schema.properties,
  ).toHaveProperty("chairNumber");
  expect(security).toEqual([{ bearer: [] }]);
});

test("the health check needs no token, and the root leads to the app", async ({
  server,
}) => {
  expect((await server.send({ url: "/health" })).json()).toEqual({
    status: "ok",
  });
  expect((await server.send({ url: "/" })).headers.location).toBe("/app/");
});

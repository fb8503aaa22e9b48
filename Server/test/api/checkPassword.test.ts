import { expect, refusalOf, test } from "../support/harness";

const password = "correct horse battery";

test("the caller's own password passes any number of times, and a wrong one ends no sign-in", async ({
  ana,
  ben,
}) => {
  await ana.setPassword({ password });
  for (let unlocks = 0; unlocks < 11; unlocks++)
    await ana.checkPassword({ password });

  for (const attempt of [
    () => ana.checkPassword({ password: "wrong" }),
    () => ben.checkPassword({ password }),
  ])
    expect(await refusalOf(attempt())).toMatchObject({
      status: 422,
      code: "wrong_password",
    });
  expect(await ana.getMe()).toMatchObject({ id: ana.id });
});

test("guessing through it is slowed", async ({ ana }) => {
  await ana.setPassword({ password });
  for (let guess = 0; guess < 10; guess++)
    await refusalOf(ana.checkPassword({ password: `guess ${guess}` }));

  expect(await refusalOf(ana.checkPassword({ password }))).toMatchObject({
    status: 429,
  });
});

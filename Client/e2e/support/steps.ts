// What more than one journey does, so that a changed screen is followed in one place.
import type { Clinic } from "@chairtime/contract";
import type { Locator } from "playwright-core";
import { expect } from "vitest";
import type { App } from "./app";
import { MONDAY, typed } from "./calendar";
import { type Member, PASSWORD, STEP } from "./school";

export async function signIn(
  app: App,
  { email }: { email: string },
  password = PASSWORD,
): Promise<void> {
  await app.fill({ "E-mail": email, Password: password });
  await app.tap("Sign in");
}

export async function signOut(app: App): Promise<void> {
  await app.tab("More").click();
  await app.tap("Sign out");
}

export async function fillSession(
  app: App,
  clinic: Pick<Clinic, "name">,
  preceptor: Member,
  capacity: number,
): Promise<void> {
  await app.button("Save session").waitFor();
  await app.choose("Clinic", clinic.name);
  await app.chooseEach("Preceptors", preceptor);
  await app.fill({ Date: typed(MONDAY), Capacity: String(capacity) });
}

export function fillCase(app: App, caseCode: string): Promise<void> {
  return app.fill({
    "Case code": caseCode,
    Discipline: "Restorative",
    "Chief complaint": "Sensitive to cold.",
    "Procedure code": STEP.procedureCode,
    Description: STEP.description,
    Category: STEP.category,
  });
}

export async function createCase(
  app: App,
  caseCode: string,
  student: Member,
  preceptor: Member,
): Promise<void> {
  await app.tab("Cases").click();
  await app.tap("New case");
  await app.choose("Student", student.fullName);
  await app.choose("Preceptor (optional)", preceptor.fullName);
  await fillCase(app, caseCode);
  await app.tap("Save case");
  await expect(app.heading(caseCode)).toBeVisible();
}

export async function logProcedure(
  app: App,
  caseCode: string,
  notes: string,
): Promise<void> {
  await app.tab("Cases").click();
  await app.row(caseCode).click();
  await app.tap("Log a procedure");
  await app.fill({ "What you did": notes });
  await app.tap("Submit for review");
  await expect(app.announcement("Sent for review")).toBeVisible();
}

export async function openEntryFromHome(app: App): Promise<void> {
  await app.visit("");
  await app.row(STEP.description).click();
}

export async function returnEntry(app: App, comment: string): Promise<void> {
  await app.fill({ "Comment (needed to return)": comment });
  await app.tap("Return");
  await expect(app.announcement("Entry returned")).toBeVisible();
}

export async function resubmitEntry(app: App, notes: string): Promise<void> {
  await app.tap("Edit and resubmit");
  await app.fill({ "What you did": notes });
  await app.tap("Resubmit");
  await expect(app.announcement("Sent for review")).toBeVisible();
}

export async function approveEntry(app: App): Promise<void> {
  await app.tap("Approve");
  await expect(app.announcement("Entry approved")).toBeVisible();
}

export function planStep(app: App, state: string): Locator {
  return app.row(STEP.procedureCode, state);
}

export function competencyBar(app: App, approved: number): Locator {
  return app.row(`${STEP.category}: ${approved} of `);
}

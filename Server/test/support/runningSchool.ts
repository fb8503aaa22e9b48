import { existsSync } from "node:fs";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { schoolDay, shiftDay } from "@chairtime/contract";
import { simpleParser } from "mailparser";
import { vi } from "vitest";
import { CREATE_SCHOOL, runCommand } from "./process";
import { COMPLAINT, PLAN } from "./school";
import { at, tokenIn } from "./server";

const ZONE = "America/Chicago";

/** Waits for a mail file to this address with a link to this page of the app, and gives the link's token. */
export function mailedToken({ DATA_DIR }, email, page, timeout = 60_000) {
  const folder = join(DATA_DIR, "mail");
  const link = new RegExp(`/app/${page}#token=[\\w-]+`);
  const seen = new Set();
  async function look() {
    for (const name of existsSync(folder) ? await readdir(folder) : []) {
      if (seen.has(name) || !name.endsWith(".eml")) continue;
      const { to, text } = await simpleParser(
        await readFile(join(folder, name)),
      );
      if (to?.text.includes(email) && link.test(text))
        return tokenIn(text.match(link)[0]);
      if (text) seen.add(name);
    }
  }
  return vi.waitUntil(look, { timeout, interval: 200 });
}

/** A school on a running process, made as its operator and users would: a session next week, and students with a case each. */
export async function foundSchool(server, settings, studentCount) {
  async function join(invitation) {
    const { token, user } = await server.guest.acceptInvitation({
      token: invitation,
      password: "a long password",
    });
    return { ...server.clientWith(token), ...user, token };
  }
  const { output } = await runCommand(CREATE_SCHOOL, settings);
  const admin = await join(tokenIn(output.trim()));
  async function invite(role, name, fields) {
    const email = `${name.toLowerCase().replace(/\W/g, "")}@school.example`;
    await admin.inviteUser({ email, fullName: name, role, ...fields });
    return join(await mailedToken(settings, email, "invitation"));
  }

  const preceptor = await invite("preceptor", "Dr. Okafor");
  const day = shiftDay(schoolDay(new Date(), ZONE), 7);
  const term = await admin.createTerm({
    name: "This term",
    startDate: shiftDay(day, -30),
    endDate: shiftDay(day, 30),
  });
  const clinic = await admin.createClinic({ name: "Clinic A", chairCount: 20 });
  const session = await admin.createSession({
    clinicId: clinic.id,
    termId: term.id,
    preceptorIds: [preceptor.id],
    capacity: 20,
    start: at(`${day} 09:00`, ZONE),
    end: at(`${day} 12:00`, ZONE),
  });
  const students = await Promise.all(
    Array.from({ length: studentCount }, async (_, n) => {
      const student = await invite("student", `Student ${n}`, {
        cohortYear: 2028,
      });
      const patientCase = await admin.createCase({
        caseCode: `P-${n}`,
        studentId: student.id,
        discipline: "Restorative",
        chiefComplaint: COMPLAINT,
        planSteps: PLAN,
      });
      return { ...student, case: patientCase };
    }),
  );
  return { admin, preceptor, session, students };
}

import { once } from "node:events";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { vi } from "vitest";
import { mailFolder } from "../../src/utils/email/mailer";
import { MAIL_QUEUE } from "../../src/utils/scheduler/jobQueue";
import { startMailWorker } from "../../src/utils/scheduler/startJobs";
import { expect, newAddress, tokenIn, test as base } from "../support/harness";

const test = base.extend({
  startWorker: async ({ server: { services } }, provide) => {
    await provide((smtpUrl) =>
      startMailWorker({
        ...services,
        settings: { ...services.settings, smtp: smtpUrl && { url: smtpUrl } },
      }),
    );
    await services.jobs.offWork(MAIL_QUEUE);
  },
});

const eventually = (check) => vi.waitFor(check, { timeout: 60_000 });

test("without SMTP_URL a mail is a file whose link works, with names escaped in its HTML", async ({
  server,
  school,
  admin,
  startWorker,
}) => {
  await school.setRules({ name: "Smith & <Jones> Écoles" });
  const email = newAddress();
  await admin.inviteUser({ email, fullName: "Pat Lee", role: "student" });
  await startWorker();
  const folder = mailFolder(server.services.settings);
  const mail = await eventually(async () =>
    simpleParser(
      await readFile(
        join(
          folder,
          (await readdir(folder)).find((name) => name.endsWith(".eml")),
        ),
      ),
    ),
  );
  expect(mail).toMatchObject({
    to: { text: email },
    subject: "Join Smith & <Jones> Écoles on Chairtime",
  });
  expect(mail.html).toContain("Smith &amp; &lt;Jones&gt;");
  const token = tokenIn(mail.text.match(/http\S+/)[0]);
  expect(
    (
      await server.guest.acceptInvitation({
        token,
        password: "a long password",
      })
    ).user.email,
  ).toBe(email);
});

test("mail goes through SMTP_URL, and one that is refused waits for another try without holding up the rest", async ({
  server,
  ana,
  ben,
  startWorker,
  onTestFinished,
}) => {
  const received = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, done) =>
      done(address === ben.email ? new Error(`${address} is full`) : null),
    onData: (stream, _, done) =>
      simpleParser(stream).then((mail) =>
        done(null, String(received.push(mail))),
      ),
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  for (const { email } of [ben, ana])
    await server.guest.sendMagicLink({ email });
  await startWorker(`smtp://127.0.0.1:${smtp.server.address().port}`);

  const retries = () =>
    server.sql("select output from pgboss.job where state = 'retry'");
  await eventually(async () =>
    expect([received.length, (await retries()).length]).toEqual([1, 1]),
  );
  expect(JSON.stringify(await retries())).not.toContain(ben.email);
  const [, code] = received[0].text.match(/code in the app: (\d{6})/);
  expect(
    (await server.guest.verifyMagicLink({ email: ana.email, code })).user.id,
  ).toBe(ana.id);
});

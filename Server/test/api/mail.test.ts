import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { simpleParser } from "mailparser";
import { vi } from "vitest";
import { mailFolder } from "../../src/utils/email/mailer";
import { MAIL_QUEUE } from "../../src/utils/scheduler/jobQueue";
import { startMailWorker } from "../../src/utils/email/mailWorker";
import { expect, newAddress, tokenIn, test as base } from "../support/harness";
import { smtpRefusal, startSmtp } from "../support/smtp";

const test = base.extend({
  startWorker: async ({ server: { services } }, provide) => {
    await provide((smtpUrl) =>
      startMailWorker({
        ...services,
        log: services.log.child({}, { level: "error" }),
        settings: { ...services.settings, smtp: smtpUrl && { url: smtpUrl } },
      }),
    );
    await services.jobs.offWork(MAIL_QUEUE);
    await services.jobs.purgeQueue(MAIL_QUEUE);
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

const waitingMail = (server) =>
  server.sql("select output from pgboss.job where state = 'retry'");

/** Waits for that many mails to fail, then has them tried at once, as if for the `retry`th time. */
async function retryNow(server, count, retry = "retry_count + 1") {
  await eventually(async () =>
    expect(await waitingMail(server)).toHaveLength(count),
  );
  await server.sql(
    `update pgboss.job set state = 'created', start_after = now(), retry_count = ${retry} - 1 where state = 'retry'`,
  );
}

const refusing = (email, code, words) => ({
  onRcptTo: ({ address }, _, done) =>
    done(address === email ? smtpRefusal(code, `${words} ${address}`) : null),
});

test.for([
  [452, "4.2.2 Mailbox full"],
  [554, "5.7.1 Relay access denied"],
])(
  "a mail that is put off with %i waits for another try without holding up the rest",
  async ([code, words], { server, ana, ben, startWorker }) => {
    const { url, received } = await startSmtp(refusing(ben.email, code, words));
    for (const { email } of [ben, ana])
      await server.guest.sendMagicLink({ email });
    await startWorker(url);

    await eventually(async () =>
      expect([received.length, (await waitingMail(server)).length]).toEqual([
        1, 1,
      ]),
    );
    expect(JSON.stringify(await waitingMail(server))).not.toContain(ben.email);
    const [, typed] = received[0].text.match(/code in the app: (\d{6})/);
    expect(
      (await server.guest.verifyMagicLink({ email: ana.email, code: typed }))
        .user.id,
    ).toBe(ana.id);
  },
);

async function invite(admin, fullName) {
  return admin.inviteUser({ email: newAddress(), fullName, role: "student" });
}

test("mail outlasts an outage, of which administrators hear once, and then each is sent once", async ({
  server,
  admin,
  preceptor,
  startWorker,
}) => {
  const smtp = await startSmtp();
  await smtp.stop();
  const invited = [
    await invite(admin, "Pat Lee"),
    await invite(admin, "Pat Lee"),
  ];
  await startWorker(smtp.url);
  await retryNow(server, 2);
  expect(await admin.notices()).toEqual([]);

  await retryNow(server, 2, 10);
  await eventually(async () =>
    expect(await waitingMail(server)).toHaveLength(2),
  );
  expect(await admin.notices()).toEqual([
    expect.stringMatching(
      /^E-mail to Pat Lee, and perhaps to others, is held up/,
    ),
  ]);
  expect(await preceptor.notices()).toEqual([]);

  await smtp.start();
  await retryNow(server, 2);
  await eventually(async () =>
    expect(
      await server.services.jobs.getQueueSize(MAIL_QUEUE, {
        before: "completed",
      }),
    ).toBe(0),
  );
  expect(smtp.received.map(({ to }) => to.text).sort()).toEqual(
    invited.map(({ email }) => email).sort(),
  );
  for (const { text } of smtp.received)
    await server.guest.acceptInvitation({
      token: tokenIn(text.match(/http\S+/)[0]),
      password: "a long password",
    });
});

test("an address that does not exist is not tried again, and administrators get a link to the person", async ({
  server,
  admin,
  startWorker,
}) => {
  const pat = await invite(admin, "Pat Lee");
  const { url } = await startSmtp(refusing(pat.email, 550, "5.1.1 No user"));
  await startWorker(url);
  await eventually(async () =>
    expect(
      await server.services.jobs.getQueueSize(MAIL_QUEUE, {
        before: "completed",
      }),
    ).toBe(0),
  );
  expect((await admin.listNotices()).items).toMatchObject([
    {
      text: "An e-mail to Pat Lee could not be delivered. Check the address",
      link: `/people/${pat.id}`,
    },
  ]);
});

test("a mail whose last try fails is reported, even to the administrator it was for", async ({
  server,
  admin,
  startWorker,
}) => {
  const smtp = await startSmtp();
  await smtp.stop();
  await server.guest.sendMagicLink({ email: admin.email });
  await startWorker(smtp.url);
  await retryNow(server, 1, "retry_limit");
  await eventually(async () =>
    expect(await admin.notices()).toEqual([
      expect.stringContaining("could not be delivered"),
    ]),
  );
});

test("a mail that a crashed process was holding is sent by another", async ({
  server,
  admin,
  startWorker,
}) => {
  const { url, received } = await startSmtp();
  const { email } = await invite(admin, "Pat Lee");
  const { jobs } = server.services;
  await jobs.fetch(MAIL_QUEUE, { ignoreStartAfter: true });
  await server.sql(
    "update pgboss.job set started_on = now() - interval '61 seconds' where state = 'active'",
  );
  await jobs.maintain();
  await startWorker(url);
  await retryNow(server, 1);
  await eventually(() =>
    expect(received.map(({ to }) => to.text)).toEqual([email]),
  );
});

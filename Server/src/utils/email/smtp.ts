import nodemailer, { type Transporter } from "nodemailer";
import {
  authorityHint,
  privateLinkHint,
  type SmtpSettings,
} from "../../config/links";
import type { Services } from "../../config/services";
import { OperatorError } from "../operatorError";

interface SmtpError extends NodeJS.ErrnoException {
  command?: string;
  responseCode?: number;
}

/** Together well under the time for which a job is held. */
const TIMEOUTS = {
  dnsTimeout: 5000,
  connectionTimeout: 5000,
  greetingTimeout: 15_000,
  socketTimeout: 30_000,
};

/** Node verifies the certificate, against NODE_EXTRA_CA_CERTS too. */
export function smtpTransport({ url, requireTls }: SmtpSettings): Transporter {
  return nodemailer.createTransport({
    url,
    requireTLS: requireTls,
    ...TIMEOUTS,
  });
}

/** The mail server will never take mail for this address. Its other refusals, of the sender or of relaying, are the operator's to mend. */
export function isUnknownRecipient(error: unknown): boolean {
  const { command, responseCode = 0, message } = error as SmtpError;
  return (
    command === "RCPT TO" && responseCode >= 550 && !/\b5\.7\.\d/.test(message)
  );
}

function isOutage({ code, syscall, responseCode }: SmtpError): boolean {
  if (responseCode) return responseCode < 500;
  return (
    ["ETIMEDOUT", "ECONNECTION"].includes(code ?? "") ||
    ["connect", "read", "write"].includes(syscall ?? "")
  );
}

function explainRefusal({ message, command }: SmtpError): string {
  // OpenSSL's words for a greeting in plain text.
  if (/wrong version number|packet length too long/.test(message))
    return "that port does not speak TLS from the first byte. Write smtp:// for STARTTLS, or use the port for smtps://, usually 465.";
  const hint =
    authorityHint(message) ||
    (command === "STARTTLS" ? privateLinkHint("mail") : "");
  return `${message}. ${hint}`.trim();
}

/** A wrong setting stops the start. A mail server that is merely down does not, since mail waits for it. */
export async function checkMail({ settings, log }: Services): Promise<void> {
  if (!settings.smtp) {
    if (settings.allowsSample) return;
    throw new OperatorError(
      "SMTP_URL: a server that others can reach needs mail, for invitations and sign-in links",
    );
  }
  await smtpTransport(settings.smtp)
    .verify()
    .catch((error: SmtpError) => {
      if (isOutage(error))
        return log.warn(
          { reason: error.message },
          "SMTP_URL: the mail server does not answer, so mail waits",
        );
      throw new OperatorError(`SMTP_URL: ${explainRefusal(error)}`);
    });
}

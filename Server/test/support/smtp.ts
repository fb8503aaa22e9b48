import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { onTestFinished } from "vitest";

export function smtpRefusal(responseCode, message) {
  return Object.assign(new Error(message), { responseCode });
}

/** A real mail server on loopback, without TLS unless it is given a certificate. It can be stopped, and started again on its port. */
export async function startSmtp(options = {}) {
  const received = [];
  let [server, port] = [undefined, 0];
  async function start() {
    server = new SMTPServer({
      authOptional: true,
      disableReverseLookup: true,
      disabledCommands: options.cert ? [] : ["STARTTLS"],
      onData: (stream, { secure }, done) =>
        simpleParser(stream).then((mail) => {
          received.push({ ...mail, secure });
          done();
        }),
      ...options,
    });
    // A client that distrusts the certificate hangs up.
    server.on("error", () => undefined);
    await once(server.listen(port, "127.0.0.1"), "listening");
    port = server.server.address().port;
  }
  const stop = () => new Promise((resolve) => server.close(resolve));
  await start();
  onTestFinished(stop);
  return { url: `smtp://127.0.0.1:${port}`, received, start, stop };
}

import type { Input } from "@chairtime/contract";
import { eq } from "drizzle-orm";
import type { Services } from "../../config/services";
import type { Caller } from "../../middleware/authenticate";
import { accounts, signIns } from "../../models";
import { found, refused } from "../../utils/problem";
import { matchesSlowHash } from "../../utils/secrets";
import { forgetAttempts, requireAttempt } from "./attempts";

/** Unlike `proveOwner`, a recent magic link does not stand in for the password: whoever finds the device locked has that too. */
export async function checkPassword(
  services: Services,
  caller: Caller,
  { body }: Input<"checkPassword">,
): Promise<void> {
  const { email, passwordHash } = found(
    await services.db
      .select({ email: accounts.email, passwordHash: accounts.passwordHash })
      .from(signIns)
      .innerJoin(accounts, eq(accounts.id, signIns.accountId))
      .where(eq(signIns.tokenHash, caller.tokenHash)),
  );
  await requireAttempt(services, "password", email);
  if (!(await matchesSlowHash(passwordHash, body.password)))
    throw refused("wrong_password", "This is not your password.", "password");
  await forgetAttempts(services, email);
}

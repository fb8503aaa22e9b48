import type { User } from "@chairtime/contract";
import type { ReactElement } from "react";
import StatusChip from "../../components/cards/StatusChip";
import { t } from "../../translations/i18n";

/** Says why someone cannot sign in. A member who can has no chip. */
export default function StandingChip({
  person,
}: {
  person: User;
}): ReactElement | null {
  if (person.deleted)
    return <StatusChip status="inactive" label={t("Deleted")} />;
  if (!person.active) return <StatusChip status="inactive" />;
  return person.invitationPending ? <StatusChip status="invited" /> : null;
}

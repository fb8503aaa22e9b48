import type { Home, Role } from "@chairtime/contract";
import { t } from "../translations/i18n";

/** What other people's doings bring to Home: notices, and calls for a check. */
export function newsOf(
  { notices, calls }: Home,
  role: Role,
): { id: string; text: string }[] {
  return [
    ...notices.items,
    ...calls.map(({ id, kind, chairNumber, position }) =>
      role === "student"
        ? {
            id: `${id} ${position}`,
            text: t("Place in line: {{position}}", { position: position ?? 1 }),
          }
        : {
            id,
            text: t("{{check}} called at chair {{chairNumber}}", {
              check: t(`check.${kind}`),
              chairNumber,
            }),
          },
    ),
  ];
}

import type { Home } from "@chairtime/contract";
import type { ReactElement } from "react";
import LinkRow from "../../components/cards/LinkRow";
import RowGroup from "../../components/cards/RowGroup";
import StatusChip from "../../components/cards/StatusChip";
import { t } from "../../translations/i18n";

const STEPS = [
  {
    key: "clinic",
    icon: "hospitalBuilding",
    title: t("Add a clinic"),
    to: { name: "NewClinic" },
  },
  {
    key: "term",
    icon: "calendarRangeOutline",
    title: t("Add a term"),
    to: { name: "NewTerm" },
  },
  {
    key: "people",
    icon: "accountPlusOutline",
    title: t("Invite preceptors and students"),
    to: { name: "People" },
  },
  {
    key: "sessions",
    icon: "calendarMultiple",
    title: t("Add sessions"),
    to: { name: "BuildTerm" },
  },
] as const;

/** Leads a new school's administrator to the first bookable session, and then goes away. */
export default function SetUpSteps({
  setUp,
}: Pick<Home, "setUp">): ReactElement | null {
  if (!setUp || STEPS.every(({ key }) => setUp[key])) return null;
  return (
    <RowGroup title={t("Set up your school")}>
      {STEPS.map(({ key, ...step }) => (
        <LinkRow
          key={key}
          {...step}
          trailing={setUp[key] && <StatusChip status="done" />}
        />
      ))}
    </RowGroup>
  );
}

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
    subtitle: t("It holds the chairs that students book."),
    to: { name: "NewClinic" },
  },
  {
    key: "people",
    icon: "accountPlusOutline",
    title: t("Invite preceptors and students"),
    subtitle: t("One by one, or from a roster."),
    to: { name: "People" },
  },
  {
    key: "term",
    icon: "calendarRangeOutline",
    title: t("Add a term"),
    subtitle: t("Its first and last day."),
    to: { name: "NewTerm" },
  },
  {
    key: "sessions",
    icon: "calendarMultiple",
    title: t("Add sessions"),
    subtitle: t("One week's pattern fills the term."),
    to: { name: "BuildTerm" },
  },
  {
    key: "cases",
    icon: "toothOutline",
    title: t("Assign cases"),
    subtitle: t("A student needs a case to book a chair."),
    to: { name: "NewCase" },
  },
] as const;

export function isSettingUp({ setUp }: Pick<Home, "setUp">): boolean {
  return Boolean(setUp && STEPS.some(({ key }) => !setUp[key]));
}

/** Leads a new school's administrator to the point where students can book. */
export default function SetUpSteps({
  setUp,
}: Pick<Home, "setUp">): ReactElement {
  const done = STEPS.filter(({ key }) => setUp?.[key]).length;
  return (
    <RowGroup
      title={t("Set up your school")}
      aside={t("{{done}} of {{total}} done", { done, total: STEPS.length })}
    >
      {STEPS.map(({ key, ...step }) => (
        <LinkRow
          key={key}
          {...step}
          trailing={setUp?.[key] && <StatusChip status="done" />}
        />
      ))}
    </RowGroup>
  );
}

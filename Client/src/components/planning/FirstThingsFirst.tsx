import type { ReactElement, ReactNode } from "react";
import { usePanes } from "../../routes/panes";
import { t } from "../../translations/i18n";
import Pane from "../layout/Pane";
import Placeholder from "../states/Placeholder";
import type { CalendarBasics } from "./useCalendarBasics";

const NEEDS = [
  {
    isMet: ({ clinics }: CalendarBasics) =>
      clinics.some(({ active }) => active),
    icon: "hospitalBuilding",
    title: t("No active clinic yet"),
    text: t("Every session takes place in a clinic, so start with one."),
    action: t("New clinic"),
    to: { name: "NewClinic" },
  },
  {
    isMet: ({ hasPreceptors }: CalendarBasics) => hasPreceptors,
    icon: "accountPlusOutline",
    title: t("No preceptors yet"),
    text: t(
      "Every session has a preceptor. They need not have accepted their invitation.",
    ),
    action: t("Invite people"),
    to: { name: "People" },
  },
  {
    isMet: ({ terms }: CalendarBasics) => terms.length > 0,
    icon: "calendarRangeOutline",
    title: t("No terms yet"),
    text: t("Every session belongs to a term, so start with one."),
    action: t("New term"),
    to: { name: "NewTerm" },
  },
] as const;

/** Stands in for a form that makes sessions until the school has what a session needs. */
export default function FirstThingsFirst({
  title,
  basics,
  children,
}: {
  title: string;
  basics: CalendarBasics;
  children: ReactNode;
}): ReactElement {
  const { open, finish } = usePanes();
  const need = NEEDS.find(({ isMet }) => !isMet(basics));
  if (!need) return <>{children}</>;
  // Saving a term leads on to its sessions, so that form takes this one's place.
  const go = need.to.name === "NewTerm" ? finish : open;
  return (
    <Pane title={title}>
      <Placeholder
        icon={need.icon}
        title={need.title}
        text={need.text}
        action={{ label: need.action, onPress: () => go(need.to) }}
      />
    </Pane>
  );
}

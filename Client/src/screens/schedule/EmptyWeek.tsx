import type { ReactElement } from "react";
import Placeholder from "../../components/states/Placeholder";
import { useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import { t } from "../../translations/i18n";

export default function EmptyWeek({
  filtered,
  onShowAll,
}: {
  filtered: boolean;
  onShowAll(): void;
}): ReactElement {
  const [{ role }, { open }] = [useViewer(), usePanes()];
  const build = role === "admin" && {
    label: t("Add weekly sessions"),
    onPress: () => open({ name: "BuildTerm" }),
  };
  return (
    <Placeholder
      icon="calendarBlankOutline"
      title={t("No sessions this week")}
      text={
        filtered
          ? t("Nothing matches these filters.")
          : build
            ? t("Add sessions, or look at another week.")
            : t("Your school has scheduled none. Look at another week.")
      }
      action={
        filtered ? { label: t("Show all sessions"), onPress: onShowAll } : build
      }
    />
  );
}

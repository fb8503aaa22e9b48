import {
  type Findings,
  formatClockRange,
  type Impact,
} from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useViewer } from "../../provider/viewer";
import { daysOf, dots, weekdayName, whenOf } from "../../services/wording";
import { t } from "../../translations/i18n";
import ActionButton from "../buttons/ActionButton";
import Figure from "../cards/Figure";
import Row from "../cards/Row";
import RowGroup from "../cards/RowGroup";
import Words from "../text/Words";

const SHOWN_AT_FIRST = 3;

function FindingList({
  title,
  findings: { count, items },
}: {
  title: string;
  findings: Findings;
}): ReactElement | null {
  const { zone } = useViewer();
  const [unfolded, setUnfolded] = useState(false);
  const shown = unfolded ? items : items.slice(0, SHOWN_AT_FIRST);
  const listed = items.reduce((sum, { times }) => sum + times, 0);
  if (count === 0) return null;
  return (
    <View className="gap-1">
      <RowGroup title={title} aside={String(count)}>
        {shown.map((finding, index) => (
          <Row
            key={index}
            title={finding.detail}
            subtitle={dots(
              finding.clinicName,
              whenOf(finding, zone),
              finding.times > 1 &&
                t("and {{others}} more", { others: finding.times - 1 }),
            )}
          />
        ))}
      </RowGroup>
      {shown.length < items.length && (
        <ActionButton
          kind="link"
          label={t("Show more")}
          onPress={() => setUnfolded(true)}
        />
      )}
      {unfolded && count > listed && (
        <Words size="small" tone="muted">
          {t("And {{rest}} more.", { rest: count - listed })}
        </Words>
      )}
    </View>
  );
}

/** The translation keys that name the two counts. */
export interface ImpactLabels {
  sessions: string;
  bookings?: string;
}

export default function ImpactSummary({
  impact,
  labels,
}: {
  impact: Impact;
  labels: ImpactLabels;
}): ReactElement {
  return (
    <>
      <View className="flex-row">
        <Figure
          value={impact.sessionCount}
          label={t(labels.sessions, { count: impact.sessionCount })}
        />
        {labels.bookings ? (
          <Figure
            value={impact.bookingCount}
            label={t(labels.bookings, { count: impact.bookingCount })}
          />
        ) : null}
      </View>
      <FindingList title={t("Clashes")} findings={impact.clashes} />
      <FindingList title={t("Skipped")} findings={impact.skipped} />
      <FindingList title={t("Warnings")} findings={impact.warnings} />
      <RowGroup title={t("Sessions")}>
        {impact.weeks.map((week, index) => (
          <Row
            key={index}
            title={dots(
              week.clinicName,
              formatClockRange(week.startTime, week.endTime),
            )}
            subtitle={dots(
              week.firstDate !== week.lastDate &&
                week.weekdays.map(weekdayName).join(", "),
              daysOf(week.firstDate, week.lastDate),
            )}
            trailing={
              <Words size="small" tone="muted">
                {t("sessions", { count: week.count })}
              </Words>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

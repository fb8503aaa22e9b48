import type { Booking } from "@chairtime/contract";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import Panel from "../../components/cards/Panel";
import Icon from "../../components/icons/Icon";
import Words from "../../components/text/Words";
import { usePanes } from "../../routes/panes";
import { dots, stepName } from "../../services/wording";
import { t } from "../../translations/i18n";
import RequestButtons from "./RequestButtons";

export default function RequestCard({
  booking,
}: {
  booking: Booking;
}): ReactElement {
  const { open } = usePanes();
  return (
    <Panel>
      <Pressable
        role="button"
        onPress={() => open({ name: "Request", params: { id: booking.id } })}
        className="min-h-12 flex-row items-center gap-3 active:opacity-60"
      >
        <Words
          size="figure"
          aria-label={t("Chair {{chair}}", { chair: booking.chairNumber })}
          className="min-w-9"
        >
          {booking.chairNumber}
        </Words>
        <View className="flex-1">
          <Words size="heading">{booking.studentName}</Words>
          <Words size="small" tone="muted">
            {dots(
              booking.caseCode,
              booking.plannedSteps.map(stepName).join(", "),
            )}
          </Words>
        </View>
        <Icon name="chevronRight" />
      </Pressable>
      {booking.note ? <Words>{`“${booking.note}”`}</Words> : null}
      <RequestButtons booking={booking} />
    </Panel>
  );
}

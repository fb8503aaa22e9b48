import type { ReactElement } from "react";
import { View } from "react-native";
import BookingRow from "../../components/booking/BookingRow";
import ServerIconAction from "../../components/buttons/ServerIconAction";
import Row from "../../components/cards/Row";
import RowGroup from "../../components/cards/RowGroup";
import ListPane from "../../components/layout/ListPane";
import Callout from "../../components/states/Callout";
import { useToday, useViewer } from "../../provider/viewer";
import { useWholeList } from "../../services/api/reads";
import { useAction } from "../../services/api/useAction";
import { daysOf, dots } from "../../services/wording";
import { t } from "../../translations/i18n";

export default function TimeAway(): ReactElement {
  const { role } = useViewer();
  const periods = useWholeList("listTimeAway", { from: useToday() });
  const remove = useAction("removeTimeAway", t("Time away removed"));
  return (
    <ListPane
      title={t("Time away")}
      reading={periods}
      add={{ label: t("Add time away"), to: { name: "NewTimeAway" } }}
      empty={{
        icon: "airplane",
        title: t("No time away ahead"),
        text: t(
          "Days away, such as an externship, cannot be booked or rostered.",
        ),
      }}
    >
      {(items) =>
        items.map(
          ({
            id,
            studentName,
            reason,
            firstDate,
            lastDate,
            removable,
            collisions,
          }) => (
            <View key={id} className="gap-2">
              <RowGroup>
                <Row
                  icon="airplane"
                  title={role === "admin" ? studentName : reason}
                  subtitle={dots(
                    role === "admin" && reason,
                    daysOf(firstDate, lastDate),
                    !removable && t("set by the school"),
                  )}
                  accessory={
                    removable && (
                      <ServerIconAction
                        icon="trashCanOutline"
                        label={t("Remove {{name}}", { name: reason })}
                        disabled={remove.pending}
                        onPress={() => remove.run({ id })}
                      />
                    )
                  }
                />
              </RowGroup>
              {collisions.length > 0 && (
                <Callout
                  kind="warning"
                  text={t("collisions", { count: collisions.length })}
                >
                  <RowGroup>
                    {collisions.map((booking) => (
                      <BookingRow key={booking.id} booking={booking} />
                    ))}
                  </RowGroup>
                </Callout>
              )}
            </View>
          ),
        )
      }
    </ListPane>
  );
}

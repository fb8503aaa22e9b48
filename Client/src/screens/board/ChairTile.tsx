import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import StatusChip, { type Status } from "../../components/cards/StatusChip";
import Icon, { type IconName } from "../../components/icons/Icon";
import Words from "../../components/text/Words";
import { type ColorName, useColors } from "../../provider/theme";
import { usePanes } from "../../routes/panes";
import { useNow } from "../../services/clock";
import { dots, unbroken, waitedFor } from "../../services/wording";
import { t } from "../../translations/i18n";
import type { Chair } from "./chairStates";

function stateOf({ booking, waiting, toSign, checkedIn, lastAnswer }: Chair): {
  label: string;
  chip: Status;
  icon: IconName;
  color: ColorName;
} {
  if (waiting)
    return {
      label: t(`check.${waiting.kind}`),
      chip: "requested",
      icon: "handBackRight",
      color: "waiting",
    };
  if (toSign)
    return {
      label: t("To sign"),
      chip: "submitted",
      icon: "clipboardTextOutline",
      color: "waiting",
    };
  if (booking?.outcome === "seen")
    return {
      label: t("Finished"),
      chip: "done",
      icon: "checkCircleOutline",
      color: "done",
    };
  if (booking?.outcome)
    return {
      label: t(`outcome.${booking.outcome}`),
      chip: "declined",
      icon: "accountOffOutline",
      color: "refused",
    };
  if (lastAnswer?.status === "not_yet")
    return {
      label: t("Told not yet"),
      chip: "returned",
      icon: "undoVariant",
      color: "refused",
    };
  if (lastAnswer?.kind === "final")
    return {
      label: t("Final passed"),
      chip: "done",
      icon: "checkCircleOutline",
      color: "done",
    };
  if (checkedIn && !lastAnswer)
    return {
      label: t("Checked in"),
      chip: "closed",
      icon: "check",
      color: "idle",
    };
  if (checkedIn)
    return {
      label: t("In treatment"),
      chip: "in_treatment",
      icon: "tooth",
      color: "underWay",
    };
  return {
    label:
      booking?.status === "requested"
        ? t("status.requested")
        : t("Not checked in"),
    chip: "closed",
    icon: "clockOutline",
    color: "idle",
  };
}

export default function ChairTile({
  chair,
  onPress,
}: {
  chair: Chair;
  onPress(): void;
}): ReactElement {
  const [colors, { split, side }, now] = [useColors(), usePanes(), useNow()];
  const { number, booking, waiting } = chair;
  if (!booking) {
    return (
      <View className="min-h-[124px] grow rounded-large border border-dashed border-outline p-3">
        <Words size="display" tone="muted">
          {number}
        </Words>
        <Words size="small" tone="muted">
          {t("Free")}
        </Words>
      </View>
    );
  }
  const { label, chip, icon, color } = stateOf(chair);
  const ground = split && side === "detail" ? "bg-page" : "bg-pane";
  return (
    <Pressable
      role="button"
      aria-label={dots(
        t("Chair {{chair}}", { chair: number }),
        booking.studentName,
        booking.caseCode,
        label,
      )}
      onPress={onPress}
      className={`min-h-[124px] grow rounded-large border-2 p-2.5 active:opacity-60 ${ground} ${waiting ? "border-waiting" : "border-transparent"}`}
    >
      <View className="flex-row items-center justify-between">
        <Words size="display">{number}</Words>
        <Icon name={icon} color={colors[color]} />
      </View>
      <Words size="strong" numberOfLines={2}>
        {booking.studentName}
      </Words>
      <Words size="small" tone="muted" numberOfLines={1}>
        {booking.caseCode ?? t("on duty")}
      </Words>
      <View className="mt-auto flex-row pt-2">
        <StatusChip
          status={chip}
          label={dots(
            label,
            waiting && unbroken(waitedFor(waiting.createdAt, now)),
          )}
        />
      </View>
    </Pressable>
  );
}

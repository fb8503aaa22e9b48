import type { ReactElement } from "react";
import { View } from "react-native";
import { t } from "../../translations/i18n";
import Words from "../text/Words";

const LOOKS = {
  requested: "bg-waiting",
  submitted: "bg-waiting",
  transferred: "bg-waiting",
  proposed: "bg-waiting",
  waitlisted: "bg-waiting",
  in_treatment: "bg-underWay",
  approved: "bg-done",
  done: "bg-done",
  completed: "bg-done",
  ready: "bg-done",
  declined: "bg-refused",
  returned: "bg-refused",
  open: "bg-idle",
  closed: "bg-idle",
  cancelled: "bg-idle",
  withdrawn: "bg-idle",
  draft: "bg-idle",
  inactive: "bg-idle",
  pending: "bg-waiting",
  invited: "bg-waiting",
  reviewed: "bg-done",
  acknowledged: "bg-done",
  rejected: "bg-refused",
};

export type Status = keyof typeof LOOKS;

export default function StatusChip({
  status,
  label,
}: {
  status: Status;
  label?: string;
}): ReactElement {
  return (
    <View className={`max-w-full rounded-full px-2.5 py-0.5 ${LOOKS[status]}`}>
      <Words size="tinyStrong" tone="onChip">
        {label ?? t(`status.${status}`)}
      </Words>
    </View>
  );
}

import type { Booking, CheckCall, EntrySummary } from "@chairtime/contract";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import ActionButton from "../../components/buttons/ActionButton";
import Panel from "../../components/cards/Panel";
import StatusChip from "../../components/cards/StatusChip";
import Sheet from "../../components/dialogs/Sheet";
import CommentField from "../../components/entries/CommentField";
import SubmitBar from "../../components/forms/SubmitBar";
import { useApiForm } from "../../components/forms/useApiForm";
import ButtonRow from "../../components/layout/ButtonRow";
import Words from "../../components/text/Words";
import { useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import { useAction } from "../../services/api/useAction";
import { useNow } from "../../services/clock";
import { dots, waitedFor, workName, wrapWell } from "../../services/wording";
import { t } from "../../translations/i18n";

const SETTLE_MS = 1000;

/** True for a moment after a card has slid into another's place, where a tap may have been meant for that other. */
function useJustMoved(place: number): boolean {
  const [settledAt, setSettledAt] = useState(place);
  useEffect(() => {
    const timer = setTimeout(() => setSettledAt(place), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [place]);
  return settledAt !== place;
}

function NotYetSheet({
  id,
  who,
  onClose,
}: {
  id: string;
  who: string;
  onClose(): void;
}): ReactElement {
  const form = useApiForm({
    endpoint: "deferCheck",
    defaults: { comment: "" },
    toCall: (body) => ({ id, body }),
    onSaved: onClose,
  });
  return (
    <Sheet
      title={dots(t("Not yet"), who)}
      onClose={onClose}
      footer={<SubmitBar form={form} label={t("Send")} />}
    >
      <CommentField
        control={form.control}
        name="comment"
        label={t("What is still to do")}
      />
    </Sheet>
  );
}

export default function CallCard({
  call,
  booking,
  toSign,
  place = 0,
  onLeave,
}: {
  place?: number;
  /** Closes the dialog that it lies in, before it opens another screen. */
  onLeave?(): void;
  call: CheckCall;
  booking: Booking;
  toSign?: EntrySummary;
}): ReactElement {
  const [{ role }, now, { open }] = [useViewer(), useNow(), usePanes()];
  const pass = useAction("passCheck");
  const justMoved = useJustMoved(place);
  const review = (id: string): void => {
    onLeave?.();
    open({ name: "Entry", params: { id } });
  };
  const [deferring, setDeferring] = useState(false);
  const [entry, work] = [
    call.kind === "final" ? toSign : undefined,
    toSign ?? booking.plannedSteps[0],
  ];
  return (
    <View
      role="group"
      aria-label={dots(
        t("Chair {{chair}}", { chair: booking.chairNumber }),
        t(`check.${call.kind}`),
      )}
    >
      <Panel inSheet={Boolean(onLeave)}>
        <View className="flex-row items-center gap-3">
          <Words size="figure" className="min-w-9">
            {booking.chairNumber}
          </Words>
          <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
              <Words size="heading">{t(`check.${call.kind}`)}</Words>
              <StatusChip
                status="requested"
                label={waitedFor(call.createdAt, now)}
              />
            </View>
            <Words size="small" tone="muted">
              {wrapWell(dots(booking.studentName, work && workName(work)))}
            </Words>
          </View>
        </View>
        {role === "preceptor" && (
          <ButtonRow>
            <ActionButton
              grow
              kind="outline"
              label={t("Not yet")}
              onPress={() => setDeferring(true)}
            />
            <ActionButton
              grow
              kind="approve"
              icon="check"
              label={entry ? t("Review") : t("Pass check")}
              needsServer={!entry}
              busy={pass.pending}
              disabled={justMoved}
              onPress={() =>
                entry ? review(entry.id) : pass.run({ id: call.id })
              }
            />
          </ButtonRow>
        )}
      </Panel>
      {deferring && (
        <NotYetSheet
          id={call.id}
          who={booking.studentName}
          onClose={() => setDeferring(false)}
        />
      )}
    </View>
  );
}

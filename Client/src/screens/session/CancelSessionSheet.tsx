import type { SeriesScope, Session } from "@chairtime/contract";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import GoBackButton from "../../components/dialogs/GoBackButton";
import Sheet from "../../components/dialogs/Sheet";
import SubmitBar from "../../components/forms/SubmitBar";
import { useApiForm } from "../../components/forms/useApiForm";
import ImpactSummary from "../../components/planning/ImpactSummary";
import ScopeField from "../../components/planning/ScopeField";
import Loaded from "../../components/states/Loaded";
import Words from "../../components/text/Words";
import { announce } from "../../services/announcements";
import { useRead } from "../../services/api/reads";
import { t } from "../../translations/i18n";

export default function CancelSessionSheet({
  session: { id, seriesId },
  onClose,
}: {
  session: Session;
  onClose(): void;
}): ReactElement {
  const form = useApiForm({
    endpoint: "cancelSession",
    defaults: { scope: "one" as SeriesScope },
    toCall: (body) => ({ id, body }),
    onSaved() {
      announce(t("Cancelled. Everyone booked is told."));
      onClose();
    },
  });
  const scope = useWatch({ control: form.control, name: "scope" });
  const impact = useRead(
    "previewSessionCancel",
    { id, body: { scope } },
    { keepPrevious: true, enabled: !form.pending },
  );
  return (
    <Sheet
      title={t("Cancel this session?")}
      onClose={onClose}
      footer={
        <SubmitBar
          form={form}
          label={t("Yes, cancel")}
          disabled={!impact.data || impact.isPlaceholderData}
          beside={<GoBackButton />}
        />
      }
    >
      {seriesId ? <ScopeField control={form.control} /> : null}
      <Loaded reading={impact}>
        {(counts) => (
          <ImpactSummary
            impact={counts}
            labels={{
              sessions: "sessionsCancelled",
              bookings: "bookingsCancelled",
            }}
          />
        )}
      </Loaded>
      <Words tone="muted">
        {t("Students get a notice and an e-mail. This cannot be undone.")}
      </Words>
    </Sheet>
  );
}

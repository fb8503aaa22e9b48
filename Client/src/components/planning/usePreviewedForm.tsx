import type { Call, EndpointName, Impact, ReplyOf } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { t } from "../../translations/i18n";
import ActionButton from "../buttons/ActionButton";
import Sheet from "../dialogs/Sheet";
import SubmitBar from "../forms/SubmitBar";
import {
  type ApiForm,
  type ApiFormOptions,
  useApiForm,
} from "../forms/useApiForm";
import Words from "../text/Words";
import ImpactSummary, { type ImpactLabels } from "./ImpactSummary";

type PreviewName = {
  [Name in EndpointName]: ReplyOf<Name> extends Impact ? Name : never;
}[EndpointName];

interface Options<
  Name extends EndpointName,
  Values extends FieldValues,
> extends ApiFormOptions<Name, Values> {
  /** Takes the same request as `endpoint`, and stores nothing. */
  preview: PreviewName;
  labels: ImpactLabels;
  confirm: string;
  /** The change in words, where its sessions alone do not tell it. */
  describe?(values: Values): string;
  /** Why it cannot be saved when no session is touched. Without it, that is allowed. */
  ifNoSessions?: string;
}

interface SheetProps<Name extends EndpointName> extends Pick<
  Options<Name, FieldValues>,
  "endpoint" | "labels" | "confirm" | "ifNoSessions" | "onSaved"
> {
  impact: Impact;
  description?: string;
  call: Call<Name>;
  onClose(): void;
}

function PreviewSheet<Name extends EndpointName>({
  impact,
  description,
  call,
  endpoint,
  labels,
  confirm,
  ifNoSessions,
  onSaved,
  onClose,
}: SheetProps<Name>): ReactElement {
  const save = useApiForm({
    endpoint,
    defaults: {},
    toCall: () => call,
    onSaved,
  });
  const obstacle =
    impact.clashes.count > 0
      ? t("Nothing is saved until the clashes are resolved.")
      : impact.sessionCount === 0 && ifNoSessions;
  const footer = (
    <>
      {obstacle && (
        <Words size="small" tone="muted">
          {obstacle}
        </Words>
      )}
      <SubmitBar
        form={save}
        label={confirm}
        disabled={Boolean(obstacle)}
        beside={
          <ActionButton
            grow
            kind="outline"
            label={t("Go back")}
            onPress={onClose}
          />
        }
      />
    </>
  );
  return (
    <Sheet title={t("Before you save")} onClose={onClose} footer={footer}>
      {description ? <Words>{description}</Words> : null}
      <ImpactSummary impact={impact} labels={labels} />
    </Sheet>
  );
}

/** A form whose submit shows what the change would do, and saves on a second tap. Render `sheet` inside it. */
export function usePreviewedForm<
  Name extends EndpointName,
  Values extends FieldValues,
>(
  options: Options<Name, Values>,
): { form: ApiForm<Values>; sheet: ReactElement | undefined } {
  const [previewed, setPreviewed] = useState<{
    impact: Impact;
    call: Call<Name>;
  }>();
  const form = useApiForm({
    ...options,
    endpoint: options.preview as Name,
    onSaved: (impact, call) => setPreviewed({ impact: impact as Impact, call }),
  });
  const close = (): void => setPreviewed(undefined);
  const onSaved: typeof options.onSaved = (reply, call) => {
    close();
    return options.onSaved(reply, call);
  };
  return {
    form,
    sheet: previewed && (
      <PreviewSheet
        {...options}
        {...previewed}
        description={options.describe?.(form.getValues())}
        onSaved={onSaved}
        onClose={close}
      />
    ),
  };
}

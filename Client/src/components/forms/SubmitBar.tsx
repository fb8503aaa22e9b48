import type { ReactElement, ReactNode } from "react";
import ActionButton, { type ActionButtonProps } from "../buttons/ActionButton";
import ButtonRow from "../layout/ButtonRow";
import Callout from "../states/Callout";
import type { Submittable } from "./useApiForm";

export default function SubmitBar({
  form,
  beside,
  ...button
}: Omit<ActionButtonProps, "onPress"> & {
  form: Submittable;
  beside?: ReactNode;
}): ReactElement {
  return (
    <>
      {form.failure ? <Callout kind="error" text={form.failure} /> : null}
      <ButtonRow>
        {beside}
        <ActionButton
          grow
          needsServer
          busy={form.pending}
          onPress={form.submit}
          {...button}
        />
      </ButtonRow>
    </>
  );
}

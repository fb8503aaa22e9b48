import type { ReactElement } from "react";
import { t } from "../../translations/i18n";
import ActionButton from "../buttons/ActionButton";
import ButtonRow from "../layout/ButtonRow";
import Words from "../text/Words";
import Sheet from "./Sheet";

interface Props {
  title: string;
  text: string;
  confirm: string;
  decline?: string;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before a form is left for good. */
export default function QuestionSheet({
  title,
  text,
  confirm,
  decline = t("Keep editing"),
  onConfirm,
  onClose,
}: Props): ReactElement {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <ButtonRow>
          <ActionButton grow kind="outline" label={decline} onPress={onClose} />
          <ActionButton grow label={confirm} onPress={onConfirm} />
        </ButtonRow>
      }
    >
      <Words>{text}</Words>
    </Sheet>
  );
}

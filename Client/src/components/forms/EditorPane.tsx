import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { type FieldValues, useFormState } from "react-hook-form";
import { View } from "react-native";
import { isLeavingAfterSave } from "../../routes/panes";
import { askBeforeUnload } from "../../services/unloading";
import { t } from "../../translations/i18n";
import ActionButton from "../buttons/ActionButton";
import Sheet from "../dialogs/Sheet";
import ButtonRow from "../layout/ButtonRow";
import Pane from "../layout/Pane";
import Words from "../text/Words";
import SubmitBar from "./SubmitBar";
import type { ApiForm } from "./useApiForm";

interface Props<Values extends FieldValues> {
  title: string;
  subtitle?: string;
  form: ApiForm<Values>;
  submitLabel: string;
  reason?: string;
  children: ReactNode;
}

/** A form as a screen. Leaving it with unsaved changes asks first. */
export default function EditorPane<Values extends FieldValues>({
  title,
  subtitle,
  form,
  submitLabel,
  reason,
  children,
}: Props<Values>): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const { isDirty } = useFormState({ control: form.control });
  usePreventRemove(isDirty, ({ data: { action } }) =>
    isLeavingAfterSave(action)
      ? navigation.dispatch(action)
      : setLeaving(action),
  );
  useEffect(() => (isDirty ? askBeforeUnload() : undefined), [isDirty]);
  const stay = (): void => setLeaving(undefined);

  return (
    <Pane
      title={title}
      subtitle={subtitle}
      footer={<SubmitBar form={form} label={submitLabel} reason={reason} />}
    >
      <View className="gap-4">{children}</View>
      {leaving && (
        <Sheet
          title={t("Discard your changes?")}
          onClose={stay}
          footer={
            <ButtonRow>
              <ActionButton
                grow
                kind="outline"
                label={t("Keep editing")}
                onPress={stay}
              />
              <ActionButton
                grow
                label={t("Discard")}
                onPress={() => navigation.dispatch(leaving)}
              />
            </ButtonRow>
          }
        >
          <Words>{t("What you entered here has not been saved.")}</Words>
        </Sheet>
      )}
    </Pane>
  );
}

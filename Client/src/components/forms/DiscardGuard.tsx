import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { type Control, type FieldValues, useFormState } from "react-hook-form";
import { isLeavingAfterSave } from "../../routes/panes";
import { askBeforeUnload } from "../../services/unloading";
import { t } from "../../translations/i18n";
import QuestionSheet from "../dialogs/QuestionSheet";

/** Asks before the screen is left with unsaved changes in this form. */
export default function DiscardGuard<Values extends FieldValues>({
  control,
  field,
  off,
}: {
  control: Control<Values>;
  /** Only this one is worth a question, where the others take a tap to set again. */
  field?: keyof Values;
  off?: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const state = useFormState({ control });
  const isDirty = !off && (field ? field in state.dirtyFields : state.isDirty);
  usePreventRemove(isDirty, ({ data: { action } }) =>
    isLeavingAfterSave(action)
      ? // Someone who tapped elsewhere while it saved goes on to there.
        navigation.dispatch(leaving ?? action)
      : setLeaving(action),
  );
  useEffect(() => (isDirty ? askBeforeUnload() : undefined), [isDirty]);
  if (!leaving) return null;
  return (
    <QuestionSheet
      title={t("Discard your changes?")}
      text={t("What you entered here has not been saved.")}
      confirm={t("Discard")}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}

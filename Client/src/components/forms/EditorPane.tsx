import type { ReactElement, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { View } from "react-native";
import Pane from "../layout/Pane";
import DiscardGuard from "./DiscardGuard";
import SubmitBar from "./SubmitBar";
import type { ApiForm } from "./useApiForm";

interface Props<Values extends FieldValues> {
  title: string;
  subtitle?: string;
  form: ApiForm<Values>;
  submitLabel: string;
  reason?: string;
  /** A second button, next to the one that submits. */
  beside?: ReactElement;
  children: ReactNode;
}

/** A form as a screen. Leaving it with unsaved changes asks first. */
export default function EditorPane<Values extends FieldValues>({
  title,
  subtitle,
  form,
  submitLabel,
  reason,
  beside,
  children,
}: Props<Values>): ReactElement {
  return (
    <Pane
      title={title}
      subtitle={subtitle}
      footer={
        <SubmitBar
          form={form}
          label={submitLabel}
          reason={reason}
          beside={beside}
        />
      }
    >
      <View className="gap-4">{children}</View>
      <DiscardGuard control={form.control} />
    </Pane>
  );
}

import type { ReactElement } from "react";
import OptionRows from "../cards/OptionRows";
import Sheet from "./Sheet";

export interface Option<Value = string> {
  value: Value;
  label: string;
  detail?: string;
  disabled?: boolean;
}

interface Props<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChoose(value: Value): void;
  onClose(): void;
}

export default function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onChoose,
  onClose,
}: Props<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <OptionRows
        options={options}
        value={value}
        onChoose={(chosen) => {
          onChoose(chosen);
          onClose();
        }}
      />
    </Sheet>
  );
}

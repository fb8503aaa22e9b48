import type { ReactElement } from "react";
import Row from "../cards/Row";
import RowGroup from "../cards/RowGroup";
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
      <RowGroup>
        {options.map((option) => (
          <Row
            key={option.value}
            title={option.label}
            subtitle={option.detail}
            choice={{ role: "radio", checked: option.value === value }}
            onPress={() => {
              onChoose(option.value);
              onClose();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

import type { ReactElement } from "react";
import type { Option } from "../dialogs/OptionSheet";
import Row from "./Row";
import RowGroup from "./RowGroup";

export default function OptionRows<Value extends string>({
  options,
  value,
  onChoose,
}: {
  options: Option<Value>[];
  value: Value | undefined;
  onChoose(value: Value): void;
}): ReactElement {
  return (
    <RowGroup>
      {options.map((option) => (
        <Row
          key={option.value}
          title={option.label}
          subtitle={option.detail}
          disabled={option.disabled}
          choice={{ role: "radio", checked: option.value === value }}
          onPress={() => onChoose(option.value)}
        />
      ))}
    </RowGroup>
  );
}

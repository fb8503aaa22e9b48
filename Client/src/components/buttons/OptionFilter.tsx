import { type ReactElement, useState } from "react";
import OptionSheet, { type Option } from "../dialogs/OptionSheet";
import FilterButton from "./FilterButton";

export default function OptionFilter<Value extends string>({
  name,
  options,
  value,
  onChoose,
}: {
  name: string;
  options: Option<Value>[];
  value: Value;
  onChoose(value: Value): void;
}): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <FilterButton
        name={name}
        value={options.find((option) => option.value === value)?.label ?? name}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={name}
          options={options}
          value={value}
          onChoose={onChoose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

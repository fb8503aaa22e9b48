import type { ReactElement } from "react";
import { View } from "react-native";
import Icon from "../icons/Icon";
import InputBox from "./InputBox";

export default function SearchBox({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange(text: string): void;
}): ReactElement {
  return (
    <InputBox
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={40}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      before={
        <View className="pl-2.5">
          <Icon name="magnify" />
        </View>
      }
    />
  );
}

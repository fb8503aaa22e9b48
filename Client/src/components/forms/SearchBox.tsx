import type { ReactElement } from "react";
import { View } from "react-native";
import Icon from "../icons/Icon";
import InputBox from "./InputBox";

/** Paper's Searchbar would add two buttons that do nothing while it is empty, one of them invisible. */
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
        <View className="pl-3">
          <Icon name="magnify" />
        </View>
      }
    />
  );
}

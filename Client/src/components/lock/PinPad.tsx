import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useState,
} from "react";
import { Pressable, View } from "react-native";
import { onKey } from "../../services/lock/inputEvents";
import { PIN_LENGTH } from "../../services/lock/unlock";
import { useSpoken } from "../../services/useSpoken";
import { t } from "../../translations/i18n";
import Icon from "../icons/Icon";
import Words from "../text/Words";

const ROWS = ["123", "456", "789"];

function Key({
  label,
  onPress,
  children,
}: {
  label: string;
  onPress(): void;
  children?: ReactNode;
}): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`h-[72px] flex-1 items-center justify-center rounded-large active:opacity-60 ${children ? "" : "bg-card"}`}
    >
      {children ?? (
        <Words size="figure" maxFontSizeMultiplier={1.5}>
          {label}
        </Words>
      )}
    </Pressable>
  );
}

/** Keys large enough for a glove. The last digit hands the PIN over and empties the pad. */
export default function PinPad({
  prompt,
  failure,
  deaf,
  onEntered,
}: {
  prompt: string;
  failure?: string;
  /** It is out of sight, so a keyboard's keys are not meant for it. */
  deaf?: boolean;
  onEntered(pin: string): void;
}): ReactElement {
  const [typed, setTyped] = useState("");
  const erase = (): void => setTyped(typed.slice(0, -1));
  const add = (digit: string): void => {
    const pin = typed + digit;
    setTyped(pin.length < PIN_LENGTH ? pin : "");
    if (pin.length === PIN_LENGTH) onEntered(pin);
  };
  const pressed = useEffectEvent((key: string) => {
    if (/^\d$/.test(key)) add(key);
    if (key === "Backspace") erase();
  });
  useEffect(() => (deaf ? undefined : onKey(pressed)), [deaf]);
  useSpoken(failure ?? prompt);

  return (
    <View className="w-full max-w-[340px] gap-2.5 self-center">
      {/* Room for two lines, so that a message does not move the keys. */}
      <View className="min-h-[42px] justify-center">
        <Words
          key={failure}
          role={failure ? "alert" : undefined}
          aria-live={failure ? undefined : "polite"}
          tone={failure ? "accent" : "muted"}
          className="text-center"
        >
          {failure ?? prompt}
        </Words>
      </View>
      <View
        accessible
        role="img"
        aria-label={t("{{typed}} of {{length}} digits entered", {
          typed: typed.length,
          length: PIN_LENGTH,
        })}
        className="flex-row justify-center gap-4 pb-3"
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`size-4 rounded-full border-2 border-ink ${index < typed.length ? "bg-ink" : ""}`}
          />
        ))}
      </View>
      {ROWS.map((row) => (
        <View key={row} className="flex-row gap-2.5">
          {[...row].map((digit) => (
            <Key key={digit} label={digit} onPress={() => add(digit)} />
          ))}
        </View>
      ))}
      <View className="flex-row gap-2.5">
        <View className="flex-1" />
        <Key label="0" onPress={() => add("0")} />
        <Key label={t("Erase")} onPress={erase}>
          <Icon name="backspaceOutline" size={30} />
        </Key>
      </View>
    </View>
  );
}

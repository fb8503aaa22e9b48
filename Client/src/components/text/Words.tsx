import { type ComponentProps, memo, type ReactElement } from "react";
import { Text } from "react-native";

const SIZES = {
  figure: "font-heavy text-[32px] leading-[38px]",
  display: "font-heavy text-[26px] leading-[32px]",
  title: "font-heavy text-[21px] leading-[27px]",
  heading: "font-heavy text-[17px] leading-[23px]",
  strong: "font-heavy text-[15px] leading-[21px]",
  body: "font-body text-[15px] leading-[21px]",
  button: "font-strong text-[15px] leading-[20px]",
  label: "font-strong text-[14px] leading-[19px]",
  small: "font-body text-[14px] leading-[19px]",
  tinyStrong: "font-heavy text-[13px] leading-[17px]",
  micro: "font-body text-[11px] leading-[15px] tracking-tight",
  tiny: "font-body text-[12.5px] leading-[17px]",
};

const TONES = {
  ink: "text-ink",
  muted: "text-muted",
  mutedOnCard: "text-mutedOnCard",
  accent: "text-accent",
  onChip: "text-onChip",
  white: "text-white",
};

interface Props extends ComponentProps<typeof Text> {
  size?: keyof typeof SIZES;
  tone?: keyof typeof TONES;
}

/**
 * Not Paper's Text, which takes no classes and works out its style at each of the hundreds of labels in a grid.
 * Memoized, since a redraw leaves most text as it was.
 */
export default memo(function Words({
  size = "body",
  tone = "ink",
  className = "",
  ...props
}: Props): ReactElement {
  return (
    <Text className={`${SIZES[size]} ${TONES[tone]} ${className}`} {...props} />
  );
});

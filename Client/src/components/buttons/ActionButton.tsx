import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { Button } from "react-native-paper";
import { PRESSED_SHADE, useColors } from "../../provider/theme";
import { useOfflineReason } from "../../services/offline/connection";
import Icon, { type IconName } from "../icons/Icon";
import Spinner from "../states/Spinner";
import Words from "../text/Words";

export interface ActionButtonProps {
  label: string;
  onPress(): void;
  kind?: "main" | "approve" | "outline" | "link";
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Why it cannot be pressed. It disables the button, and shows beside it. */
  reason?: string;
  /** Offline, that is its reason. */
  needsServer?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  spokenLabel?: string;
}

const LOOKS = {
  main: { mode: "contained", ground: "action" },
  approve: { mode: "contained", ground: "approve" },
  outline: { mode: "outlined", tone: "ink" },
  link: { mode: "text", tone: "accent" },
} as const;

const ICON_SIZE = 20;
const LEAST_WIDTH = 120;

export default function ActionButton({
  label,
  onPress,
  kind = "main",
  icon,
  busy,
  disabled,
  reason: ownReason,
  needsServer,
  grow,
  spokenLabel,
}: ActionButtonProps): ReactElement {
  const [colors, { fontScale }] = [useColors(), useWindowDimensions()];
  const offline = useOfflineReason(Boolean(needsServer));
  const reason = ownReason ?? offline;
  const idle = Boolean(disabled || reason || busy);
  const look = LOOKS[kind];
  const mark = ({ color }: { color: string }): ReactElement =>
    icon && !busy ? (
      <Icon name={icon} size={ICON_SIZE} color={color} />
    ) : (
      <Spinner size={ICON_SIZE} color={color} />
    );
  return (
    <View
      className={`max-w-full gap-2 ${grow ? "shrink grow" : ""}`}
      style={grow && { flexBasis: LEAST_WIDTH * fontScale }}
    >
      {reason ? (
        <Words size="small" tone="muted">
          {reason}
        </Words>
      ) : null}
      <Button
        compact
        mode={look.mode}
        buttonColor={"ground" in look ? colors[look.ground] : undefined}
        textColor={"tone" in look ? colors[look.tone] : undefined}
        rippleColor={PRESSED_SHADE}
        icon={icon || busy ? mark : undefined}
        accessibilityLabel={spokenLabel ?? label}
        disabled={idle}
        onPress={onPress}
        style={idle && "tone" in look && { opacity: 0.6 }}
        contentStyle={{
          minHeight: kind === "outline" ? 46 : 48,
          paddingHorizontal: grow ? 0 : 8,
        }}
        labelStyle={{ flexShrink: 1 }}
      >
        {label}
      </Button>
    </View>
  );
}

import type { ReactElement } from "react";
import { ActivityIndicator, useWindowDimensions, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useColors } from "../../provider/theme";
import { useOffline } from "../../services/offline/connection";
import { t } from "../../translations/i18n";
import Icon, { type IconName } from "../icons/Icon";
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

const NEEDS_SERVER = t("You are offline. This needs a connection.");

const LOOKS = {
  main: { ground: "action", tone: "white" },
  approve: { ground: "approve", tone: "white" },
  outline: { ground: undefined, tone: "ink" },
  link: { ground: undefined, tone: "accent" },
} as const;

const LEAST_WIDTH = 120;
const PRESSED_SHADE = "rgba(0, 0, 0, 0.2)";

/** Built on Paper's ripple, since its Button cuts a label that needs two lines. */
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
  const offline = useOffline((state) => state && needsServer);
  const reason = ownReason ?? (offline ? NEEDS_SERVER : undefined);
  const idle = Boolean(disabled || reason || busy);
  const { ground } = LOOKS[kind];
  const tone = idle ? "muted" : LOOKS[kind].tone;
  const color = tone === "white" ? "#FFFFFF" : colors[tone];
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
      <TouchableRipple
        borderless
        role="button"
        aria-label={spokenLabel ?? label}
        onPress={onPress}
        disabled={idle}
        rippleColor={PRESSED_SHADE}
        style={{
          borderRadius: 10,
          borderWidth: kind === "outline" ? 1 : 0,
          borderColor: idle ? colors.line : colors.outline,
          backgroundColor: ground && colors[idle ? "line" : ground],
        }}
      >
        <View
          className={`flex-row items-center justify-center gap-2 py-2 ${kind === "outline" ? "min-h-[46px]" : "min-h-12"} ${grow ? "px-2" : "px-4"} ${idle && !ground ? "opacity-60" : ""}`}
        >
          {busy ? (
            <ActivityIndicator aria-hidden color={color} />
          ) : (
            icon && <Icon name={icon} size={20} color={color} />
          )}
          <Words size="button" tone={tone} className="shrink text-center">
            {label}
          </Words>
        </View>
      </TouchableRipple>
    </View>
  );
}

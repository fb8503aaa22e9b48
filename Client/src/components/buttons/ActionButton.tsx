import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { Button } from "react-native-paper";
import { FONTS, useColors } from "../../provider/theme";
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

export const NEEDS_SERVER = t("You are offline. This needs a connection.");

const MODES = {
  main: "contained",
  approve: "contained",
  outline: "outlined",
  link: "text",
} as const;

const PRESSED_SHADE = "rgba(0, 0, 0, 0.2)";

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
  const colors = useColors();
  const offline = useOffline((state) => state && needsServer);
  const reason = ownReason ?? (offline ? NEEDS_SERVER : undefined);
  return (
    <View className={grow ? "min-w-[128px] flex-1 gap-2" : "gap-2"}>
      {reason ? (
        <Words size="small" tone="muted">
          {reason}
        </Words>
      ) : null}
      <Button
        mode={MODES[kind]}
        onPress={onPress}
        disabled={Boolean(disabled || reason || busy)}
        accessibilityLabel={spokenLabel ?? label}
        icon={
          busy
            ? ({ color }) => <ActivityIndicator aria-hidden color={color} />
            : icon &&
              (({ color }) => <Icon name={icon} size={20} color={color} />)
        }
        buttonColor={kind === "approve" ? colors.approve : undefined}
        // Paper would lighten a filled button under the pointer, and its white label would lose contrast.
        rippleColor={MODES[kind] === "contained" ? PRESSED_SHADE : undefined}
        textColor={
          kind === "outline"
            ? colors.ink
            : kind === "link"
              ? colors.accent
              : undefined
        }
        style={
          MODES[kind] !== "contained" &&
          Boolean(disabled || reason) && { opacity: 0.5 }
        }
        contentStyle={{ minHeight: 48 }}
        labelStyle={{
          fontFamily: FONTS.strong,
          fontSize: 15,
          letterSpacing: 0,
        }}
      >
        {label}
      </Button>
    </View>
  );
}

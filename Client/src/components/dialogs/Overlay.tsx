import type { ReactElement, ReactNode } from "react";
import { Modal } from "react-native";
import ColorScope from "../../provider/ColorScope";
import { useLocked } from "../../services/lock/lock";
import { t } from "../../translations/i18n";
import Lockable from "../lock/Lockable";
import Announcer from "../states/Announcer";

interface Props {
  label: string;
  visible?: boolean;
  /** Escape, or Android's back button. */
  onClose(): void;
  /** On iOS and the web, once it has left the screen. */
  onGone?(): void;
  children: ReactNode;
}

/** The platform's own modal, which keeps focus inside. Every dialog goes through it, so that the lock covers them all. */
export default function Overlay({
  label,
  visible,
  onClose,
  onGone,
  children,
}: Props): ReactElement {
  const locked = useLocked();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      aria-label={locked ? t("Locked") : label}
      onRequestClose={() => locked || onClose()}
      onDismiss={onGone}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
    >
      <ColorScope>
        <Lockable>
          {children}
          <Announcer edge="top" />
        </Lockable>
      </ColorScope>
    </Modal>
  );
}

import { type ReactElement, useRef, useState } from "react";
import { Platform } from "react-native";
import { useOfflineReason } from "../../services/offline/connection";
import Row from "../cards/Row";
import RowGroup from "../cards/RowGroup";
import Sheet from "../dialogs/Sheet";
import type { IconName } from "../icons/Icon";
import IconAction from "./IconAction";

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress(): void;
  /** Why it cannot be chosen. */
  reason?: string;
  /** Offline, that is its reason. */
  needsServer?: boolean;
}

/** Less common actions, as rows large enough for a glove. */
export default function ActionMenu({
  title,
  items,
}: {
  title: string;
  items: (MenuItem | false | null)[];
}): ReactElement | null {
  const [open, setOpen] = useState(false);
  const chosen = useRef<MenuItem>(null);
  const offline = useOfflineReason();
  const offered = items
    .filter((item) => !!item)
    .map((item) => ({
      ...item,
      reason: item.reason ?? (item.needsServer ? offline : undefined),
    }));
  if (offered.length === 0) return null;

  const act = (): void => {
    chosen.current?.onPress();
    chosen.current = null;
  };
  const choose = (item: MenuItem): void => {
    chosen.current = item;
    setOpen(false);
    // Until this dialog is gone, iOS cannot present another, and a browser has not given the focus back. Android never says when that is.
    if (Platform.OS === "android") act();
  };

  return (
    <>
      <IconAction
        icon="dotsVertical"
        label={title}
        onPress={() => setOpen(true)}
      />
      <Sheet
        title={title}
        visible={open}
        onClose={() => setOpen(false)}
        onGone={act}
      >
        <RowGroup>
          {offered.map((item) => (
            <Row
              key={item.label}
              icon={item.icon}
              title={item.label}
              subtitle={item.reason}
              disabled={Boolean(item.reason)}
              onPress={() => choose(item)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

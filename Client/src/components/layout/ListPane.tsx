import type { ReactElement, ReactNode } from "react";
import { usePanes } from "../../routes/panes";
import type { Destination } from "../../routes/screenMap";
import type { Reading } from "../../services/api/reads";
import ActionButton from "../buttons/ActionButton";
import type { IconName } from "../icons/Icon";
import Loaded from "../states/Loaded";
import Placeholder from "../states/Placeholder";
import Pane from "./Pane";

interface Props<Item> {
  title: string;
  reading: Reading<Item[]>;
  add: { label: string; to: Destination };
  empty: { icon: IconName; title: string; text: string };
  children(items: Item[]): ReactNode;
}

/** A short list with a button that adds to it. */
export default function ListPane<Item>({
  title,
  reading,
  add,
  empty,
  children,
}: Props<Item>): ReactElement {
  const { open } = usePanes();
  return (
    <Pane
      title={title}
      footer={
        <ActionButton
          icon="plus"
          label={add.label}
          onPress={() => open(add.to)}
        />
      }
    >
      <Loaded reading={reading}>
        {(items) =>
          items.length > 0 ? children(items) : <Placeholder {...empty} />
        }
      </Loaded>
    </Pane>
  );
}

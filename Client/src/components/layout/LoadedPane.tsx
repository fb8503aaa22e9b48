import type { ReactElement, ReactNode } from "react";
import type { Reading } from "../../services/api/reads";
import Loaded from "../states/Loaded";
import Pane from "./Pane";

/** For a pane whose heading comes from its data. Until then it has a plain title, and a way back. */
export default function LoadedPane<Data>({
  title,
  reading,
  children,
}: {
  title: string;
  reading: Reading<Data>;
  children(data: Data): ReactNode;
}): ReactElement {
  return (
    <Loaded
      reading={reading}
      frame={(state) => <Pane title={title}>{state}</Pane>}
    >
      {children}
    </Loaded>
  );
}

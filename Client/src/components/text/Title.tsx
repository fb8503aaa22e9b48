import type { ReactElement } from "react";
import { wrapWell } from "../../services/wording";
import Words from "./Words";

/** The heading of a pane or a dialog. It does not scroll, so a long one is set smaller, to leave room below it. */
export default function Title({
  text,
  level,
  className,
}: {
  text: string;
  level: 1 | 2;
  className: string;
}): ReactElement {
  return (
    <Words
      size={
        text.length > 100 ? "strong" : text.length > 48 ? "heading" : "title"
      }
      role="heading"
      aria-level={level}
      className={className}
    >
      {wrapWell(text)}
    </Words>
  );
}

import type { DaySheetSession } from "@chairtime/contract";
import type { ReactElement } from "react";

export interface PrintButtonProps {
  date: string;
  sessions: DaySheetSession[];
}

/** Printing is for the web app. */
export default function PrintButton(_: PrintButtonProps): ReactElement | null {
  return null;
}

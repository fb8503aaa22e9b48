import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { usePanes } from "../../routes/panes";
import { t } from "../../translations/i18n";
import Pane from "../layout/Pane";
import Failure from "./Failure";

/** Stands in for a screen that threw, or whose code could not be fetched. The tabs and the way back still work. */
export default function Crashed({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const message = (
    <Failure
      icon="alertCircleOutline"
      title={t("This screen could not be shown")}
      text={t("What you saved is safe. Try again, or go to another screen.")}
      action={{ label: t("Try again"), onPress: () => resetErrorBoundary() }}
    />
  );
  return usePanes().side === "list" ? (
    message
  ) : (
    <Pane title={t("Something went wrong")}>{message}</Pane>
  );
}

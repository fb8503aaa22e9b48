import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { usePanes } from "../../routes/panes";
import { wrapWell } from "../../services/wording";
import { t } from "../../translations/i18n";
import IconAction from "../buttons/IconAction";
import Title from "../text/Title";
import Words from "../text/Words";
import BottomBar from "./BottomBar";
import FormScroll from "./FormScroll";

interface Props {
  title: string;
  chip?: ReactNode;
  subtitle?: string;
  actions?: ReactNode;
  /** Stays in reach below what scrolls. */
  footer?: ReactNode;
  fixed?: boolean;
  children: ReactNode;
}

/** A detail screen: beside its list on a tablet, pushed over it on a phone. */
export default function Pane({
  title,
  chip,
  subtitle,
  actions,
  footer,
  fixed,
  children,
}: Props): ReactElement {
  const { split, depth, back } = usePanes();
  const goesBack = !split || depth > 1;
  // The subtitle scrolls away, since long names or large text would leave no room below it.
  const lead = subtitle ? (
    <Words size="small" tone="muted" className="-mb-1 -mt-1">
      {wrapWell(subtitle)}
    </Words>
  ) : null;
  return (
    <View className={`flex-1 ${split ? "bg-pane" : "bg-page"}`}>
      <View
        className={`flex-row items-start pr-1 pt-2 ${goesBack ? "pl-1" : "pl-4"}`}
      >
        {goesBack && (
          <IconAction icon="arrowLeft" label={t("Back")} onPress={back} />
        )}
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1 py-2.5 pr-2">
          <Title
            text={title}
            level={split ? 2 : 1}
            className="max-w-full shrink"
          />
          {chip}
        </View>
        {actions}
        {!goesBack && (
          <IconAction icon="close" label={t("Close")} onPress={back} />
        )}
      </View>
      {fixed ? (
        <View className="flex-1 gap-3 px-4 pb-4 pt-1">
          {lead}
          {children}
        </View>
      ) : (
        // A keyboard can then scroll a pane that holds no control.
        <FormScroll
          tabIndex={0}
          contentContainerClassName="grow gap-4 px-4 pb-4 pt-1"
        >
          {lead}
          {children}
        </FormScroll>
      )}
      {footer ? <BottomBar>{footer}</BottomBar> : null}
    </View>
  );
}

import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useReducer,
  useState,
} from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { askBeforeUnload } from "../../services/unloading";
import { useSpoken } from "../../services/useSpoken";
import { t } from "../../translations/i18n";
import ActionButton from "../buttons/ActionButton";
import IconAction from "../buttons/IconAction";
import ButtonRow from "../layout/ButtonRow";
import FormScroll from "../layout/FormScroll";
import Title from "../text/Title";
import Words from "../text/Words";
import Overlay from "./Overlay";
import { TypedTextContext } from "./typedText";

interface Props {
  title: string;
  visible?: boolean;
  onClose(): void;
  /** On iOS, once it has left the screen. */
  onGone?(): void;
  /** Stays above what scrolls. */
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** Closes the dialog as its own cross does, for a button inside it. */
export const CloseSheetContext = createContext<() => void>(() => undefined);

/** A dialog. Closing it with typed text asks first, at its own foot, since iOS cannot dismiss two modals at once. */
export default function Sheet({
  title,
  visible = true,
  onClose,
  onGone,
  header,
  footer,
  children,
}: Props): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [typedFields, countTyped] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  const [asking, setAsking] = useState(false);
  const typed = typedFields > 0;
  if (asking && !typed) setAsking(false);
  useSpoken(asking && t("Discard what you typed?"));
  const close = (): void => (typed ? setAsking(true) : onClose());
  useEffect(() => (typed ? askBeforeUnload() : undefined), [typed]);

  const foot = asking ? (
    <>
      <Words size="strong" role="alert">
        {t("Discard what you typed?")}
      </Words>
      <ButtonRow>
        <ActionButton
          grow
          kind="outline"
          label={t("Keep editing")}
          onPress={() => setAsking(false)}
        />
        <ActionButton grow label={t("Discard")} onPress={onClose} />
      </ButtonRow>
    </>
  ) : (
    footer
  );

  return (
    <Overlay label={title} visible={visible} onClose={close} onGone={onGone}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className="flex-1 items-center justify-center bg-scrim"
          style={{
            paddingTop: top + 16,
            paddingBottom: bottom + 16,
            paddingLeft: left + 12,
            paddingRight: right + 12,
          }}
        >
          <View
            className={`max-h-full w-full max-w-[480px] shrink rounded-large bg-pane ${header ? "h-[620px]" : ""}`}
          >
            <View className="flex-row items-center py-2 pl-4 pr-1">
              <Title text={title} level={2} className="flex-1" />
              <IconAction icon="close" label={t("Close")} onPress={close} />
            </View>
            {header ? <View className="px-4 pb-3">{header}</View> : null}
            <FormScroll
              className="shrink"
              contentContainerClassName="gap-4 px-4 pb-4"
            >
              <TypedTextContext value={countTyped}>{children}</TypedTextContext>
            </FormScroll>
            {foot ? (
              <View className="gap-2 border-t border-line px-4 py-3">
                <CloseSheetContext value={close}>{foot}</CloseSheetContext>
              </View>
            ) : null}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

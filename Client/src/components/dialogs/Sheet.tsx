import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ColorScope from "../../provider/ColorScope";
import { t } from "../../translations/i18n";
import IconAction from "../buttons/IconAction";
import Words from "../text/Words";
import FormScroll from "../layout/FormScroll";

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

/** A dialog on the platform's own modal, which keeps focus inside and answers Escape and Android's back button. */
export default function Sheet({
  title,
  visible = true,
  onClose,
  onGone,
  header,
  footer,
  children,
}: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={onGone}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
    >
      <ColorScope>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View
            className="flex-1 items-center justify-center bg-scrim px-3"
            style={{ paddingTop: top + 16, paddingBottom: bottom + 16 }}
          >
            <View
              className={`max-h-full w-full max-w-[480px] shrink rounded-large bg-pane ${header ? "h-[620px]" : ""}`}
            >
              <View className="flex-row items-center py-2 pl-4 pr-1">
                <Words
                  size="title"
                  role="heading"
                  aria-level={2}
                  className="flex-1"
                >
                  {title}
                </Words>
                <IconAction icon="close" label={t("Close")} onPress={onClose} />
              </View>
              {header ? <View className="px-4 pb-3">{header}</View> : null}
              <FormScroll
                className="shrink"
                contentContainerClassName="gap-4 px-4 pb-4"
              >
                {children}
              </FormScroll>
              {footer ? (
                <View className="gap-2 border-t border-line px-4 py-3">
                  {footer}
                </View>
              ) : null}
            </View>
          </View>
        </KeyboardAvoidingView>
      </ColorScope>
    </Modal>
  );
}

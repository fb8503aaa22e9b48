import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import Icon, { type IconName } from "../icons/Icon";
import Words from "../text/Words";

/** The centred column of the screens before Home. */
export default function Doorway({
  icon = "seatReclineExtra",
  title,
  text,
  children,
}: {
  /** Null where the room is needed. */
  icon?: IconName | null;
  title: string;
  text?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow items-center justify-center p-6"
        >
          <View role="main" className="w-full max-w-[400px] gap-4">
            <View className="items-center gap-2 pb-2">
              {icon && (
                <View className="mb-1 size-[72px] items-center justify-center rounded-large bg-action">
                  <Icon name={icon} size={46} color="#FFFFFF" />
                </View>
              )}
              <Words
                size="figure"
                role="heading"
                aria-level={1}
                className="text-center"
              >
                {title}
              </Words>
              {text ? (
                <Words tone="muted" className="max-w-full text-center">
                  {text}
                </Words>
              ) : null}
            </View>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

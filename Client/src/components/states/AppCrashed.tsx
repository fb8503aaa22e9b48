import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import type { FallbackProps } from "react-error-boundary";
import { ScrollView, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import ColorScope from "../../provider/ColorScope";
import { paperTheme, useScheme } from "../../provider/theme";
import { useSignIn } from "../../services/signIn";
import { signOut } from "../../services/signOut";
import { t } from "../../translations/i18n";
import ActionButton from "../buttons/ActionButton";
import Failure from "./Failure";

/** Stands in for the whole app, and so brings its own theme. Signing out is the way past a fault in what the device has stored. */
export default function AppCrashed({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const signedIn = useSignIn(({ token }) => Boolean(token));
  useEffect(() => hideSplashScreen(), []);
  return (
    <ColorScope>
      <ThemeProvider theme={paperTheme(useScheme(), true)}>
        <ScrollView
          className="bg-page"
          contentContainerClassName="grow items-center justify-center"
        >
          <View className="max-w-full">
            <Failure
              icon="alertCircleOutline"
              title={t("Something went wrong")}
              text={t("What you saved is safe.")}
              action={{
                label: t("Try again"),
                onPress: () => resetErrorBoundary(),
              }}
            />
          </View>
          {signedIn && (
            <ActionButton
              kind="link"
              label={t("Sign out")}
              onPress={() => void signOut().then(() => resetErrorBoundary())}
            />
          )}
        </ScrollView>
      </ThemeProvider>
    </ColorScope>
  );
}

import { QueryClientProvider } from "@tanstack/react-query";
import { preventAutoHideAsync } from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import Lockable, { LockScreenContext } from "./components/lock/Lockable";
import Announcer from "./components/states/Announcer";
import AppCrashed from "./components/states/AppCrashed";
import ReleaseOffer from "./components/states/ReleaseOffer";
import LookProvider from "./provider/LookProvider";
import Entrance from "./routes/Entrance";
import LockScreen from "./screens/lock/LockScreen";
import { queryClient, watchDevice } from "./services/api/queryClient";
import { restoreServer } from "./services/api/serverAddress";
import { startClock } from "./services/clock";
import { sweepScratchFiles } from "./services/files/scratchFiles";
import { watchLock } from "./services/lock/lock";
import { restoreSignIn } from "./services/signIn";
import { letSpaceToggle } from "./services/spaceKey";

// Entrance hides it, once it knows which screen to show.
void preventAutoHideAsync();

export default function App(): ReactElement {
  useEffect(() => watchLock(), []);
  useEffect(() => sweepScratchFiles(), []);
  useEffect(() => void restoreServer().then(restoreSignIn), []);
  useEffect(() => watchDevice(), []);
  useEffect(() => startClock(), []);
  useEffect(() => letSpaceToggle(), []);

  return (
    <ErrorBoundary FallbackComponent={AppCrashed}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <QueryClientProvider client={queryClient}>
            <LookProvider>
              <LockScreenContext value={<LockScreen />}>
                <Lockable>
                  <Entrance />
                  <Announcer edge="bottom" />
                </Lockable>
              </LockScreenContext>
              <ReleaseOffer />
            </LookProvider>
          </QueryClientProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ErrorBoundary>
  );
}

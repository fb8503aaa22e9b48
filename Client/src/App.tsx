import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import Announcer from "./components/states/Announcer";
import ReleaseOffer from "./components/states/ReleaseOffer";
import LookProvider from "./provider/LookProvider";
import Entrance from "./routes/Entrance";
import { queryClient, watchDevice } from "./services/api/queryClient";
import { startClock } from "./services/clock";
import { restoreSignIn } from "./services/signIn";
import { letSpaceToggle } from "./services/spaceKey";

export default function App(): ReactElement {
  useEffect(() => void restoreSignIn(), []);
  useEffect(() => watchDevice(), []);
  useEffect(() => startClock(), []);
  useEffect(() => letSpaceToggle(), []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <LookProvider>
            <Entrance />
            <ReleaseOffer />
            <Announcer />
          </LookProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

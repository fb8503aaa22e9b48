import { NOT_LINKED } from "@chairtime/contract";
import { type ReactElement, useEffect, useMemo } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import ActionButton from "../components/buttons/ActionButton";
import Doorway from "../components/layout/Doorway";
import Loaded from "../components/states/Loaded";
import OfflineBanner from "../components/states/OfflineBanner";
import { ViewerContext } from "../provider/viewer";
import OfferPassword from "../screens/signIn/OfferPassword";
import { followLiveUpdates } from "../services/api/liveUpdates";
import { bothOf, useRead } from "../services/api/reads";
import { useDraftsReady } from "../services/drafts/useDrafts";
import { useDraftSync } from "../services/drafts/useDraftSync";
import { useOfflineSupport } from "../services/offline/useOfflineSupport";
import { useSignIn } from "../services/signIn";
import { signOut } from "../services/signOut";
import { t } from "../translations/i18n";
import RoleTabs from "./RoleTabs";

export default function SignedIn({ token }: { token: string }): ReactElement {
  const { data: user, ...me } = useRead("getMe", {});
  const { data: school, ...ownSchool } = useRead(
    "getSchool",
    {},
    { polled: true },
  );
  const viewer = useMemo(
    () =>
      user && school
        ? { user, role: user.role, school, zone: school.timezone }
        : undefined,
    [user, school],
  );
  const isMember = Boolean(user);
  useEffect(
    () => (isMember ? followLiveUpdates(token) : undefined),
    [isMember, token],
  );
  useOfflineSupport({ id: user?.id, role: user?.role, zone: school?.timezone });
  useDraftSync();
  const draftsReady = useDraftsReady();
  const offerPassword = useSignIn((state) => state.offerPassword);

  if (me.error?.code === "no_membership") {
    return (
      <Doorway title={t("Chairtime")} text={NOT_LINKED}>
        <ActionButton
          kind="outline"
          label={t("Sign out")}
          onPress={() => void signOut()}
        />
      </Doorway>
    );
  }
  return (
    <Loaded
      reading={{
        ...bothOf(
          { ...me, data: user },
          { ...ownSchool, data: school },
          () => null,
        ),
        data: draftsReady ? viewer : undefined,
      }}
    >
      {(loaded) => (
        <ViewerContext value={loaded}>
          <OfflineBanner />
          {/* Measures the safe area anew, since the banner may have taken the status bar's room. */}
          <SafeAreaProvider>
            {offerPassword ? <OfferPassword /> : <RoleTabs key={loaded.role} />}
          </SafeAreaProvider>
        </ViewerContext>
      )}
    </Loaded>
  );
}

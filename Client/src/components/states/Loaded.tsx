import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useColors } from "../../provider/theme";
import type { Reading } from "../../services/api/reads";
import { useOffline } from "../../services/offline/connection";
import { t } from "../../translations/i18n";
import Failure from "./Failure";
import NotAvailable from "./NotAvailable";
import Spinner from "./Spinner";

interface Props<Data> {
  reading: Reading<Data>;
  children(data: Data): ReactNode;
  /** Goes around the loading and error states, for a screen whose own frame needs the data. */
  frame?(state: ReactElement): ReactElement;
}

/** Shows the data, or else the right one of loading, "Not available" and an error with a retry. */
export default function Loaded<Data>({
  reading,
  children,
  frame = (state) => state,
}: Props<Data>): ReactElement {
  // Each field that is read redraws the screen when it changes, so `isFetching` is read only after an error.
  const { data, error, refetch } = reading;
  const { accent } = useColors();
  const offline = useOffline();
  if (error?.notAvailable) return frame(<NotAvailable />);
  if (data !== undefined) return <>{children(data)}</>;
  if (error && !reading.isFetching)
    return frame(
      <Failure
        icon="wifiOff"
        title={
          offline ? t("Not on this device yet") : t("This could not be loaded")
        }
        text={
          offline
            ? t(
                "This was never loaded here. It opens once you are back online.",
              )
            : error.message
        }
        action={{ label: t("Try again"), onPress: () => void refetch() }}
      />,
    );
  return frame(
    <View
      accessible
      role="progressbar"
      aria-label={t("Loading")}
      className="grow items-center justify-center p-8"
    >
      <Spinner size={24} color={accent} />
    </View>,
  );
}

import type { SessionDetail } from "@chairtime/contract";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import LinkRow from "../../components/cards/LinkRow";
import RowGroup from "../../components/cards/RowGroup";
import EntryRow from "../../components/entries/EntryRow";
import Section from "../../components/layout/Section";
import NotAvailable from "../../components/states/NotAvailable";
import Words from "../../components/text/Words";
import { useViewer } from "../../provider/viewer";
import { usePreferences } from "../../services/preferences";
import { t } from "../../translations/i18n";
import CallCard from "./CallCard";
import ChairSheet from "./ChairSheet";
import { chairsOf, evenShare } from "./chairStates";
import ChairTile from "./ChairTile";
import OwnChairsFilter from "./OwnChairsFilter";

const CALLS_WIDTH = 360;
const FREE_CHAIRS_SHOWN_UP_TO = 30;
const TILE_WIDTH = 165;
// A small clinic has room for larger tiles.
const ROOMY_TILE_WIDTH = 205;
const ROOMY_UP_TO = 16;

/** Who is waiting, longest first, beside every chair of the session. */
export default function BoardView({
  session,
  lead,
}: {
  session: SessionDetail;
  lead?: ReactNode;
}): ReactElement {
  const { user, role } = useViewer();
  const [width, setWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const [opened, setOpened] = useState<number>();
  const key = `${user.id} ${session.id}`;
  const own = usePreferences(
    ({ ownChairs }) => ownChairs.find((choice) => choice.key === key)?.chairs,
  );
  const chooseOwn = (chairs?: number[]): void =>
    void usePreferences.setState(({ ownChairs }) => ({
      ownChairs: [
        { key, chairs },
        ...ownChairs.filter((choice) => choice.key !== key),
      ].slice(0, 20),
    }));
  if (role !== "admin" && !session.preceptorIds.includes(user.id))
    return <NotAvailable />;

  const all = chairsOf(session);
  const chairs = all.filter(
    ({ number, booking }) =>
      own?.includes(number) ??
      (booking || all.length <= FREE_CHAIRS_SHOWN_UP_TO),
  );
  const calling = chairs
    .filter(({ waiting }) => waiting)
    .sort(
      (one, other) =>
        (one.waiting?.position ?? 0) - (other.waiting?.position ?? 0),
    );
  const elsewhere =
    all.filter(({ waiting }) => waiting).length - calling.length;
  const beside = width >= CALLS_WIDTH + 3 * TILE_WIDTH;
  const roomy = beside && chairs.length <= ROOMY_UP_TO;
  const columns = Math.max(
    fontScale > 1.3 ? 1 : 2,
    Math.floor(
      (beside ? width - CALLS_WIDTH : width) /
        fontScale /
        (roomy ? ROOMY_TILE_WIDTH : TILE_WIDTH),
    ),
  );
  const openChair = all.find(({ number }) => number === opened);

  const calls = (
    <View className="gap-3 pb-2">
      <Section
        title={role === "preceptor" ? t("Waiting for you") : t("Waiting")}
        aside={String(calling.length)}
      >
        {calling.map(
          ({ booking, waiting, toSign }, place) =>
            booking &&
            waiting && (
              <CallCard
                key={waiting.id}
                place={place}
                call={waiting}
                booking={booking}
                toSign={toSign}
              />
            ),
        )}
        {calling.length === 0 && (
          <Words tone="muted">{t("Nobody is waiting for a check.")}</Words>
        )}
        {elsewhere > 0 && (
          <Words size="small" tone="muted">
            {t("{{elsewhere}} waiting at other chairs.", { elsewhere })}
          </Words>
        )}
      </Section>
      <RowGroup>
        {chairs.map(
          ({ toSign }) => toSign && <EntryRow key={toSign.id} entry={toSign} />,
        )}
        <LinkRow
          icon="calendarOutline"
          title={t("Bookings")}
          subtitle={t("{{bookedCount}} of {{capacity}} chairs booked", {
            bookedCount: session.bookedCount,
            capacity: session.capacity,
          })}
          to={{ name: "Session", params: { id: session.id } }}
        />
      </RowGroup>
    </View>
  );

  return (
    <View
      className="flex-1 gap-3"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View
        className={`flex-row items-center gap-2 ${fontScale > 1 ? "flex-wrap" : ""}`}
      >
        {lead}
        {role === "preceptor" && (
          <View>
            <OwnChairsFilter
              chairCount={session.chairCount}
              own={own}
              suggested={evenShare(session, all, user.id)}
              onChoose={chooseOwn}
            />
          </View>
        )}
      </View>
      {width > 0 && (
        <View className="flex-1 flex-row gap-3">
          {beside && (
            <ScrollView style={{ width: CALLS_WIDTH, flexGrow: 0 }}>
              {calls}
            </ScrollView>
          )}
          <View className={`-mx-1 flex-1 ${beside ? "-mt-1" : ""}`}>
            <FlashList
              key={columns}
              data={chairs}
              numColumns={columns}
              keyExtractor={({ number }) => String(number)}
              maintainVisibleContentPosition={{ disabled: true }}
              ListHeaderComponent={
                beside ? null : <View className="px-1">{calls}</View>
              }
              renderItem={({ item }) => (
                <View className={`grow p-1 ${roomy ? "min-h-[164px]" : ""}`}>
                  <ChairTile
                    chair={item}
                    onPress={() => setOpened(item.number)}
                  />
                </View>
              )}
            />
          </View>
        </View>
      )}
      {openChair?.booking && (
        <ChairSheet
          booking={openChair.booking}
          toSign={openChair.toSign}
          waiting={openChair.waiting}
          lastAnswer={openChair.lastAnswer}
          onClose={() => setOpened(undefined)}
        />
      )}
    </View>
  );
}

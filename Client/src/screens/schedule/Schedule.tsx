import { mondayOf, shiftDay } from "@chairtime/contract";
import { type ReactElement, useEffect, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import ActionButton from "../../components/buttons/ActionButton";
import ActionMenu from "../../components/buttons/ActionMenu";
import ClinicGrid from "../../components/calendar/ClinicGrid";
import DateStepper from "../../components/calendar/DateStepper";
import DayList from "../../components/calendar/DayList";
import HourCalendar from "../../components/calendar/HourCalendar";
import { weekDays, weekLayout } from "../../components/calendar/week";
import WeekList from "../../components/calendar/WeekList";
import Page from "../../components/layout/Page";
import ClinicFilter from "../../components/planning/ClinicFilter";
import Callout from "../../components/states/Callout";
import Loaded from "../../components/states/Loaded";
import { useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import { prefetchWholeList, useWholeList } from "../../services/api/reads";
import { weekQuery } from "../../services/api/weekQuery";
import { ALL } from "../../services/scheduleFilters";
import { closureName, daysOf } from "../../services/wording";
import { t } from "../../translations/i18n";
import EmptyWeek from "./EmptyWeek";
import PersonFilter from "./PersonFilter";
import { useScheduleFilters } from "./useScheduleFilters";

const SWIPE_DISTANCE = 60;

export default function Schedule(): ReactElement {
  const [{ role, zone }, { open }] = [useViewer(), usePanes()];
  const { today, date, clinicId, personId, change } = useScheduleFilters();
  const [width, setWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const filtered = Boolean(clinicId ?? personId);
  const monday = mondayOf(date);
  const sessions = useWholeList(
    "listSessions",
    weekQuery(monday, clinicId, personId),
    { polled: true },
  );
  const clinics = useWholeList("listClinics").data ?? [];
  const closures = (
    useWholeList("listClosures", { from: monday }, { keepPrevious: true })
      .data ?? []
  ).filter(
    (closure) => !clinicId || (closure.clinicId ?? clinicId) === clinicId,
  );
  const away =
    useWholeList(
      "listTimeAway",
      { from: monday },
      { enabled: role === "student", keepPrevious: true },
    ).data ?? [];
  const notes = [
    ...closures.map((closure) => ({ ...closure, text: closureName(closure) })),
    ...away.map((period) => ({
      ...period,
      text: t("You are away: {{reason}}", { reason: period.reason }),
    })),
  ];
  const days = weekDays(monday, today, sessions.data ?? [], notes, zone);

  useEffect(() => {
    for (const shift of [7, -7])
      prefetchWholeList(
        "listSessions",
        weekQuery(shiftDay(monday, shift), clinicId, personId),
      );
  }, [monday, clinicId, personId]);

  const swipe = Gesture.Pan()
    .activeOffsetX([-20, 20])
    .failOffsetY([-20, 20])
    .runOnJS(true)
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE)
        change({ date: shiftDay(date, translationX < 0 ? 7 : -7) });
    });

  function week(): ReactElement {
    if (days.every((day) => day.sessions.length + day.notes.length === 0))
      return (
        <EmptyWeek
          filtered={filtered}
          onShowAll={() => change({ clinic: ALL, person: ALL })}
        />
      );
    switch (weekLayout(days, width / fontScale, filtered)) {
      case "hours":
        return <HourCalendar days={days} />;
      case "clinics":
        return <ClinicGrid days={days} clinics={clinics} filtered={filtered} />;
      case "week list":
        return <WeekList days={days} />;
      case "day list":
        return (
          <DayList
            days={days}
            date={date}
            onPickDay={(day) => change({ date: day })}
          />
        );
    }
  }

  const actions = (
    <>
      {role === "student" && (
        <ActionButton
          kind="outline"
          icon="calendarSearch"
          label={t("Next free chair")}
          onPress={() => open({ name: "OpenSlots" })}
        />
      )}
      {role === "admin" && (
        <ActionButton
          icon="plus"
          label={t("Session")}
          spokenLabel={t("New session")}
          onPress={() =>
            open({ name: "NewSession", params: { date, clinicId } })
          }
        />
      )}
      {role === "admin" && (
        <ActionMenu
          title={t("Change the schedule")}
          items={[
            {
              icon: "calendarMultiple",
              label: t("Add weekly sessions"),
              onPress: () => open({ name: "BuildTerm" }),
            },
            {
              icon: "calendarRemoveOutline",
              label: t("Close a day"),
              onPress: () => {
                // A week that follows an open session would jump back when the form replaces that session.
                change({ date });
                open({ name: "NewClosure", params: { date, clinicId } });
              },
            },
            {
              icon: "accountSwitchOutline",
              label: t("Swap a preceptor"),
              onPress: () => open({ name: "SwapPreceptor" }),
            },
          ]}
        />
      )}
    </>
  );

  return (
    <Page fixed title={t("Schedule")} actions={actions}>
      <View
        className="flex-row flex-wrap gap-2"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View className="max-w-full flex-row gap-2">
          <ClinicFilter
            clinicId={clinicId}
            onChoose={(clinic = ALL) => change({ clinic })}
          />
          <PersonFilter
            personId={personId}
            onChoose={(person) => change({ person })}
          />
        </View>
        <DateStepper
          step="week"
          label={daysOf(monday, days.at(-1)?.day ?? monday).replace(
            `, ${today.slice(0, 4)}`,
            "",
          )}
          date={date}
          today={today}
          onChange={(next) => change({ date: next })}
        />
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} testID="week" className="flex-1">
          {!sessions.data && !sessions.error && (
            <View className="absolute inset-x-0 -top-1.5 h-0.5 bg-accent" />
          )}
          {sessions.error && sessions.data && !sessions.error.notAvailable ? (
            <Callout
              kind="warning"
              text={t(
                "This week could not be refreshed, so it may be out of date.",
              )}
            />
          ) : null}
          {width > 0 && <Loaded reading={sessions}>{week}</Loaded>}
        </View>
      </GestureDetector>
    </Page>
  );
}

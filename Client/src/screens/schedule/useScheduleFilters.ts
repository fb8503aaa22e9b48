import { fields, schoolDay } from "@chairtime/contract";
import { useToday, useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import { useRead } from "../../services/api/reads";
import { usePreferences } from "../../services/preferences";
import {
  ALL,
  type ScheduleFilters,
  scopeOf,
} from "../../services/scheduleFilters";

export interface ChosenFilters {
  today: string;
  date: string;
  clinicId?: string;
  personId?: string;
  change(changes: ScheduleFilters): void;
}

/** The link wins over what is remembered. A remembered date lasts for the day on which it was chosen. */
export function useScheduleFilters(): ChosenFilters {
  const { user, zone } = useViewer();
  const { listParams = {}, setListParams, firstDetail } = usePanes();
  const today = useToday();
  const remembered = usePreferences((state) => state.schedule[user.id]);

  // A link straight to a session shows that session's week beside it.
  const linkedId =
    firstDetail?.name === "Session" && !listParams.date
      ? firstDetail.params.id
      : undefined;
  const linked = useRead(
    "getSession",
    { id: linkedId ?? "" },
    { enabled: Boolean(linkedId) },
  ).data;

  const date =
    fields.day.safeParse(listParams.date).data ??
    (linked && schoolDay(linked.start, zone)) ??
    (remembered?.chosenOn === today ? remembered.date : undefined) ??
    today;
  const { clinicId, personId } = scopeOf(
    {
      clinic: listParams.clinic ?? remembered?.clinic,
      person: listParams.person ?? remembered?.person,
    },
    user,
  );

  return {
    today,
    date,
    clinicId,
    personId,
    change(changes) {
      const filters = {
        date,
        clinic: clinicId ?? ALL,
        person: personId ?? ALL,
        ...changes,
      };
      setListParams(filters);
      usePreferences.setState(({ schedule }) => ({
        schedule: { ...schedule, [user.id]: { ...filters, chosenOn: today } },
      }));
    },
  };
}

import { fields, schoolDay } from "@chairtime/contract";
import { useViewer } from "../../provider/viewer";
import { usePanes } from "../../routes/panes";
import { useRead } from "../../services/api/reads";
import { useNow } from "../../services/clock";
import {
  type ScheduleFilters,
  usePreferences,
} from "../../services/preferences";

export const ALL = "all";

export interface ChosenFilters {
  today: string;
  date: string;
  clinicId?: string;
  personId?: string;
  change(changes: ScheduleFilters): void;
}

/** The link wins over what is remembered. A remembered date lasts for the day on which it was chosen. */
export function useScheduleFilters(): ChosenFilters {
  const { user, role, zone } = useViewer();
  const { listParams = {}, setListParams, firstDetail } = usePanes();
  const today = schoolDay(useNow(), zone);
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
  const clinic = listParams.clinic ?? remembered?.clinic ?? ALL;
  const person =
    listParams.person ??
    remembered?.person ??
    (role === "preceptor" ? user.id : ALL);

  return {
    today,
    date,
    clinicId: fields.id.safeParse(clinic).data,
    personId: fields.id.safeParse(person).data,
    change(changes) {
      const filters = { date, clinic, person, ...changes };
      setListParams(filters);
      usePreferences.setState(({ schedule }) => ({
        schedule: { ...schedule, [user.id]: { ...filters, chosenOn: today } },
      }));
    },
  };
}

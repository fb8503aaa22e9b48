import type { ReactElement } from "react";
import EditorPane from "../../components/forms/EditorPane";
import SelectField from "../../components/forms/SelectField";
import TextField from "../../components/forms/TextField";
import { useApiForm } from "../../components/forms/useApiForm";
import Columns from "../../components/layout/Columns";
import Section from "../../components/layout/Section";
import { useViewer } from "../../provider/viewer";
import { useFinish } from "../../routes/panes";
import { readTypedNumber } from "../../services/typedTime";
import { zoneName } from "../../services/wording";
import { t } from "../../translations/i18n";

const US_ZONES = [
  "America/New_York",
  "America/Chicago",
  "America/Denver",
  "America/Phoenix",
  "America/Los_Angeles",
  "America/Anchorage",
  "Pacific/Honolulu",
  "America/Puerto_Rico",
];

function readLimit(typed: string): number | null {
  return typed.trim() ? readTypedNumber(typed) : null;
}

export default function SchoolSettings(): ReactElement {
  const [{ school }, finish] = [useViewer(), useFinish(t("Settings saved"))];
  const form = useApiForm({
    endpoint: "editSchool",
    defaults: {
      name: school.name,
      state: school.state,
      timezone: school.timezone,
      bookingCutoffHours: String(school.bookingCutoffHours),
      bookingOpensDays: String(school.bookingOpensDays ?? ""),
      weeklyBookingLimit: String(school.weeklyBookingLimit ?? ""),
      chairsPerPreceptor: String(school.chairsPerPreceptor ?? ""),
    },
    version: school.version,
    toCall: (values, version) => ({
      body: {
        ...values,
        version,
        bookingCutoffHours: readTypedNumber(values.bookingCutoffHours),
        bookingOpensDays: readLimit(values.bookingOpensDays),
        weeklyBookingLimit: readLimit(values.weeklyBookingLimit),
        chairsPerPreceptor: readLimit(values.chairsPerPreceptor),
      },
    }),
    onSaved: () => finish(),
  });
  const { control } = form;
  const limit = {
    control,
    inputMode: "numeric",
    placeholder: t("No limit"),
  } as const;

  return (
    <EditorPane
      title={t("School settings")}
      form={form}
      submitLabel={t("Save settings")}
    >
      <TextField control={control} name="name" label={t("Name")} />
      <Columns least={240}>
        <TextField
          control={control}
          name="state"
          label={t("State")}
          autoCapitalize="characters"
          maxLength={2}
        />
        <SelectField
          control={control}
          name="timezone"
          label={t("Time zone")}
          options={[...new Set([...US_ZONES, school.timezone])].map(
            (value) => ({ value, label: zoneName(value) }),
          )}
        />
      </Columns>
      <Section title={t("Booking rules")}>
        <Columns least={280}>
          <TextField
            control={control}
            name="bookingCutoffHours"
            label={t("Cutoff, in hours")}
            hint={t(
              "Students can cancel or move until this long before a session.",
            )}
            inputMode="numeric"
          />
          <TextField
            {...limit}
            name="bookingOpensDays"
            label={t("Booking opens, in days ahead")}
            hint={t("At the session's own start time.")}
          />
          <TextField
            {...limit}
            name="weeklyBookingLimit"
            label={t("Bookings per student a week")}
            hint={t("Duties do not count, and staff can book past it.")}
          />
          <TextField
            {...limit}
            name="chairsPerPreceptor"
            label={t("Chairs per preceptor")}
            hint={t("More than this gives a warning.")}
          />
        </Columns>
      </Section>
    </EditorPane>
  );
}

import {
  categoryOfCode,
  PHASES,
  type Procedure,
  procedureCode,
  site as siteSchema,
} from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import {
  type FieldValues,
  type UseFormReturn,
  useWatch,
} from "react-hook-form";
import { readOnce, useRead } from "../../services/api/reads";
import { useDebounced } from "../../services/useDebounced";
import { t } from "../../translations/i18n";
import IconAction from "../buttons/IconAction";
import Row from "../cards/Row";
import RowGroup from "../cards/RowGroup";
import SelectField from "../forms/SelectField";
import TextField from "../forms/TextField";
import Columns from "../layout/Columns";
import SiteSheet from "../teeth/SiteSheet";
import CategoryField from "./CategoryField";
import type { StepValues } from "./stepValues";

const COMPLETIONS = 5;
const PHASE_OPTIONS = [
  { value: "", label: t("No phase") },
  ...PHASES.map((value) => ({ value, label: t(`phase.${value}`) })),
];

/** The fields of one step. `at` is the path to it in the form, with its dot. */
export default function StepInputs<Values extends FieldValues>({
  at = "",
  withoutPhase,
  ...props
}: {
  form: UseFormReturn<Values>;
  at?: string;
  withoutPhase?: boolean;
}): ReactElement {
  const { control, getValues, setValue } =
    props.form as unknown as UseFormReturn<Record<string, string>>;
  const name = (field: keyof StepValues): string => `${at}${field}`;
  const set = (field: keyof StepValues, value: string): void =>
    setValue(name(field), value, { shouldDirty: true, shouldValidate: true });
  const [picking, setPicking] = useState(false);
  const typed = useWatch({ control, name: name("procedureCode") }).trim();
  const searching =
    typed.length > 0 &&
    typed.length <= 40 &&
    !procedureCode.safeParse(typed).success;
  const q = useDebounced(searching ? typed : "");
  const completions =
    useRead(
      "listProcedures",
      { query: { q, limit: COMPLETIONS } },
      { enabled: q !== "", keepPrevious: true },
    ).data?.items ?? [];

  function adopt({
    procedureCode: code,
    description,
    category,
  }: Procedure): void {
    set("procedureCode", code);
    set("description", description);
    set("category", category);
  }

  // A whole code brings its category at once, and then what the school's list says, unless the user has typed on.
  function followCode(text: string): void {
    const code = procedureCode.safeParse(text).data;
    if (!code) return;
    set("category", categoryOfCode(code));
    const watched = (): string =>
      getValues([name("description"), name("category")]).join();
    const before = watched();
    readOnce("listProcedures", { query: { q: code, limit: COMPLETIONS } }).then(
      ({ items }) => {
        const listed = items.find(
          (each) =>
            each.procedureCode ===
            getValues(name("procedureCode")).trim().toUpperCase(),
        );
        if (listed && watched() === before) adopt(listed);
      },
      // The fields can still be typed.
      () => undefined,
    );
  }

  return (
    <>
      <Columns least={190}>
        <TextField
          control={control}
          name={name("procedureCode")}
          label={t("Procedure code")}
          placeholder={t("Code or name")}
          autoCapitalize="none"
          autoCorrect={false}
          tidy={(text) => procedureCode.safeParse(text).data ?? text}
          onTyped={followCode}
        />
        <TextField
          control={control}
          name={name("site")}
          label={t("Site (optional)")}
          autoCapitalize="characters"
          autoCorrect={false}
          tidy={(text) => siteSchema.safeParse(text).data ?? text}
          after={
            <IconAction
              icon="toothOutline"
              label={t("Pick on the tooth chart")}
              onPress={() => setPicking(true)}
            />
          }
        />
      </Columns>
      {searching && (
        <RowGroup>
          {completions.map((each) => (
            <Row
              key={each.id}
              title={`${each.procedureCode} ${each.description}`}
              subtitle={each.category}
              onPress={() => adopt(each)}
            />
          ))}
        </RowGroup>
      )}
      <TextField
        control={control}
        name={name("description")}
        label={t("Description")}
        clinical
      />
      <Columns least={190}>
        <CategoryField
          control={control}
          name={name("category")}
          label={t("Category")}
        />
        {!withoutPhase && (
          <SelectField
            control={control}
            name={name("phase")}
            label={t("Phase")}
            options={PHASE_OPTIONS}
          />
        )}
      </Columns>
      {picking && (
        <SiteSheet
          value={getValues(name("site"))}
          onChoose={(chosen) => set("site", chosen)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

import { type Role, ROLES } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import ActionButton from "../../components/buttons/ActionButton";
import OptionFilter from "../../components/buttons/OptionFilter";
import LinkRow from "../../components/cards/LinkRow";
import PagedRows from "../../components/cards/PagedRows";
import SearchBox from "../../components/forms/SearchBox";
import Pane from "../../components/layout/Pane";
import ButtonRow from "../../components/layout/ButtonRow";
import ClassFilter from "../../components/planning/ClassFilter";
import Placeholder from "../../components/states/Placeholder";
import { usePanes } from "../../routes/panes";
import { usePagedList } from "../../services/api/reads";
import { useDebounced } from "../../services/useDebounced";
import { personDetail } from "../../services/wording";
import { t } from "../../translations/i18n";
import StandingChip from "./StandingChip";

const ROLE_OPTIONS = [
  { value: "" as const, label: t("All roles") },
  ...ROLES.map((value) => ({ value, label: t(`role.${value}`) })),
];

export default function People(): ReactElement {
  const { open } = usePanes();
  const [typed, setTyped] = useState("");
  const [role, setRole] = useState<Role | "">("");
  const [cohortYear, setCohortYear] = useState<number>();
  const people = usePagedList("listUsers", {
    q: useDebounced(typed).trim() || undefined,
    role: role || undefined,
    cohortYear: role === "student" ? cohortYear : undefined,
  });
  const footer = (
    <ButtonRow>
      <ActionButton
        grow
        kind="outline"
        label={t("Import")}
        spokenLabel={t("import.people")}
        icon="fileUploadOutline"
        onPress={() => open({ name: "Import", params: { kind: "people" } })}
      />
      <ActionButton
        grow
        icon="plus"
        label={t("Invite")}
        onPress={() => open({ name: "InvitePerson" })}
      />
    </ButtonRow>
  );
  return (
    <Pane fixed title={t("People")} footer={footer}>
      <View className="flex-row flex-wrap gap-2">
        <View className="min-w-[240px] flex-1">
          <SearchBox
            label={t("Search by name or e-mail")}
            value={typed}
            onChange={setTyped}
          />
        </View>
        <OptionFilter<Role | "">
          name={t("Role")}
          options={ROLE_OPTIONS}
          value={role}
          onChoose={setRole}
        />
        {role === "student" && (
          <ClassFilter year={cohortYear} onChoose={setCohortYear} />
        )}
      </View>
      <PagedRows
        reading={people}
        row={(person) => (
          <LinkRow
            title={person.fullName}
            subtitle={[personDetail(person), person.email].join("\n").trim()}
            trailing={
              (!person.active || person.invitationPending) && (
                <StandingChip person={person} />
              )
            }
            to={{ name: "Person", params: { id: person.id } }}
          />
        )}
        // The administrator is always in the list, so only a search or a filter empties it.
        empty={<Placeholder icon="magnify" title={t("Nobody matches")} />}
      />
    </Pane>
  );
}

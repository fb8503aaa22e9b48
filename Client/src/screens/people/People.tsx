import { type ReactElement, useState } from "react";
import ActionButton from "../../components/buttons/ActionButton";
import ActionMenu from "../../components/buttons/ActionMenu";
import LinkRow from "../../components/cards/LinkRow";
import PagedRows from "../../components/cards/PagedRows";
import SearchBox from "../../components/forms/SearchBox";
import Pane from "../../components/layout/Pane";
import Placeholder from "../../components/states/Placeholder";
import { usePanes } from "../../routes/panes";
import { usePagedList } from "../../services/api/reads";
import { useDebounced } from "../../services/useDebounced";
import { personDetail } from "../../services/wording";
import { t } from "../../translations/i18n";
import StandingChip from "./StandingChip";

export default function People(): ReactElement {
  const { open } = usePanes();
  const [typed, setTyped] = useState("");
  const people = usePagedList("listUsers", {
    q: useDebounced(typed).trim() || undefined,
  });
  const invite = (): void => open({ name: "InvitePerson" });

  const actions = (
    <>
      <ActionButton icon="plus" label={t("Invite")} onPress={invite} />
      <ActionMenu
        title={t("List actions")}
        items={[
          {
            icon: "fileUploadOutline",
            label: t("Import a roster"),
            onPress: () => open({ name: "Import", params: { kind: "people" } }),
          },
        ]}
      />
    </>
  );
  return (
    <Pane fixed title={t("People")} actions={actions}>
      <SearchBox
        label={t("Search by name")}
        value={typed}
        onChange={setTyped}
      />
      <PagedRows
        reading={people}
        row={(person) => (
          <LinkRow
            title={person.fullName}
            subtitle={personDetail(person)}
            trailing={
              (!person.active || person.invitationPending) && (
                <StandingChip person={person} />
              )
            }
            to={{ name: "Person", params: { id: person.id } }}
          />
        )}
        // The administrator is always in the list, so only a search empties it.
        empty={
          <Placeholder
            icon="magnify"
            title={t("Nobody matches")}
            action={{ label: t("Invite someone"), onPress: invite }}
          />
        }
      />
    </Pane>
  );
}

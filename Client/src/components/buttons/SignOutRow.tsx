import { type ReactElement, useState } from "react";
import { isSynced } from "../../services/drafts/draft";
import { useDrafts } from "../../services/drafts/useDrafts";
import { signOut } from "../../services/signOut";
import { t } from "../../translations/i18n";
import Row from "../cards/Row";
import QuestionSheet from "../dialogs/QuestionSheet";

/** Asks first if the server lacks any draft. */
export default function SignOutRow(): ReactElement {
  const unsent = useDrafts().filter((draft) => !isSynced(draft));
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Row
        icon="logout"
        title={t("Sign out")}
        onPress={() => (unsent.length > 0 ? setAsking(true) : void signOut())}
      />
      {asking && (
        <QuestionSheet
          title={t("Sign out?")}
          text={
            unsent.some(({ unsafe }) => unsafe)
              ? t(
                  "This device had no room for one of your drafts. Signing out loses it.",
                )
              : t("draftsWait", { count: unsent.length })
          }
          decline={t("Stay signed in")}
          confirm={t("Sign out")}
          onConfirm={() => void signOut()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

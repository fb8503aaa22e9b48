import { type ReactElement, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useWholeList } from "../../services/api/reads";
import { useAction } from "../../services/api/useAction";
import { t } from "../../translations/i18n";
import ActionButton from "../buttons/ActionButton";
import IconAction from "../buttons/IconAction";
import ServerIconAction from "../buttons/ServerIconAction";
import Row from "../cards/Row";
import RowGroup from "../cards/RowGroup";
import Sheet from "../dialogs/Sheet";
import type { FieldProps } from "../forms/FieldFrame";
import TextField from "../forms/TextField";
import Words from "../text/Words";

/** A preceptor's comment, which a gloved hand can pick from their saved ones. */
export default function CommentField<Values extends FieldValues>(
  props: FieldProps<Values, string>,
): ReactElement {
  const { field } = useController(props);
  const [open, setOpen] = useState(false);
  const saved = useWholeList("listSavedComments", undefined, {
    enabled: open,
  }).data;
  const [save, remove] = [
    useAction("saveComment"),
    useAction("removeSavedComment"),
  ];
  const typed = (field.value as string).trim();
  const pick = (text: string): void => {
    field.onChange(typed && typed !== text ? `${typed} ${text}` : text);
    setOpen(false);
  };
  return (
    <>
      <TextField
        {...props}
        clinical
        multiline
        after={
          <IconAction
            icon="formatListChecks"
            label={t("Saved comments")}
            onPress={() => setOpen(true)}
          />
        }
      />
      {open && (
        <Sheet
          title={t("Saved comments")}
          onClose={() => setOpen(false)}
          footer={
            typed && !saved?.some(({ text }) => text === typed) ? (
              <ActionButton
                kind="outline"
                icon="contentSaveOutline"
                label={t("Save what I typed")}
                needsServer
                busy={save.pending}
                onPress={() => save.run({ body: { text: typed } })}
              />
            ) : null
          }
        >
          {saved?.length === 0 && (
            <Words tone="muted">
              {t(
                "None yet. Type a comment that you use often, then save it here.",
              )}
            </Words>
          )}
          <RowGroup>
            {saved?.map(({ id, text }) => (
              <Row
                key={id}
                title={text}
                onPress={() => pick(text)}
                accessory={
                  <ServerIconAction
                    icon="trashCanOutline"
                    label={t("Remove {{name}}", { name: text })}
                    onPress={() => remove.run({ id })}
                  />
                }
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

import { type Call, type EndpointName, refusal } from "@chairtime/contract";
import type { ReactElement } from "react";
import { announce } from "../../services/announcements";
import SubmitBar from "../forms/SubmitBar";
import TextField from "../forms/TextField";
import { useApiForm } from "../forms/useApiForm";
import Words from "../text/Words";
import GoBackButton from "./GoBackButton";
import Sheet from "./Sheet";

interface Props<Name extends EndpointName> {
  title: string;
  text: string;
  confirm: string;
  done: string;
  endpoint: Name;
  call(typed: string): Call<Name>;
  /** The label of a text field, where the action takes a reason or a note. */
  asks?: string;
  /** The message for leaving that field blank, where the app asks for more than the API does. */
  insists?: string;
  /** The text is about no patient, so it needs no reminder to leave their name out. */
  notClinical?: boolean;
  onDone?(): void;
  onClose(): void;
}

/** Asks before a write that is hard to undo. */
export default function ConfirmSheet<Name extends EndpointName>({
  title,
  text,
  confirm,
  done,
  endpoint,
  call,
  asks,
  insists,
  notClinical,
  onDone,
  onClose,
}: Props<Name>): ReactElement {
  const form = useApiForm({
    endpoint,
    defaults: { typed: "" },
    toCall: ({ typed }) => call(typed),
    check: ({ typed }) =>
      insists && !typed.trim() ? refusal("invalid", insists) : null,
    fieldFor: () => "typed",
    onSaved() {
      announce(done);
      onClose();
      onDone?.();
    },
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <SubmitBar form={form} label={confirm} beside={<GoBackButton />} />
      }
    >
      <Words>{text}</Words>
      {asks ? (
        <TextField
          control={form.control}
          name="typed"
          label={asks}
          clinical={!notClinical}
          multiline
        />
      ) : null}
    </Sheet>
  );
}

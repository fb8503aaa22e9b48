import type { EndpointName } from "@chairtime/contract";
import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { Path } from "react-hook-form";
import { announceFailure } from "../../services/announcements";
import {
  type DraftKind,
  type DraftValues,
  isSynced,
  refusalOf,
} from "../../services/drafts/draft";
import { sameValues } from "../../services/drafts/draftText";
import {
  ownDrafts,
  type ShownDraft,
  useDraft,
} from "../../services/drafts/useDrafts";
import { askBeforeUnload } from "../../services/unloading";
import { t } from "../../translations/i18n";
import {
  type ApiForm,
  type ApiFormOptions,
  useApiForm,
} from "../forms/useApiForm";

export interface DraftEditing<Kind extends DraftKind> {
  /** Undefined until something is typed, and once it is no longer a draft. */
  draft?: ShownDraft<Kind>;
  /** It was a draft while this editor was open, and is none now. */
  ended: boolean;
  /** Makes sure that the draft exists, and returns its id. */
  keep(): Promise<string>;
}

/** A new draft's id goes into the screen's address with its first save, so that a reload returns to it. */
export function useDraftId(named?: string): string {
  const [fresh] = useState(randomUUID);
  return named ?? fresh;
}

/** A form that saves to the device as it is typed. Its own request submits the draft, once the server has all of it. */
export function useDraftForm<Name extends EndpointName, Kind extends DraftKind>(
  kind: Kind,
  id: string,
  options: ApiFormOptions<Name, DraftValues[Kind]>,
): ApiForm<DraftValues[Kind]> &
  DraftEditing<Kind> & { submitTo(endpoint: Name): void } {
  const navigation = useNavigation();
  const draft = useDraft(kind, id);
  const [start] = useState({
    values: draft?.values ?? options.defaults,
    stamp: draft?.stamp,
  });
  /** What the form last showed or saved. */
  const shown = useRef<typeof start & { saving?: Promise<void> }>({ ...start });
  const submittedTo = useRef<Name>(undefined);
  const [existed, setExisted] = useState(false);
  if (draft && !existed) setExisted(true);
  const latest = (): ShownDraft | undefined =>
    ownDrafts().drafts.find((each) => each.id === id);

  /** Keys that come while one save runs go into the next together, so that a slow device never falls behind. */
  async function saveUntilCaughtUp(): Promise<void> {
    const [{ current }, { outbox }] = [shown, ownDrafts()];
    do {
      const [after, stamp] = [current.stamp, randomUUID()];
      // The form changes its own object in place.
      const values = JSON.parse(
        JSON.stringify(form.getValues()),
      ) as DraftValues[Kind];
      Object.assign(current, { values, stamp });
      await outbox.save({ id, kind, values, stamp, after });
      if (!after) navigation.setParams({ draft: id } as never);
    } while (!sameValues(form.getValues(), current.values));
  }

  function save(): Promise<void> {
    const { current } = shown;
    if (current.saving) return current.saving;
    const mayUnload = askBeforeUnload();
    return (current.saving = saveUntilCaughtUp().finally(() => {
      current.saving = undefined;
      mayUnload();
    }));
  }

  async function keep(): Promise<string> {
    await (shown.current.stamp ? shown.current.saving : save());
    return id;
  }

  async function prepare(endpoint: Name): Promise<void> {
    await keep();
    const { stamp } = shown.current;
    await ownDrafts().sync();
    // Without one, an earlier try may have worked, and the request itself finds that out.
    const synced = latest();
    if (synced && !isSynced(synced))
      throw new Error(
        t("This draft needs attention before it can be submitted."),
      );
    if (synced && synced.stamp !== stamp)
      throw new Error(
        t("This draft has just changed. Read it, then submit again."),
      );
    if (synced) submittedTo.current = endpoint;
  }

  const form = useApiForm<Name, DraftValues[Kind]>({
    ...options,
    defaults: start.values,
    prepare,
    async onSaved(reply, call) {
      submittedTo.current = undefined;
      await ownDrafts().outbox.release(id);
      await options.onSaved(reply, call);
    },
  });

  const typed = useEffectEvent(() => {
    if (!sameValues(form.getValues(), shown.current.values))
      save().catch(announceFailure);
  });
  const { subscribe, reset } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => typed() }),
    [subscribe],
  );

  // Another device or tab wrote it, or a conflict was settled.
  useEffect(() => {
    const { current } = shown;
    if (!draft || current.saving || draft.stamp === current.stamp) return;
    Object.assign(current, { values: draft.values, stamp: draft.stamp });
    reset(draft.values);
  }, [draft, reset]);

  const { setError } = form;
  const faults = JSON.stringify(
    (draft && refusalOf(draft) && draft.refusal?.errors) || {},
  );
  useEffect(() => {
    for (const [field, message] of Object.entries(
      JSON.parse(faults) as Record<string, string>,
    ))
      setError(field as Path<DraftValues[Kind]>, { message });
  }, [faults, setError]);

  // The draft went after a submission whose reply was lost. Repeating that fetches the reply, and takes effect no second time.
  const ended = existed && !draft && !form.pending;
  const repeatSubmission = useEffectEvent(() => {
    const endpoint = submittedTo.current;
    submittedTo.current = undefined;
    if (endpoint && navigation.isFocused()) form.submitTo(endpoint);
  });
  useEffect(() => void (ended && repeatSubmission()), [ended]);

  return { ...form, draft, ended, keep };
}

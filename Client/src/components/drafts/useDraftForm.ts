import type { EndpointName } from "@chairtime/contract";
import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { announceFailure } from "../../services/announcements";
import {
  type DraftKind,
  type DraftValues,
  isSynced,
} from "../../services/drafts/draft";
import { sameValues } from "../../services/drafts/draftText";
import {
  ownDrafts,
  type ShownDraft,
  useDraft,
} from "../../services/drafts/useDrafts";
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
  const shown = useRef({ ...start, saving: 0 });
  const [existed, setExisted] = useState(false);
  if (draft && !existed) setExisted(true);

  async function save(): Promise<void> {
    const { current } = shown;
    const [after, stamp] = [current.stamp, randomUUID()];
    // The form changes its own object in place.
    const values = JSON.parse(
      JSON.stringify(form.getValues()),
    ) as DraftValues[Kind];
    Object.assign(current, { values, stamp, saving: current.saving + 1 });
    await ownDrafts()
      .outbox.save({ id, kind, values, stamp, after })
      .finally(() => current.saving--);
    if (!after) navigation.setParams({ draft: id } as never);
  }

  async function keep(): Promise<string> {
    if (!shown.current.stamp) await save();
    return id;
  }

  async function prepare(): Promise<void> {
    await keep();
    const { stamp } = shown.current;
    await ownDrafts().sync();
    // Without one, an earlier try may have worked, and the request itself finds that out.
    const latest = ownDrafts().drafts.find((each) => each.id === id);
    if (latest && !isSynced(latest))
      throw new Error(
        t("This draft needs attention before it can be submitted."),
      );
    if (latest && latest.stamp !== stamp)
      throw new Error(
        t("This draft has just changed. Read it, then submit again."),
      );
  }

  const form = useApiForm<Name, DraftValues[Kind]>({
    ...options,
    defaults: start.values,
    prepare,
    async onSaved(reply, call) {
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
    if (!draft || current.saving > 0 || draft.stamp === current.stamp) return;
    Object.assign(current, { values: draft.values, stamp: draft.stamp });
    reset(draft.values);
  }, [draft, reset]);

  return { ...form, draft, ended: existed && !draft && !form.pending, keep };
}

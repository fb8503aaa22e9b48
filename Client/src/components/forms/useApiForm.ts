import {
  type Call,
  type Endpoint,
  type EndpointName,
  endpoints,
  fieldErrors,
  type Refusal,
  type ReplyOf,
} from "@chairtime/contract";
import { useEffect, useRef, useState } from "react";
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import { ApiError } from "../../services/api/apiError";
import { useWrite } from "../../services/api/useWrite";
import { t } from "../../translations/i18n";
import { announceFailure } from "../../services/announcements";

export interface ApiFormOptions<
  Name extends EndpointName,
  Values extends FieldValues,
> {
  endpoint: Name;
  defaults: Values;
  /** The record's latest version, where the form edits one. `toCall` gets the one that the user started from. */
  version?: number;
  /** What to say when someone else saved first, if saving again does more than replace their change. */
  whenStale?: string;
  toCall(values: Values, version: number): Call<Name>;
  /** A shared rule that needs more than the schema knows, such as the clinic's chairs. */
  check?(values: Values): Refusal | null | undefined;
  /** The form's field for one of the request's, where their names differ. */
  fieldFor?(requestField: string): string | undefined;
  /** False for a request that changes nothing on screen. */
  refreshes?: boolean;
  /** Runs once the form is valid, before its request. What it throws shows as the failure. */
  prepare?(endpoint: Name): Promise<void>;
  onSaved(reply: ReplyOf<Name>, call: Call<Name>): void | Promise<void>;
}

export interface Submittable {
  submit(): void;
  pending: boolean;
  /** What went wrong, for the foot of the form. */
  failure?: string;
}

export type ApiForm<Values extends FieldValues> = UseFormReturn<Values> &
  Submittable & { clearFailures(): void };

/** A form that is checked by its endpoint's own schema, and that shows the server's refusals at the same fields. */
export function useApiForm<
  Name extends EndpointName,
  Values extends FieldValues,
>(
  options: ApiFormOptions<Name, Values>,
): ApiForm<Values> & { submitTo(endpoint: Name): void } {
  const form = useForm<Values>({
    defaultValues: options.defaults as DefaultValues<Values>,
  });
  const writer = useWrite(options.endpoint, { refreshes: options.refreshes });
  const [failure, setFailure] = useState<string>();
  const [startedFrom, setStartedFrom] = useState(options.version);

  const pending =
    writer.pending || (Boolean(options.prepare) && form.formState.isSubmitting);

  const onScreen = useRef(true);
  useEffect(() => {
    onScreen.current = true;
    return () => void (onScreen.current = false);
  }, []);

  function show(errors: Record<string, string>, fallback?: string): void {
    let unplaced: string | undefined;
    Object.entries(errors).forEach(([requestField, message], index) => {
      const field = options.fieldFor?.(requestField) ?? requestField;
      const shown =
        get(form.getValues(), field) !== undefined &&
        form.control._names.mount.has(field);
      if (shown)
        form.setError(
          field as Path<Values>,
          { message },
          { shouldFocus: index === 0 },
        );
      else unplaced ??= message;
    });
    setFailure(
      unplaced ?? (Object.keys(errors).length > 0 ? undefined : fallback),
    );
  }

  async function send(name: Name, values: Values): Promise<void> {
    const call = options.toCall(values, startedFrom ?? options.version ?? 0);
    const endpoint: Endpoint = endpoints[name];
    const errors = fieldErrors(
      endpoint.body?.safeParse(call.body).error?.issues ?? [],
    );
    const refusal = options.check?.(values);
    if (refusal) errors[refusal.field ?? "body"] = refusal.detail;
    if (Object.keys(errors).length > 0) return show(errors);

    try {
      await options.prepare?.(name);
      await options.onSaved(await writer.send(call, name), call);
    } catch (error) {
      // The reread after a refusal can take the form away, as when a colleague decided first.
      if (!onScreen.current) return announceFailure(error as Error);
      if (!(error instanceof ApiError))
        return setFailure((error as Error).message);
      if (error.code !== "stale_version" || !options.version)
        return show(error.errors, error.message);
      setStartedFrom(undefined);
      setFailure(
        options.whenStale ??
          t(
            "Someone changed this after you opened it. Save again to replace their change, or close this form to see it.",
          ),
      );
    }
  }

  function clearFailures(): void {
    form.clearErrors();
    setFailure(undefined);
  }

  /** For a form with two buttons, such as Approve and Return. */
  function submitTo(name: Name): void {
    if (pending) return;
    clearFailures();
    void form.handleSubmit((values) => send(name, values))();
  }

  return {
    ...form,
    submitTo,
    submit: () => submitTo(options.endpoint),
    clearFailures,
    pending,
    failure:
      failure ??
      (Object.keys(form.formState.errors).length > 0
        ? t("Check the marked fields.")
        : undefined),
  };
}

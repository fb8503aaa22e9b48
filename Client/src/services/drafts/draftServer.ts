import type {
  Attachment,
  Call,
  EndpointName,
  Evaluation,
  PortfolioEntry,
  ProcedureDraft,
  ReplyOf,
} from "@chairtime/contract";
import { t } from "../../translations/i18n";
import { ApiError } from "../api/apiError";
import type { CallWithFile } from "../api/request";
import { lendAsFile } from "../files/fileBytes";
import type {
  Draft,
  DraftKind,
  DraftValues,
  QueuedPhoto,
  Sending,
  ServerCopy,
} from "./draft";

export interface DraftServer {
  save(draft: Draft, sent: Sending): Promise<ServerCopy>;
  /** Undefined if the server has no such draft, or it was submitted. */
  read(draft: Draft): Promise<ServerCopy | undefined>;
  list(): Promise<ServerCopy[]>;
  remove(draft: Draft): Promise<void>;
  addPhoto(
    draft: Draft,
    photo: QueuedPhoto,
    bytes: Uint8Array,
  ): Promise<Attachment>;
}

export type Send = <Name extends EndpointName>(
  name: Name,
  call: CallWithFile<Name>,
  idempotencyKey?: string,
) => Promise<ReplyOf<Name>>;

interface Records {
  portfolio: PortfolioEntry;
  evaluation: Evaluation;
  procedure: ProcedureDraft;
}

/** How one kind of draft is kept on the server. */
interface Keeping<Kind extends DraftKind> {
  endpoints: Record<"create" | "edit" | "read" | "remove", EndpointName>;
  bodyOf(values: DraftValues[Kind]): object;
  contentOf(
    record: Records[Kind],
  ): Pick<ServerCopy<Kind>, "values" | "attachments" | "wording">;
}

export function readScores(
  chosen: DraftValues["evaluation"]["scores"],
): Evaluation["scores"] {
  return Object.fromEntries(
    Object.entries(chosen)
      .filter(([, score]) => score)
      .map(([key, score]) => [key, Number(score)]),
  );
}

export function showScores(
  criteria: Evaluation["criteria"] = [],
  scores: Record<string, number | string> = {},
): DraftValues["evaluation"]["scores"] {
  const given = new Map(Object.entries(scores));
  return Object.fromEntries(
    criteria.map(({ key }) => [key, String(given.get(key) ?? "")]),
  );
}

const KEEPING: { [Kind in DraftKind]: Keeping<Kind> } = {
  portfolio: {
    endpoints: {
      create: "createPortfolioEntry",
      edit: "editPortfolioEntry",
      read: "getPortfolioEntry",
      remove: "deletePortfolioEntry",
    },
    bodyOf: (values) => ({
      ...values,
      title: values.title.trim() || t("Untitled"),
      linkedCaseId: values.linkedCaseId || null,
      linkedEvaluationId: values.linkedEvaluationId || null,
    }),
    contentOf: ({ title, body, competency, attachments, ...links }) => ({
      values: {
        title,
        body,
        competency,
        linkedCaseId: links.linkedCaseId ?? "",
        linkedEvaluationId: links.linkedEvaluationId ?? "",
      },
      attachments,
    }),
  },
  evaluation: {
    endpoints: {
      create: "createEvaluation",
      edit: "editEvaluation",
      read: "getEvaluation",
      remove: "deleteEvaluation",
    },
    bodyOf: ({ student, scores, ...values }) => ({
      ...values,
      studentId: student[0]?.id,
      scores: readScores(scores),
    }),
    contentOf: ({
      formId,
      title,
      criteria,
      sessionId,
      scores,
      comment,
      studentId,
      studentName,
    }) => ({
      values: {
        student: [{ id: studentId, fullName: studentName }],
        formId,
        sessionId,
        scores: showScores(criteria, scores),
        comment,
      },
      attachments: [],
      wording: { formId, title, criteria },
    }),
  },
  procedure: {
    endpoints: {
      create: "createProcedureDraft",
      edit: "editProcedureDraft",
      read: "getProcedureDraft",
      remove: "deleteProcedureDraft",
    },
    bodyOf: ({ caseId, entryId, caseCode: _, ...form }) => ({
      caseId,
      entryId,
      form,
    }),
    contentOf: ({ form, caseId, caseCode, entryId, attachments }) => ({
      values: { ...form, caseId, caseCode, entryId },
      attachments,
    }),
  },
};

/** What the author must add before the server can hold this draft. */
export function whatIsMissing({ values }: Draft): string | undefined {
  return "formId" in values && !(values.formId && values.student[0])
    ? t("It syncs once it has a student and a form.")
    : undefined;
}

function copyOf<Kind extends DraftKind>(
  kind: Kind,
  record: Records[Kind],
): ServerCopy {
  return {
    id: record.id,
    version: record.version,
    kind,
    ...KEEPING[kind].contentOf(record),
  };
}

export function draftServerOver(send: Send): DraftServer {
  const ask = (
    kind: DraftKind,
    action: keyof Keeping<DraftKind>["endpoints"],
    call: object,
    key?: string,
  ): Promise<Records[DraftKind]> =>
    send(
      KEEPING[kind].endpoints[action],
      call as Call<EndpointName>,
      key,
    ) as Promise<unknown> as Promise<Records[DraftKind]>;

  return {
    async save({ id, kind }, { key, values, version }) {
      const body = (KEEPING[kind] as Keeping<DraftKind>).bodyOf(values);
      return copyOf(
        kind,
        await (version === null
          ? ask(kind, "create", { body: { ...body, id } }, key)
          : ask(kind, "edit", { id, body: { ...body, version } }, key)),
      );
    },
    async read({ id, kind }) {
      try {
        const record = await ask(kind, "read", { id });
        return "status" in record && record.status !== "draft"
          ? undefined
          : copyOf(kind, record);
      } catch (error) {
        if (error instanceof ApiError && error.notAvailable) return undefined;
        throw error;
      }
    },
    async list() {
      const drafts = await send("getDrafts", {});
      return (Object.keys(KEEPING) as DraftKind[]).flatMap((kind) =>
        drafts[kind].map((record) => copyOf(kind, record)),
      );
    },
    remove: async ({ id, kind }) => void (await ask(kind, "remove", { id })),
    addPhoto: ({ id, kind }, { key, name, caption }, bytes) =>
      lendAsFile(bytes, (uri) =>
        send(
          "addAttachment",
          {
            body: {
              ownerType: kind === "portfolio" ? "portfolio" : "procedure_draft",
              ownerId: id,
              caption,
            },
            file: { uri, name },
          },
          `${id}.${key}`,
        ),
      ),
  };
}

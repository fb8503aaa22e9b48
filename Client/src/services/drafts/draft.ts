import type {
  Attachment,
  Evaluation,
  Person,
  ProcedureForm,
} from "@chairtime/contract";

/** What each editor's form holds. */
export interface DraftValues {
  portfolio: Record<
    "title" | "body" | "competency" | "linkedCaseId" | "linkedEvaluationId",
    string
  >;
  evaluation: {
    student: Person[];
    formId: string;
    sessionId: string | null;
    /** By criterion, and "" while unscored. */
    scores: Record<string, string>;
    comment: string;
  };
  procedure: ProcedureForm & {
    caseId: string;
    caseCode: string;
    entryId: string | null;
  };
}
export type DraftKind = keyof DraftValues;

/** A draft as the server has it. */
export interface ServerCopy<Kind extends DraftKind = DraftKind> {
  id: string;
  kind: Kind;
  version: number;
  values: DraftValues[Kind];
  attachments: Attachment[];
  /** An evaluation keeps the form that it was begun on, whatever becomes of that. */
  wording?: Pick<Evaluation, "formId" | "title" | "criteria">;
}

export interface QueuedPhoto {
  key: string;
  name: string;
  caption: string;
  refusal?: string;
}

/** A write that may or may not have reached the server. It is sent again as it is, under its key, until an answer comes. */
export interface Sending<Kind extends DraftKind = DraftKind> {
  key: string;
  stamp: string;
  values: DraftValues[Kind];
  version: number | null;
}

/** Raise it when the stored shape changes, and upgrade the earlier ones in `draftShelf.ts`. */
export const DRAFT_FORMAT = 1;

export interface Draft<Kind extends DraftKind = DraftKind> {
  format: typeof DRAFT_FORMAT;
  id: string;
  kind: Kind;
  values: DraftValues[Kind];
  /** New whenever the values change. */
  stamp: string;
  /** The stamp of the values that the server has. */
  syncedStamp?: string;
  /** The server's version that the values started from, and null until the server has any. */
  version: number | null;
  sending?: Sending<Kind>;
  /** Texts written meanwhile on another device or in another tab. Nothing is sent until the author has chosen. */
  rivals: DraftValues[Kind][];
  /** Why the server refused the values with this stamp. */
  refusal?: { stamp: string; reason: string; errors?: Record<string, string> };
  /** Submitted or deleted elsewhere, while this device held more. */
  gone?: boolean;
  /** Deleted here, and not yet on the server. */
  discarded?: boolean;
  photos: QueuedPhoto[];
  attachments: Attachment[];
  wording?: ServerCopy["wording"];
  begunAt: number;
}

export function isSynced(draft: Draft): boolean {
  return (
    draft.stamp === draft.syncedStamp &&
    !draft.sending &&
    !draft.discarded &&
    draft.rivals.length + draft.photos.length === 0
  );
}

export function refusalOf({ refusal, stamp }: Draft): string | undefined {
  return refusal?.stamp === stamp ? refusal.reason : undefined;
}

export function needsAttention(draft: Draft): boolean {
  return (
    Boolean(draft.gone || refusalOf(draft)) ||
    draft.rivals.length > 0 ||
    draft.photos.some((photo) => photo.refusal)
  );
}

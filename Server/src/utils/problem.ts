import {
  type ProblemBody,
  type Refusal,
  SLOT_UNAVAILABLE,
} from "@chairtime/contract";

/** A refusal on its way to becoming an application/problem+json reply. */
export class Problem extends Error {
  readonly body: ProblemBody;

  constructor(
    status: number,
    code: string,
    detail: string,
    errors?: Record<string, string>,
  ) {
    super(detail);
    this.body = {
      status,
      code,
      detail,
      errors: status === 422 ? (errors ?? {}) : undefined,
    };
  }
}

export function notAvailable(): Problem {
  return new Problem(404, "not_found", "Not available");
}

export function forbidden(): Problem {
  return new Problem(403, "forbidden", "Not available");
}

export function slotUnavailable(): Problem {
  return new Problem(409, SLOT_UNAVAILABLE.code, SLOT_UNAVAILABLE.detail);
}

export function refused(code: string, detail: string, field?: string): Problem {
  return new Problem(422, code, detail, field ? { [field]: detail } : {});
}

export function refuseIf(refusal: Refusal | null): void {
  if (refusal) throw refused(refusal.code, refusal.detail, refusal.field);
}

export function requireVersion(
  record: { version: number },
  startedFrom: number,
): void {
  if (record.version !== startedFrom)
    throw new Problem(
      409,
      "stale_version",
      "Someone changed this since you opened it. Look at the latest version first.",
    );
}

export function found<Row>(rows: Row[]): Row {
  if (rows[0] === undefined) throw notAvailable();
  return rows[0];
}

export function idInUse(): Problem {
  return refused("duplicate", "This id is in use.", "id");
}

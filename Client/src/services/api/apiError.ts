import { problem } from "@chairtime/contract";
import { isAxiosError } from "axios";
import { t } from "../../translations/i18n";

/** A refusal from the server, or status 0 where no answer came. Its message is fit to show. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly errors: Record<string, string> = {},
  ) {
    super(message);
  }

  get notAvailable(): boolean {
    return this.status === 403 || this.status === 404;
  }

  /** The server may or may not have acted, so the same request is worth sending again. */
  get inconclusive(): boolean {
    return this.status === 0 || this.status >= 500;
  }
}

export function unreachable(): ApiError {
  return new ApiError(
    0,
    "unreachable",
    t("The server cannot be reached. Check your connection and try again."),
  );
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) throw error;
  const { response } = error;
  if (!response) {
    const slow = error.code === "ECONNABORTED" || error.code === "ETIMEDOUT";
    return slow
      ? new ApiError(
          0,
          "timeout",
          t("The server took too long to answer. Try again."),
        )
      : unreachable();
  }
  const { data } = problem.safeParse(response.data);
  return new ApiError(
    response.status,
    data?.code ?? "unknown",
    data?.detail ?? t("The server gave an unexpected answer. Try again."),
    data?.errors,
  );
}

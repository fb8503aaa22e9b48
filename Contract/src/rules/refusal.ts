/** Why an action is not allowed: the server refuses with it, and the app shows it beside the disabled button. */
export interface Refusal {
  code: string;
  detail: string;
  /** The form field at fault, where there is one. */
  field?: string;
}

export function refusal(code: string, detail: string, field?: string): Refusal {
  return { code, detail, field };
}

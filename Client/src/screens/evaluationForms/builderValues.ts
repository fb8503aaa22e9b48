import type { BodyOf } from "@chairtime/contract";

export type BuilderValues = Required<BodyOf<"createForm">>;

export const BLANK_CRITERION: BuilderValues["criteria"][number] = {
  label: "",
  scale: "five_point",
  required: true,
};

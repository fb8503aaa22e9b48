import type { ReplyOf } from "@chairtime/contract";
import { useEffect } from "react";
import { announceFailure } from "../../services/announcements";
import { type Reading, useRead } from "../../services/api/reads";
import { ownDrafts } from "../../services/drafts/useDrafts";

/** Reads a record that is not among this device's drafts. If it proves to be a draft, it stays loading until a sync has brought it. */
export function useSubmitted<
  Name extends "getEvaluation" | "getPortfolioEntry",
>(name: Name, id: string): Reading<ReplyOf<Name>> {
  const reading = useRead(name as "getEvaluation", { id });
  const isDraft = reading.data?.status === "draft" && !reading.error;
  useEffect(
    () => void (isDraft && ownDrafts().sync().catch(announceFailure)),
    [isDraft],
  );
  return {
    ...reading,
    data:
      reading.data?.status === "draft"
        ? undefined
        : (reading.data as ReplyOf<Name>),
  };
}

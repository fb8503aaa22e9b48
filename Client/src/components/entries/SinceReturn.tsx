import { formatMoment, millis, type ProcedureEntry } from "@chairtime/contract";
import { diffWords } from "diff/lib/diff/word.js";
import type { ReactElement } from "react";
import { Platform, Text, View } from "react-native";
import { useViewer } from "../../provider/viewer";
import { stepName } from "../../services/wording";
import { t } from "../../translations/i18n";
import Words from "../text/Words";

const MOST_WORDS_CHANGED = 400;

/** What a resubmission changed, beside the comment that asked for it. */
export default function SinceReturn({
  entry,
}: {
  entry: ProcedureEntry;
}): ReactElement | null {
  const { zone } = useViewer();
  const [before, now] = entry.history
    .filter(({ kind }) => kind === "submitted")
    .slice(-2);
  const returned = entry.history
    .filter(({ kind }) => kind === "returned" || kind === "revoked")
    .at(-1);
  if (!before?.claim || !now?.claim || !returned) return null;

  const facts = (claim: NonNullable<typeof now.claim>): string[] => [
    stepName(claim),
    formatMoment(claim.performedAt, zone),
    claim.competencyAttempt
      ? t("a competency attempt")
      : t("no competency attempt"),
  ];
  const was = facts(before.claim);
  const changes = facts(now.claim).flatMap((fact, index) =>
    fact === was[index] ? [] : [`${was[index]} → ${fact}`],
  );
  const photos = entry.attachments.filter(
    ({ createdAt }) => millis(createdAt) > millis(returned.at),
  ).length;
  if (photos > 0) changes.push(t("photosAdded", { count: photos }));
  const edited = before.text !== now.text;
  const words = diffWords(before.text ?? "", now.text ?? "", {
    maxEditLength: MOST_WORDS_CHANGED,
  });

  return (
    <View className="gap-1.5 border-l-2 border-waiting pl-3">
      <Words size="label">
        {t("Since {{name}} returned it", { name: returned.actorName })}
      </Words>
      <Words size="small" tone="muted">{`“${returned.text}”`}</Words>
      {changes.map((change) => (
        <Words key={change} size="small">
          {change}
        </Words>
      ))}
      {edited && (
        <Words size="small">
          {words?.map(({ value, added, removed }, index) => (
            <Text
              key={index}
              {...(Platform.OS === "web" &&
                (added || removed) && {
                  role: (added ? "insertion" : "deletion") as never,
                })}
              className={
                added
                  ? "font-heavy text-done underline"
                  : removed
                    ? "text-refused line-through"
                    : ""
              }
            >
              {value}
            </Text>
          )) ?? t("The notes were rewritten.")}
        </Words>
      )}
      {!edited && changes.length === 0 && (
        <Words size="small">{t("Nothing was changed.")}</Words>
      )}
    </View>
  );
}

import type { Booking } from "@chairtime/contract";
import { type ReactElement, useState } from "react";
import { announce, announceFailure } from "../../services/announcements";
import { useWrite } from "../../services/api/useWrite";
import { t } from "../../translations/i18n";
import Row from "../cards/Row";
import RowGroup from "../cards/RowGroup";
import Sheet from "../dialogs/Sheet";

/** Approves several requests at once. If any is refused, `sheet` shows the result for each. */
export function useApproveMany(): {
  approve(bookings: Booking[]): void;
  pending: boolean;
  sheet: ReactElement | undefined;
} {
  const { send, pending } = useWrite("approveBookings");
  const [results, setResults] =
    useState<{ id: string; name: string; refusal: string | null }[]>();

  const approve = (bookings: Booking[]): void =>
    void send({ body: { ids: bookings.map(({ id }) => id) } }).then(
      ({ items }) => {
        if (items.every(({ refusal }) => !refusal))
          announce(t("requestsApproved", { count: items.length }));
        else
          setResults(
            items.map((item, index) => ({
              ...item,
              name: bookings[index]?.studentName ?? "",
            })),
          );
      },
      announceFailure,
    );

  const sheet = results && (
    <Sheet
      title={t("Not all were approved")}
      onClose={() => setResults(undefined)}
    >
      <RowGroup>
        {[...results]
          .sort((one, other) => Number(!one.refusal) - Number(!other.refusal))
          .map(({ id, name, refusal }) => (
            <Row
              key={id}
              icon={refusal ? "alertOutline" : "check"}
              title={name}
              subtitle={refusal ?? t("status.approved")}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
  return { approve, pending, sheet };
}

import type { ReactElement } from "react";
import BookingRow from "../../components/booking/BookingRow";
import PagedRows from "../../components/cards/PagedRows";
import Pane from "../../components/layout/Pane";
import Placeholder from "../../components/states/Placeholder";
import { usePagedList } from "../../services/api/reads";
import { t } from "../../translations/i18n";

export default function Requests(): ReactElement {
  return (
    <Pane fixed title={t("Chair requests")}>
      <PagedRows
        reading={usePagedList("listBookings", { status: "requested" })}
        row={(booking) => <BookingRow booking={booking} />}
        empty={
          <Placeholder
            icon="checkCircleOutline"
            title={t("Every request is decided")}
          />
        }
      />
    </Pane>
  );
}

import { formatMoment } from "@chairtime/contract";
import type { ReactElement, ReactNode } from "react";
import LinkRow from "../../components/cards/LinkRow";
import RowGroup from "../../components/cards/RowGroup";
import StatusChip from "../../components/cards/StatusChip";
import Loaded from "../../components/states/Loaded";
import { useViewer } from "../../provider/viewer";
import { useWholeList } from "../../services/api/reads";
import { dots } from "../../services/wording";

export default function PortfolioRows({
  studentId,
  empty,
}: {
  studentId: string;
  empty: ReactNode;
}): ReactElement {
  const { zone } = useViewer();
  return (
    <Loaded reading={useWholeList("listPortfolio", { studentId })}>
      {(all) => {
        const entries = all.filter(({ status }) => status !== "draft");
        return entries.length === 0 ? (
          empty
        ) : (
          <RowGroup>
            {entries.map(({ id, title, competency, status, updatedAt }) => (
              <LinkRow
                key={id}
                title={title}
                subtitle={dots(competency, formatMoment(updatedAt, zone))}
                trailing={<StatusChip status={status} />}
                to={{ name: "PortfolioEntry", params: { id } }}
              />
            ))}
          </RowGroup>
        );
      }}
    </Loaded>
  );
}

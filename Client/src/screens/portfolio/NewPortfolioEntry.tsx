import type { ReactElement } from "react";
import { useDraftId } from "../../components/drafts/useDraftForm";
import type { ScreenProps } from "../../routes/screenMap";
import PortfolioEditor from "./PortfolioEditor";

export default function NewPortfolioEntry({
  params,
}: ScreenProps<"NewPortfolioEntry">): ReactElement {
  const id = useDraftId(params?.draft);
  return <PortfolioEditor key={id} id={id} />;
}

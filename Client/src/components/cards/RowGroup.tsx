import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from "react";
import { View } from "react-native";
import { SHADOW } from "../../provider/theme";
import Section from "../layout/Section";
import RowDivider from "./RowDivider";

/** A bold title over a rounded card of rows. With no rows it is not shown. */
export default function RowGroup({
  title,
  aside,
  children,
}: {
  title?: string;
  aside?: string;
  children: ReactNode;
}): ReactElement | null {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Section title={title} aside={aside}>
      <View className="overflow-hidden rounded-medium bg-card" style={SHADOW}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <RowDivider />}
            {row}
          </Fragment>
        ))}
      </View>
    </Section>
  );
}

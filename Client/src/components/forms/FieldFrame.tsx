import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
} from "react";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";
import { View } from "react-native";
import { useColors } from "../../provider/theme";
import { useSpoken } from "../../services/useSpoken";
import Icon from "../icons/Icon";
import Words from "../text/Words";
import { RevealContext } from "../layout/FormScroll";

export interface FieldProps<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
}

/** The label above a field, and its error or hint below. */
export default function FieldFrame({
  label,
  hint,
  error,
  children,
}: {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}): ReactElement {
  const { accent } = useColors();
  const reveal = useContext(RevealContext);
  useSpoken(error && `${label}: ${error}`);
  const frame = useRef<View>(null);
  useEffect(() => {
    if (error && frame.current) reveal(frame.current);
  }, [error, reveal]);
  return (
    <View ref={frame} collapsable={false} className="gap-1.5">
      <Words size="label">{label}</Words>
      {children}
      {error ? (
        <View role="alert" className="flex-row gap-1.5">
          <Icon name="alertCircleOutline" size={18} color={accent} />
          <Words size="small" tone="accent" className="flex-1">
            {error}
          </Words>
        </View>
      ) : null}
      {hint ? (
        <Words size="tiny" tone="muted">
          {hint}
        </Words>
      ) : null}
    </View>
  );
}

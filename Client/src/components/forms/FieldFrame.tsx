import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
} from "react";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { HelperText } from "react-native-paper";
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

// Paper would otherwise stop the text growing at 150%.
const HELP = { padding: "none", maxFontSizeMultiplier: 0 } as const;
const STYLES = StyleSheet.create({
  error: { flex: 1, paddingVertical: 0, fontSize: 14, lineHeight: 19 },
  hint: { paddingVertical: 0, fontSize: 12.5, lineHeight: 17 },
});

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
          <HelperText {...HELP} type="error" style={STYLES.error}>
            {error}
          </HelperText>
        </View>
      ) : null}
      {hint ? (
        <HelperText {...HELP} type="info" style={STYLES.hint}>
          {hint}
        </HelperText>
      ) : null}
    </View>
  );
}

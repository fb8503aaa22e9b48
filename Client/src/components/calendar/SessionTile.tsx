import type { Session } from "@chairtime/contract";
import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";
import { SHADOW } from "../../provider/theme";
import { useOccasion, useViewer } from "../../provider/viewer";
import { type Panes, usePanes } from "../../routes/panes";
import type { Destination } from "../../routes/screenMap";
import { dots, shortHoursOf, whenOf } from "../../services/wording";
import Words from "../text/Words";
import { lookOf, type SessionLook } from "./sessionLook";

interface Props {
  session: Session;
  /** For the hour calendar, where the tile fills its time and names its clinic. */
  tall?: boolean;
  /** The same on a phone, where its place alone gives its time. */
  narrow?: boolean;
}

function screenOf({ id }: Session): Destination {
  return { name: "Session", params: { id } };
}

const FillBar = memo(function FillBar({
  fill,
}: {
  fill: number;
}): ReactElement {
  return (
    <View className="mt-auto pt-1">
      <View className="absolute inset-x-0 bottom-0 h-1 rounded-full bg-white opacity-30" />
      <View
        className="h-1 rounded-full bg-white"
        style={{ width: `${100 * fill}%` }}
      />
    </View>
  );
});

/** A week has over a hundred, so the clock and the open screen redraw only those whose look they change. */
const Face = memo(function Face({
  session,
  tall,
  narrow,
  ground,
  label,
  past,
  fill,
  current,
  open,
}: Props &
  SessionLook &
  Pick<Panes, "open"> & { current: boolean }): ReactElement {
  const { zone } = useViewer();
  return (
    <View className={tall ? "flex-1" : ""}>
      <Pressable
        role="button"
        aria-label={dots(session.clinicName, whenOf(session, zone), label)}
        onPress={() => open(screenOf(session))}
        className={`grow overflow-hidden active:opacity-70 rounded-small py-1.5 ${ground} ${tall ? `basis-0 ${narrow ? "px-[3px]" : "px-2"}` : "min-h-14 px-2"}`}
        style={SHADOW}
      >
        {past && ground !== "bg-tilePast" && (
          <View className="absolute inset-0 bg-tileFull opacity-50" />
        )}
        {tall &&
          (narrow
            ? session.clinicName.split(/ (?=\S{3})/, 3)
            : [session.clinicName]
          ).map((line, index) => (
            <Words
              key={index}
              size="tinyStrong"
              tone="white"
              numberOfLines={narrow ? 1 : 2}
            >
              {line}
            </Words>
          ))}
        {!narrow && (
          <Words
            size={tall ? "tiny" : "tinyStrong"}
            tone="white"
            className={session.status === "cancelled" ? "line-through" : ""}
          >
            {shortHoursOf(session, zone)}
          </Words>
        )}
        {(narrow ? label.split(" · ") : [label]).map((line, index) => (
          <Words key={index} size={narrow ? "micro" : "tiny"} tone="white">
            {line}
          </Words>
        ))}
        {fill !== undefined && <FillBar fill={fill} />}
      </Pressable>
      {current && (
        <View
          className="absolute -inset-1 rounded-medium border-[3px] border-accent"
          style={{ pointerEvents: "none" }}
        />
      )}
    </View>
  );
});

export default memo(function SessionTile(props: Props): ReactElement {
  const [{ role, now }, { open, isOpen }] = [useOccasion(), usePanes()];
  return (
    <Face
      {...props}
      {...lookOf(props.session, role, now)}
      current={isOpen(screenOf(props.session))}
      open={open}
    />
  );
});

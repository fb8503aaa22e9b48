import ical, {
  type ICalCalendarData,
  type ICalEventData,
} from "ical-generator";

const END = "END:VCALENDAR";

/** A line holds 75 bytes, a continuation's space included, and a character takes up to four. */
function fold(line: string): string {
  const part =
    Buffer.byteLength(line) === line.length ? /.{1,74}/gs : /.{1,18}/gsu;
  return line.match(part)?.join("\r\n ") ?? "";
}

/** The library folds lines a character at a time, which holds the server for seconds over a school's whole schedule. */
export function calendarText(
  heading: ICalCalendarData,
  events: ICalEventData[],
): string {
  const calendar = ical(heading);
  const opening = calendar.toString().slice(0, -END.length);
  const lines = events.flatMap((event) =>
    calendar.createEvent(event).toString().trimEnd().split("\r\n"),
  );
  return opening + [...lines.map(fold), END].join("\r\n");
}

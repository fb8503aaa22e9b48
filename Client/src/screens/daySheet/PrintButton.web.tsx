import { formatDay } from "@chairtime/contract";
import { type ReactElement, useContext } from "react";
import { createPortal } from "react-dom";
import ActionButton from "../../components/buttons/ActionButton";
import { useViewer } from "../../provider/viewer";
import { OnScreenContext } from "../../services/api/reads";
import { useLocked } from "../../services/lock/lock";
import { dots, hoursOf, namesOf, stepName } from "../../services/wording";
import { t } from "../../translations/i18n";
import type { PrintButtonProps } from "./PrintButton";

const PRINT_STYLE = `
  #day-sheet { display: none }
  @media print {
    #root { display: none }
    html, body { height: auto; overflow: visible; background: none !important }
    #day-sheet { display: block; font: 10pt RobotoRegular, sans-serif; color: black }
    #day-sheet h1 { font-size: 15pt }
    #day-sheet h2 { margin: 14pt 0 4pt; font-size: 11pt; font-weight: bold; break-after: avoid }
    #day-sheet table { width: 100%; border-collapse: collapse; table-layout: fixed }
    #day-sheet tr { break-inside: avoid }
    #day-sheet :is(th, td) { padding: 5pt; border: 1px solid gray; text-align: left; overflow-wrap: anywhere }
    #day-sheet th:first-child { width: 8% }
  }`;

const HEADINGS = [
  t("Chair"),
  t("Student"),
  t("Case"),
  t("Planned"),
  t("State"),
  t("Signature"),
];

/** The app's scrolling panes would print as one clipped page, so the paper gets plain tables of its own. */
export default function PrintButton({
  date,
  sessions,
}: PrintButtonProps): ReactElement {
  const [{ school, zone }, onScreen, locked] = [
    useViewer(),
    useContext(OnScreenContext),
    useLocked(),
  ];
  const paper = (
    <div id="day-sheet">
      <style>{PRINT_STYLE}</style>
      <h1>{dots(school.name, formatDay(date, "EEEE, MMMM d, yyyy"))}</h1>
      {sessions.map((session) => (
        <section key={session.id}>
          <h2>
            {dots(
              session.clinicName,
              hoursOf(session, zone),
              namesOf(session.preceptors),
            )}
          </h2>
          <table>
            <thead>
              <tr>
                {HEADINGS.map((heading) => (
                  <th key={heading}>{heading}</th>
                ))}
              </tr>
            </thead>
            <tbody>
              {session.bookings.map((booking) => (
                <tr key={booking.id}>
                  {[
                    booking.chairNumber,
                    booking.studentName,
                    booking.caseCode ?? t("on duty"),
                    booking.plannedSteps.map(stepName).join(", "),
                    t(`status.${booking.status}`),
                    "",
                  ].map((cell, index) => (
                    <td key={index}>{cell}</td>
                  ))}
                </tr>
              ))}
            </tbody>
          </table>
        </section>
      ))}
    </div>
  );
  return (
    <>
      <ActionButton
        icon="printerOutline"
        label={t("Print")}
        disabled={sessions.length === 0}
        onPress={() => window.print()}
      />
      {onScreen && !locked && createPortal(paper, document.body)}
    </>
  );
}

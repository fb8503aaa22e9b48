import { caseBookingRefusal, type Person } from "@chairtime/contract";
import { type ReactElement, useEffect } from "react";
import { useWatch } from "react-hook-form";
import CaseFields from "../../components/booking/CaseFields";
import Sheet from "../../components/dialogs/Sheet";
import PeopleField from "../../components/forms/PeopleField";
import SubmitBar from "../../components/forms/SubmitBar";
import { useApiForm } from "../../components/forms/useApiForm";
import Callout from "../../components/states/Callout";
import Loaded from "../../components/states/Loaded";
import { useViewer } from "../../provider/viewer";
import { announce } from "../../services/announcements";
import { useWholeList } from "../../services/api/reads";
import { t } from "../../translations/i18n";

export default function BookForStudentSheet({
  sessionId,
  chairNumber,
  onClose,
}: {
  sessionId: string;
  chairNumber: number;
  onClose(): void;
}): ReactElement {
  const { role } = useViewer();
  const form = useApiForm({
    endpoint: "requestBooking",
    defaults: {
      student: [] as Person[],
      caseId: "",
      planStepIds: [] as string[],
    },
    toCall: ({ caseId, planStepIds }) => ({
      body: { sessionId, chairNumber, caseId, planStepIds },
    }),
    onSaved() {
      announce(t("Chair booked"));
      onClose();
    },
  });
  const [[student], chosenId] = useWatch({
    control: form.control,
    name: ["student", "caseId"],
  });
  const cases = useWholeList(
    "listCases",
    { status: "active", studentId: student?.id },
    { enabled: Boolean(student) },
  );
  const bookable = cases.data?.filter((each) => !caseBookingRefusal(each));
  const onlyId =
    student && bookable?.length === 1 ? bookable[0]?.id : undefined;
  const { setValue } = form;
  useEffect(() => {
    if (onlyId && !chosenId) setValue("caseId", onlyId);
  }, [onlyId, chosenId, setValue]);
  const none =
    role === "admin"
      ? t("This student has no active case.")
      : t(
          "You supervise none of this student's active cases. An administrator can book any of them.",
        );

  return (
    <Sheet
      title={t("Book chair {{chairNumber}}", { chairNumber })}
      onClose={onClose}
      footer={
        <SubmitBar
          form={form}
          label={t("Book chair")}
          disabled={!cases.data?.length}
        />
      }
    >
      <PeopleField
        control={form.control}
        name="student"
        label={t("Student")}
        role="student"
        required
        onChosen={() =>
          form.reset({
            student: form.getValues("student"),
            caseId: "",
            planStepIds: [],
          })
        }
      />
      {student && (
        <Loaded reading={cases}>
          {(own) =>
            own.length > 0 ? (
              <CaseFields control={form.control} cases={own} />
            ) : (
              <Callout text={none} />
            )
          }
        </Loaded>
      )}
    </Sheet>
  );
}

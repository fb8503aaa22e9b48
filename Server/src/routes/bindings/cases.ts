import {
  acceptCase,
  closeCase,
  completeCase,
  reopenCase,
  transferCase,
} from "../../controllers/cases/caseLife";
import {
  createCase,
  editCase,
  openWalkIn,
} from "../../controllers/cases/cases";
import {
  exportCases,
  listCases,
  listDisciplines,
} from "../../controllers/cases/findCases";
import {
  reassignCases,
  transferCases,
} from "../../controllers/cases/handOverCases";
import { suggestStudents } from "../../controllers/cases/suggestStudents";
import { addProgressNote } from "../../controllers/entries/logEntry";
import {
  acceptStep,
  addStep,
  editStep,
  listProcedures,
  removeStep,
  returnStep,
  withdrawStep,
} from "../../controllers/plans/steps";
import { caseView } from "../../views/cases";
import { planStepView } from "../../views/steps";
import { timelineView } from "../../views/timeline";
import { type Handlers, read, readById, write, writePlain } from "../handlers";

export const caseHandlers = {
  listCases: read(listCases),
  getCase: readById(caseView),
  createCase: write(createCase, caseView),
  editCase: write(editCase, caseView),
  completeCase: write(completeCase, caseView),
  closeCase: write(closeCase, caseView),
  reopenCase: write(reopenCase, caseView),
  transferCase: write(transferCase, caseView),
  acceptCase: write(acceptCase, caseView),
  exportCases: read(exportCases),
  listDisciplines: read(listDisciplines),
  getTimeline: readById(timelineView),
  openWalkIn: write(openWalkIn, caseView),
  transferCases: writePlain(transferCases),
  reassignCases: writePlain(reassignCases),
  suggestStudents: read(suggestStudents),
  addProgressNote: write(addProgressNote, caseView),

  listProcedures: read(listProcedures),
  addStep: write(addStep, planStepView),
  editStep: write(editStep, planStepView),
  removeStep: writePlain(removeStep),
  acceptStep: write(acceptStep, planStepView),
  returnStep: write(returnStep, planStepView),
  withdrawStep: write(withdrawStep, planStepView),
} satisfies Partial<Handlers>;

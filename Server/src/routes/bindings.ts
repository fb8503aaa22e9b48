import { checkPassword } from "../controllers/auth/checkPassword";
import { acceptInvitation } from "../controllers/auth/invitation";
import { sendMagicLink, verifyMagicLink } from "../controllers/auth/magicLink";
import { login, logout, setPassword } from "../controllers/auth/signIn";
import {
  changeChair,
  moveBooking,
  swapBookingCase,
} from "../controllers/bookings/changeBooking";
import {
  approveBooking,
  cancelBooking,
  declineBooking,
} from "../controllers/bookings/decideBooking";
import {
  listBookings,
  listOpenSlots,
} from "../controllers/bookings/findBookings";
import { requestBooking } from "../controllers/bookings/requestBooking";
import { joinWaitlist, leaveWaitlist } from "../controllers/bookings/waitlist";
import {
  acceptCase,
  closeCase,
  completeCase,
  reopenCase,
  transferCase,
  transferCases,
} from "../controllers/cases/caseLife";
import { createCase, editCase, openWalkIn } from "../controllers/cases/cases";
import { listEntries } from "../controllers/entries/findEntries";
import {
  addProgressNote,
  logEntry,
  resubmitEntry,
  withdrawEntry,
} from "../controllers/entries/logEntry";
import {
  addAddendum,
  approveEntry,
  returnEntry,
  revokeApproval,
} from "../controllers/entries/reviewEntry";
import { readAllNotices, readNotice } from "../controllers/notices/notices";
import {
  deactivateUser,
  editMe,
  editUser,
  reactivateUser,
  inviteUser,
  listUsers,
  resendInvitation,
} from "../controllers/people/members";
import {
  buildTerm,
  createSeries,
  previewTermPlan,
  readSeries,
} from "../controllers/planning/buildTerm";
import {
  createClosure,
  listClosures,
  previewClosure,
  removeClosure,
} from "../controllers/planning/closures";
import {
  createRotation,
  editRotation,
  endRotation,
  listRotations,
  previewRotation,
  previewRotationEdit,
} from "../controllers/planning/rotations";
import {
  handOverSession,
  previewPreceptorSwap,
  swapPreceptor,
} from "../controllers/planning/swapPreceptor";
import { getTermPattern } from "../controllers/planning/termPattern";
import {
  addTimeAway,
  listTimeAway,
  removeTimeAway,
} from "../controllers/planning/timeAway";
import {
  createCalendarFeed,
  getCalendarFeed,
  readCalendar,
  revokeCalendarFeed,
} from "../controllers/reports/calendarFeed";
import { exportChairUse, getChairUse } from "../controllers/reports/chairUse";
import { getDaySheet } from "../controllers/reports/daySheet";
import { createClinic, editClinic } from "../controllers/school/clinics";
import {
  createRequirement,
  editRequirement,
  removeRequirement,
} from "../controllers/school/requirements";
import { editSchool, readSchool } from "../controllers/school/settings";
import { createTerm, editTerm } from "../controllers/school/terms";
import {
  cancelSession,
  previewSessionCancel,
} from "../controllers/sessions/cancelSession";
import { createSession } from "../controllers/sessions/createSession";
import {
  editSession,
  previewSessionEdit,
} from "../controllers/sessions/editSession";
import { listSessions } from "../controllers/sessions/listSessions";
import { bookingView, waitlistView } from "../views/bookings";
import { caseView } from "../views/cases";
import { entryView, savedCommentView } from "../views/entries";
import { readHome, readQueue } from "../views/home";
import { noticeView } from "../views/notices";
import { meView, userView } from "../views/people";
import { closureView, rotationView, timeAwayView } from "../views/planning";
import {
  categoryNameOf,
  categoryView,
  clinicView,
  requirementView,
  termView,
} from "../views/school";
import { sessionDetailView } from "../views/sessions";
import { readOne } from "../views/view";
import {
  forAccount,
  type Handlers,
  list,
  open,
  read,
  readById,
  write,
  writePlain,
  writeSecret,
  writeThen,
} from "./handlers";
import {
  approveBookings,
  explainApprovals,
} from "../controllers/bookings/approveMany";
import {
  exportCases,
  listCases,
  listDisciplines,
} from "../controllers/cases/findCases";
import { suggestStudents } from "../controllers/cases/suggestStudents";
import {
  callForCheck,
  deferCheck,
  endVisit,
  passCheck,
  withdrawCall,
} from "../controllers/checks/calls";
import {
  removeSavedComment,
  saveComment,
} from "../controllers/entries/savedComments";
import {
  acceptStep,
  addStep,
  editStep,
  listProcedures,
  removeStep,
  returnStep,
  withdrawStep,
} from "../controllers/plans/steps";
import {
  exportClassGrid,
  getClassGrid,
} from "../controllers/progress/classGrid";
import {
  exportProcedureLog,
  getProgress,
} from "../controllers/progress/studentProgress";
import { callView } from "../views/checks";
import { planStepView } from "../views/steps";
import { timelineView } from "../views/timeline";
import { importHandlers } from "./imports";
import {
  createProcedureDraft,
  editProcedureDraft,
} from "../controllers/entries/procedureDrafts";
import { procedureDraftView, readDrafts } from "../views/drafts";
import { fileHandlers } from "./files";
import { changeEmail, confirmEmail } from "../controllers/auth/changeEmail";
import {
  acknowledgeEvaluation,
  createEvaluation,
  deleteEvaluation,
  editEvaluation,
  listEvaluations,
  submitEvaluation,
} from "../controllers/evaluations/evaluations";
import { createForm, editForm } from "../controllers/evaluations/forms";
import { getCommitments } from "../controllers/people/commitments";
import {
  createPortfolioEntry,
  editPortfolioEntry,
  listPortfolio,
  reviewPortfolioEntry,
  submitPortfolioEntry,
} from "../controllers/portfolio/portfolio";
import {
  listDeletionRequests,
  rejectDeletion,
  requestDeletion,
} from "../controllers/privacy/deletionRequests";
import { evaluationView, formView, portfolioView } from "../views/assessment";
import { deletionView } from "../views/privacy";

/** The compiler refuses an endpoint of the Contract that is missing here, or whose reply does not fit. */
export const handlers: Handlers = {
  login: open(login),
  sendMagicLink: open(sendMagicLink),
  verifyMagicLink: open(verifyMagicLink),
  acceptInvitation: open(acceptInvitation),
  setPassword: forAccount(setPassword),
  checkPassword: forAccount(checkPassword),
  changeEmail: forAccount(changeEmail),
  confirmEmail: open(confirmEmail),
  logout: forAccount(logout),

  getMe: read((viewer) => readOne(viewer, meView, viewer.actor.id)),
  editMe: write(editMe, userView),
  listUsers: read(listUsers),
  getUser: readById(userView),
  inviteUser: write(inviteUser, userView),
  editUser: write(editUser, userView),
  getCommitments: read(getCommitments),
  reactivateUser: write(reactivateUser, userView),
  resendInvitation: write(resendInvitation, userView),
  deactivateUser: write(deactivateUser, userView),

  getSchool: read((viewer) => Promise.resolve(viewer.school)),
  editSchool: writeThen(editSchool, readSchool),
  listTerms: list(termView, { by: "terms.start_date", type: "date" }),
  getTerm: readById(termView),
  createTerm: write(createTerm, termView),
  editTerm: write(editTerm, termView),
  listClinics: list(clinicView, { by: "lower(clinics.name)", type: "text" }),
  getClinic: readById(clinicView),
  createClinic: write(createClinic, clinicView),
  editClinic: write(editClinic, clinicView),
  listCategories: list(categoryView, {
    by: "lower(categories.name)",
    type: "text",
  }),
  listRequirements: list(requirementView, {
    by: `lower(${categoryNameOf("requirements.category_id")})`,
    type: "text",
  }),
  getRequirement: readById(requirementView),
  createRequirement: write(createRequirement, requirementView),
  removeRequirement: writePlain(removeRequirement),
  editRequirement: write(editRequirement, requirementView),

  listSessions: read(listSessions),
  listOpenSlots: read(listOpenSlots),
  getSession: readById(sessionDetailView),
  createSession: write(createSession, sessionDetailView),
  editSession: write(editSession, sessionDetailView),
  handOverSession: write(handOverSession, sessionDetailView),
  previewSessionEdit: read(previewSessionEdit),
  cancelSession: write(cancelSession, sessionDetailView),
  previewSessionCancel: read(previewSessionCancel),

  createSeries: writeThen(createSeries, readSeries),
  buildTerm: writePlain(buildTerm),
  previewTermPlan: read(previewTermPlan),
  getTermPattern: read(getTermPattern),
  listClosures: read(listClosures),
  createClosure: write(createClosure, closureView),
  previewClosure: read(previewClosure),
  removeClosure: writePlain(removeClosure),
  swapPreceptor: writePlain(swapPreceptor),
  previewPreceptorSwap: read(previewPreceptorSwap),
  listRotations: read(listRotations),
  createRotation: write(createRotation, rotationView),
  previewRotation: read(previewRotation),
  getRotation: read((viewer, { id }) => readOne(viewer, rotationView, id)),
  editRotation: write(editRotation, rotationView),
  previewRotationEdit: read(previewRotationEdit),
  endRotation: write(endRotation, rotationView),
  listTimeAway: read(listTimeAway),
  addTimeAway: write(addTimeAway, timeAwayView),
  removeTimeAway: writePlain(removeTimeAway),

  listBookings: read(listBookings),
  getBooking: readById(bookingView),
  requestBooking: write(requestBooking, bookingView),
  approveBooking: write(approveBooking, bookingView),
  approveBookings: writeThen(approveBookings, explainApprovals),
  declineBooking: write(declineBooking, bookingView),
  cancelBooking: write(cancelBooking, bookingView),
  moveBooking: write(moveBooking, bookingView),
  swapBookingCase: write(swapBookingCase, bookingView),
  changeChair: write(changeChair, bookingView),
  joinWaitlist: write(joinWaitlist, waitlistView),
  leaveWaitlist: writePlain(leaveWaitlist),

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
  suggestStudents: read(suggestStudents),
  addProgressNote: write(addProgressNote, caseView),

  listProcedures: read(listProcedures),
  addStep: write(addStep, planStepView),
  editStep: write(editStep, planStepView),
  removeStep: writePlain(removeStep),
  acceptStep: write(acceptStep, planStepView),
  returnStep: write(returnStep, planStepView),
  withdrawStep: write(withdrawStep, planStepView),

  ...fileHandlers,
  ...importHandlers,

  listEntries: read(listEntries),
  getEntry: readById(entryView),
  logEntry: write(logEntry, entryView),
  approveEntry: write(approveEntry, entryView),
  returnEntry: write(returnEntry, entryView),
  resubmitEntry: write(resubmitEntry, entryView),
  revokeApproval: write(revokeApproval, entryView),
  withdrawEntry: write(withdrawEntry, entryView),
  addAddendum: write(addAddendum, entryView),
  listSavedComments: list(savedCommentView, {
    by: "lower(saved_comments.text)",
    type: "text",
  }),
  saveComment: write(saveComment, savedCommentView),
  removeSavedComment: writePlain(removeSavedComment),

  callForCheck: write(callForCheck, callView),
  passCheck: write(passCheck, callView),
  deferCheck: write(deferCheck, callView),
  withdrawCall: write(withdrawCall, callView),
  endVisit: write(endVisit, bookingView),

  getProgress: read(getProgress),
  exportProcedureLog: read(exportProcedureLog),
  getClassGrid: read(getClassGrid),
  exportClassGrid: read(exportClassGrid),

  listForms: list(formView, {
    by: "lower(evaluation_forms.title)",
    type: "text",
  }),
  getForm: readById(formView),
  createForm: write(createForm, formView),
  editForm: write(editForm, formView),
  listEvaluations: read(listEvaluations),
  getEvaluation: readById(evaluationView),
  createEvaluation: write(createEvaluation, evaluationView),
  editEvaluation: write(editEvaluation, evaluationView),
  deleteEvaluation: writePlain(deleteEvaluation),
  submitEvaluation: write(submitEvaluation, evaluationView),
  acknowledgeEvaluation: write(acknowledgeEvaluation, evaluationView),

  listPortfolio: read(listPortfolio),
  getPortfolioEntry: readById(portfolioView),
  createPortfolioEntry: write(createPortfolioEntry, portfolioView),
  editPortfolioEntry: write(editPortfolioEntry, portfolioView),
  submitPortfolioEntry: write(submitPortfolioEntry, portfolioView),
  reviewPortfolioEntry: write(reviewPortfolioEntry, portfolioView),

  getDrafts: read(readDrafts),
  getProcedureDraft: readById(procedureDraftView),
  createProcedureDraft: write(createProcedureDraft, procedureDraftView),
  editProcedureDraft: write(editProcedureDraft, procedureDraftView),

  listDeletionRequests: read(listDeletionRequests),
  requestDeletion: write(requestDeletion, deletionView),
  rejectDeletion: write(rejectDeletion, deletionView),

  getHome: read(readHome),
  getQueue: read(readQueue),
  listNotices: list(noticeView, {
    by: "notices.created_at",
    type: "timestamptz",
    descending: true,
  }),
  readNotice: write(readNotice, noticeView),
  readAllNotices: writePlain(readAllNotices),

  getChairUse: read(getChairUse),
  exportChairUse: read(exportChairUse),
  getDaySheet: read(getDaySheet),
  getCalendarFeed: read(getCalendarFeed),
  createCalendarFeed: writeSecret(createCalendarFeed),
  revokeCalendarFeed: writePlain(revokeCalendarFeed),
  readCalendar: open(readCalendar),
};

import type { ComponentType } from "react";
import Appearance from "../screens/appearance/Appearance";
import CalendarFeed from "../screens/calendarFeed/CalendarFeed";
import CaseDetail from "../screens/caseDetail/CaseDetail";
import CaseForm from "../screens/caseEditor/CaseForm";
import EditCase from "../screens/caseEditor/EditCase";
import ChairUse from "../screens/chairUse/ChairUse";
import Closures from "../screens/closures/Closures";
import NewClosure from "../screens/closures/NewClosure";
import DaySheet from "../screens/daySheet/DaySheet";
import Entry from "../screens/entry/Entry";
import EditEntry from "../screens/entryEditor/EditEntry";
import NewEntry from "../screens/entryEditor/NewEntry";
import Notices from "../screens/notices/Notices";
import OpenSlots from "../screens/openSlots/OpenSlots";
import Password from "../screens/password/Password";
import SwapPreceptor from "../screens/preceptorSwap/SwapPreceptor";
import StudentProgress from "../screens/progress/StudentProgress";
import EditRotation from "../screens/rotations/EditRotation";
import RotationForm from "../screens/rotations/RotationForm";
import Rotations from "../screens/rotations/Rotations";
import SchoolSettings from "../screens/schoolSettings/SchoolSettings";
import Session from "../screens/session/Session";
import EditSession from "../screens/sessionEditor/EditSession";
import NewSession from "../screens/sessionEditor/NewSession";
import BuildTerm from "../screens/termBuilder/BuildTerm";
import EditTerm from "../screens/terms/EditTerm";
import TermForm from "../screens/terms/TermForm";
import Terms from "../screens/terms/Terms";
import NewTimeAway from "../screens/timeAway/NewTimeAway";
import TimeAway from "../screens/timeAway/TimeAway";
import type { DetailName, ScreenProps } from "./screenMap";
import Request from "../screens/request/Request";
import Queue from "../screens/queue/Queue";
import Board from "../screens/board/Board";
import Chairs from "../screens/board/Chairs";
import Timeline from "../screens/timeline/Timeline";
import Handover from "../screens/handover/Handover";
import Import from "../screens/imports/Import";
import Procedures from "../screens/procedures/Procedures";
import Requirements from "../screens/requirements/Requirements";
import ClassProgress from "../screens/classProgress/ClassProgress";
import CategoryEntries from "../screens/progress/CategoryEntries";
import Evaluations from "../screens/evaluations/Evaluations";
import NewEvaluation from "../screens/evaluations/NewEvaluation";
import Evaluation from "../screens/evaluations/Evaluation";
import EvaluationForms from "../screens/evaluationForms/EvaluationForms";
import FormBuilder from "../screens/evaluationForms/FormBuilder";
import EditEvaluationForm from "../screens/evaluationForms/EditEvaluationForm";
import StudentPortfolio from "../screens/portfolio/StudentPortfolio";
import PortfolioEntry from "../screens/portfolio/PortfolioEntry";
import NewPortfolioEntry from "../screens/portfolio/NewPortfolioEntry";
import Drafts from "../screens/drafts/Drafts";
import Clinics from "../screens/clinics/Clinics";
import ClinicForm from "../screens/clinics/ClinicForm";
import EditClinic from "../screens/clinics/EditClinic";
import People from "../screens/people/People";
import InvitePerson from "../screens/people/InvitePerson";
import Person from "../screens/people/Person";
import EditPerson from "../screens/people/EditPerson";
import Profile from "../screens/profile/Profile";
import EditProfile from "../screens/profile/EditProfile";
import ChangeEmail from "../screens/profile/ChangeEmail";
import DeletionRequests from "../screens/deletionRequests/DeletionRequests";
import Licences from "../screens/licences/Licences";

export const DETAIL_SCREENS: {
  [Name in DetailName]: ComponentType<ScreenProps<Name>> | null;
} = {
  Session,
  NewSession,
  EditSession,
  OpenSlots,
  Case: CaseDetail,
  NewCase: () => <CaseForm />,
  EditCase,
  Entry,
  NewEntry,
  EditEntry,
  StudentProgress,
  Notices,
  Password,
  Appearance,
  CalendarFeed,
  Terms,
  NewTerm: () => <TermForm />,
  EditTerm,
  BuildTerm,
  Closures,
  NewClosure,
  SwapPreceptor,
  Rotations,
  NewRotation: () => <RotationForm />,
  EditRotation,
  TimeAway,
  NewTimeAway,
  ChairUse,
  DaySheet,
  SchoolSettings,
  Request,
  WholeQueue: Queue,
  Board,
  TodaysChairs: Chairs,
  Timeline,
  Handover,
  Import,
  Procedures,
  Requirements,
  ClassProgress,
  CategoryEntries,
  WalkIn: ({ params }) => <CaseForm dutyId={params.id} />,
  Evaluations,
  NewEvaluation,
  Evaluation,
  EvaluationForms,
  NewEvaluationForm: () => <FormBuilder />,
  EditEvaluationForm,
  StudentPortfolio,
  PortfolioEntry,
  NewPortfolioEntry,
  Drafts,
  Clinics,
  NewClinic: () => <ClinicForm />,
  EditClinic,
  People,
  InvitePerson,
  Person,
  EditPerson,
  Profile,
  EditProfile,
  ChangeEmail,
  DeletionRequests,
  Licences,
  Missing: null,
};

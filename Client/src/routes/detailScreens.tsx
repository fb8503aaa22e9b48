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
import EntriesToReview from "../screens/home/EntriesToReview";
import Requests from "../screens/home/Requests";
import Notices from "../screens/notices/Notices";
import OpenSlots from "../screens/openSlots/OpenSlots";
import Password from "../screens/password/Password";
import SwapPreceptor from "../screens/preceptorSwap/SwapPreceptor";
import StudentList from "../screens/progress/StudentList";
import StudentProgress from "../screens/progress/StudentProgress";
import NewRotation from "../screens/rotations/NewRotation";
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

export const DETAIL_SCREENS: {
  [Name in DetailName]: ComponentType<ScreenProps<Name>> | null;
} = {
  Session,
  NewSession,
  EditSession,
  OpenSlots,
  Requests,
  Case: CaseDetail,
  NewCase: () => <CaseForm />,
  EditCase,
  Entry,
  NewEntry,
  EditEntry,
  EntriesToReview,
  FindStudent: StudentList,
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
  NewRotation,
  TimeAway,
  NewTimeAway,
  ChairUse,
  DaySheet,
  SchoolSettings,
  Missing: null,
};

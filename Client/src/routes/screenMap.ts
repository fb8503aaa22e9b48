import {
  ADMIN,
  type ImportKind,
  type Role,
  ROLES,
  STAFF,
  STUDENT,
} from "@chairtime/contract";
import type { ScheduleFilters } from "../services/scheduleFilters";

export const TABS = {
  Home: { path: "", roles: ROLES },
  Schedule: { path: "schedule", roles: ROLES },
  Chairs: { path: "chairs", roles: ["preceptor"] },
  Queue: { path: "queue", roles: STAFF },
  Cases: { path: "cases", roles: ROLES },
  Progress: { path: "progress", roles: STUDENT },
  Students: { path: "students", roles: STAFF },
  Planning: { path: "planning", roles: ADMIN },
  More: { path: "more", roles: ROLES },
} satisfies Record<string, { path: string; roles: readonly Role[] }>;

export type TabName = keyof typeof TABS;

/** A phone has room for five tabs. These are under More there. */
export const TABLET_ONLY_TABS: Record<Role, TabName[]> = {
  student: [],
  preceptor: ["Chairs", "Students"],
  admin: ["Queue", "Students"],
};

interface ById {
  id: string;
}

interface Resuming {
  draft?: string;
}

/** Every detail screen can open in every tab's stack, so going back always returns to where the user was. */
export type StackParams = {
  List: ScheduleFilters | undefined;
  Session: ById & { caseId?: string };
  NewSession: { date?: string; clinicId?: string } | undefined;
  EditSession: ById;
  OpenSlots: { caseId?: string; moving?: string } | undefined;
  Request: ById;
  WholeQueue: undefined;
  Board: ById;
  TodaysChairs: undefined;
  WalkIn: ById;
  Timeline: ById;
  Handover: { studentId?: string } | undefined;
  Import: { kind: ImportKind };
  Procedures: undefined;
  Requirements: undefined;
  Case: ById;
  NewCase: undefined;
  EditCase: ById;
  Entry: ById;
  NewEntry: { caseId: string; stepId?: string; sessionId?: string } & Resuming;
  EditEntry: ById & Resuming;
  Drafts: undefined;
  ClassProgress: undefined;
  CategoryEntries: ById & { category: string };
  StudentProgress: ById;
  Notices: undefined;
  Password: undefined;
  Appearance: undefined;
  CalendarFeed: undefined;
  Terms: undefined;
  NewTerm: undefined;
  EditTerm: ById;
  BuildTerm: { termId?: string } | undefined;
  Closures: undefined;
  NewClosure: { date?: string; clinicId?: string } | undefined;
  SwapPreceptor: { fromId?: string } | undefined;
  Rotations: undefined;
  NewRotation: undefined;
  EditRotation: ById;
  TimeAway: undefined;
  NewTimeAway: undefined;
  ChairUse: undefined;
  DaySheet: undefined;
  SchoolSettings: undefined;
  Evaluations: undefined;
  NewEvaluation:
    ({ studentId?: string; sessionId?: string } & Resuming) | undefined;
  Evaluation: ById;
  EvaluationForms: undefined;
  NewEvaluationForm: undefined;
  EditEvaluationForm: ById;
  StudentPortfolio: ById;
  PortfolioEntry: ById;
  NewPortfolioEntry: Resuming | undefined;
  Clinics: undefined;
  NewClinic: undefined;
  EditClinic: ById;
  People: undefined;
  InvitePerson: undefined;
  Person: ById;
  EditPerson: ById;
  Profile: undefined;
  EditProfile: undefined;
  ChangeEmail: undefined;
  DeletionRequests: undefined;
  Licences: undefined;
  Missing: undefined;
};

export type DetailName = Exclude<keyof StackParams, "List">;
export type Destination = {
  [Name in DetailName]: undefined extends StackParams[Name]
    ? { name: Name; params?: StackParams[Name] }
    : { name: Name; params: StackParams[Name] };
}[DetailName];

export interface ScreenProps<Name extends DetailName> {
  params: StackParams[Name];
}

const STUDENT_OR_ADMIN = ["student", "admin"] as const;

/** `tab` is where a bare link to the screen opens it. In any other tab its path starts with that tab's name. A `wide` one takes a tablet's whole screen. */
export const DETAILS: Record<
  DetailName,
  { path: string; tab: TabName; roles: readonly Role[]; wide?: true }
> = {
  Session: { path: "sessions/:id", tab: "Schedule", roles: ROLES },
  NewSession: { path: "sessions/new", tab: "Schedule", roles: ADMIN },
  EditSession: { path: "sessions/:id/edit", tab: "Schedule", roles: ADMIN },
  OpenSlots: { path: "open-slots", tab: "Schedule", roles: ROLES },
  Request: { path: "requests/:id", tab: "Home", roles: STAFF },
  WholeQueue: { path: "waiting", tab: "Home", roles: STAFF },
  Board: {
    path: "sessions/:id/board",
    tab: "Schedule",
    roles: STAFF,
    wide: true,
  },
  TodaysChairs: {
    path: "todays-chairs",
    tab: "More",
    roles: ["preceptor"],
    wide: true,
  },
  WalkIn: { path: "duties/:id/walk-in", tab: "Cases", roles: STAFF },
  Timeline: { path: "cases/:id/timeline", tab: "Cases", roles: ROLES },
  Handover: { path: "hand-over", tab: "Cases", roles: ADMIN },
  Import: { path: "import/:kind", tab: "Planning", roles: ADMIN },
  Procedures: { path: "procedures", tab: "Planning", roles: ADMIN },
  Requirements: { path: "requirements", tab: "Planning", roles: ADMIN },
  Case: { path: "cases/:id", tab: "Cases", roles: ROLES },
  NewCase: { path: "cases/new", tab: "Cases", roles: ADMIN },
  EditCase: { path: "cases/:id/edit", tab: "Cases", roles: ADMIN },
  Entry: { path: "entries/:id", tab: "Cases", roles: ROLES },
  NewEntry: { path: "cases/:caseId/log", tab: "Cases", roles: STUDENT },
  EditEntry: { path: "entries/:id/edit", tab: "Cases", roles: STUDENT },
  ClassProgress: {
    path: "class-progress",
    tab: "More",
    roles: STAFF,
    wide: true,
  },
  CategoryEntries: { path: "credit/:id", tab: "More", roles: ROLES },
  StudentProgress: { path: "progress/:id", tab: "More", roles: STAFF },
  Notices: { path: "notices", tab: "More", roles: ROLES },
  Password: { path: "password", tab: "More", roles: ROLES },
  Appearance: { path: "appearance", tab: "More", roles: ROLES },
  CalendarFeed: { path: "calendar", tab: "More", roles: ROLES },
  Terms: { path: "terms", tab: "Planning", roles: ADMIN },
  NewTerm: { path: "terms/new", tab: "Planning", roles: ADMIN },
  EditTerm: { path: "terms/:id", tab: "Planning", roles: ADMIN },
  BuildTerm: { path: "weekly-sessions", tab: "Planning", roles: ADMIN },
  Closures: { path: "closures", tab: "Planning", roles: ADMIN },
  NewClosure: { path: "closures/new", tab: "Planning", roles: ADMIN },
  SwapPreceptor: { path: "swap-preceptor", tab: "Planning", roles: ADMIN },
  Rotations: { path: "rotations", tab: "More", roles: STAFF },
  NewRotation: { path: "rotations/new", tab: "More", roles: STAFF },
  EditRotation: { path: "rotations/:id", tab: "More", roles: STAFF },
  TimeAway: { path: "time-away", tab: "More", roles: STUDENT_OR_ADMIN },
  NewTimeAway: { path: "time-away/new", tab: "More", roles: STUDENT_OR_ADMIN },
  ChairUse: { path: "chair-use", tab: "Planning", roles: ADMIN },
  DaySheet: { path: "day-sheet", tab: "More", roles: STAFF },
  SchoolSettings: { path: "school", tab: "Planning", roles: ADMIN },
  Evaluations: { path: "evaluations", tab: "More", roles: ROLES },
  NewEvaluation: { path: "evaluations/new", tab: "More", roles: ["preceptor"] },
  Evaluation: { path: "evaluations/:id", tab: "More", roles: ROLES },
  EvaluationForms: { path: "evaluation-forms", tab: "Planning", roles: ADMIN },
  NewEvaluationForm: {
    path: "evaluation-forms/new",
    tab: "Planning",
    roles: ADMIN,
  },
  EditEvaluationForm: {
    path: "evaluation-forms/:id",
    tab: "Planning",
    roles: ADMIN,
  },
  StudentPortfolio: {
    path: "students/:id/portfolio",
    tab: "More",
    roles: ["preceptor"],
  },
  PortfolioEntry: { path: "portfolio/:id", tab: "More", roles: ROLES },
  NewPortfolioEntry: { path: "portfolio/new", tab: "More", roles: STUDENT },
  Drafts: { path: "drafts", tab: "More", roles: ["student", "preceptor"] },
  Clinics: { path: "clinics", tab: "Planning", roles: ADMIN },
  NewClinic: { path: "clinics/new", tab: "Planning", roles: ADMIN },
  EditClinic: { path: "clinics/:id", tab: "Planning", roles: ADMIN },
  People: { path: "people", tab: "Planning", roles: ADMIN },
  InvitePerson: { path: "people/new", tab: "Planning", roles: ADMIN },
  Person: { path: "people/:id", tab: "Planning", roles: ADMIN },
  EditPerson: { path: "people/:id/edit", tab: "Planning", roles: ADMIN },
  Profile: { path: "profile", tab: "More", roles: ROLES },
  EditProfile: { path: "profile/edit", tab: "More", roles: ROLES },
  ChangeEmail: { path: "profile/address", tab: "More", roles: ROLES },
  DeletionRequests: {
    path: "deletion-requests",
    tab: "Planning",
    roles: ADMIN,
  },
  Licences: { path: "licences", tab: "More", roles: ROLES },
  Missing: { path: "not-available", tab: "Home", roles: ROLES },
};

export function tabsFor(role: Role): TabName[] {
  return (Object.keys(TABS) as TabName[]).filter((tab) =>
    (TABS[tab].roles as readonly Role[]).includes(role),
  );
}

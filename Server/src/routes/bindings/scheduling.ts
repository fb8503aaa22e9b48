import { listOpenSlots } from "../../controllers/bookings/findBookings";
import {
  buildTerm,
  createSeries,
  previewTermPlan,
  readSeries,
} from "../../controllers/planning/buildTerm";
import {
  createClosure,
  listClosures,
  previewClosure,
  removeClosure,
} from "../../controllers/planning/closures";
import {
  createRotation,
  editRotation,
  endRotation,
  listRotations,
  previewRotation,
  previewRotationEdit,
} from "../../controllers/planning/rotations";
import {
  handOverSession,
  previewPreceptorSwap,
  swapPreceptor,
} from "../../controllers/planning/swapPreceptor";
import { getTermPattern } from "../../controllers/planning/termPattern";
import {
  addTimeAway,
  listTimeAway,
  removeTimeAway,
} from "../../controllers/planning/timeAway";
import {
  cancelSession,
  previewSessionCancel,
} from "../../controllers/sessions/cancelSession";
import { createSession } from "../../controllers/sessions/createSession";
import {
  editSession,
  previewSessionEdit,
} from "../../controllers/sessions/editSession";
import { listSessions } from "../../controllers/sessions/listSessions";
import { closureView, rotationView, timeAwayView } from "../../views/planning";
import { sessionDetailView } from "../../views/sessions";
import { readOne } from "../../views/view";
import {
  type Handlers,
  read,
  readById,
  write,
  writePlain,
  writeThen,
} from "../handlers";

export const schedulingHandlers = {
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
} satisfies Partial<Handlers>;

import {
  callForCheck,
  deferCheck,
  endVisit,
  passCheck,
  withdrawCall,
} from "../../controllers/checks/calls";
import { listEntries } from "../../controllers/entries/findEntries";
import {
  logEntry,
  resubmitEntry,
  withdrawEntry,
} from "../../controllers/entries/logEntry";
import {
  addAddendum,
  approveEntry,
  returnEntry,
  revokeApproval,
} from "../../controllers/entries/reviewEntry";
import {
  removeSavedComment,
  saveComment,
} from "../../controllers/entries/savedComments";
import {
  exportClassGrid,
  getClassGrid,
} from "../../controllers/progress/classGrid";
import {
  exportProcedureLog,
  getProgress,
} from "../../controllers/progress/studentProgress";
import { bookingView } from "../../views/bookings";
import { callView } from "../../views/checks";
import { entryView, savedCommentView } from "../../views/entries";
import {
  type Handlers,
  list,
  read,
  readById,
  write,
  writePlain,
} from "../handlers";

export const reviewHandlers = {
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
} satisfies Partial<Handlers>;

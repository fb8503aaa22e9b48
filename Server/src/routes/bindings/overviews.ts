import { readAllNotices, readNotice } from "../../controllers/notices/notices";
import {
  createCalendarFeed,
  getCalendarFeed,
  readCalendar,
  revokeCalendarFeed,
} from "../../controllers/reports/calendarFeed";
import {
  exportChairUse,
  getChairUse,
} from "../../controllers/reports/chairUse";
import { getDaySheet } from "../../controllers/reports/daySheet";
import { readHome, readQueue } from "../../views/home";
import { noticeView } from "../../views/notices";
import {
  type Handlers,
  list,
  open,
  read,
  write,
  writePlain,
  writeSecret,
} from "../handlers";

export const overviewHandlers = {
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
} satisfies Partial<Handlers>;

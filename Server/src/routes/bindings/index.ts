import type { Handlers } from "../handlers";
import { accountHandlers } from "./accounts";
import { assessmentHandlers } from "./assessment";
import { bookingHandlers } from "./bookings";
import { caseHandlers } from "./cases";
import { fileHandlers } from "./files";
import { importHandlers } from "./imports";
import { overviewHandlers } from "./overviews";
import { reviewHandlers } from "./review";
import { schedulingHandlers } from "./scheduling";
import { schoolHandlers } from "./school";

/** The compiler refuses an endpoint of the Contract that is missing here, or whose reply does not fit. */
export const handlers: Handlers = {
  ...accountHandlers,
  ...assessmentHandlers,
  ...bookingHandlers,
  ...caseHandlers,
  ...fileHandlers,
  ...importHandlers,
  ...overviewHandlers,
  ...reviewHandlers,
  ...schedulingHandlers,
  ...schoolHandlers,
};

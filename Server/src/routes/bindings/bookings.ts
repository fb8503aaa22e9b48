import {
  approveBookings,
  explainApprovals,
} from "../../controllers/bookings/approveMany";
import {
  changeChair,
  moveBooking,
  swapBookingCase,
} from "../../controllers/bookings/changeBooking";
import {
  approveBooking,
  cancelBooking,
  declineBooking,
} from "../../controllers/bookings/decideBooking";
import { listBookings } from "../../controllers/bookings/findBookings";
import { requestBooking } from "../../controllers/bookings/requestBooking";
import {
  joinWaitlist,
  leaveWaitlist,
} from "../../controllers/bookings/waitlist";
import { bookingView, waitlistView } from "../../views/bookings";
import {
  type Handlers,
  read,
  readById,
  write,
  writePlain,
  writeThen,
} from "../handlers";

export const bookingHandlers = {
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
} satisfies Partial<Handlers>;

import {
  freeSlots,
  millis,
  type Role,
  type Session,
} from "@chairtime/contract";
import { dots } from "../../services/wording";
import { t } from "../../translations/i18n";
import type { Status } from "../cards/StatusChip";

export interface SessionLook {
  ground: string;
  /** Says in words what the colour says. */
  label: string;
  chip: Status;
  past: boolean;
  /** The share of chairs booked, where that still matters. */
  fill?: number;
}

export function lookOf(session: Session, role: Role, now: number): SessionLook {
  const {
    ownBooking,
    waitlistPosition,
    requestedCount,
    bookedCount,
    capacity,
  } = session;
  const past = millis(session.end) <= now;
  const free = freeSlots(session);

  if (session.status === "cancelled")
    return {
      ground: "bg-tileCancelled",
      label: t("Cancelled"),
      chip: "declined",
      past,
    };
  if (ownBooking) {
    const label = dots(
      t("Chair {{chair}}", { chair: ownBooking.chairNumber }),
      t(`status.${ownBooking.status}`).toLowerCase(),
    );
    return {
      ground:
        ownBooking.status === "approved" ? "bg-approve" : "bg-tileWaiting",
      label,
      chip: ownBooking.status,
      past,
    };
  }
  if (past)
    return {
      ground: "bg-tilePast",
      label:
        role === "student"
          ? t("Ended")
          : t("Ended · {{bookedCount}} booked", { bookedCount }),
      chip: "closed",
      past,
    };
  if (waitlistPosition)
    return {
      ground: "bg-tileWaiting",
      label: t("Waitlist · no. {{waitlistPosition}}", { waitlistPosition }),
      chip: "waitlisted",
      past,
    };
  if (role === "student" && millis(session.start) <= now)
    return {
      ground: "bg-tilePast",
      label: t("Under way"),
      chip: "closed",
      past,
    };

  const room = free > 0 ? t("{{free}} free", { free }) : t("Full");
  const extra =
    role === "student"
      ? free === 0 && t("waitlist")
      : requestedCount > 0 &&
        t("{{requestedCount}} to decide", { requestedCount });
  return {
    ground: free > 0 ? "bg-tile" : "bg-tileFull",
    label: dots(room, extra),
    chip: free > 0 ? "in_treatment" : "closed",
    past,
    fill: bookedCount / capacity,
  };
}

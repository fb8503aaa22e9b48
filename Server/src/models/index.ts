export * from "./bookings";
export * from "./cases";
export * from "./people";
export * from "./school";
export * from "./sessions";
export * from "./trail";
export * from "./attachments";
export * from "./entries";

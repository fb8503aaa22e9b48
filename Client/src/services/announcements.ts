import { create } from "zustand";

interface Announcement {
  text: string;
  kind: "success" | "failure";
}

export const useAnnouncement = create<{ current: Announcement | null }>(() => ({
  current: null,
}));

export function announce(
  text: string,
  kind: Announcement["kind"] = "success",
): void {
  useAnnouncement.setState({ current: { text, kind } });
}

export function dismissAnnouncement(): void {
  useAnnouncement.setState({ current: null });
}

export function announceFailure(error: Error): void {
  announce(error.message, "failure");
}

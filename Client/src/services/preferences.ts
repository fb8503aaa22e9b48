import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { ScheduleFilters } from "./scheduleFilters";

interface Preferences {
  appearance: "system" | "light" | "dark";
  /** By user, with the school day on which they were chosen. */
  schedule: Record<string, ScheduleFilters & { chosenOn: string }>;
  /** The chairs that a preceptor watches in a session, by user and session, latest first. */
  ownChairs: { key: string; chairs?: number[] }[];
  /** The users who have dismissed the introduction on this device. */
  introduced: string[];
}

export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      appearance: "system",
      schedule: {},
      ownChairs: [],
      introduced: [],
    }),
    {
      name: "chairtime.preferences",
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);

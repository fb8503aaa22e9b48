import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export interface ScheduleFilters {
  date?: string;
  /** An id, or "all". */
  clinic?: string;
  person?: string;
}

interface Preferences {
  appearance: "system" | "light" | "dark";
  /** By user, with the school day on which they were chosen. */
  schedule: Record<string, ScheduleFilters & { chosenOn: string }>;
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ appearance: "system", schedule: {} }), {
    name: "chairtime.preferences",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

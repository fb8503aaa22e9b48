import {
  type Occasion,
  type Role,
  type School,
  type User,
} from "@chairtime/contract";
import { createContext, useContext } from "react";
import { useDayIn, useNow } from "../services/clock";

export interface Viewer {
  user: User;
  role: Role;
  school: School;
  zone: string;
}

export const ViewerContext = createContext<Viewer | null>(null);

export function useViewer(): Viewer {
  const viewer = useContext(ViewerContext);
  if (!viewer) throw new Error("This screen needs someone signed in.");
  return viewer;
}

/** What the shared rules need to say whether this user may act right now. */
export function useOccasion(): Occasion & { now: number } {
  const { role, school } = useViewer();
  return { role, school, now: useNow() };
}

export function useToday(): string {
  return useDayIn(useViewer().zone);
}

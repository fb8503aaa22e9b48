import {
  type Area,
  ordinaryTooth,
  parseSite,
  type PlanStep,
  quadrantOf,
  type Surface,
} from "@chairtime/contract";

export type Mark = "planned" | "done";
export type Face = "top" | "bottom" | "left" | "right" | "centre";
export type Marked = Pick<PlanStep, "site" | "done">;

export interface ToothMarks {
  faces: Partial<Record<Face, Mark>>;
  /** Work on the quadrant or arch that it stands in. */
  area?: Mark;
  /** Work on an extra tooth beside it. */
  extra?: Mark;
}

/** The chart is drawn as one faces the patient: mesial is toward the middle, and the cheek side is outward. */
function faceOf(surface: Surface, quadrant: Area): Face {
  const [upper, right] = [quadrant.startsWith("U"), quadrant.endsWith("R")];
  if (surface === "O" || surface === "I") return "centre";
  if (surface === "M" || surface === "D")
    return (surface === "M") === right ? "right" : "left";
  return (surface === "L") === upper ? "bottom" : "top";
}

/** Where finished and planned work meet, what is still to do shows. */
export function marksOf(tooth: string, steps: Marked[]): ToothMarks {
  const quadrant = quadrantOf(tooth);
  const marks: ToothMarks = { faces: {} };
  for (const step of [...steps].sort(
    (one, other) => Number(other.done) - Number(one.done),
  )) {
    const [site, mark] = [
      parseSite(step.site ?? ""),
      step.done ? "done" : "planned",
    ] as const;
    if (!site) continue;
    if ("area" in site) {
      if (site.area === quadrant || site.area === `${quadrant[0]}A`)
        marks.area = mark;
    } else if (site.tooth === tooth) {
      const faces =
        site.surfaces.length > 0
          ? site.surfaces.map((surface) => faceOf(surface, quadrant))
          : (["top", "bottom", "left", "right", "centre"] as const);
      for (const face of faces) marks.faces[face] = mark;
    } else if (ordinaryTooth(site.tooth) === tooth) {
      marks.extra = mark;
    }
  }
  return marks;
}

/** The category that each range of codes suggests, by the first code after it. A school's own list overrides these. */
const RANGES: [end: number, category: string][] = [
  [1000, "Diagnostic"],
  [2000, "Preventive"],
  [3000, "Restorative"],
  [4000, "Endodontics"],
  [5000, "Periodontics"],
  [5900, "Removable prosthodontics"],
  [6000, "Maxillofacial prosthetics"],
  [6200, "Implants"],
  [7000, "Fixed prosthodontics"],
  [8000, "Oral surgery"],
  [9000, "Orthodontics"],
];

export function categoryOfCode(code: string): string {
  return (
    RANGES.find(([end]) => Number(code.slice(1)) < end)?.[1] ?? "Adjunctive"
  );
}

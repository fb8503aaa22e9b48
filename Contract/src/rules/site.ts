// A site is one string: a tooth in Universal numbering with its surfaces ("14 MO", "K", "AS"), a quadrant or an arch.

export const SURFACES = ["M", "O", "I", "D", "B", "F", "L"] as const;
export type Surface = (typeof SURFACES)[number];

export const AREAS = {
  UR: "upper right",
  UL: "upper left",
  LL: "lower left",
  LR: "lower right",
  UA: "upper arch",
  LA: "lower arch",
} as const;
export type Area = keyof typeof AREAS;

export type Site = { tooth: string; surfaces: Surface[] } | { area: Area };

/** Clockwise as one faces the patient, from the upper right. */
export const PERMANENT_TEETH = Array.from({ length: 32 }, (_, index) =>
  String(index + 1),
);
export const PRIMARY_TEETH = [..."ABCDEFGHIJKLMNOPQRST"];

const AREA_SPELLINGS: Record<string, Area> = {
  UPPER: "UA",
  MAXILLARY: "UA",
  LOWER: "LA",
  MANDIBULAR: "LA",
};
for (const [area, name] of Object.entries(AREAS) as [Area, string][])
  Object.assign(AREA_SPELLINGS, { [area]: area, [name.toUpperCase()]: area });

/** The tooth that a supernumerary one stands beside, or the tooth itself. */
export function ordinaryTooth(tooth: string): string {
  return Number(tooth) > 50
    ? String(Number(tooth) - 50)
    : tooth.replace(/^([A-T])S$/, "$1");
}

export function parseSite(typed: string): Site | null {
  const text = typed.trim().toUpperCase().replace(/\s+/g, " ");
  const area = AREA_SPELLINGS[text.replace(/ ?(QUADRANT|QUAD|Q)$/, "")];
  if (area) return { area };
  // A lettered tooth needs a gap before its surfaces, since "MO" could be either.
  const [, number, letter, letters = ""] =
    /^(?:TOOTH )?#? ?(?:0?(\d{1,2})|([A-T]S?)\b)[ ,-]*([MOIDBFL ,-]*)$/.exec(
      text,
    ) ?? [];
  const tooth = number ?? letter;
  if (
    !tooth ||
    ![...PERMANENT_TEETH, ...PRIMARY_TEETH].includes(ordinaryTooth(tooth))
  )
    return null;
  return {
    tooth,
    surfaces: SURFACES.filter((surface) => letters.includes(surface)),
  };
}

export function formatSite(site: Site): string {
  return "area" in site
    ? site.area
    : `${site.tooth} ${site.surfaces.join("")}`.trim();
}

/** "tooth 14 MO" or "upper right" */
export function describeSite(text: string): string {
  return text in AREAS ? AREAS[text as Area] : `tooth ${text}`;
}

export function quadrantOf(anyTooth: string): Area {
  const tooth = ordinaryTooth(anyTooth);
  const teeth = PERMANENT_TEETH.includes(tooth)
    ? PERMANENT_TEETH
    : PRIMARY_TEETH;
  return (
    (["UR", "UL", "LL", "LR"] as const)[
      Math.floor((4 * teeth.indexOf(tooth)) / teeth.length)
    ] ?? "UR"
  );
}

/** Incisors and canines have an incisal edge and a facial side, where back teeth have occlusal and buccal. */
export function isFrontTooth(tooth: string): boolean {
  return /^([6-9]|1[01]|2[2-7]|[C-HM-R])$/.test(ordinaryTooth(tooth));
}

export function hasItsSurfaces(site: Site | null): boolean {
  return (
    !site ||
    "area" in site ||
    !site.surfaces.includes(isFrontTooth(site.tooth) ? "O" : "I")
  );
}

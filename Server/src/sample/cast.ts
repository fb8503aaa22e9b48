// Everyone and everything here is made up, and the procedure descriptions are our own words.

import type { Phase } from "@chairtime/contract";

export const SCHOOL = {
  name: "Harbor Point School of Dental Medicine",
  state: "NY",
  timezone: "America/New_York",
};
export const MAIL_DOMAIN = "harborpoint.example";
export const ADMIN_NAME = "Joan Pruitt";

export const PRECEPTOR_NAMES = [
  "Dr. Ngozi Okafor",
  "Dr. Erik Lindqvist",
  "Dr. Maya Feldman",
  "Dr. Luis Carrasco",
  "Dr. Helen Zhou",
  "Dr. Tariq Mansour",
  "Dr. Claire Dubois",
  "Dr. Owen Gallagher",
  "Dr. Priya Raman",
  "Dr. Walter Boyd",
];

export const STUDENT_NAMES = [
  "Ana Moreno, Jonah Whitfield, Sneha Iyer, Toshi Nakamura, Dayo Abara, Lily Chen, Mona Haddad, Rafal Kowalski, Elke Brandt, Caleb Osei",
  "Nadia Farah, Bruno Ruiz, Katya Novak, Vikram Rao, Grace Sullivan, Min-jun Park, Isabel Duarte, Theo Marsh, Amara Diallo, Wyatt Jensen",
  "Leila Rostami, Marcus Bell, Chloé Tran, Diego Salazar, Hannah Weiss, Omar Siddiqui, Tessa O'Neill, Felix Huang, Renee Baptiste, Noah Lindgren",
  "Yuki Mori, Andre Coleman, Sofia Ricci, Ibrahim Yilmaz, Paige Donovan, Kenji Alvarez, Zara Malik, Peter Vance, Imani Brooks, Lucas Ferreira",
].flatMap((line) => line.split(", "));

const WEEKDAYS = [1, 2, 3, 4, 5];

/** `team` holds places in PRECEPTOR_NAMES: the morning's, then the afternoon's. */
export const CLINICS = [
  {
    name: "Clinic A",
    location: "2nd floor, east",
    chairCount: 10,
    capacity: 10,
    weekdays: WEEKDAYS,
    team: [
      [0, 1],
      [0, 2],
    ],
  },
  {
    name: "Clinic B",
    location: "2nd floor, west",
    chairCount: 6,
    capacity: 6,
    weekdays: WEEKDAYS,
    team: [[3], [4]],
  },
  {
    name: "Endodontics",
    location: "3rd floor",
    chairCount: 3,
    capacity: 3,
    weekdays: [1, 2, 4],
    team: [[5], [6]],
  },
  {
    name: "Oral Surgery",
    location: "Ground floor",
    chairCount: 4,
    capacity: 4,
    weekdays: [1, 3, 5],
    team: [[7, 8], [9]],
  },
];

export const HALF_DAYS = [
  { startTime: "09:00", endTime: "11:45" },
  { startTime: "13:00", endTime: "15:45" },
];

export const REQUIREMENTS = {
  Diagnostic: 4,
  Preventive: 4,
  Restorative: 12,
  Endodontics: 3,
  Periodontics: 4,
  "Fixed prosthodontics": 3,
  "Removable prosthodontics": 2,
  "Oral surgery": 4,
};

interface Procedure {
  description: string;
  category: keyof typeof REQUIREMENTS;
  notes: string;
}

export const PROCEDURES = {
  D0150: {
    description: "Full examination",
    category: "Diagnostic",
    notes:
      "History reviewed. Charted all teeth and probing depths. Findings and options discussed.",
  },
  D0274: {
    description: "Four bitewing radiographs",
    category: "Diagnostic",
    notes: "Four images taken, contacts open, no retakes.",
  },
  D1110: {
    description: "Adult cleaning",
    category: "Preventive",
    notes:
      "Light calculus removed from the lower anteriors. Polished. Flossing shown.",
  },
  D1206: {
    description: "Fluoride varnish",
    category: "Preventive",
    notes: "Teeth dried and varnish applied. Aftercare explained.",
  },
  D2391: {
    description: "Composite, one surface",
    category: "Restorative",
    notes:
      "Rubber dam placed. Caries removed, bonded and cured in two increments. Bite checked.",
  },
  D2392: {
    description: "Composite, two surfaces",
    category: "Restorative",
    notes:
      "Rubber dam placed. Caries removed, sectional matrix, two increments. Contact and bite checked.",
  },
  D2950: {
    description: "Core buildup",
    category: "Restorative",
    notes:
      "Old restoration removed. Dual-cure core bonded; 2 mm of ferrule all round.",
  },
  D2740: {
    description: "Ceramic crown",
    category: "Fixed prosthodontics",
    notes:
      "Crown tried in. Margins and contacts verified on a radiograph, then cemented.",
  },
  D3330: {
    description: "Root canal, molar",
    category: "Endodontics",
    notes:
      "Three canals shaped and filled to working length. Temporary restoration placed.",
  },
  D4341: {
    description: "Deep scaling, one quadrant",
    category: "Periodontics",
    notes:
      "Local anesthetic given. Scaled by hand and ultrasonic. Roots smooth to the explorer.",
  },
  D4910: {
    description: "Periodontal upkeep visit",
    category: "Periodontics",
    notes: "Pockets measured again; bleeding is down. Scaled where needed.",
  },
  D5213: {
    description: "Upper partial denture",
    category: "Removable prosthodontics",
    notes:
      "Partial seated. Clasps and bite adjusted. Insertion and care practiced.",
  },
  D7140: {
    description: "Simple extraction",
    category: "Oral surgery",
    notes:
      "Tooth elevated and delivered whole. Bleeding stopped. Written aftercare given.",
  },
} satisfies Record<string, Procedure>;

export type SampleCode = keyof typeof PROCEDURES;

type StoryStep = [code: SampleCode, phase: Phase, site?: string];

export const CASE_STORIES: {
  discipline: string;
  chiefComplaint: string;
  plan: StoryStep[];
}[] = [
  {
    discipline: "Restorative",
    chiefComplaint: "A piece broke off a lower right molar; no pain.",
    plan: [
      ["D0150", "assessment"],
      ["D2391", "disease_control", "19 O"],
      ["D2392", "disease_control", "3 MO"],
      ["D2392", "disease_control", "14 MO"],
      ["D2740", "definitive", "30"],
      ["D1110", "maintenance"],
    ],
  },
  {
    discipline: "Periodontics",
    chiefComplaint:
      "Gums bleed when brushing. Last cleaning was six years ago.",
    plan: [
      ["D0150", "assessment"],
      ["D4341", "disease_control", "UR"],
      ["D4341", "disease_control", "LR"],
      ["D4910", "maintenance"],
    ],
  },
  {
    discipline: "Endodontics",
    chiefComplaint:
      "Throbbing at night in a lower left molar, worse with heat.",
    plan: [
      ["D3330", "urgent", "19"],
      ["D2950", "definitive", "19"],
      ["D2740", "definitive", "19"],
    ],
  },
  {
    discipline: "Restorative",
    chiefComplaint: "Food catches between the upper back teeth.",
    plan: [
      ["D2392", "disease_control", "4 OD"],
      ["D2391", "disease_control", "2 O"],
      ["D1206", "maintenance"],
    ],
  },
  {
    discipline: "Preventive",
    chiefComplaint: "Due for a check-up; no complaints.",
    plan: [
      ["D0274", "assessment"],
      ["D1110", "maintenance"],
    ],
  },
  {
    discipline: "Prosthodontics",
    chiefComplaint: "Wants to replace missing upper teeth to chew better.",
    plan: [
      ["D0150", "assessment"],
      ["D7140", "disease_control", "2"],
      ["D2391", "disease_control", "12 B"],
      ["D5213", "definitive", "UA"],
    ],
  },
  {
    discipline: "Restorative",
    chiefComplaint: "Sweets set off a short, sharp pain on the upper left.",
    plan: [
      ["D2391", "disease_control", "15 O"],
      ["D2392", "disease_control", "13 OD"],
      ["D2391", "disease_control", "18 B"],
      ["D1110", "maintenance"],
    ],
  },
];

export const RETURN_COMMENTS = [
  "Add the anesthetic and its dose.",
  "Say which materials you used.",
  "Record the aftercare that you gave.",
];

import { createClinic, editClinic } from "../../controllers/school/clinics";
import {
  createRequirement,
  editRequirement,
  removeRequirement,
} from "../../controllers/school/requirements";
import { editSchool, readSchool } from "../../controllers/school/settings";
import { createTerm, editTerm } from "../../controllers/school/terms";
import {
  categoryNameOf,
  categoryView,
  clinicView,
  requirementView,
  termView,
} from "../../views/school";
import {
  type Handlers,
  list,
  read,
  readById,
  write,
  writePlain,
  writeThen,
} from "../handlers";

export const schoolHandlers = {
  getSchool: read((viewer) => Promise.resolve(viewer.school)),
  editSchool: writeThen(editSchool, readSchool),
  listTerms: list(termView, { by: "terms.start_date", type: "date" }),
  getTerm: readById(termView),
  createTerm: write(createTerm, termView),
  editTerm: write(editTerm, termView),
  listClinics: list(clinicView, { by: "lower(clinics.name)", type: "text" }),
  getClinic: readById(clinicView),
  createClinic: write(createClinic, clinicView),
  editClinic: write(editClinic, clinicView),
  listCategories: list(categoryView, {
    by: "lower(categories.name)",
    type: "text",
  }),
  listRequirements: list(requirementView, {
    by: `lower(${categoryNameOf("requirements.category_id")})`,
    type: "text",
  }),
  getRequirement: readById(requirementView),
  createRequirement: write(createRequirement, requirementView),
  removeRequirement: writePlain(removeRequirement),
  editRequirement: write(editRequirement, requirementView),
} satisfies Partial<Handlers>;

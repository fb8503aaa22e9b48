import type { ImportReport, Input } from "@chairtime/contract";
import { caseImporter } from "../../controllers/imports/caseList";
import { creditImporter } from "../../controllers/imports/earnedCredit";
import {
  type Importer,
  previewImport,
  saveImport,
} from "../../controllers/imports/importer";
import { procedureImporter } from "../../controllers/imports/procedureList";
import { readRows } from "../../controllers/imports/readRows";
import { type Handler, viewerOf, writePlain } from "../handlers";
import { rosterImporter } from "../../controllers/imports/roster";

/** The file is read before any transaction opens. */
function importing<Field extends string>(
  importer: Importer<Field>,
): Handler<Input<"importCases">, ImportReport> {
  return async (exchange) => {
    const { file, query } = exchange.input;
    const sheet = await readRows(file, importer.columns);
    if (query.preview === "true")
      return previewImport(viewerOf(exchange), importer, sheet);
    return writePlain((write) =>
      saveImport(write, importer, sheet, query.skipErrors === "true"),
    )(exchange);
  };
}

export const importHandlers = {
  importProcedures: importing(procedureImporter),
  importCases: importing(caseImporter),
  importPeople: importing(rosterImporter),
  importCredit: importing(creditImporter),
};

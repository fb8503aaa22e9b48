import {
  createProcedureDraft,
  editProcedureDraft,
} from "../../controllers/entries/procedureDrafts";
import {
  acknowledgeEvaluation,
  createEvaluation,
  deleteEvaluation,
  editEvaluation,
  listEvaluations,
  submitEvaluation,
} from "../../controllers/evaluations/evaluations";
import { createForm, editForm } from "../../controllers/evaluations/forms";
import {
  createPortfolioEntry,
  editPortfolioEntry,
  listPortfolio,
  reviewPortfolioEntry,
  submitPortfolioEntry,
} from "../../controllers/portfolio/portfolio";
import {
  evaluationView,
  formView,
  portfolioView,
} from "../../views/assessment";
import { procedureDraftView, readDrafts } from "../../views/drafts";
import {
  type Handlers,
  list,
  read,
  readById,
  write,
  writePlain,
} from "../handlers";

export const assessmentHandlers = {
  listForms: list(formView, {
    by: "lower(evaluation_forms.title)",
    type: "text",
  }),
  getForm: readById(formView),
  createForm: write(createForm, formView),
  editForm: write(editForm, formView),
  listEvaluations: read(listEvaluations),
  getEvaluation: readById(evaluationView),
  createEvaluation: write(createEvaluation, evaluationView),
  editEvaluation: write(editEvaluation, evaluationView),
  deleteEvaluation: writePlain(deleteEvaluation),
  submitEvaluation: write(submitEvaluation, evaluationView),
  acknowledgeEvaluation: write(acknowledgeEvaluation, evaluationView),

  listPortfolio: read(listPortfolio),
  getPortfolioEntry: readById(portfolioView),
  createPortfolioEntry: write(createPortfolioEntry, portfolioView),
  editPortfolioEntry: write(editPortfolioEntry, portfolioView),
  submitPortfolioEntry: write(submitPortfolioEntry, portfolioView),
  reviewPortfolioEntry: write(reviewPortfolioEntry, portfolioView),

  getDrafts: read(readDrafts),
  getProcedureDraft: readById(procedureDraftView),
  createProcedureDraft: write(createProcedureDraft, procedureDraftView),
  editProcedureDraft: write(editProcedureDraft, procedureDraftView),
} satisfies Partial<Handlers>;

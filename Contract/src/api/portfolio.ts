import { z } from "zod";
import {
  defineEndpoints,
  pageOf,
  paging,
  PRECEPTOR,
  STUDENT,
} from "../endpoint";
import {
  id,
  instant,
  optionalText,
  requiredText,
  singleLine,
  version,
} from "../fields";
import { attachment } from "./attachments";

export const PORTFOLIO_STATUSES = ["draft", "submitted", "reviewed"] as const;

export const portfolioEntry = z.object({
  id,
  studentId: id,
  studentName: z.string(),
  title: z.string(),
  body: z.string(),
  competency: z.string(),
  linkedCaseId: id.nullable(),
  linkedCaseCode: z
    .string()
    .nullable()
    .describe("Null unless the caller may see that case"),
  linkedEvaluationId: id.nullable(),
  linkedEvaluationTitle: z
    .string()
    .nullable()
    .describe("Null unless the caller may see that evaluation"),
  status: z.enum(PORTFOLIO_STATUSES),
  feedback: z.string().nullable(),
  reviewerName: z.string().nullable(),
  attachments: z.array(attachment),
  updatedAt: instant,
  version,
});
export type PortfolioEntry = z.infer<typeof portfolioEntry>;

const fields = z.object({
  title: singleLine(160, "Enter a title."),
  body: optionalText(20_000),
  competency: optionalText(60),
  linkedCaseId: id.nullable(),
  linkedEvaluationId: id.nullable(),
});
const READERS = ["student", "preceptor"] as const;

export const portfolioEndpoints = defineEndpoints({
  listPortfolio: {
    route: "GET /portfolio-entries",
    summary: "List portfolio entries, latest first",
    access: READERS,
    query: paging.extend({ studentId: id.optional() }),
    reply: pageOf(portfolioEntry),
  },
  getPortfolioEntry: {
    route: "GET /portfolio-entries/:id",
    summary: "Read a portfolio entry",
    access: READERS,
    reply: portfolioEntry,
  },
  createPortfolioEntry: {
    route: "POST /portfolio-entries",
    summary: "Begin a draft",
    access: STUDENT,
    body: fields
      .partial()
      .extend({ id: id.optional(), title: fields.shape.title }),
    reply: portfolioEntry,
    status: 201,
  },
  editPortfolioEntry: {
    route: "PATCH /portfolio-entries/:id",
    summary: "Change a draft",
    access: STUDENT,
    body: fields.partial().extend({ version }),
    reply: portfolioEntry,
  },
  deletePortfolioEntry: {
    route: "DELETE /portfolio-entries/:id",
    summary: "Delete a draft with its photos",
    access: STUDENT,
    status: 204,
  },
  submitPortfolioEntry: {
    route: "POST /portfolio-entries/:id/submit",
    summary: "Submit a draft that has its text and competency",
    access: STUDENT,
    reply: portfolioEntry,
  },
  reviewPortfolioEntry: {
    route: "POST /portfolio-entries/:id/review",
    summary: "Mark an entry reviewed",
    access: PRECEPTOR,
    body: z.object({ feedback: requiredText(5000, "Write your feedback.") }),
    reply: portfolioEntry,
  },
});

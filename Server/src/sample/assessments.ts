import { DAY_MS, millis } from "@chairtime/contract";
import {
  createEvaluation,
  submitEvaluation,
} from "../controllers/evaluations/evaluations";
import { createForm } from "../controllers/evaluations/forms";
import {
  createPortfolioEntry,
  submitPortfolioEntry,
} from "../controllers/portfolio/portfolio";
import type { Founded } from "./founding";
import { nth, type Stage } from "./stage";

/** Leaves the first student an evaluation to acknowledge, and the preceptors a portfolio entry to review. */
export async function addAssessments(
  stage: Stage,
  { admin, preceptors, students }: Founded,
): Promise<void> {
  const yesterday = millis(stage.now) - DAY_MS;
  const formId = await stage.act(admin, yesterday, "createForm", createForm, {
    body: {
      title: "Daily clinic evaluation",
      criteria: [
        {
          key: "preparation",
          label: "Preparation",
          scale: "five_point",
          required: true,
        },
        {
          key: "technique",
          label: "Technique",
          scale: "five_point",
          required: true,
        },
        {
          key: "communication",
          label: "Communication with the patient",
          scale: "five_point",
          required: false,
        },
        {
          key: "infection-control",
          label: "Infection control",
          scale: "pass_fail",
          required: true,
        },
      ],
    },
  });

  const [preceptor, student] = [nth(preceptors, 0), nth(students, 1)];
  const marks = {
    scores: { preparation: 5, technique: 4, "infection-control": 1 },
    comment: "Well prepared. Check your margins sooner.",
  };
  const evaluationId = await stage.act(
    preceptor,
    yesterday,
    "createEvaluation",
    createEvaluation,
    { body: { ...marks, formId, studentId: nth(students, 0).id } },
  );
  await stage.act(preceptor, yesterday, "submitEvaluation", submitEvaluation, {
    id: evaluationId,
  });

  const body = {
    title: "My first quadrant of deep scaling",
    competency: "Periodontics",
    body: "I ran out of time on the molars. Next visit I will sharpen first and work back to front.",
  };
  await stage.act(
    student,
    yesterday,
    "submitPortfolioEntry",
    submitPortfolioEntry,
    {
      id: await stage.act(
        student,
        yesterday,
        "createPortfolioEntry",
        createPortfolioEntry,
        { body },
      ),
    },
  );
}

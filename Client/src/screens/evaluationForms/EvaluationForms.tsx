export default function EvaluationForms(): null {
  return null;
}

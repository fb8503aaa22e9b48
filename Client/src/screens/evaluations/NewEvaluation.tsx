export default function NewEvaluation(): null {
  return null;
}

export default function EditEvaluationForm(): null {
  return null;
}

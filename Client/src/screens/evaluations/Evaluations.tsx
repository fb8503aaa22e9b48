export default function Evaluations(): null {
  return null;
}

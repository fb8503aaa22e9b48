export default function Evaluation(): null {
  return null;
}

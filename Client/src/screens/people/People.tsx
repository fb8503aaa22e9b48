export default function People(): null {
  return null;
}

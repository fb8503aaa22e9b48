export default function Person(): null {
  return null;
}

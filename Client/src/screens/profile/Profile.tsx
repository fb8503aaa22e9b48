export default function Profile(): null {
  return null;
}

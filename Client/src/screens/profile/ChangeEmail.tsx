export default function ChangeEmail(): null {
  return null;
}

export default function InvitePerson(): null {
  return null;
}

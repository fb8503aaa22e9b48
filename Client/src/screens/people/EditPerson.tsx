export default function EditPerson(): null {
  return null;
}

export default function EditProfile(): null {
  return null;
}

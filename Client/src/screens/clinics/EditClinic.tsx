export default function EditClinic(): null {
  return null;
}

export default function FormBuilder(): null {
  return null;
}

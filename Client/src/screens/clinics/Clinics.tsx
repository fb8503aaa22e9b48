export default function Clinics(): null {
  return null;
}

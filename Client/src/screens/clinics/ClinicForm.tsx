export default function ClinicForm(): null {
  return null;
}

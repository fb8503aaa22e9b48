export default function StudentPortfolio(): null {
  return null;
}

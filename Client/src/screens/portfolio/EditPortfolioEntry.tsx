export default function EditPortfolioEntry(): null {
  return null;
}

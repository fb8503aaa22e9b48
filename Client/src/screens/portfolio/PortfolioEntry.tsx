export default function PortfolioEntry(): null {
  return null;
}

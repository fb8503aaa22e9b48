export default function PortfolioForm(): null {
  return null;
}

export default function DeletionRequests(): null {
  return null;
}

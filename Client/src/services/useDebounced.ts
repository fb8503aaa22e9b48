import { useDebounce } from "use-debounce";

const PAUSE_MS = 150;

export function useDebounced<Value>(value: Value): Value {
  const [settled] = useDebounce(value, PAUSE_MS);
  return settled;
}

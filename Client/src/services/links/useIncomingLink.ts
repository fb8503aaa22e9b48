import { useEffect, useState } from "react";
import { currentLink, forgetLink, onLink } from "./incomingLink";

/** The link that opened the app, and the way to be done with it. */
export function useIncomingLink(): [string | null, () => void] {
  const [url, setUrl] = useState(currentLink);
  useEffect(() => onLink(setUrl), []);
  const dismiss = (): void => {
    forgetLink();
    setUrl(null);
  };
  return [url, dismiss];
}

/** Has the browser ask before it reloads or closes the tab, until the returned function is called. */
export function askBeforeUnload(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  addEventListener("beforeunload", ask);
  return () => removeEventListener("beforeunload", ask);
}

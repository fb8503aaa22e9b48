/** A phone gets its releases from the store. */
export function watchReleases(_onReady: () => void): () => void {
  return () => undefined;
}

export function startNewRelease(): void {}

type LoadChunk = (path: string) => Promise<void>;

/**
 * Metro gathers all that two lazy chunks share into one more, and loads that at start-up. The build takes it out of
 * the page (scripts/buildWeb.mjs), and this loads it ahead of the first lazy chunk instead.
 */
export function loadSharedChunkOnDemand(): void {
  const sharedPath = document.querySelector<HTMLMetaElement>('meta[name=shared-chunk]')?.content;
  if (!sharedPath) return;
  const metro = globalThis as unknown as { __loadBundleAsync: LoadChunk };
  const load = metro.__loadBundleAsync;
  metro.__loadBundleAsync = (path) => load(sharedPath).then(() => load(path));
}

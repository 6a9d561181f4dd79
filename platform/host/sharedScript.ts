type LoadScript = (path: string) => Promise<void>;

/**
 * Code that several on-demand scripts use is in one more script, which the build takes out of the
 * page (scripts/build/deferSharedScript.ts). This has Metro's loader fetch it ahead of any of them.
 */
export function loadSharedScriptOnDemand(): void {
  const path = document.querySelector('meta[name=shared-script]')?.getAttribute('content');
  if (!path) return;
  const metro = globalThis as typeof globalThis & { __loadBundleAsync: LoadScript };
  const load = metro.__loadBundleAsync;
  metro.__loadBundleAsync = async (wanted) => {
    await load(path);
    await load(wanted);
  };
}

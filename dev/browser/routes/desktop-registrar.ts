import type { Files, FontRegistrar } from '@letterloft/installer';

interface DesktopRegistrarOptions {
  serverUrl: string;
  /** Holds the downloaded files. */
  files: Pick<Files, 'readBytes'>;
  hasConsent: () => Promise<boolean>;
}

export async function callFontApi<T>(serverUrl: string, path: string, init?: RequestInit): Promise<T> {
  const response = await fetch(`${serverUrl}/api/${path}`, init);
  if (!response.ok) throw new Error(`The dev server answered ${response.status}: ${await response.text()}`);
  return response.json();
}

/** Hands the files that the app downloaded to the dev server, which puts them in the computer's font folder. */
export function createDesktopRegistrar({
  serverUrl,
  files,
  hasConsent,
}: DesktopRegistrarOptions): FontRegistrar {
  return {
    async registerFonts(paths, { familyId, styles }) {
      if (!(await hasConsent())) return { kind: 'denied' };
      const body = new FormData();
      for (const [index, path] of paths.entries()) {
        const style = styles[index];
        if (style) body.append(style.postscriptName, new Blob([await files.readBytes(path)]));
      }
      return callFontApi(serverUrl, `fonts/${familyId}`, { method: 'PUT', body });
    },
    unregister: (postscriptNames) =>
      callFontApi(serverUrl, 'fonts', {
        method: 'DELETE',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(postscriptNames),
      }),
    listRegistered: () => callFontApi(serverUrl, 'fonts'),
  };
}

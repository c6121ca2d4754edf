import { tsImport } from 'tsx/esm/api';
import { ensureWebBuild } from './web-build';

export default async function globalSetup() {
  // The catalog service runs on tsx, whose imports Playwright's own loader does not all follow.
  const { ensureStarterCatalog } = await tsImport('../../dev/server/starter-catalog.ts', import.meta.url);
  await Promise.all([ensureStarterCatalog(), ensureWebBuild()]);
}

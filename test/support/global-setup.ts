import { ensureStarterCatalog } from '../../dev/server/starter-catalog';
import { ensureWebBuild } from './web-build';

export default async function globalSetup() {
  await Promise.all([ensureStarterCatalog(), ensureWebBuild()]);
}

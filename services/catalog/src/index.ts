export { buildCatalog, type BuildOptions } from './build-catalog';
export { CatalogError } from './catalog-error';
export type { FamilyLabel, FamilyLabels } from './family-labels';
export { progressBar } from './progress-bar';
export { summarize, type BuildReport } from './report';

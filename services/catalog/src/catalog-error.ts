/** A failure of the whole build that its user can mend. The message is one line and says how. */
export class CatalogError extends Error {}

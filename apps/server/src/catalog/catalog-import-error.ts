/** A fault of the catalog file or the import options. Its message names the row and the cause. */
export class CatalogImportError extends Error {
  override name = 'CatalogImportError';
}

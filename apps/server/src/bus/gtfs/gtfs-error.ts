/** A static feed that cannot be imported. The message names the file, the row and the cause. */
export class GtfsError extends Error {
  override name = 'GtfsError';
}

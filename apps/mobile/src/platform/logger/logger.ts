/** Writes to the device only. A message never contains credentials or a request body. */
export type Logger = {
  logError: (message: string) => void;
};

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

import type { PreviewLms } from './preview-lms';

/** Reaches the real client and the mock manaba in the dev process. */
export function createBridgedLms(bridgeUrl: string): PreviewLms {
  async function postJson<Result>(path: string, body: object = {}): Promise<Result> {
    const response = await fetch(bridgeUrl + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok)
      throw new Error(`The manaba bridge answered ${path} with ${response.status}.`);
    return response.json();
  }

  return {
    source: {
      signIn: (credentials, options) => postJson('/sign-in', { credentials, options }),
      fetchAssignments: (credentials) => postJson('/fetch-assignments', credentials),
      clearSession: () => postJson('/clear-session'),
      getAssignmentUrl: (externalId) => `${bridgeUrl}/assignments/${externalId}`,
    },
    readState: () => postJson('/read-state'),
    applyCommand: (command) => postJson('/apply-command', command),
  };
}

import type { LmsSource } from '@campus/mobile/src/data/lms/lms-source';

import type { MockCommand, MockState } from '../../mock-manaba/mock-state';

/** The app's source, and the control panel's access to the manaba behind it. */
export type PreviewLms = {
  source: LmsSource;
  readState: () => Promise<MockState>;
  applyCommand: (command: MockCommand) => Promise<MockState>;
};

import type { Settings } from '@campus/domain/settings';

import type { BusScenario } from '../bus/preview-bus-source';
import type { Conditions } from '../conditions';
import type { ContentOverrides } from '../fakes/sample-shared-data-source';
import type { LmsScenario } from '../lms/in-memory-lms';
import type { MapScenario } from '../map/create-preview-map-view';
import type { Preview } from '../preview';
import type { AssignmentSeed, EventSeed, RegistrationSeed } from './seeds';

/** A source without a URL is replaced by its in-browser fake. */
export type ServerUrls = { apiUrl?: string; lmsBridgeUrl?: string; tileServerUrl?: string };

/** The phone's state at launch, as JSON. Screenshots and browser flows start from one. */
export type Scenario = Partial<Conditions> & {
  servers?: ServerUrls;
  textScale?: number;

  content?: ContentOverrides;
  bus?: BusScenario;
  lms?: LmsScenario;
  map?: MapScenario;

  /**
   * When the app last ran online, as `YYYY-MM-DDTHH:mm`: it cached the content and synced manaba
   * then. The default is `now`. Null leaves the cache empty.
   */
  cachedAt?: string | null;
  settings?: Partial<Settings>;
  typicalWeek?: boolean;
  registrations?: RegistrationSeed[];
  events?: EventSeed[];
  assignments?: AssignmentSeed[];
  lmsLinked?: boolean;
  /** Runs on `personal.db` after the other data is written. */
  sqlStatements?: string[];
};

declare global {
  interface Window {
    /** Defined by the browser tests. */
    getPreviewScenario?: () => Promise<Scenario>;
    /** Read by the browser tests and by the control panel outside the iframe. */
    preview?: Preview;
  }
}

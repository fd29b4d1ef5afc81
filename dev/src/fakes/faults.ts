import type { Services } from '@campus/mobile/src/services';

import type { Conditions, SourceName } from '../conditions';
import type { Store } from '../store';

export type Sources = Pick<Services, 'sharedData' | 'bus' | 'lms'>;

const API_FAILURE = { kind: 'network' } as const;
const LMS_FAILURE = { kind: 'error', reason: 'network' } as const;
const STALLED_PROGRESS = { loadedBytes: 6_000_000, totalBytes: null };

export function waitForever(): Promise<never> {
  return new Promise(() => {});
}

/** Returns `sources`, changed to fail while offline and to obey `sourceFaults`. */
export function injectSourceFaults(sources: Sources, conditions: Store<Conditions>): Sources {
  function wrapRequest<Parameters extends unknown[], Result>(
    sourceName: SourceName,
    request: (...parameters: Parameters) => Promise<Result>,
    failure: NoInfer<Result>,
  ) {
    return async (...parameters: Parameters): Promise<Result> => {
      const { isOnline, sourceFaults } = conditions.getState();
      if (!isOnline || sourceFaults[sourceName] === 'fail') return failure;
      return sourceFaults[sourceName] === 'hang' ? waitForever() : request(...parameters);
    };
  }

  const { sharedData, bus, lms } = sources;
  const fetchCourses = wrapRequest('courses', sharedData.fetchCourses, API_FAILURE);
  return {
    sharedData: {
      fetchCourses(academicYear, cursor, onProgress) {
        if (conditions.getState().sourceFaults.courses === 'hang') onProgress?.(STALLED_PROGRESS);
        return fetchCourses(academicYear, cursor, onProgress);
      },
      fetchExams: wrapRequest('exams', sharedData.fetchExams, API_FAILURE),
      fetchRestaurants: wrapRequest('restaurants', sharedData.fetchRestaurants, API_FAILURE),
      fetchQuests: wrapRequest('quests', sharedData.fetchQuests, API_FAILURE),
      fetchBuildings: wrapRequest('buildings', sharedData.fetchBuildings, API_FAILURE),
      fetchCalendar: wrapRequest('calendar', sharedData.fetchCalendar, API_FAILURE),
    },
    bus: {
      fetchSchedule: wrapRequest('busSchedule', bus.fetchSchedule, API_FAILURE),
      fetchDepartures: wrapRequest('busDepartures', bus.fetchDepartures, API_FAILURE),
      fetchTrip: wrapRequest('busTrip', bus.fetchTrip, API_FAILURE),
      fetchAlerts: wrapRequest('busAlerts', bus.fetchAlerts, API_FAILURE),
    },
    lms: {
      ...lms,
      signIn: wrapRequest('lms', lms.signIn, LMS_FAILURE),
      fetchAssignments: wrapRequest('lms', lms.fetchAssignments, LMS_FAILURE),
    },
  };
}

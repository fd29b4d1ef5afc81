import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { listActiveAlerts } from '@campus/domain/bus/alerts';
import { matchTripUpdates } from '@campus/domain/bus/predictions';
import { buildIndex, TEST_FEED } from '@campus/domain/test/bus-builders';
import { toInstant } from '@campus/domain/time';

import { encodeRealtimeMessage } from '../../test/gtfs-builders.ts';
import { decodeRealtimeMessage, RealtimeFeedError } from './realtime-feed.ts';

const NOW = toInstant('2027-01-12', '09:00');
const MESSAGE_BYTES = encodeRealtimeMessage(NOW, [
  {
    id: '1',
    tripUpdate: {
      trip: { tripId: 'T1', startDate: '20270112' },
      stopTimeUpdate: [{ stopSequence: 10, departure: { time: 1_799_712_060 } }],
    },
  },
  {
    id: '2',
    alert: {
      activePeriod: [{ start: 1_799_712_000 }],
      informedEntity: [{ agencyId: 'X' }],
      headerText: { translation: [{ text: '迂回', language: 'ja' }] },
    },
  },
]);

it('leaves an absent delay undefined', () => {
  const { entity } = decodeRealtimeMessage(MESSAGE_BYTES);
  expect(entity?.[0]?.tripUpdate?.stopTimeUpdate?.[0]?.departure).toEqual({ time: 1_799_712_060 });
});

it('rejects an empty body', () => {
  expect(() => decodeRealtimeMessage(new Uint8Array())).toThrow(RealtimeFeedError);
});

it('yields predictions and alerts or a RealtimeFeedError when any byte is replaced', () => {
  const index = buildIndex([{ id: 'T1', startTime: '09:00' }]);
  function getOutcome(bytes: Uint8Array): string {
    try {
      const message = decodeRealtimeMessage(bytes);
      matchTripUpdates(index, 'f', message, NOW);
      listActiveAlerts(index, TEST_FEED, message, NOW);
      return 'result';
    } catch (error) {
      if (error instanceof RealtimeFeedError) return error.name;
      throw error;
    }
  }

  const property = fc.property(fc.nat(MESSAGE_BYTES.length - 1), fc.nat(255), (byteIndex, byte) => {
    const outcome = getOutcome(Uint8Array.from(MESSAGE_BYTES).with(byteIndex, byte));
    expect(['result', 'RealtimeFeedError']).toContain(outcome);
  });
  fc.assert(property, { seed: 20_270_112, numRuns: 3000 });
});

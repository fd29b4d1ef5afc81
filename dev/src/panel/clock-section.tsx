import { DAY_MS, HOUR_MS, MINUTE_MS } from '@campus/domain/time';

import { formatLocalDateTime } from '../fakes/fake-clock';
import type { Preview } from '../preview';
import { PanelSection } from './panel-section';
import { useClockTime } from './use-clock-time';
import { useStoreState } from './use-store-state';

const CLOCK_STEPS = [
  { label: '+15 min', durationMs: 15 * MINUTE_MS },
  { label: '+1 hour', durationMs: HOUR_MS },
  { label: '+1 day', durationMs: DAY_MS },
];

export function ClockSection({ preview: { conditions, services } }: { preview: Preview }) {
  const now = useClockTime(services.clock);
  const isFixed = useStoreState(conditions).now !== null;

  return (
    <PanelSection title="Clock (Japan time)">
      <label>
        {isFixed ? 'Stopped' : 'Running'}
        <input
          type="datetime-local"
          value={formatLocalDateTime(now)}
          onChange={({ target }) => {
            if (target.value) conditions.update({ now: target.value });
          }}
        />
      </label>
      <div className="button-row">
        {CLOCK_STEPS.map(({ label, durationMs }) => (
          <button
            key={label}
            onClick={() => conditions.update({ now: formatLocalDateTime(now + durationMs) })}
          >
            {label}
          </button>
        ))}
        <button disabled={!isFixed} onClick={() => conditions.update({ now: null })}>
          Real time
        </button>
      </div>
    </PanelSection>
  );
}

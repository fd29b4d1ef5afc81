import type { Clock } from '@campus/mobile/src/platform/clock/clock';
import { useEffect, useState } from 'react';

import {
  SAMPLE_CREDENTIALS,
  type MockCommand,
  type MockFault,
  type MockState,
} from '../../mock-manaba/mock-state';
import { PanelSection } from '../panel/panel-section';
import type { PreviewLms } from './preview-lms';

const ACTIONS = [
  { kind: 'add_assignment', label: 'Add an assignment' },
  { kind: 'move_deadline', label: 'Move a deadline' },
  { kind: 'submit_assignment', label: 'Submit an assignment' },
  { kind: 'change_password', label: 'Change the password' },
  { kind: 'expire_session', label: 'Expire the session' },
  { kind: 'reset', label: 'Reset manaba' },
] as const;

const FAULT_OPTIONS: { fault: MockFault | null; label: string }[] = [
  { fault: null, label: 'None' },
  { fault: 'maintenance', label: 'Maintenance' },
  { fault: 'no_response', label: 'No response' },
  { fault: 'consent', label: 'Consent page' },
  { fault: 'one_time_code', label: 'One-time code' },
  { fault: 'retired_page', label: 'Page without a list' },
  { fault: 'truncated_list', label: 'Truncated list' },
  { fault: 'third_origin_redirect', label: 'Redirect to a third origin' },
];

export function LmsPanelSection({ lms, clock }: { lms: PreviewLms; clock: Clock }) {
  const [state, setState] = useState<MockState | null>(null);

  useEffect(() => {
    void lms.readState().then(setState);
  }, [lms]);

  async function applyCommand(command: MockCommand): Promise<void> {
    setState(await lms.applyCommand(command));
  }

  if (state === null) return null;
  return (
    <PanelSection title="manaba">
      <p>
        ID <code>{SAMPLE_CREDENTIALS.userId}</code>, password <code>{state.password}</code>.
        Assignments listed: {state.items.length}.
      </p>
      {ACTIONS.map(({ kind, label }) => (
        <button key={kind} onClick={() => applyCommand({ kind, now: clock.getNow() })}>
          {label}
        </button>
      ))}
      <label>
        manaba fault
        <select
          value={FAULT_OPTIONS.findIndex(({ fault }) => fault === state.fault)}
          onChange={({ target }) =>
            applyCommand({
              kind: 'set_fault',
              fault: FAULT_OPTIONS[target.selectedIndex]?.fault ?? null,
            })
          }
        >
          {FAULT_OPTIONS.map(({ label }, index) => (
            <option key={label} value={index}>
              {label}
            </option>
          ))}
        </select>
      </label>
    </PanelSection>
  );
}

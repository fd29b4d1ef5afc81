import { render, screen, userEvent } from '@testing-library/react-native';

import { SwitchRow } from './switch-row';

async function pressLabel(): Promise<void> {
  await userEvent.press(screen.getByTestId('switch-label', { includeHiddenElements: true }));
}

it('toggles when its label is pressed', async () => {
  const onChange = jest.fn();
  await render(<SwitchRow title="Deadline" value={false} onChange={onChange} />);

  await pressLabel();

  expect(onChange.mock.calls).toEqual([[true]]);
});

it('ignores a press on its label while disabled', async () => {
  const onChange = jest.fn();
  await render(<SwitchRow title="Deadline" value={false} onChange={onChange} isDisabled />);

  await pressLabel();

  expect(onChange).not.toHaveBeenCalled();
});

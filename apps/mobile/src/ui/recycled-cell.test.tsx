import { FlashList } from '@shopify/flash-list';
import { act, render, screen } from '@testing-library/react-native';

import { RecycledCell } from './recycled-cell';
import { Text } from './text';

function TitleList({ titles }: { titles: string[] }) {
  return (
    <FlashList
      data={titles}
      keyExtractor={(title) => title}
      renderItem={({ item }) => <Text>{item}</Text>}
      CellRendererComponent={RecycledCell}
    />
  );
}

it.each([
  { change: 'moved to a lower index', remainingTitle: 'Quiz' },
  { change: 'was removed', remainingTitle: 'Report' },
])('accepts a late layout event after its row $change', async ({ remainingTitle }) => {
  await render(<TitleList titles={['Report', 'Quiz']} />);
  const handleLayout = screen.getByText('Quiz').parent?.props.onLayout;

  await screen.rerender(<TitleList titles={[remainingTitle]} />);
  const layout = { width: 100, height: 100 };
  await act(() => handleLayout({ nativeEvent: { layout } }));

  expect(screen.getByText(remainingTitle)).toBeOnTheScreen();
});

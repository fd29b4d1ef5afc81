import type { GridCell, GridItem } from '@campus/domain/timetable/week-grid';
import { router } from 'expo-router';

import { useFormatters } from '../../../i18n/i18n-provider';
import { HueBar } from '../../../ui/hue-bar';
import { OptionSheet } from '../../../ui/option-sheet';
import { summarizeItem } from './item-summary';

/** Offers a cell's own item and the events that overlap it. Null closes the sheet. */
export function OverlapSheet({ cell, onClose }: { cell: GridCell | null; onClose: () => void }) {
  const formatters = useFormatters();
  const items: GridItem[] = cell
    ? [cell.item, ...cell.overlappingEvents.map((event) => ({ kind: 'event', event }) as const)]
    : [];

  return (
    <OptionSheet
      isOpen={cell !== null}
      onClose={onClose}
      title={formatters.t('timetable.overlapTitle')}
      options={items.map((item) => {
        const { title, detail, hue, path } = summarizeItem(item, formatters);
        return {
          value: path,
          label: title,
          description: detail ?? undefined,
          leading: <HueBar hue={hue} />,
        };
      })}
      onSelect={(path) => router.navigate(path)}
    />
  );
}

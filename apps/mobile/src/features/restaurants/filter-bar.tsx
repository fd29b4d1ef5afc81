import { CUISINES } from '@campus/domain/restaurants/restaurant';
import type { RestaurantFilters } from '@campus/domain/restaurants/restaurant-listings';
import ClockIcon from 'lucide-react-native/icons/clock';
import TimerIcon from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toggleValue } from '../../shared/toggle-value';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { Chip, ChipRow, ChipWrap } from '../../ui/chip';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { CUISINE_STYLES } from './cuisine-styles';
import { formatPriceBand } from './restaurant-formatters';

const PRICE_OPTIONS = [
  { priceBand: 1, name: 'low' },
  { priceBand: 2, name: 'medium' },
  { priceBand: 3, name: 'high' },
] as const;

type FilterBarProps = {
  filters: RestaurantFilters;
  resultCount: number;
  onChange: (filters: RestaurantFilters) => void;
};

export function FilterBar({ filters, resultCount, onChange }: FilterBarProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { cuisines, priceBands, isOpenNow, fitsLunch } = filters;
  const updateFilters = (changes: Partial<RestaurantFilters>) =>
    onChange({ ...filters, ...changes });

  function summarizeSelection([first, ...others]: string[], placeholder: string): string {
    if (first === undefined) return placeholder;
    if (others.length === 0) return first;
    return t('restaurants.filters.moreSelected', { first, otherCount: others.length });
  }

  const cuisineNames = cuisines.map((cuisine) => t(`restaurants.cuisine.${cuisine}`));

  return (
    <>
      <ChipRow>
        <Chip
          isFloating
          icon={ClockIcon}
          label={t('restaurants.filters.openNow')}
          isSelected={isOpenNow}
          onPress={() => updateFilters({ isOpenNow: !isOpenNow })}
        />
        <Chip
          isFloating
          icon={TimerIcon}
          label={t('restaurants.filters.lunch')}
          isSelected={fitsLunch}
          onPress={() => updateFilters({ fitsLunch: !fitsLunch })}
        />
        <Chip
          isFloating
          kind="dropdown"
          label={summarizeSelection(cuisineNames, t('restaurants.filters.cuisine'))}
          isSelected={cuisines.length > 0}
          onPress={() => setIsSheetOpen(true)}
        />
        <Chip
          isFloating
          kind="dropdown"
          label={summarizeSelection(
            priceBands.map(formatPriceBand),
            t('restaurants.filters.price'),
          )}
          isSelected={priceBands.length > 0}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('restaurants.filters.title')}
        footer={
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('common.clear')}
              onPress={() => updateFilters({ cuisines: [], priceBands: [] })}
            />
            <Button
              label={t('restaurants.filters.showResults', { count: resultCount })}
              onPress={() => setIsSheetOpen(false)}
            />
          </ButtonRow>
        }
      >
        <Section title={t('restaurants.filters.cuisine')}>
          <ChipWrap>
            {CUISINES.map((cuisine) => (
              <Chip
                key={cuisine}
                icon={CUISINE_STYLES[cuisine].icon}
                label={t(`restaurants.cuisine.${cuisine}`)}
                isSelected={cuisines.includes(cuisine)}
                onPress={() => updateFilters({ cuisines: toggleValue(cuisines, cuisine) })}
              />
            ))}
          </ChipWrap>
        </Section>
        <Section title={t('restaurants.filters.price')}>
          <ChipWrap>
            {PRICE_OPTIONS.map(({ priceBand, name }) => (
              <Chip
                key={priceBand}
                label={`${formatPriceBand(priceBand)} ${t(`restaurants.price.${name}`)}`}
                isSelected={priceBands.includes(priceBand)}
                onPress={() => updateFilters({ priceBands: toggleValue(priceBands, priceBand) })}
              />
            ))}
          </ChipWrap>
        </Section>
      </Sheet>
    </>
  );
}

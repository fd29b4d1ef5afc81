import type { StopGroup } from '@campus/domain/bus/stop-groups';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppMutation } from '../../data/app-context-hooks';
import { useBusScheduleQuery } from '../../data/bus/bus-schedule';
import { updateSettings } from '../../data/settings/settings';
import { goBack } from '../../ui/go-back';
import { QueryState } from '../../ui/query-state';
import { SearchField } from '../../ui/search-field';
import { StackScreen } from '../../ui/stack-screen';
import { StopList } from './stop-list';

function StopPicker({ isPickingHome }: { isPickingHome: boolean }) {
  const { t } = useTranslation();
  const scheduleQuery = useBusScheduleQuery();
  const { mutate: saveSettings, isSuccess: isClosing } = useAppMutation(updateSettings);
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText).trim();

  function selectStop({ name }: StopGroup) {
    if (isClosing) return;
    const changes = isPickingHome ? { homeStopName: name } : { selectedStopName: name };
    saveSettings(changes, { onSuccess: () => goBack() });
  }

  return (
    <StackScreen
      navigation="close"
      title={t(isPickingHome ? 'bus.picker.homeTitle' : 'bus.picker.title')}
      isScrollable={scheduleQuery.data === undefined}
      toolbar={
        <SearchField
          label={t('bus.picker.search')}
          placeholder={t('bus.picker.placeholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <QueryState query={scheduleQuery}>
        {(schedule) => (
          <StopList
            schedule={schedule}
            query={query}
            isPickingHome={isPickingHome}
            onSelect={selectStop}
          />
        )}
      </QueryState>
    </StackScreen>
  );
}

/** Selects the stop of the Bus tab. */
export function StopPickerScreen() {
  return <StopPicker isPickingHome={false} />;
}

export function HomeStopPickerScreen() {
  return <StopPicker isPickingHome />;
}

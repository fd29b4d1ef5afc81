import { findNearestStop, type StopGroupsByName } from '@campus/domain/bus/stop-groups';
import MapPinnedIcon from 'lucide-react-native/icons/map-pinned';
import { useTranslation } from 'react-i18next';

import type { AppContext } from '../../data/app-context';
import { useAppMutation, useServices } from '../../data/app-context-hooks';
import { updateSettings } from '../../data/settings/settings';
import type { PositionResult } from '../../platform/location/location';
import { IconButton } from '../../ui/icon-button';
import { showErrorToast, showToast } from '../../ui/toast';

async function selectNearestStop(
  context: AppContext,
  stopGroups: StopGroupsByName,
): Promise<PositionResult['kind']> {
  const position = await context.services.location.getPosition();
  const stop = position.kind === 'found' ? findNearestStop(stopGroups, position.coordinates) : null;
  if (stop) await updateSettings(context, { selectedStopName: stop.name });
  return position.kind;
}

export function NearestStopButton({ stopGroups }: { stopGroups: StopGroupsByName }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { mutate, isPending } = useAppMutation(selectNearestStop);

  function reportOutcome(kind: PositionResult['kind']) {
    if (kind === 'unavailable') showErrorToast(t('bus.locationUnavailable'));
    if (kind === 'permission_denied') {
      const action = { label: t('common.openSettings'), onPress: device.openSystemSettings };
      showToast({ message: t('bus.locationDenied'), icon: MapPinnedIcon, action });
    }
  }

  return (
    <IconButton
      icon={MapPinnedIcon}
      label={t('bus.nearestStop')}
      isDisabled={isPending}
      onPress={() => mutate(stopGroups, { onSuccess: reportOutcome })}
    />
  );
}

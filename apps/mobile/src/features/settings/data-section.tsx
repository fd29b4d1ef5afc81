import { router } from 'expo-router';
import ArchiveIcon from 'lucide-react-native/icons/archive';
import DoorOpenIcon from 'lucide-react-native/icons/door-open';
import DownloadIcon from 'lucide-react-native/icons/download';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { useAppMutation } from '../../data/app-context-hooks';
import { clearAllData } from '../../jobs/clear-all-data';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { showToast } from '../../ui/toast';

const LINKS = [
  { titleKey: 'settings.data.importCourses', icon: DownloadIcon, path: '/import-courses' },
  { titleKey: 'settings.data.importRooms', icon: DoorOpenIcon, path: '/import-rooms' },
  { titleKey: 'settings.data.backup', icon: ArchiveIcon, path: '/backup' },
  { titleKey: 'settings.data.privacy', icon: ShieldCheckIcon, path: '/privacy' },
] as const;

export function DataSection() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const clearMutation = useAppMutation(clearAllData);

  async function confirmClear(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.data.clearTitle'),
      message: t('settings.data.clearMessage'),
      confirmLabel: t('settings.data.clearConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    clearMutation.mutate(undefined, {
      onSuccess: () => {
        router.dismissTo('/');
        showToast({ message: t('settings.data.cleared'), position: 'top' });
      },
    });
  }

  return (
    <>
      <Section title={t('settings.data.title')}>
        <ListGroup>
          {LINKS.map(({ titleKey, icon, path }) => (
            <ListRow
              key={path}
              icon={icon}
              title={t(titleKey)}
              onPress={() => router.navigate(path)}
            />
          ))}
        </ListGroup>
      </Section>
      <Button
        label={t('settings.data.clear')}
        variant="dangerSurface"
        isLoading={clearMutation.isPending}
        onPress={confirmClear}
      />
    </>
  );
}

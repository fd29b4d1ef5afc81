import ArchiveIcon from 'lucide-react-native/icons/archive';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppContext } from '../../data/app-context';
import { useAppMutation } from '../../data/app-context-hooks';
import { unlinkLmsAccount, type UnlinkOptions } from '../../jobs/lms-sync/unlink-account';
import { Button } from '../../ui/button';
import { OptionSheet } from '../../ui/option-sheet';
import { showToast } from '../../ui/toast';

export function UnlinkButton() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unlinkMutation = useAppMutation(async (context: AppContext, options: UnlinkOptions) => {
    await unlinkLmsAccount(context, options);
    showToast({ message: t('lms.unlink.done') });
  });

  return (
    <>
      <Button
        variant="dangerSurface"
        label={t('lms.unlink.action')}
        isLoading={unlinkMutation.isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet<UnlinkOptions['syncedAssignments']>
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('lms.unlink.title')}
        message={t('lms.unlink.message')}
        options={[
          {
            value: 'keep',
            icon: ArchiveIcon,
            label: t('lms.unlink.keep'),
            description: t('lms.unlink.keepDescription'),
          },
          {
            value: 'delete',
            icon: Trash2Icon,
            label: t('lms.unlink.delete'),
            description: t('lms.unlink.deleteDescription'),
            isDestructive: true,
          },
        ]}
        onSelect={(syncedAssignments) => unlinkMutation.mutate({ syncedAssignments })}
      />
    </>
  );
}

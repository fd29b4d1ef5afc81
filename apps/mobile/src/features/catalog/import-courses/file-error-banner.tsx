import FileXIcon from 'lucide-react-native/icons/file-x';

import { useFormatters } from '../../../i18n/i18n-provider';
import { Banner } from '../../../ui/banner';
import type { CourseCodes } from './use-course-codes';

export function FileErrorBanner({ error }: Pick<CourseCodes, 'error'>) {
  const { t } = useFormatters();
  if (error?.source !== 'file') return null;
  return (
    <Banner
      tone="danger"
      icon={FileXIcon}
      title={t('imports.courses.error.title')}
      message={error.message}
    />
  );
}

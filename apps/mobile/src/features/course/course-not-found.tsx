import { useTranslation } from 'react-i18next';

import { NotFoundState } from '../../ui/not-found-state';

export function CourseNotFound() {
  const { t } = useTranslation();
  return <NotFoundState title={t('course.notFoundTitle')} hint={t('course.notFoundHint')} />;
}

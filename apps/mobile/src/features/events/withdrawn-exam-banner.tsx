import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';

import { useAddedExamsQuery } from '../../data/exams/exam-hooks';
import { Banner } from '../../ui/banner';

/** Renders nothing unless the published exam `examId` has been withdrawn. */
export function WithdrawnExamBanner({ examId }: { examId: string }) {
  const { t } = useTranslation();
  const addedExam = useAddedExamsQuery().data?.find(({ exam }) => exam.id === examId);
  if (addedExam?.status !== 'withdrawn') return null;
  return (
    <Banner
      tone="danger"
      icon={CalendarXIcon}
      title={t('exams.status.withdrawn')}
      message={t('exams.withdrawnHint')}
    />
  );
}

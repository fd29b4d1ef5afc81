import { findNextExam, isWithdrawn, type ExamListing } from '@campus/domain/exams/exam-list';
import { countDaysBetween, toLocalDate } from '@campus/domain/time';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../data/device-hooks';
import { ListGroup } from '../../ui/list-group';
import { Section } from '../../ui/section';
import { ExamRow } from './exam-row';
import type { ExamSelection } from './use-exam-selection';

type ExamSectionProps = { listings: ExamListing[]; selection: ExamSelection };

export function ExamSection({ listings, selection }: ExamSectionProps) {
  const { t } = useTranslation();
  const now = useNow();

  function describeNextExam(): string {
    const nextExam = findNextExam(listings, now);
    if (!nextExam) return t('exams.noneUpcoming');
    const dayCount = countDaysBetween(toLocalDate(now), toLocalDate(nextExam.startsAt));
    if (dayCount <= 0) return t('exams.nextToday');
    return dayCount === 1 ? t('exams.nextTomorrow') : t('exams.nextInDays', { dayCount });
  }

  return (
    <Section
      title={describeNextExam()}
      detail={t('exams.count', { count: listings.length })}
      footnote={listings.some(isWithdrawn) ? t('exams.withdrawnFootnote') : undefined}
    >
      <ListGroup>
        {listings.map((listing) => (
          <ExamRow
            key={listing.id}
            listing={listing}
            isSelected={selection.isSelected(listing.id)}
            onToggle={() => selection.toggleExam(listing.id)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

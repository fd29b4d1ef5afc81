import { MODULES } from '@campus/domain/calendar/term';
import { filterByModule, getExamModule, listExams } from '@campus/domain/exams/exam-list';
import { useState } from 'react';

import { useAppContext } from '../../data/app-context-hooks';
import { useSelectedTerm } from '../../data/calendar/calendar-hooks';
import { useExamSourcesQuery } from '../../data/exams/exam-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { refreshExams } from '../../jobs/content-refresh/refresh-collections';
import { Button } from '../../ui/button';
import { QueryState } from '../../ui/query-state';
import { SegmentedControl } from '../../ui/segmented-control';
import { StackScreen } from '../../ui/stack-screen';
import { useIsNarrow } from '../../ui/use-is-narrow';
import { AddExamsFooter } from './add-exams-footer';
import { TermExams } from './term-exams';
import { useExamSelection } from './use-exam-selection';

export function ExamsScreen() {
  const { t, formatTerm } = useFormatters();
  const isNarrow = useIsNarrow();
  const context = useAppContext();
  const { academicYear, term } = useSelectedTerm();
  const [module, setModule] = useState(getExamModule(term));
  const sourcesQuery = useExamSourcesQuery(academicYear);
  const listings = sourcesQuery.data ? filterByModule(listExams(sourcesQuery.data), module) : [];
  const selection = useExamSelection(listings);
  const canSelect = selection.selectableCount > 0;
  const termOptions = MODULES.map((value) => ({
    value,
    label: t(`course.compactTerms.${value}`),
    accessibilityLabel: formatTerm(value),
  }));

  return (
    <StackScreen
      title={t(isNarrow ? 'exams.shortTitle' : 'exams.title')}
      action={
        canSelect && (
          <Button
            variant="plain"
            size="small"
            label={t(selection.isAllSelected ? 'exams.deselectAll' : 'exams.selectAll')}
            onPress={selection.toggleAll}
          />
        )
      }
      toolbar={
        <SegmentedControl
          label={t('exams.term')}
          options={termOptions}
          value={module}
          onChange={setModule}
        />
      }
      footer={canSelect && <AddExamsFooter selection={selection} />}
      onRefresh={() => refreshExams(context, academicYear)}
    >
      <QueryState query={sourcesQuery}>
        {(sources) => (
          <TermExams sources={sources} module={module} listings={listings} selection={selection} />
        )}
      </QueryState>
    </StackScreen>
  );
}

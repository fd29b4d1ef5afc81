import type { ExamListing } from '@campus/domain/exams/exam-list';
import { useState } from 'react';

import { useNow } from '../../data/device-hooks';
import type { CourseExam } from '../../data/exams/add-exams';
import { toggleValue } from '../../shared/toggle-value';

export type ExamSelection = {
  selectableCount: number;
  selectedExams: CourseExam[];
  isAllSelected: boolean;
  isSelected: (id: string) => boolean;
  toggleExam: (id: string) => void;
  toggleAll: () => void;
  clearSelection: () => void;
};

/** Only an exam in `listings` that is not added and has not ended counts as selected. */
export function useExamSelection(listings: readonly ExamListing[]): ExamSelection {
  const now = useNow();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectableExams = listings
    .filter((listing) => listing.kind === 'available')
    .filter(({ endsAt }) => endsAt > now);
  const selectedExams = selectableExams.filter(({ id }) => selectedIds.includes(id));
  const isAllSelected = selectedExams.length === selectableExams.length;

  return {
    selectableCount: selectableExams.length,
    selectedExams,
    isAllSelected,
    isSelected: (id) => selectedIds.includes(id),
    toggleExam: (id) => setSelectedIds((ids) => toggleValue(ids, id)),
    toggleAll: () => setSelectedIds(isAllSelected ? [] : selectableExams.map(({ id }) => id)),
    clearSelection: () => setSelectedIds([]),
  };
}

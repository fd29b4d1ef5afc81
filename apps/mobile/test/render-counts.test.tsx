import {
  buildAssignment,
  buildCourse,
  buildRegistration,
  buildSchedule,
} from '@campus/domain/test/builders';
import { DAY_MS, toInstant } from '@campus/domain/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DeadlinesScreen } from '../src/features/assignments/deadlines-screen';
import { CourseSearchScreen } from '../src/features/catalog/search/course-search-screen';
import { TimetableScreen } from '../src/features/timetable/timetable-screen';
import { measureInteraction } from './measure-interaction';
import { seedCatalog } from './seed-catalog';

function buildDistantAssignments(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildAssignment({
      id: `quiz-${index}`,
      title: `Quiz ${index}`,
      dueAt: toInstant('2027-02-10') + index * DAY_MS,
    }),
  );
}

function typeSearchText(text: string) {
  return fireEvent.changeText(screen.getByRole('searchbox'), text);
}

function swipeAssignment(id: string, translationX: number) {
  fireGestureHandler(getByGestureTestId(`swipe-${id}`), [{ translationX }]);
}

jest.useFakeTimers();

describe('a clock tick', () => {
  it('renders nothing among 2,000 distant deadlines', async () => {
    const renders = await measureInteraction(<DeadlinesScreen />, {
      assignments: buildDistantAssignments(2000),
      interact: ({ clock }) => clock.advanceMinutes(1),
    });

    expect(renders).toEqual({ commitCount: 0, renderedTexts: [] });
  });

  it('renders only the time left of a deadline within the hour', async () => {
    const imminent = buildAssignment({ dueAt: toInstant('2027-01-26', '10:22') });

    const renders = await measureInteraction(<DeadlinesScreen />, {
      assignments: [imminent, ...buildDistantAssignments(5)],
      interact: ({ clock }) => clock.advanceMinutes(1),
    });

    expect(renders).toEqual({ commitCount: 1, renderedTexts: ['29 min left'] });
  });

  it('renders the next-class card and no cell of the timetable', async () => {
    const course = buildCourse({ schedules: [buildSchedule(['fall_C'], { 2: [2] })] });

    const renders = await measureInteraction(<TimetableScreen />, {
      registrations: [buildRegistration({ course })],
      interact: ({ clock }) => clock.advanceMinutes(1),
    });

    expect(renders).toEqual({ commitCount: 1, renderedTexts: ['Information Theory', '17'] });
  });
});

describe('a swipe', () => {
  it('renders nothing when it is released early', async () => {
    const renders = await measureInteraction(<DeadlinesScreen />, {
      assignments: buildDistantAssignments(5),
      interact: () => swipeAssignment('quiz-1', 50),
    });

    expect(renders).toEqual({ commitCount: 0, renderedTexts: [] });
  });

  it('renders the counts, the toast and no other row when it completes an assignment', async () => {
    const renders = await measureInteraction(<DeadlinesScreen />, {
      assignments: buildDistantAssignments(5),
      interact: () => swipeAssignment('quiz-1', 150),
    });

    expect(renders).toEqual({
      commitCount: 4,
      renderedTexts: ['4 to do', '4', 'Quiz 1 marked done', 'Undo'],
    });
  });
});

describe('a keystroke in course search', () => {
  it('renders the count and the highlighted text, and no badge', async () => {
    const exercises = buildCourse({ code: 'FG20204', titleEn: 'Information Technology' });

    const renders = await measureInteraction(<CourseSearchScreen />, {
      seed: (context) => seedCatalog(context, [buildCourse(), exercises]),
      prepare: () => typeSearchText('information t'),
      interact: () => typeSearchText('information th'),
    });

    expect(renders).toEqual({ commitCount: 4, renderedTexts: ['1 course', 'Information', 'Th'] });
  });
});

import { expect, it } from 'vitest';

import { buildCourse, buildRegistration } from '../../test/builders.ts';
import { createRegistrationLookup } from './assignment-course.ts';

const findRegistration = createRegistrationLookup([
  buildRegistration({ course: buildCourse({ title: '線形代数I', code: 'A' }) }),
  buildRegistration({ course: buildCourse({ title: '線形代数I', code: 'A', academicYear: 2025 }) }),
]);

it('matches a title in another spelling to the latest year', () => {
  expect(findRegistration({ courseId: null, courseTitle: '線形代数 Ⅰ' })?.courseId).toBe('2026:A');
});

it('prefers the chosen course to the title', () => {
  expect(findRegistration({ courseId: '2025:A', courseTitle: '線形代数I' })?.courseId).toBe(
    '2025:A',
  );
});

it('matches no course for an unknown title', () => {
  expect(findRegistration({ courseId: null, courseTitle: '線形代数II' })).toBeNull();
});

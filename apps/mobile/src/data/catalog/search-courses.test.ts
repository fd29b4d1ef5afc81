import type { Course } from '@campus/domain/courses/course';
import { buildCourse, buildSchedule } from '@campus/domain/test/builders';

import { createHeadlessServices } from '../../../test/headless-services';
import { seedCatalog } from '../../../test/seed-catalog';
import { getAppContext } from '../app-context';
import { searchCourses, type CourseSearch } from './search-courses';

async function searchCatalog(courses: Course[], search: Partial<CourseSearch>, offset = 0) {
  const context = await getAppContext(createHeadlessServices());
  await seedCatalog(context, courses);
  return searchCourses(context.cacheDatabase, { academicYear: 2026, text: '', ...search }, offset);
}

async function isListed(course: Partial<Course>, search: Partial<CourseSearch>): Promise<boolean> {
  return (await searchCatalog([buildCourse(course)], search)).totalCount === 1;
}

describe('text', () => {
  it.each<[string, Partial<Course>]>([
    ['gb1', { code: 'GB11956' }],
    ['ＧＢ１', { code: 'GB11956' }],
    ['ぷろぐらみんぐ', { title: '応用プログラミング' }],
    ['代数', { title: '線形代数I' }],
    ['数', { title: '線形代数' }],
    ['𠮷', { instructor: '𠮷田 太郎' }],
    ['線形代数Ⅰ', { title: '線形代数1' }],
    ['線形代数1', { title: '線形代数Ⅰ' }],
    ['線形代数 I', { title: '線形代数1' }],
    ['英語i', { title: '英語IA' }],
    ['C++', { title: 'C++入門' }],
    ['"引用"', { title: '"引用"の技法' }],
    ['theory INFORMATION', { titleEn: 'Information Theory' }],
    ['筑波太郎', { instructor: '桜 花子,筑波 太郎' }],
    ['情報\u3000筑波', { title: '情報理論', instructor: '筑波 太郎' }],
  ])('%s matches %j', async (text, course) => {
    expect(await isListed(course, { text })).toBe(true);
  });

  it.each(['.*', '%', '_', '情*', '"', '(', 'NEAR', '情報 OR 物理', "' OR 1=1", '情\u0000物'])(
    'treats %j as text, not as a pattern',
    async (text) => {
      expect(await isListed({}, { text })).toBe(false);
    },
  );

  it('requires every word to match', async () => {
    expect(await isListed({ title: '情報理論' }, { text: '情報 演習' })).toBe(false);
  });

  it('does not match across the end of the code and the start of the title', async () => {
    expect(await isListed({ code: 'GB40601', title: '情報理論' }, { text: '1情' })).toBe(false);
  });

  it('ranks an exact title first, then a prefix, then any other match', async () => {
    const catalog = [
      buildCourse({ code: 'AA00001', title: '応用情報理論' }),
      buildCourse({ code: 'AA00002', title: '情報理論演習' }),
      buildCourse({ code: 'AA00003', title: '情報理論' }),
    ];

    const { courses } = await searchCatalog(catalog, { text: '情報理論' });

    expect(courses.map(({ code }) => code)).toEqual(['AA00003', 'AA00002', 'AA00001']);
  });
});

describe('filters', () => {
  it('omits a course of spring C and fall A from fall C', async () => {
    const schedules = [buildSchedule(['spring_C', 'fall_A'], { 1: [1] })];

    expect(await isListed({ schedules }, { term: 'fall_C' })).toBe(false);
  });

  it('lists a full-year course without a weekly slot under a module', async () => {
    const terms = ['spring_A', 'spring_B', 'spring_C', 'fall_A', 'fall_B', 'fall_C'] as const;
    const schedules = [buildSchedule([...terms], {}, ['応談'])];

    expect(await isListed({ schedules }, { term: 'fall_B' })).toBe(true);
  });

  it('lists a course that meets on one of the days in one of the periods', async () => {
    const schedules = [buildSchedule(['fall_C'], { 3: [5] })];

    expect(await isListed({ schedules }, { days: [1, 3], periods: [5, 6] })).toBe(true);
  });

  it('requires the day and the period in the same meeting', async () => {
    const schedules = [buildSchedule(['fall_C'], { 3: [5], 5: [3] })];

    expect(await isListed({ schedules }, { days: [3], periods: [3] })).toBe(false);
  });

  it('requires the period in the selected term', async () => {
    const schedules = [
      buildSchedule(['fall_A'], { 1: [5] }),
      buildSchedule(['fall_C'], { 1: [3] }),
    ];

    expect(await isListed({ schedules }, { term: 'fall_C', periods: [5] })).toBe(false);
  });

  it.each([
    [2, true],
    [1.5, false],
    [null, false],
  ])('for 2 credits, lists a course of %s credits: %s', async (credits, expected) => {
    expect(await isListed({ credits }, { credits: { minCredits: 2, maxCredits: 2 } })).toBe(
      expected,
    );
  });

  it('omits a course whose second schedule has an excluded meeting', async () => {
    const schedules = [
      buildSchedule(['fall_C'], { 3: [5, 6] }),
      buildSchedule(['fall_C'], { 5: [3, 4] }),
    ];
    const excludedMeetings = [{ term: 'fall_C' as const, day: 5, period: 4 }];

    expect(await isListed({ schedules }, { excludedMeetings })).toBe(false);
  });

  it('keeps a course whose slot is excluded only in another term', async () => {
    const excludedMeetings = [{ term: 'fall_A' as const, day: 2, period: 3 }];

    expect(await isListed({}, { excludedMeetings })).toBe(true);
  });

  it('omits the courses of another academic year', async () => {
    expect(await isListed({}, { academicYear: 2027 })).toBe(false);
  });
});

describe('paging', () => {
  const catalog = Array.from({ length: 52 }, (_, index) =>
    buildCourse({ code: `AA${100 + index}` }),
  );

  it('returns 50 courses and the count of all', async () => {
    const { courses, totalCount } = await searchCatalog(catalog, { text: '情報' });

    expect([courses.length, totalCount]).toEqual([50, 52]);
  });

  it('continues at the offset', async () => {
    const { courses } = await searchCatalog(catalog, { text: '情報' }, 50);

    expect(courses.map(({ code }) => code)).toEqual(['AA150', 'AA151']);
  });
});

import path from 'node:path';

import type { Course } from '@campus/domain/courses/course';
import { listMeetings } from '@campus/domain/courses/meetings';
import { parseCourseCodes } from '@campus/domain/imports/course-codes';
import { buildSchedule } from '@campus/domain/test/builders';
import { getAppContext, type AppContext } from '@campus/mobile/src/data/app-context';
import { searchCourses, type CourseSearch } from '@campus/mobile/src/data/catalog/search-courses';
import { createHeadlessServices } from '@campus/mobile/test/headless-services';
import { seedCatalog } from '@campus/mobile/test/seed-catalog';
import { readCatalogFile } from '@campus/server/src/catalog/read-catalog-file.ts';
import { beforeAll, describe, expect, it } from 'vitest';

let context: AppContext;
let catalog: Course[];

beforeAll(async () => {
  const directory = process.env.REAL_DATA_DIRECTORY;
  if (!directory) throw new Error('REAL_DATA_DIRECTORY is not set.');
  const filePath = path.join(directory, 'kdb/catalog-2026-december.csv');
  catalog = (await readCatalogFile(filePath, 2026)).courses;
  context = await getAppContext(createHeadlessServices());
  await seedCatalog(context, catalog);
});

/** Follows every page. */
async function searchCodes(text: string, filters: Partial<CourseSearch> = {}): Promise<string[]> {
  const codes: string[] = [];
  const search = { academicYear: 2026, text, ...filters };
  for (;;) {
    const { courses, totalCount } = await searchCourses(
      context.cacheDatabase,
      search,
      codes.length,
    );
    codes.push(...courses.map(({ code }) => code));
    if (codes.length >= totalCount) return codes;
  }
}

/** Fails when no course qualifies, so that a test cannot pass on an empty list. */
function selectCodes(isSelected: (course: Course) => boolean): string[] {
  const codes = catalog.filter(isSelected).map(({ code }) => code);
  expect(codes).not.toEqual([]);
  return codes.toSorted();
}

function getTerms(course: Course): string {
  return course.schedules.flatMap(({ terms }) => terms).join();
}

describe('search on the real catalog', () => {
  it('lists every course exactly once across all pages', async () => {
    expect(new Set(await searchCodes('')).size).toBe(13_495);
  });

  it('omits courses of spring C and fall A from fall C', async () => {
    const codes = selectCodes((course) => getTerms(course) === 'spring_C,fall_A');

    const fallCCodes = await searchCodes('', { term: 'fall_C' });

    expect(codes.filter((code) => fallCCodes.includes(code))).toEqual([]);
  });

  it.each(['spring_A', 'spring_B', 'spring_C', 'fall_A', 'fall_B', 'fall_C'] as const)(
    'lists full-year courses under %s',
    async (term) => {
      const codes = selectCodes(
        (course) => getTerms(course) === 'spring_A,spring_B,spring_C,fall_A,fall_B,fall_C',
      );

      const termCodes = new Set(await searchCodes('', { term }));

      expect(codes.filter((code) => !termCodes.has(code))).toEqual([]);
    },
  );

  it('omits a course from the free slots when its second line is taken', async () => {
    const excludedMeetings = listMeetings([buildSchedule(['fall_C'], { 5: [3, 4] })]);

    expect(await searchCodes('FA01511')).toEqual(['FA01511']);
    expect(await searchCodes('FA01511', { excludedMeetings })).toEqual([]);
  });

  it.each(['gb1', 'ＧＢ１'])('finds the 45 courses whose code starts with %s', async (text) => {
    const codes = await searchCodes(text);

    expect(codes).toHaveLength(45);
    expect(codes).toEqual(selectCodes(({ code }) => code.startsWith('GB1')));
  });

  it.each([
    ['ぷろぐらみんぐ', 'プログラミング'],
    ['代数', '代数'],
    ['論', '論'],
  ])('finds exactly the courses that contain %s', async (text, spelling) => {
    const expected = selectCodes(({ title, titleEn, instructor }) =>
      [title, titleEn, instructor].some((field) => field?.includes(spelling)),
    );

    expect((await searchCodes(text)).toSorted()).toEqual(expected);
  });

  it.each(['線形代数Ⅰ', '線形代数I', '線形代数1'])(
    'ranks every spelling first for %s',
    async (text) => {
      const expected = selectCodes(({ title }) => /^線形代数[ⅠI1]$/.test(title));

      expect((await searchCodes(text)).slice(0, expected.length)).toEqual(expected);
    },
  );

  it('treats C++ as text', async () => {
    const expected = catalog.filter(({ title, titleEn }) => /c\+\+/i.test(`${title}${titleEn}`));

    expect(await searchCodes('C++')).toEqual(expected.map(({ code }) => code));
  });

  it('finds all courses of an instructor who is not first, without the space', async () => {
    const [name = ''] = catalog.flatMap(({ instructor }) =>
      instructor
        .split(',')
        .slice(1)
        .filter((other) => /^\p{sc=Han}{2} \p{sc=Han}{2}$/u.test(other)),
    );

    const codes = await searchCodes(name.replace(' ', ''));

    expect(codes.toSorted()).toEqual(selectCodes(({ instructor }) => instructor.includes(name)));
  });

  it('finds GB40601 among the first results for its title', async () => {
    expect((await searchCodes('情報理論')).slice(0, 5)).toContain('GB40601');
  });
});

it('recognizes every real course code in pasted text', () => {
  const codes = catalog.map(({ code }) => code);

  expect(parseCourseCodes(codes.join('\n'))).toEqual(codes);
});

import { getCourseId, type Course } from '@campus/domain/courses/course';
import { parseSchedules } from '@campus/server/src/catalog/parse-schedules.ts';

import { SAMPLE_COURSE_TABLE } from './sample-course-table.ts';

const INSTRUCTORS = [
  ...['見本 一郎', '見本 花子', '例示 太郎', '例示 和美', '仮名 健', '仮名 さくら'],
  ...['架空 誠', '架空 恵', '試験 大輔', '試験 陽子', 'Sample Alex', 'Sample Maria'],
];
const CODE_WITH_ALL_INSTRUCTORS = '1221011';

function createCourse(academicYear: number, line: string, index: number): Course {
  const cells = line.split(' | ').map((cell) => (cell === '-' ? '' : cell));
  const [code = '', title = '', titleEn, credits, terms = '', slots = '', room] = cells;
  return {
    id: getCourseId(academicYear, code),
    academicYear,
    code,
    title,
    titleEn: titleEn || null,
    instructor:
      code === CODE_WITH_ALL_INSTRUCTORS
        ? INSTRUCTORS.join(',')
        : (INSTRUCTORS[index % INSTRUCTORS.length] ?? ''),
    credits: credits ? Number(credits) : null,
    room: room || null,
    remarks: room ? '対面' : 'オンライン(オンデマンド型)',
    schedules: parseSchedules(terms.replaceAll('/', '\n'), slots.replaceAll('/', '\n')),
  };
}

export function listSampleCourses(academicYear: number): Course[] {
  const lines = SAMPLE_COURSE_TABLE.trim().split('\n');
  return lines.map((line, index) => createCourse(academicYear, line, index));
}

export function getSampleCourse(academicYear: number, code: string): Course {
  const course = listSampleCourses(academicYear).find((candidate) => candidate.code === code);
  if (!course) throw new Error(`No sample course has the code ${code}.`);
  return course;
}

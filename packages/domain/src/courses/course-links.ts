import type { Course } from './course.ts';

export const TWINS_URL = 'https://twins.tsukuba.ac.jp/campusweb/';

export function getSyllabusUrl({ academicYear, code }: Course): string {
  return `https://kdb.tsukuba.ac.jp/syllabi/${academicYear}/${code}/jpn`;
}

import { listSampleCourses } from '@campus/dev/sample-data/courses.ts';

export type ObservedRequest = { url: string; method: string; body: string | null };

export type AllowedOrigins = { previewUrl: string; apiUrl: string; lmsBridgeUrl: string };

// A value that the student typed can reach the server only through a parameter absent from here.
const API_PARAMETER_NAMES = [
  ...['academic_year', 'term', 'updated_since'],
  ...['stopId', 'tripId', 'serviceDate', 'theme', 'language'],
];
const API_PATH_PATTERN =
  /^\/(courses|exams|restaurants|quests|buildings|calendar|bus\/[a-z]+|tiles\/.+)$/;
const CAMPUS_COORDINATE_PATTERN = /\b(36|140)\.\d{3}/;
const COURSE_TEXTS = listSampleCourses(2026).flatMap(({ code, title }) => [code, title]);

function findApiViolation({ url, method, body }: ObservedRequest): string | null {
  const { pathname, searchParams } = new URL(url);
  if (method !== 'GET' || body !== null) return 'sends a body to the read-only API';
  if (!API_PATH_PATTERN.test(pathname)) return 'has an unknown path';
  const unknownName = [...searchParams.keys()].find((name) => !API_PARAMETER_NAMES.includes(name));
  return unknownName ? `has the unknown parameter ${unknownName}` : null;
}

/** Returns how `request` breaks the privacy rules, or null when it follows them. */
export function findPrivacyViolation(
  request: ObservedRequest,
  { previewUrl, apiUrl, lmsBridgeUrl }: AllowedOrigins,
): string | null {
  const { origin, protocol } = new URL(request.url);
  // The preview's origin serves the app's own files, which are local on a phone.
  if (origin === previewUrl || protocol === 'data:') return null;
  if (origin !== apiUrl && origin !== lmsBridgeUrl) return `contacts the origin ${origin}`;

  const content = `${decodeURIComponent(request.url)} ${request.body ?? ''}`;
  if (COURSE_TEXTS.some((text) => content.includes(text))) return 'carries a course';
  if (CAMPUS_COORDINATE_PATTERN.test(content)) return 'carries a position';
  return origin === apiUrl ? findApiViolation(request) : null;
}

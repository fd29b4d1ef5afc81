export function getCourseEditorPath(courseId: string): string {
  return `/course-editor?id=${encodeURIComponent(courseId)}`;
}

export function getCourseRemindersPath(courseId: string): string {
  return `/course-reminders/${encodeURIComponent(courseId)}`;
}

import { useState } from 'react';

import { CodeEntry } from './code-entry';
import { CodeReview } from './code-review';
import { useCourseCodes } from './use-course-codes';

export function ImportCoursesScreen() {
  const courseCodes = useCourseCodes();
  const [text, setText] = useState('');

  if (courseCodes.codes.length > 0) return <CodeReview courseCodes={courseCodes} />;
  return <CodeEntry courseCodes={courseCodes} text={text} onChangeText={setText} />;
}

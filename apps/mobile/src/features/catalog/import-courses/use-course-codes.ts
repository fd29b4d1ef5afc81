import { useState } from 'react';

import { useAppMutation } from '../../../data/app-context-hooks';
import {
  MAX_CODE_COUNT,
  MAX_CODE_FILE_KILOBYTES,
  readCodeFile,
  readCodeText,
  type CodeListResult,
} from '../../../data/imports/read-code-file';
import { useFormatters } from '../../../i18n/i18n-provider';

type CodeSource = 'file' | 'text';

export type CourseCodes = {
  /** The distinct codes of every file and text so far. */
  codes: string[];
  error: { source: CodeSource; message: string } | null;
  addFile: () => void;
  addText: (text: string) => void;
  clear: () => void;
};

export function useCourseCodes(): CourseCodes {
  const { t } = useFormatters();
  const [codes, setCodes] = useState<string[]>([]);
  const [error, setError] = useState<CourseCodes['error']>(null);

  function addCodes(source: CodeSource, result: CodeListResult) {
    if (result.kind === 'ok') {
      setCodes((knownCodes) => [...new Set([...knownCodes, ...result.codes])]);
      setError(null);
      return;
    }
    const limits = { kilobytes: MAX_CODE_FILE_KILOBYTES, codeCount: MAX_CODE_COUNT };
    setError({ source, message: t(`imports.courses.error.${result.kind}`, limits) });
  }

  const fileMutation = useAppMutation(async ({ services }) => {
    const file = await services.files.pickFile();
    if (file) addCodes('file', await readCodeFile(file));
  });

  return {
    codes,
    error,
    addFile: () => {
      if (!fileMutation.isPending) fileMutation.mutate();
    },
    addText: (text) => addCodes('text', readCodeText(text)),
    clear: () => {
      setCodes([]);
      setError(null);
    },
  };
}

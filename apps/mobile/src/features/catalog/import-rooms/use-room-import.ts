import { useEffect, useRef, useState } from 'react';

import { useAppMutation } from '../../../data/app-context-hooks';
import { importRooms } from '../../../data/imports/import-rooms';
import { MAX_ROOM_FILE_MEGABYTES } from '../../../data/imports/read-room-file';
import { useFormatters } from '../../../i18n/i18n-provider';
import { queueToast } from '../../../ui/toast';

type RoomImportOutcome = { kind: 'done'; roomCount: number } | { kind: 'failed'; message: string };
type RoomImportState = { kind: 'idle' } | { kind: 'reading'; progress: number } | RoomImportOutcome;

/** The import continues after the screen closes, and then reports its outcome in a toast. */
export function useRoomImport(academicYear: number): {
  state: RoomImportState;
  chooseFile: () => void;
} {
  const { t } = useFormatters();
  const [percentage, setPercentage] = useState<number | null>(null);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const mutation = useAppMutation(async (context): Promise<RoomImportOutcome | null> => {
    setPercentage(null);
    const file = await context.services.files.pickFile();
    if (!file) return null;

    setPercentage(0);
    // Whole percentages limit the screen to 100 renders.
    const onProgress = (progress: number) => setPercentage(Math.floor(progress * 100));
    const result = await importRooms(context, { academicYear, file, onProgress });
    if (result.kind === 'ok') {
      const message = t('imports.rooms.done', { count: result.roomCount });
      if (!isMounted.current) queueToast({ message });
      return { kind: 'done', roomCount: result.roomCount };
    }
    if (!isMounted.current) queueToast({ message: t('imports.rooms.error.title'), isError: true });
    const message = t(`imports.rooms.error.${result.kind}`, { megabytes: MAX_ROOM_FILE_MEGABYTES });
    return { kind: 'failed', message };
  });

  const isReading = mutation.isPending && percentage !== null;
  return {
    state: isReading
      ? { kind: 'reading', progress: percentage / 100 }
      : (mutation.data ?? { kind: 'idle' }),
    chooseFile: () => mutation.mutate(),
  };
}

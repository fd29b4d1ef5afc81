import { useEffect, useRef, useState } from 'react';

import { useAppMutation } from '../../../data/app-context-hooks';
import { importRooms } from '../../../data/imports/import-rooms';
import { MAX_ROOM_FILE_MEGABYTES } from '../../../data/imports/read-room-file';
import { useFormatters } from '../../../i18n/i18n-provider';

type RoomImportState =
  | { kind: 'idle' }
  | { kind: 'reading'; progress: number }
  | { kind: 'done'; roomCount: number }
  | { kind: 'failed'; message: string };

type RoomImport = { state: RoomImportState; chooseFile: () => void };

/** Unmounting cancels the import. */
export function useRoomImport(academicYear: number): RoomImport {
  const { t } = useFormatters();
  const [percentage, setPercentage] = useState<number | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const mutation = useAppMutation(async (context, signal: AbortSignal) => {
    const file = await context.services.files.pickFile();
    if (!file) return null;

    setPercentage(0);
    // Whole percentages limit the screen to 100 renders.
    const onProgress = (progress: number) => setPercentage(Math.floor(progress * 100));
    return importRooms(context, { academicYear, file, signal, onProgress });
  });

  function chooseFile() {
    if (mutation.isPending) return;
    setPercentage(null);
    abortControllerRef.current = new AbortController();
    mutation.mutate(abortControllerRef.current.signal);
  }

  function getState(): RoomImportState {
    const { isPending, data: result } = mutation;
    if (isPending && percentage !== null) return { kind: 'reading', progress: percentage / 100 };
    if (!result || result.kind === 'canceled') return { kind: 'idle' };
    if (result.kind === 'ok') return { kind: 'done', roomCount: result.roomCount };
    const message = t(`imports.rooms.error.${result.kind}`, { megabytes: MAX_ROOM_FILE_MEGABYTES });
    return { kind: 'failed', message };
  }

  return { state: getState(), chooseFile };
}

import { useQuery } from '@tanstack/react-query';

import { useAppContext } from '../app-context-hooks';

/** Returns the room from the members' spreadsheet, also for a course that is not registered. */
export function useImportedRoom(courseId: string): string | null {
  const { personalDatabase } = useAppContext();
  const { data } = useQuery({
    queryKey: ['personal', 'importedRoom', courseId],
    queryFn: async () => {
      const row = await personalDatabase
        .selectFrom('importedRooms')
        .select('room')
        .where('courseId', '=', courseId)
        .executeTakeFirst();
      return row?.room ?? null;
    },
  });
  return data ?? null;
}

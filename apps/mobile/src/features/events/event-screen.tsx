import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useCalendars } from '../../data/calendar/calendar-hooks';
import { useToday } from '../../data/device-hooks';
import { useEvents } from '../../data/events/event-hooks';
import { NotFoundState } from '../../ui/not-found-state';
import { StackScreen } from '../../ui/stack-screen';
import { createStoredEventDraft } from './event-drafts';
import { EventEditor } from './event-editor';
import { WithdrawnExamBanner } from './withdrawn-exam-banner';

export function EventScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StoredEventEditor key={id} id={id} />;
}

function StoredEventEditor({ id }: { id: string }) {
  const event = useEvents().find((candidate) => candidate.id === id);
  const calendars = useCalendars();
  const today = useToday();
  // Read once, so that after a delete the editor stays until the screen has closed.
  const [draft] = useState(() => event && createStoredEventDraft(event, calendars, today));

  if (draft) {
    const banner = draft.examId !== null && <WithdrawnExamBanner examId={draft.examId} />;
    return <EventEditor draft={draft} isNew={false} banner={banner} />;
  }
  return (
    <StackScreen navigation="close">
      <NotFoundState />
    </StackScreen>
  );
}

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
  const storedDraft = event && createStoredEventDraft(event, calendars, today);
  // After a delete, the first draft keeps the editor on screen until it has closed.
  const [firstDraft] = useState(storedDraft);
  const draft = storedDraft ?? firstDraft;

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

import type { Registration } from '@campus/domain/courses/registration';
import { MAX_MEMO_LENGTH } from '@campus/domain/events/calendar-event';
import PencilLineIcon from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field-error';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { useTextDraft } from './use-text-draft';

export function MemoSection({ registration: { courseId, memo } }: { registration: Registration }) {
  const { t } = useTranslation();
  const draft = useTextDraft(memo, MAX_MEMO_LENGTH, (text) => ({
    courseId,
    changes: { memo: text },
  }));

  return (
    <Section title={t('common.memo')}>
      <ListGroup>
        {memo === '' ? (
          <ListRow
            icon={PencilLineIcon}
            title={t('course.memo.add')}
            titleColor="accent"
            hasChevron={false}
            onPress={draft.openDraft}
          />
        ) : (
          <ListRow title={memo} onPress={draft.openDraft} />
        )}
      </ListGroup>
      <Sheet
        isOpen={draft.isOpen}
        onClose={draft.dismissDraft}
        title={t('common.memo')}
        footer={
          <>
            {/* The footer stays visible when a long memo scrolls. */}
            <FieldError message={draft.error} />
            <Button label={t('common.save')} onPress={() => draft.saveDraft()} />
          </>
        }
      >
        <ListGroup>
          <TextField
            label={t('common.memo')}
            placeholder={t('course.memo.placeholder')}
            value={draft.text}
            autoFocus
            multiline
            onChangeText={draft.setText}
          />
        </ListGroup>
      </Sheet>
    </Section>
  );
}

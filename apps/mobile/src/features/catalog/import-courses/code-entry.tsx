import FileDownIcon from 'lucide-react-native/icons/file-down';
import FolderOpenIcon from 'lucide-react-native/icons/folder-open';
import { View } from 'react-native';

import { useFormatters } from '../../../i18n/i18n-provider';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { ListGroup } from '../../../ui/list-group';
import { Section } from '../../../ui/section';
import { StackScreen } from '../../../ui/stack-screen';
import { TextField } from '../../../ui/text-field';
import { ImportSteps } from '../import-steps';
import { FileErrorBanner } from './file-error-banner';
import type { CourseCodes } from './use-course-codes';

type CodeEntryProps = {
  courseCodes: CourseCodes;
  text: string;
  onChangeText: (text: string) => void;
};

export function CodeEntry({ courseCodes, text, onChangeText }: CodeEntryProps) {
  const { t } = useFormatters();
  const { error, addFile, addText } = courseCodes;

  const footer = (
    <>
      <FileErrorBanner error={error} />
      {text.trim() === '' ? (
        <Button icon={FolderOpenIcon} label={t('imports.chooseFile')} onPress={addFile} />
      ) : (
        <Button label={t('imports.courses.checkCodes')} onPress={() => addText(text)} />
      )}
    </>
  );

  return (
    <StackScreen navigation="close" title={t('imports.courses.title')} footer={footer}>
      <View>
        <EmptyState
          isCompact
          icon={FileDownIcon}
          title={t('imports.courses.heading')}
          hint={t('imports.courses.hint')}
        />
      </View>
      <ImportSteps importKind="courses" />
      <Section title={t('imports.courses.pasteTitle')}>
        <ListGroup>
          <TextField
            multiline
            label={t('imports.courses.pasteLabel')}
            placeholder={t('imports.courses.pastePlaceholder')}
            autoCapitalize="characters"
            autoCorrect={false}
            keyboardType="ascii-capable"
            value={text}
            onChangeText={onChangeText}
            error={error?.source === 'text' ? error.message : undefined}
          />
        </ListGroup>
      </Section>
    </StackScreen>
  );
}

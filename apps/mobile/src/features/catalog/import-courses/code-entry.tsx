import { TWINS_URL } from '@campus/domain/courses/course-links';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import FileDownIcon from 'lucide-react-native/icons/file-down';
import FolderOpenIcon from 'lucide-react-native/icons/folder-open';
import { View } from 'react-native';

import { useServices } from '../../../data/app-context-hooks';
import { useFormatters } from '../../../i18n/i18n-provider';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Icon } from '../../../ui/icon';
import { ListGroup } from '../../../ui/list-group';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { StackScreen } from '../../../ui/stack-screen';
import { TextField } from '../../../ui/text-field';
import { StepNumber } from '../step-number';
import { FileErrorBanner } from './file-error-banner';
import type { CourseCodes } from './use-course-codes';

type CodeEntryProps = {
  courseCodes: CourseCodes;
  text: string;
  onChangeText: (text: string) => void;
};

export function CodeEntry({ courseCodes, text, onChangeText }: CodeEntryProps) {
  const { t } = useFormatters();
  const { device } = useServices();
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
      <ListGroup>
        <ListRow
          role="link"
          leading={<StepNumber number={1} />}
          isTitleBold
          title={t('imports.courses.openTwins')}
          subtitle={t('imports.courses.openTwinsHint')}
          trailing={<Icon icon={ExternalLinkIcon} size={18} color="accent" />}
          onPress={() => device.openInAppBrowser(TWINS_URL)}
        />
        <ListRow
          leading={<StepNumber number={2} />}
          isTitleBold
          title={t('imports.courses.download')}
          subtitle={t('imports.courses.downloadHint')}
        />
        <ListRow
          leading={<StepNumber number={3} />}
          isTitleBold
          title={t('imports.courses.choose')}
          subtitle={t('imports.courses.chooseHint')}
        />
      </ListGroup>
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

import CalendarRangeIcon from 'lucide-react-native/icons/calendar-range';
import LanguagesIcon from 'lucide-react-native/icons/languages';
import SunMoonIcon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';

import { useAppMutation } from '../../data/app-context-hooks';
import { useSelectedTerm } from '../../data/calendar/calendar-hooks';
import { updateSettings } from '../../data/settings/settings';
import { useSettings } from '../../data/settings/settings-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { TermPickerSheet } from '../../shared/term-picker-sheet';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { ChoiceRow } from './choice-row';

function TermRow() {
  const { t, joinParts, formatAcademicYear, formatTerm } = useFormatters();
  const selectedTerm = useSelectedTerm();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={CalendarRangeIcon}
        title={t('settings.display.term')}
        value={joinParts([
          formatAcademicYear(selectedTerm.academicYear),
          formatTerm(selectedTerm.term),
        ])}
        onPress={() => setIsOpen(true)}
      />
      <TermPickerSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

export function DisplaySection() {
  const { t } = useFormatters();
  const settings = useSettings();
  const { mutate: saveSettings } = useAppMutation(updateSettings);

  return (
    <Section title={t('settings.display.title')}>
      <ListGroup>
        <TermRow />
        <ChoiceRow
          icon={LanguagesIcon}
          title={t('settings.display.language')}
          options={[
            { value: 'system', label: t('settings.system') },
            { value: 'ja', label: '日本語' },
            { value: 'en', label: 'English' },
          ]}
          value={settings.language}
          onChange={(language) => saveSettings({ language })}
        />
        <ChoiceRow
          icon={SunMoonIcon}
          title={t('settings.display.theme')}
          options={[
            { value: 'system', label: t('settings.system') },
            { value: 'light', label: t('settings.display.light') },
            { value: 'dark', label: t('settings.display.dark') },
          ]}
          value={settings.theme}
          onChange={(theme) => saveSettings({ theme })}
        />
      </ListGroup>
    </Section>
  );
}

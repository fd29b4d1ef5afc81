import ArchiveIcon from 'lucide-react-native/icons/archive';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import ServerIcon from 'lucide-react-native/icons/server';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../ui/icon-tile';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { StackScreen } from '../../ui/stack-screen';

const TOPICS = [
  { topic: 'device', icon: SmartphoneIcon, tint: 'violet' },
  { topic: 'password', icon: KeyRoundIcon, tint: 'green' },
  { topic: 'server', icon: ServerIcon, tint: 'sky' },
  { topic: 'backup', icon: ArchiveIcon, tint: 'orange' },
] as const;

const SOURCES = ['catalog', 'bus', 'map'] as const;

const SOFTWARE_BY_LICENSE = {
  'MIT License':
    'React, React Native, Expo, Reanimated, Gesture Handler, FlashList, TanStack Query, Kysely, op-sqlite, MapLibre React Native, i18next, axios, React Hook Form, yup, htmlparser2, fflate',
  'ISC License': 'Lucide, Supercluster',
  'BSD 2-Clause License': 'MapLibre Native',
  'Public domain': 'SQLite',
};

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('settings.privacy.title')}>
      <ListGroup>
        {TOPICS.map(({ topic, icon, tint }) => (
          <ListRow
            key={topic}
            isTitleBold
            leading={<IconTile icon={icon} tint={tint} size={40} />}
            title={t(`settings.privacy.${topic}Title`)}
            subtitle={t(`settings.privacy.${topic}`)}
          />
        ))}
      </ListGroup>
      <Section title={t('settings.privacy.sources')}>
        <ListGroup>
          {SOURCES.map((source) => (
            <ListRow
              key={source}
              title={t(`settings.privacy.${source}`)}
              subtitle={t(`settings.privacy.${source}Credit`)}
            />
          ))}
        </ListGroup>
      </Section>
      <Section title={t('settings.privacy.software')}>
        <ListGroup>
          {Object.entries(SOFTWARE_BY_LICENSE).map(([license, names]) => (
            <ListRow key={license} title={license} subtitle={names} />
          ))}
        </ListGroup>
      </Section>
    </StackScreen>
  );
}

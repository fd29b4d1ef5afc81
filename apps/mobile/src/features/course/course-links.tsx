import type { Course } from '@campus/domain/courses/course';
import { getSyllabusUrl, TWINS_URL } from '@campus/domain/courses/course-links';
import { router } from 'expo-router';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import MapIcon from 'lucide-react-native/icons/map';
import PencilLineIcon from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../data/app-context-hooks';
import { ButtonRow } from '../../ui/button-row';
import { Card } from '../../ui/card';
import { Icon, type IconComponent } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/text-scale';
import { SPACING } from '../../ui/tokens';
import { getCourseEditorPath } from './course-paths';

type CourseLinksProps = { course: Course; room: string | null; isManual?: boolean };

export function CourseLinks({ course, room, isManual = false }: CourseLinksProps) {
  const { t } = useTranslation();
  const { device } = useServices();

  return (
    <ButtonRow>
      {isManual ? (
        <LinkTile
          icon={PencilLineIcon}
          label={t('course.editor.editTitle')}
          onPress={() => router.navigate(getCourseEditorPath(course.id))}
        />
      ) : (
        <LinkTile
          icon={BookOpenIcon}
          label={t('course.syllabus')}
          onPress={() => void device.openInAppBrowser(getSyllabusUrl(course))}
        />
      )}
      <LinkTile
        icon={LandmarkIcon}
        label={t('course.twins')}
        onPress={() => void device.openInAppBrowser(TWINS_URL)}
      />
      {room !== null && (
        <LinkTile
          icon={MapIcon}
          label={t('course.roomMap')}
          onPress={() => router.navigate({ pathname: '/room', params: { name: room } })}
        />
      )}
    </ButtonRow>
  );
}

type LinkTileProps = { icon: IconComponent; label: string; onPress: () => void };

function LinkTile({ icon, label, onPress }: LinkTileProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card onPress={onPress} style={[styles.tile, isLargeText && styles.wideTile]}>
      <Icon icon={icon} color="accent" />
      <Text variant="secondary" weight="bold" color="accent" align="center">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
  },
  wideTile: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg },
});

import AwardIcon from 'lucide-react-native/icons/award';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import UserIcon from 'lucide-react-native/icons/user';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../ui/form-text-field';
import { ListGroup } from '../../../ui/list-group';
import type { Tint } from '../../../ui/theme';
import { TitleField } from '../../../ui/title-field';
import type { CourseFormValues } from './course-form';

type ManualCourseFieldsProps = { control: Control<CourseFormValues>; tint: Tint; isNew: boolean };

export function ManualCourseFields({ control, tint, isNew }: ManualCourseFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <TitleField
        control={control}
        name="title"
        label={t('course.editor.courseTitle')}
        tint={tint}
        autoFocus={isNew}
      />
      <ListGroup>
        <FormTextField
          control={control}
          name="room"
          label={t('course.fields.room')}
          isLabelVisible
          placeholder={t('course.room.placeholder')}
          icon={MapPinIcon}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <FormTextField
          control={control}
          name="instructor"
          label={t('course.fields.instructor')}
          isLabelVisible
          placeholder={t('course.editor.instructorPlaceholder')}
          icon={UserIcon}
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <FormTextField
          control={control}
          name="credits"
          label={t('course.fields.credits')}
          isLabelVisible
          placeholder={t('course.editor.creditsPlaceholder')}
          icon={AwardIcon}
          inputMode="decimal"
          enterKeyHint="done"
        />
      </ListGroup>
    </>
  );
}

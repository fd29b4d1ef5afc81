import { TWINS_URL } from '@campus/domain/courses/course-links';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../data/app-context-hooks';
import { Icon } from '../../ui/icon';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { StepNumber } from './step-number';

/** The three steps that bring a file from TWINS into the app. */
export function ImportSteps({ importKind }: { importKind: 'courses' | 'rooms' }) {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <ListGroup>
      <ListRow
        role="link"
        leading={<StepNumber number={1} />}
        isTitleBold
        title={t('imports.openTwins')}
        subtitle={t(`imports.${importKind}.openTwinsHint`)}
        trailing={<Icon icon={ExternalLinkIcon} size={18} color="accent" />}
        onPress={() => device.openInAppBrowser(TWINS_URL)}
      />
      <ListRow
        leading={<StepNumber number={2} />}
        isTitleBold
        title={t(`imports.${importKind}.download`)}
        subtitle={t(`imports.${importKind}.downloadHint`)}
      />
      <ListRow
        leading={<StepNumber number={3} />}
        isTitleBold
        title={t('imports.chooseStep')}
        subtitle={t(`imports.${importKind}.chooseHint`)}
      />
    </ListGroup>
  );
}

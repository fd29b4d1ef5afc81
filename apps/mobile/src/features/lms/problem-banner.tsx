import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui/banner';
import type { LmsProblem } from './lms-problem';

export function ProblemBanner({ problem }: { problem: LmsProblem }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone={problem === 'auth_failed' ? 'danger' : 'warning'}
      icon={problem === 'offline' || problem === 'unreachable' ? CloudOffIcon : CircleAlertIcon}
      title={t(`lms.problem.${problem}.title`)}
      message={t(`lms.problem.${problem}.message`)}
    />
  );
}

import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui/banner';
import type { IconComponent } from '../../ui/icon';
import type { Tone } from '../../ui/theme';
import type { LmsProblem } from './lms-problem';

function getAppearance(problem: LmsProblem): { tone: Tone; icon: IconComponent } {
  if (problem === 'offline') return { tone: 'neutral', icon: WifiOffIcon };
  if (problem === 'unreachable') return { tone: 'warning', icon: CloudOffIcon };
  return { tone: problem === 'auth_failed' ? 'danger' : 'warning', icon: CircleAlertIcon };
}

export function ProblemBanner({ problem }: { problem: LmsProblem }) {
  const { t } = useTranslation();
  return (
    <Banner
      {...getAppearance(problem)}
      title={t(`lms.problem.${problem}.title`)}
      message={t(`lms.problem.${problem}.message`)}
    />
  );
}

import type { AttendanceStatus } from '@campus/domain/courses/registration';
import CheckIcon from 'lucide-react-native/icons/check';
import ClockIcon from 'lucide-react-native/icons/clock';
import MinusIcon from 'lucide-react-native/icons/minus';
import XIcon from 'lucide-react-native/icons/x';

import type { IconComponent } from '../../../ui/icon';
import type { Tone } from '../../../ui/theme';

type StatusStyle = { icon: IconComponent; tone: Exclude<Tone, 'neutral'> };

export const STATUS_STYLES: Record<AttendanceStatus, StatusStyle> = {
  present: { icon: CheckIcon, tone: 'success' },
  late: { icon: ClockIcon, tone: 'warning' },
  absent: { icon: XIcon, tone: 'danger' },
  canceled: { icon: MinusIcon, tone: 'accent' },
};

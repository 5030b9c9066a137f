import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ListFilter from 'lucide-react-native/icons/list-filter';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ActionType } from '../../api/generated';
import type { Tone } from '../../theme';
import type { IconComponent } from '../ui';

export const ACTION_STYLES: Record<ActionType, { icon: IconComponent; tone: Tone }> = {
  triage: { icon: ListFilter, tone: 'info' },
  draft: { icon: PenLine, tone: 'primary' },
  schedule: { icon: CalendarCheck, tone: 'secondary' },
  brief: { icon: Sunrise, tone: 'warning' },
};

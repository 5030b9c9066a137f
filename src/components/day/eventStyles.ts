import Heart from 'lucide-react-native/icons/heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import type { EventKind } from '../../api/generated';
import type { Tone } from '../../theme';
import type { IconComponent } from '../ui';

export const EVENT_STYLES: Record<EventKind, { icon: IconComponent; tone: Tone }> = {
  meeting: { icon: Users, tone: 'info' },
  focus: { icon: ShieldCheck, tone: 'primary' },
  personal: { icon: Heart, tone: 'secondary' },
};

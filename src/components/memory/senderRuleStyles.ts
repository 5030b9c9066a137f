import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Star from 'lucide-react-native/icons/star';
import type { SenderRuleKind } from '../../api/generated';
import type { Tone } from '../../theme';
import type { IconComponent } from '../ui';

export const SENDER_RULE_KINDS: SenderRuleKind[] = ['high', 'low', 'private'];

export const SENDER_RULE_STYLES: Record<SenderRuleKind, { icon: IconComponent; tone: Tone }> = {
  high: { icon: Star, tone: 'primary' },
  low: { icon: ArrowDownToLine, tone: 'neutral' },
  private: { icon: EyeOff, tone: 'secondary' },
};

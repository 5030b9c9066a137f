import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import type { DraftTone } from '../../api/generated';
import { Chip } from '../ui';

interface Props {
  /** Null for text that the user wrote. */
  tone: DraftTone | null;
}

export default function ToneChip({ tone }: Props) {
  const { t } = useTranslation();

  if (!tone) {
    return null;
  }
  return (
    <Chip
      icon={Sparkles}
      label={t(`thread.tone.${tone}`)}
      tone={tone === 'personal' ? 'primary' : 'neutral'}
    />
  );
}

import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { spacing } from '../../theme';
import { Button } from '../ui';

interface Props {
  /** The shown date is after today. */
  isAhead: boolean;
  onPress: () => void;
}

export default function TodayButton({ isAhead, onPress }: Props) {
  const { t } = useTranslation();

  return (
    <Position>
      <Button
        label={t('common.today')}
        accessibilityLabel={t('day.backToToday')}
        icon={isAhead ? ArrowLeft : ArrowRight}
        variant="inverse"
        onPress={onPress}
      />
    </Position>
  );
}

const Position = styled.View`
  position: absolute;
  right: ${spacing.xxl}px;
  bottom: ${spacing.md}px;
`;

import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { MIN_TARGET_SIZE, spacing } from '../../theme';
import { Button, Row, Text, Touchable } from '../ui';

interface Props {
  isGenerating: boolean;
  isUnavailable: boolean;
  onGenerate: () => void;
  onWrite: () => void;
}

/** The editor of a thread that has no draft text. */
export default function ReplyPrompt({ isGenerating, isUnavailable, onGenerate, onWrite }: Props) {
  const { t } = useTranslation();
  const idleLabel = t(isUnavailable ? 'thread.editor.unavailable' : 'thread.editor.generate');

  return (
    <Container $justify="flex-end" $wrap>
      <WriteTarget onPress={() => onWrite()}>
        <Text color="labelTertiary">{t('thread.editor.write')}</Text>
      </WriteTarget>
      <Button
        size="small"
        variant={isUnavailable ? 'destructive' : 'tinted'}
        icon={isUnavailable ? RefreshCw : Sparkles}
        label={isGenerating ? t('thread.editor.generating') : idleLabel}
        isBusy={isGenerating}
        onPress={onGenerate}
      />
    </Container>
  );
}

const Container = styled(Row)`
  padding: ${spacing.xs}px 10px ${spacing.xs}px ${spacing.lg}px;
`;

const WriteTarget = styled(Touchable)`
  flex-grow: 1;
  justify-content: center;
  min-height: ${MIN_TARGET_SIZE}px;
`;

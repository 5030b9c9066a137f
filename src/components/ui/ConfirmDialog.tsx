import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { getColor, radius, spacing } from '../../theme';
import Banner from './Banner';
import Button from './Button';
import { Card, Column } from './layout';
import Overlay, { type OverlayOptions } from './Overlay';
import Text from './Text';

interface Props extends OverlayOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Why the confirmed action failed. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Open while mounted. To show it over a `Sheet`, render it among the sheet's children. */
export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  error,
  sharesParentModal,
  onConfirm,
  onCancel,
}: Props) {
  const { t } = useTranslation();

  return (
    <Overlay
      aria-label={title}
      sharesParentModal={sharesParentModal}
      onRequestClose={() => onCancel()}
    >
      <Backdrop>
        <Dialog $gap="xl" onAccessibilityEscape={onCancel}>
          <ScrollView alwaysBounceVertical={false}>
            <Column $gap="sm">
              <Text role="heading" variant="heading" align="center">
                {title}
              </Text>
              <Text color="labelSecondary" align="center">
                {message}
              </Text>
              {error ? <Banner tone="error" message={error} /> : null}
            </Column>
          </ScrollView>
          <Column $gap="sm">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              isBusy={isBusy}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="neutral"
              isDisabled={isBusy}
              onPress={onCancel}
            />
          </Column>
        </Dialog>
      </Backdrop>
    </Overlay>
  );
}

const Backdrop = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  padding: ${spacing.xxl}px;
  background-color: ${getColor('backdrop')};
`;

const Dialog = styled(Card)`
  width: 100%;
  max-width: 330px;
  max-height: 85%;
  padding: ${spacing.xxl}px ${spacing.xl}px ${spacing.xl}px;
  border: 1px solid ${getColor('separator')};
  border-radius: ${radius.sheet}px;
`;

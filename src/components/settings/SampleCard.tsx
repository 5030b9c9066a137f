import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveStyleSampleMutation, type StyleSampleResponse } from '../../api/generated';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useToast } from '../../hooks/useToast';
import { collapseWhitespace } from '../../utils/whitespace';
import { Button, Card, Column, Row, Sheet, Text, Touchable } from '../ui';

interface Props {
  sample: StyleSampleResponse;
}

export default function SampleCard({ sample }: Props) {
  const { t } = useTranslation();
  const { formatListTime } = useDateFormat();
  const { showToast, showError } = useToast();
  const [removeSample, { isLoading: isRemoving }] = useRemoveStyleSampleMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = sample.messageId
    ? t('settings.samples.sentTo', { recipients: sample.recipientAddresses.join(', ') })
    : t('settings.samples.pasted');

  async function handleRemove() {
    try {
      await removeSample({ sampleId: sample.id }).unwrap();
      setIsSheetOpen(false);
      showToast({ message: t('settings.samples.removed') });
    } catch (error) {
      showError(error);
    }
  }

  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)}>
        <Card $gap="xs">
          <Row $gap="sm">
            <Column $fill>
              <Text weight="semibold" numberOfLines={1}>
                {title}
              </Text>
            </Column>
            <Text variant="detail" color="labelTertiary" isTabular>
              {formatListTime(sample.writtenAt)}
            </Text>
          </Row>
          <Text variant="detail" color="labelSecondary" numberOfLines={2}>
            {collapseWhitespace(sample.text)}
          </Text>
        </Card>
      </Touchable>
      {isSheetOpen && (
        <Sheet
          title={title}
          onClose={() => setIsSheetOpen(false)}
          footer={
            <Button
              label={t('settings.samples.remove')}
              icon={Trash2}
              variant="destructive"
              size="large"
              isBusy={isRemoving}
              onPress={handleRemove}
            />
          }
        >
          <Text selectable>{sample.text}</Text>
        </Sheet>
      )}
    </>
  );
}

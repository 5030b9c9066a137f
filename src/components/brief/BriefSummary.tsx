import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { BriefResponse } from '../../api/generated';
import { NO_BREAK_SPACE } from '../../constants/characters';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useReviewCards } from '../../hooks/useReviewCards';
import { getSummarySegments } from '../../utils/briefSummary';
import { Button, Card, Row, Text } from '../ui';

interface Props {
  brief: BriefResponse;
  isUpdating: boolean;
  onUpdate: () => void;
  onOpenReview: () => void;
}

export default function BriefSummary({ brief, isUpdating, onUpdate, onOpenReview }: Props) {
  const { t } = useTranslation();
  const segments = getSummarySegments(brief, useDateFormat());
  const reviewCount = useReviewCards().cards?.length ?? 0;

  return (
    <Card $color="primaryTint" $gap="md">
      <Sentence variant="cardTitle" weight="medium">
        {segments.map(({ text, isEmphasized }, index) =>
          isEmphasized ? (
            <Sentence key={index} variant="cardTitle" color="primary">
              {text.replaceAll(' ', NO_BREAK_SPACE)}
            </Sentence>
          ) : (
            text
          ),
        )}
      </Sentence>
      {(reviewCount > 0 || brief.isOutdated) && (
        <Row $gap="sm" $wrap>
          {reviewCount > 0 && (
            <Button
              label={t('brief.review', { count: reviewCount })}
              icon={Layers}
              onPress={onOpenReview}
            />
          )}
          {brief.isOutdated && (
            <Button
              label={t('brief.update')}
              accessibilityLabel={t('brief.updateLabel')}
              variant="card"
              isBusy={isUpdating}
              onPress={onUpdate}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const Sentence = styled(Text)`
  line-height: 24px;
`;

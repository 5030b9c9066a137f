import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getTextAlignment } from '../../utils/textDirection';
import { collapseWhitespace } from '../../utils/whitespace';
import { Column, Row, Text, TextButton } from '../ui';

const MAX_UNCOLLAPSED_LENGTH = 240;
const COLLAPSED_LINE_COUNT = 4;

interface Props {
  text: string;
}

/** Shows mail text as one paragraph. A long text is cut short and expands to its own layout. */
export default function ExpandableText({ text }: Props) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > MAX_UNCOLLAPSED_LENGTH;

  return (
    <Column $gap="xs">
      <Text
        color="labelSecondary"
        align={getTextAlignment(text)}
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {isExpanded ? text : collapseWhitespace(text)}
      </Text>
      {isLong && (
        <Row>
          <TextButton
            label={t(isExpanded ? 'review.showLess' : 'review.showMore')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </Row>
      )}
    </Column>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { spacing, textStyles } from '../../theme';
import { collapseWhitespace } from '../../utils/whitespace';
import { Column, Divider, Skeleton, SkeletonShape, Text, Touchable } from '../ui';
import DraftText from './DraftText';
import ReplyInput from './ReplyInput';

// Ratios of the window's height. A collapsed draft leaves room for the message that it answers.
const COLLAPSED_RATIO = 0.16;
const EXPANDED_RATIO = 0.45;
const ABOVE_KEYBOARD_RATIO = 0.55;
// The header and the editor's other rows.
const RESERVED_HEIGHT = 220;
const SHORT_WINDOW_LINE_COUNT = 3;

interface Props {
  body: string;
  isEditing: boolean;
  isGenerating: boolean;
  onChange: (body: string) => void;
  onEdit?: () => void;
}

export default function ReplyBody({ body, isEditing, isGenerating, onChange, onEdit }: Props) {
  const { t } = useTranslation();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const isShort = useIsShortWindow();
  const [contentHeight, setContentHeight] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedHeight = isShort
    ? SHORT_WINDOW_LINE_COUNT * textStyles.body.lineHeight * fontScale
    : windowHeight * COLLAPSED_RATIO;
  const previewHeight = isExpanded ? windowHeight * EXPANDED_RATIO : collapsedHeight;

  if (isGenerating) {
    return (
      <Content $gap="md">
        <Text role="alert" variant="detail" color="labelSecondary">
          {t('thread.editor.generating')}
        </Text>
        <Skeleton>
          <SkeletonShape width="92%" />
          <SkeletonShape width="78%" />
          <SkeletonShape width="24%" />
        </Skeleton>
      </Content>
    );
  }
  if (isEditing) {
    return (
      <Content $gap="sm" style={{ height: windowHeight * ABOVE_KEYBOARD_RATIO - RESERVED_HEIGHT }}>
        <ReplyInput body={body} onChange={onChange} />
      </Content>
    );
  }
  return (
    <>
      <Preview
        persistentScrollbar
        alwaysBounceVertical={false}
        style={{ maxHeight: previewHeight }}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={onEdit}>
          <DraftText body={isShort && !isExpanded ? collapseWhitespace(body) : body} />
        </Pressable>
      </Preview>
      {(isExpanded || Math.floor(contentHeight) > collapsedHeight) && (
        <ExpansionToggle hitSlop={spacing.md} onPress={() => setIsExpanded(!isExpanded)}>
          <Divider label={t(isExpanded ? 'thread.editor.showLess' : 'thread.editor.showAll')} />
        </ExpansionToggle>
      )}
    </>
  );
}

const Preview = styled.ScrollView`
  margin: 10px ${spacing.lg}px;
`;

const ExpansionToggle = styled(Touchable)`
  margin: -${spacing.xs}px ${spacing.lg}px ${spacing.sm}px;
`;

const Content = styled(Column)`
  padding: ${spacing.md}px ${spacing.lg}px;
`;

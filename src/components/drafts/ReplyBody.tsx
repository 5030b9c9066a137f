import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { spacing } from '../../theme';
import { Column, Divider, Skeleton, SkeletonShape, Text, Touchable } from '../ui';
import DraftText from './DraftText';
import ReplyInput from './ReplyInput';

// Ratios of the window's height. A collapsed draft leaves room for the message that it answers.
const COLLAPSED_RATIO = 0.18;
const EXPANDED_RATIO = 0.45;
const ABOVE_KEYBOARD_RATIO = 0.55;
// The header and the editor's other rows.
const RESERVED_HEIGHT = 220;

interface Props {
  body: string;
  isEditing: boolean;
  isGenerating: boolean;
  onChange: (body: string) => void;
  onEdit?: () => void;
}

export default function ReplyBody({ body, isEditing, isGenerating, onChange, onEdit }: Props) {
  const { t } = useTranslation();
  const windowHeight = useWindowDimensions().height;
  const [contentHeight, setContentHeight] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedHeight = windowHeight * COLLAPSED_RATIO;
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
      <ScrollView
        persistentScrollbar
        alwaysBounceVertical={false}
        style={{ maxHeight: previewHeight }}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={onEdit}>
          <Content>
            <DraftText body={body} />
          </Content>
        </Pressable>
      </ScrollView>
      {contentHeight > collapsedHeight && (
        <ExpansionToggle hitSlop={spacing.md} onPress={() => setIsExpanded(!isExpanded)}>
          <Divider label={t(isExpanded ? 'thread.editor.showLess' : 'thread.editor.showAll')} />
        </ExpansionToggle>
      )}
    </>
  );
}

const ExpansionToggle = styled(Touchable)`
  padding: 2px ${spacing.lg}px ${spacing.sm}px;
`;

const Content = styled(Column)`
  padding: ${spacing.md}px ${spacing.lg}px;
`;

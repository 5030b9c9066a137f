import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { spacing } from '../../theme';
import { Column, Skeleton, SkeletonShape, Text } from '../ui';
import DraftText from './DraftText';
import ReplyInput from './ReplyInput';

// What remains above a keyboard, after the header and the editor's other rows.
const WINDOW_HEIGHT_RATIO = 0.55;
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
  const maxHeight = useWindowDimensions().height * WINDOW_HEIGHT_RATIO - RESERVED_HEIGHT;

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
      <Content $gap="sm" style={{ height: maxHeight }}>
        <ReplyInput body={body} onChange={onChange} />
      </Content>
    );
  }
  return (
    <ScrollView persistentScrollbar alwaysBounceVertical={false} style={{ maxHeight }}>
      <Pressable accessible={false} tabIndex={-1} onPress={onEdit}>
        <Content>
          <DraftText body={body} />
        </Content>
      </Pressable>
    </ScrollView>
  );
}

const Content = styled(Column)`
  padding: ${spacing.md}px ${spacing.lg}px;
`;

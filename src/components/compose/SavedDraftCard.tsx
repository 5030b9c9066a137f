import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat';
import { spacing } from '../../theme';
import type { SavedDraft } from '../../utils/savedDrafts';
import { getSubjectLabel, joinNames } from '../../utils/threadText';
import { collapseWhitespace } from '../../utils/whitespace';
import DraftText from '../drafts/DraftText';
import { Card, Column, Row, Text, Touchable } from '../ui';
import SendStatusBar from './SendStatusBar';

const PREVIEW_LINE_COUNT = 2;

interface Props {
  draft: SavedDraft;
  /** Omitted for a draft that cannot be edited. Its whole text is then shown. */
  onOpen?: () => void;
}

export default function SavedDraftCard({ draft, onOpen }: Props) {
  const { t } = useTranslation();
  const { formatListTime } = useDateFormat();
  const { to, cc, subject, body } = draft.content;
  const names = joinNames([...to, ...cc]);

  const summary = (
    <Column $gap="xs">
      <Row $gap="sm">
        <Column $fill>
          <Text weight="semibold" numberOfLines={1}>
            {names ? t('inbox.toRecipients', { names }) : t('compose.drafts.noRecipient')}
          </Text>
        </Column>
        <Text variant="detail" color="labelTertiary" isTabular>
          {formatListTime(draft.updatedAt)}
        </Text>
      </Row>
      <Text numberOfLines={1}>
        {getSubjectLabel({ subject: subject ?? t('compose.drafts.reply') })}
      </Text>
      {body.trim() ? (
        <DraftText
          body={onOpen ? collapseWhitespace(body) : body}
          variant="detail"
          color="labelSecondary"
          numberOfLines={onOpen ? PREVIEW_LINE_COUNT : undefined}
        />
      ) : null}
    </Column>
  );

  return (
    <Card $gap="md">
      {onOpen ? (
        <Touchable hitSlop={spacing.sm} onPress={() => onOpen()}>
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      {draft.sendStatus && <SendStatusBar draft={draft} status={draft.sendStatus} />}
    </Card>
  );
}

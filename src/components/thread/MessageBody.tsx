import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { MessageResponse } from '../../api/generated';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useServices } from '../../services/ServicesContext';
import { getColor, radius, spacing } from '../../theme';
import { Banner, Row, Text, TextButton } from '../ui';
import LinkedText from './LinkedText';

interface Props {
  message: MessageResponse;
}

function MainContent({ message: { html, text, hasRemoteImages, notice } }: Props) {
  const { t } = useTranslation();
  const { HtmlMessageView } = useServices().components;
  const openLink = useOpenLink();
  const [allowsImages, setAllowsImages] = useState(false);

  if (html !== null) {
    return (
      <>
        {hasRemoteImages && !allowsImages && (
          <Banner
            tone="neutral"
            icon={ImageOff}
            message={t('thread.imagesBlocked')}
            action={{ label: t('thread.showImages'), onPress: () => setAllowsImages(true) }}
          />
        )}
        <HtmlFrame>
          <HtmlMessageView html={html} allowsRemoteImages={allowsImages} onOpenLink={openLink} />
        </HtmlFrame>
      </>
    );
  }
  if (text.trim() !== '') {
    return <LinkedText text={text.trim()} />;
  }
  return notice ? null : <Text color="labelTertiary">{t('thread.noText')}</Text>;
}

export default function MessageBody({ message }: Props) {
  const { t } = useTranslation();
  const [showsQuotedText, setShowsQuotedText] = useState(false);

  return (
    <>
      <MainContent message={message} />
      {message.notice && <Banner message={t(`thread.notices.${message.notice}`)} />}
      {message.quotedText !== '' && (
        <Row>
          <TextButton
            color="labelSecondary"
            label={t(showsQuotedText ? 'thread.hideQuotedText' : 'thread.showQuotedText')}
            onPress={() => setShowsQuotedText(!showsQuotedText)}
          />
        </Row>
      )}
      {showsQuotedText && (
        <Quote>
          <LinkedText text={message.quotedText.trim()} color="labelSecondary" />
        </Quote>
      )}
    </>
  );
}

const HtmlFrame = styled.View`
  overflow: hidden;
  border-radius: ${radius.tile}px;
`;

const Quote = styled.View`
  padding-left: ${spacing.md}px;
  border-left-width: 2px;
  border-left-color: ${getColor('separator')};
`;

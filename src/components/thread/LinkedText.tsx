import { LinkifyIt } from 'linkify-it';
import { Fragment, useMemo } from 'react';
import styled from 'styled-components/native';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { ColorName } from '../../theme';
import { getTextAlignment } from '../../utils/textDirection';
import { Text } from '../ui';

const linkify = new LinkifyIt({ fuzzyLink: true });

interface Props {
  text: string;
  color?: ColorName;
}

export default function LinkedText({ text, color }: Props) {
  const openLink = useOpenLink();
  const links = useMemo(() => linkify.match(text) ?? [], [text]);

  return (
    <Paragraph selectable color={color} align={getTextAlignment(text)}>
      {text.slice(0, links[0]?.index)}
      {links.map((link, index) => (
        <Fragment key={link.index}>
          <Link role="link" color="info" onPress={() => openLink(link.url)}>
            {link.raw}
          </Link>
          {text.slice(link.lastIndex, links[index + 1]?.index)}
        </Fragment>
      ))}
    </Paragraph>
  );
}

const Paragraph = styled(Text)`
  line-height: 22px;
`;

const Link = styled(Paragraph)`
  text-decoration-line: underline;
`;

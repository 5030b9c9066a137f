import { useState, type SyntheticEvent } from 'react';
import type { HtmlMessageViewProps } from '../../../src/services/nativeComponents';
import { buildMessageDocument } from '../../../src/utils/messageDocument';

export default function HtmlMessageView({
  html,
  allowsRemoteImages,
  onOpenLink,
}: HtmlMessageViewProps) {
  const [height, setHeight] = useState(0);

  function handleLoad(event: SyntheticEvent<HTMLIFrameElement>) {
    const content = event.currentTarget.contentDocument;
    setHeight(content?.documentElement.scrollHeight ?? 0);
    content?.querySelectorAll('a').forEach(link =>
      link.addEventListener('click', click => {
        click.preventDefault();
        onOpenLink(link.href);
      }),
    );
  }

  return (
    <iframe
      className="html-message"
      title="Message"
      sandbox="allow-same-origin"
      srcDoc={buildMessageDocument(html, allowsRemoteImages)}
      height={height}
      onLoad={handleLoad}
    />
  );
}

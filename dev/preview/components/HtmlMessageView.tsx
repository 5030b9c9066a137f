import { useState, type SyntheticEvent } from 'react';
import type { HtmlMessageViewProps } from '../../../src/services/nativeComponents';
import { buildLayoutScript, buildMessageDocument } from '../../../src/utils/messageDocument';

// The sandbox runs no script, so the phone's layout script runs in this window instead.
// eslint-disable-next-line no-new-func
const runLayoutScript = new Function('window', 'document', 'host', buildLayoutScript('host'));

export default function HtmlMessageView({
  html,
  allowsRemoteImages,
  onOpenLink,
}: HtmlMessageViewProps) {
  const [height, setHeight] = useState(0);

  function handleLoad(event: SyntheticEvent<HTMLIFrameElement>) {
    const { contentWindow, contentDocument } = event.currentTarget;
    runLayoutScript(contentWindow, contentDocument, {
      postMessage: (data: string) => setHeight(Number(data)),
    });
    contentDocument?.querySelectorAll('a').forEach(link =>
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

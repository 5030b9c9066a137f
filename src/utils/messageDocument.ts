const MESSAGE_STYLE = `
  html { overflow: hidden; background: #fff; -webkit-text-size-adjust: 100%; }
  body { display: flow-root; margin: 0; color: #1c1c1e; overflow-wrap: break-word; }
  body { font: 15px/1.4 system-ui, sans-serif; }
  img, table { max-width: 100%; }
  img { height: auto; }
  a { overflow-wrap: anywhere; }
  pre { white-space: pre-wrap; }
`;

/**
 * Wraps sanitised mail in a document that runs no script, loads nothing but the images that the
 * user allowed, and opens every link in a new window.
 */
export function buildMessageDocument(html: string, allowsRemoteImages: boolean): string {
  const policy = [
    "default-src 'none'",
    "form-action 'none'",
    "style-src 'unsafe-inline'",
    allowsRemoteImages ? 'img-src data: https:' : 'img-src data:',
    'upgrade-insecure-requests',
  ].join('; ');
  return `<!doctype html>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${policy}">
    <meta http-equiv="x-dns-prefetch-control" content="off">
    <meta name="referrer" content="no-referrer">
    <meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1">
    <base target="_blank">
    <style>${MESSAGE_STYLE}</style>
    <body dir="auto">${html}</body>`;
}

/**
 * Returns a script that shrinks fixed-width mail to the viewport and posts its height to the object
 * that the expression `receiver` names. It ignores changes of the viewport's height: mail that is
 * sized in `vh` would otherwise grow without end.
 */
export function buildLayoutScript(receiver: string): string {
  return `(() => {
    const { body } = document;
    let fittedWidth = 0;

    function fitContent() {
      fittedWidth = body.clientWidth;
      if (fittedWidth === 0) return;
      const scale = fittedWidth / body.scrollWidth;
      const isRightToLeft = window.getComputedStyle(body).direction === 'rtl';
      body.style.transformOrigin = isRightToLeft ? 'top right' : 'top left';
      body.style.transform = 'scale(' + scale + ')';
      ${receiver}.postMessage(String(Math.ceil(body.scrollHeight * scale)));
    }

    ['load', 'error', 'toggle'].forEach(type => body.addEventListener(type, fitContent, true));
    window.addEventListener('resize', () => {
      if (body.clientWidth !== fittedWidth) fitContent();
    });
    fitContent();
  })();`;
}

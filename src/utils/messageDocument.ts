const MESSAGE_STYLE = `
  body { margin: 0; color: #1c1c1e; font: 15px/1.4 system-ui, sans-serif; overflow-wrap: anywhere; }
  img, table { max-width: 100%; }
  img { height: auto; }
  pre { white-space: pre-wrap; }
`;

/** Wraps sanitised mail in a document that loads nothing but the images that the user allowed. */
export function buildMessageDocument(html: string, allowsRemoteImages: boolean): string {
  const imageSources = allowsRemoteImages ? 'data: https:' : 'data:';
  const policy = `default-src 'none'; style-src 'unsafe-inline'; img-src ${imageSources}`;
  return `<!doctype html>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${policy}">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <style>${MESSAGE_STYLE}</style>
    <body dir="auto">${html}</body>`;
}

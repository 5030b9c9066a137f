<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>$vendor emulator</title>
    <style>
      :root {
        color-scheme: light dark;
        --text: light-dark(#1f1f1f, #e8eaed);
        --secondary-text: light-dark(#5f6368, #b0b5ba);
        --border: light-dark(#dadce0, #4a4d51);
        --accent: light-dark(#0b57d0, #a8c7fa);
        --background: light-dark(#fff, #1b1b1d);
      }
      * {
        box-sizing: border-box;
      }
      body {
        max-width: 420px;
        margin: 0 auto;
        padding: 32px 24px;
        background: var(--background);
        color: var(--text);
        font: 15px/1.4 system-ui, sans-serif;
      }
      header {
        font-size: 18px;
        font-weight: 600;
      }
      header span {
        margin-left: 6px;
        padding: 2px 10px;
        border: 1px solid var(--border);
        border-radius: 12px;
        color: var(--secondary-text);
        font-size: 12px;
        vertical-align: 2px;
      }
      h1 {
        margin: 20px 0;
        font-size: 24px;
        font-weight: 500;
        line-height: 1.25;
      }
      h2,
      label {
        display: block;
        margin: 20px 0 6px;
        font-size: 14px;
        font-weight: 600;
      }
      p {
        margin: 6px 0 0;
        color: var(--secondary-text);
        font-size: 13px;
      }
      .error {
        color: light-dark(#b3261e, #f2b8b5);
      }
      ul {
        margin: 0 0 20px;
        padding: 0;
        list-style: none;
      }
      li {
        padding: 10px 0;
        border-bottom: 1px solid var(--border);
      }
      input,
      button {
        width: 100%;
        min-height: 46px;
        padding: 0 14px;
        border: 1px solid var(--secondary-text);
        border-radius: 8px;
        background: none;
        color: inherit;
        font: inherit;
        font-size: 16px;
      }
      button {
        margin-top: 8px;
        border-color: var(--border);
        border-radius: 23px;
        color: var(--accent);
        font-weight: 600;
        cursor: pointer;
      }
      button:active {
        opacity: 0.7;
      }
      .primary {
        border: 0;
        background: var(--accent);
        color: var(--background);
      }
      .plain {
        border: 0;
        color: var(--secondary-text);
        font-size: 14px;
      }
    </style>
  </head>
  <body>
    <header>$vendor <span>Emulator</span></header>
    <main>
      <h1>$title</h1>
      $content
    </main>
  </body>
</html>

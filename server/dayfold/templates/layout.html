<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dayfold</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f5f5f7; color: #1d1d1f; font: 16px/1.5 -apple-system, 'Segoe UI', Roboto, sans-serif">
    <div style="max-width: 440px; margin: 0 auto; padding: 32px; border-radius: 12px; background: #ffffff">
      <p style="margin: 0 0 24px; color: #0b7a3b; font-size: 18px; font-weight: 700">Dayfold</p>
      $content
    </div>
  </body>
</html>

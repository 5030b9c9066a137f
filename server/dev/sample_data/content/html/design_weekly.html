<!doctype html>
<html lang="en">
<head>
<style>
  .page { background-color: #fffaf2; color: #22252a; font-family: Georgia, serif; font-size: 15px; line-height: 1.5; max-width: 560px; margin: 0 auto; }
  .content { padding: 20px; }
  .footer { padding: 0 20px 20px; color: #62666d; font-size: 12px; }
  .header { background-color: #1f2a5a; color: #ffffff; padding: 28px 20px; border-bottom: 6px solid #ff7a59; }
  .label { font-family: Helvetica, Arial, sans-serif; font-size: 11px; font-weight: bold; letter-spacing: 2px; }
  h1 { font-size: 30px; line-height: 1.15; margin: 12px 0 0; }
  h2 { color: #1f2a5a; font-size: 19px; margin: 22px 0 4px; }
  p { margin: 0 0 12px; }
  a { color: #b8401f; }
  .button { display: inline-block; margin-top: 10px; padding: 12px 20px; background-color: #1f2a5a; color: #ffffff; text-decoration: none; }
</style>
</head>
<body>
<div class="page">
  <div class="header">
    <div class="label">DESIGN WEEKLY · NO. 212</div>
    <h1>Ten ideas for calmer forms</h1>
  </div>
  <div class="content">
    <p>{text}</p>
    <h2>1. Ask for less</h2>
    <p>Every field is a small favour. If nobody reads the answer, drop the question.</p>
    <h2>2. Let people finish typing</h2>
    <p>Half an address is not a mistake yet. Check it when they move on.</p>
    <h2>3. Say what the button does</h2>
    <p>“Book for £84” settles a doubt that “Continue” leaves open.</p>
    <a class="button" href="https://designweekly.example/212">Read all ten</a>
  </div>
  <div class="footer">One letter a week. <a href="https://designweekly.example/unsubscribe">Unsubscribe</a></div>
  <img src="https://designweekly.example/open.gif" width="1" height="1" alt="">
</div>
</body>
</html>

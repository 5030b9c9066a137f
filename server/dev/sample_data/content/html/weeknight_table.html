<!doctype html>
<html lang="en">
<head>
<style>
  .page { background-color: #f6f8ef; color: #22252a; font-family: Georgia, serif; font-size: 15px; line-height: 1.5; max-width: 560px; margin: 0 auto; }
  .content { padding: 20px; }
  .footer { padding: 0 20px 20px; color: #62666d; font-size: 12px; }
  .header { padding: 28px 20px 0; color: #3d5a24; text-align: center; }
  h1 { font-size: 28px; font-style: italic; font-weight: normal; line-height: 1.2; margin: 6px 0 0; }
  p { margin: 0 0 16px; text-align: center; }
  a { color: #3d5a24; }
  .recipe { margin-bottom: 10px; padding: 14px 16px; background-color: #ffffff; border-left: 5px solid #e0a030; }
  .duration { color: #62666d; font-size: 13px; }
</style>
</head>
<body>
<div class="page">
  <div class="header">The Weeknight Table<h1>Three dinners, one tray</h1></div>
  <div class="content">
    <p>{text}</p>
    <div class="recipe">
      <a href="https://weeknighttable.example/gnocchi">Crisp gnocchi with tomatoes</a>
      <div class="duration">25 minutes · serves 2</div>
    </div>
    <div class="recipe">
      <a href="https://weeknighttable.example/chicken">Lemon chicken and leeks</a>
      <div class="duration">40 minutes · serves 4</div>
    </div>
    <div class="recipe">
      <a href="https://weeknighttable.example/squash">Harissa squash with feta</a>
      <div class="duration">35 minutes · serves 4</div>
    </div>
  </div>
  <div class="footer">Had your fill? <a href="https://weeknighttable.example/unsubscribe">Unsubscribe</a></div>
  <img src="https://weeknighttable.example/open.gif" width="1" height="1" alt="">
</div>
</body>
</html>

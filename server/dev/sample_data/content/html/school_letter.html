<!doctype html>
<html lang="en">
<head>
<style>
  .page { background-color: #ffffff; color: #22252a; font-family: Helvetica, Arial, sans-serif; font-size: 15px; line-height: 1.5; max-width: 560px; margin: 0 auto; }
  .content { padding: 20px; }
  .footer { padding: 0 20px 20px; color: #62666d; font-size: 12px; }
  .header { background-color: #14594a; color: #ffffff; padding: 20px; border-bottom: 4px solid #f0c03c; font-family: Georgia, serif; font-size: 22px; }
  p { margin: 0 0 14px; }
  .entry { margin-bottom: 10px; padding: 12px 14px; background-color: #eef6f3; border-radius: 8px; }
  .date { color: #14594a; font-size: 13px; font-weight: bold; }
</style>
</head>
<body>
<div class="page">
  <div class="header">Hillside School</div>
  <div class="content">
    <p>{text}</p>
    <div class="entry">
      <div class="date">{workday+5}</div>
      Parents’ evening, from 16:30 in the main hall
    </div>
    <div class="entry">
      <div class="date">{workday+9}</div>
      Year 4 visits the Science Museum. Please bring a packed lunch.
    </div>
    <div class="entry">
      <div class="date">{workday+20}</div>
      Staff training day. The school is closed.
    </div>
    <p>With best wishes,<br>Mrs Ahmed, Head Teacher</p>
  </div>
  <div class="footer">School office: 020 7946 0320</div>
  <img src="https://hillside.example/open.gif" width="1" height="1" alt="">
</div>
</body>
</html>

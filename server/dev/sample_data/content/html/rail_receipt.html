<!doctype html>
<html lang="en">
<head>
<style>
  .page { background-color: #ffffff; color: #22252a; font-family: Helvetica, Arial, sans-serif; font-size: 15px; line-height: 1.5; max-width: 560px; margin: 0 auto; }
  .content { padding: 20px; }
  .footer { padding: 0 20px 20px; color: #62666d; font-size: 12px; }
  .header { background-color: #8a1538; color: #ffffff; padding: 18px 20px; font-size: 20px; font-style: italic; font-weight: bold; }
  p { margin: 0 0 16px; }
  .journey { margin-bottom: 10px; padding: 16px; background-color: #faf0f3; border-radius: 10px; }
  .times { color: #8a1538; font-size: 26px; font-weight: bold; }
  table { width: 100%; border-collapse: collapse; }
  td { padding: 10px 0; border-bottom: 1px solid #eadde1; }
  .amount { text-align: right; white-space: nowrap; }
  .total td { border-bottom: 0; font-weight: bold; }
</style>
</head>
<body>
<div class="page">
  <div class="header">Rail Express</div>
  <div class="content">
    <p>{text}</p>
    <div class="journey">
      <div>{workday+7}</div>
      <div class="times">06:33 → 08:46</div>
      <div><b>London King’s Cross to Leeds</b></div>
      <div>Coach C, seat 42 · window</div>
    </div>
    <table>
      <tr><td>Advance single</td><td class="amount">£48.50</td></tr>
      <tr><td>Seat reservation</td><td class="amount">Free</td></tr>
      <tr class="total"><td>Total paid</td><td class="amount">£48.50</td></tr>
    </table>
  </div>
  <div class="footer">Booking reference RX7K42QD</div>
  <img src="https://railexpress.example/open.gif" width="1" height="1" alt="">
</div>
</body>
</html>

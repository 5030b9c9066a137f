<!doctype html>
<html lang="en">
<head>
<style>
  .page { background-color: #fbf4ec; color: #22252a; font-family: Helvetica, Arial, sans-serif; font-size: 15px; line-height: 1.5; max-width: 560px; margin: 0 auto; }
  .content { padding: 20px; }
  .footer { padding: 0 20px 20px; color: #62666d; font-size: 12px; }
  .header { background-color: #35211a; color: #f5b56b; padding: 26px 20px; font-size: 18px; letter-spacing: 5px; text-align: center; }
  p { margin: 0 0 12px; }
  table { width: 100%; border-collapse: collapse; }
  td { padding: 10px 0; border-bottom: 1px solid #e6d6c4; }
  .amount { text-align: right; white-space: nowrap; }
  .total td { border-bottom: 0; font-weight: bold; }
</style>
</head>
<body>
<div class="page">
  <div class="header">EMBER COFFEE</div>
  <div class="content">
    <p>{text}</p>
    <table>
      <tr><td>Ethiopia Guji, 250 g</td><td class="amount">£11.50</td></tr>
      <tr><td>House espresso, 500 g</td><td class="amount">£17.00</td></tr>
      <tr><td>Delivery</td><td class="amount">Free</td></tr>
      <tr class="total"><td>Total paid</td><td class="amount">£28.50</td></tr>
    </table>
  </div>
  <div class="footer">Order 20418 · roasted in small batches in Bristol</div>
  <img src="https://embercoffee.example/open.gif" width="1" height="1" alt="">
</div>
</body>
</html>

<!doctype html>
<html lang="en">
<head>
<style>
  .page { background-color: #f4f8fd; color: #22252a; font-family: Helvetica, Arial, sans-serif; font-size: 15px; line-height: 1.5; max-width: 560px; margin: 0 auto; }
  .content { padding: 20px; }
  .footer { padding: 0 20px 20px; color: #62666d; font-size: 12px; }
  .header { padding: 24px 20px 0; color: #1559b7; font-weight: bold; }
  h1 { color: #22252a; font-size: 36px; margin: 8px 0 0; }
  p { margin: 0 0 12px; }
  table { width: 100%; border-collapse: collapse; }
  td { padding: 10px 0; border-bottom: 1px solid #d8e3f2; }
  .amount { text-align: right; white-space: nowrap; }
  .total td { border-bottom: 0; font-weight: bold; }
</style>
</head>
<body>
<div class="page">
  <div class="header">Cirrus Cloud<h1>£184.80</h1></div>
  <div class="content">
    <p>{text}</p>
    <table>
      <tr><td>App hosting</td><td class="amount">£96.00</td></tr>
      <tr><td>Managed database</td><td class="amount">£46.00</td></tr>
      <tr><td>Storage, 400 GB</td><td class="amount">£12.00</td></tr>
      <tr><td>VAT at 20%</td><td class="amount">£30.80</td></tr>
      <tr class="total"><td>Total paid</td><td class="amount">£184.80</td></tr>
    </table>
  </div>
  <div class="footer">Invoice CC-58213 is attached for your records.</div>
  <img src="https://cirrus.example/open.gif" width="1" height="1" alt="">
</div>
</body>
</html>

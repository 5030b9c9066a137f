<h1 style="margin: 0; font-size: 24px">Your sign-in code</h1>
<p style="margin: 24px 0; font-size: 36px; font-weight: 700; letter-spacing: 6px">$code</p>
<p>Enter it in the Dayfold app. It works once, for $lifetime_minutes minutes.</p>
<p style="margin-bottom: 0; color: #636366">If you didn’t ask for this code, you can ignore this email. Never share it with anyone.</p>

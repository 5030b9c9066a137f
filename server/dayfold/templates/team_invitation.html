<h1 style="margin: 0; font-size: 24px">Join $team_name</h1>
<p>$inviter_email invited you to their team on Dayfold.</p>
<p>Sign in to the Dayfold app as <strong>$invitee_email</strong> and open Settings, then Team. You’ll see the team’s policies before you decide, and nothing changes until you accept.</p>
<p style="margin-bottom: 0; color: #636366">Admins see totals, never your mail. This invitation works for $lifetime_days days.</p>

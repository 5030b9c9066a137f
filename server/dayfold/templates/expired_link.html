<h1 style="margin: 0; font-size: 24px">This link has expired</h1>
<p style="margin-bottom: 0">Close this page, go back to Dayfold and try again.</p>

<form method="post" novalidate>
  <label for="address">Email address</label>
  <input
    id="address"
    name="address"
    type="email"
    value="$address"
    placeholder="mia@example.com"
    autocapitalize="none"
    aria-describedby="address-error address-hint"
  />
  <p id="address-error" class="error" role="alert">$error</p>
  <p id="address-hint">Make one up. No real account is contacted.</p>
  <h2>Dayfold will be able to</h2>
  <ul>
    $permissions
  </ul>
  <button class="primary" name="decision" value="allow">Allow</button>
  <button name="decision" value="deny">Deny</button>
  $extra_button
</form>

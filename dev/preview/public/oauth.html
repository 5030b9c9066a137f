<!doctype html>
<title>Returning to Dayfold</title>
<script>
  parent.postMessage({ oauthReturnUrl: location.href }, location.origin);
</script>

<!doctype html>
<!-- End-to-end tests open this page to kill the app and still reach the preview's storage. -->
<html lang="en">
  <title>Parapet is closed</title>
  <link rel="icon" href="/favicon.svg" />
</html>

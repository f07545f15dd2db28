<!doctype html>
<html lang="he">
  <head>
    <meta charset="utf-8" />
    <title>…</title>
    <script src="/signed-in.js"></script>
  </head>
</html>

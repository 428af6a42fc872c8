<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- WebViews before version 97 know no 'wasm-unsafe-eval', and cannot start PDFium here. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src file: 'wasm-unsafe-eval'; worker-src blob:; connect-src file:; base-uri 'none'; form-action 'none'"
    />
    <title>Deckle PDF host</title>
    <script src="page.js"></script>
  </head>
</html>

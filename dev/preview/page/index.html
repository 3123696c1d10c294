<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Inkhall</title>
    <link rel="icon" href="/assets/app-icon.svg" />
    <link rel="stylesheet" href="/preview.css" />
    <script type="module">
      // Metro cannot bundle this WebAssembly module, so PdfView loads it through the browser.
      window.importPdfium = () => import('/pdfium/index.esm.browser.js');
    </script>
    <script defer src="/dev/preview/entry.bundle?platform=web&dev=true"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

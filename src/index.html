<!doctype html>
<!-- A browser's translator swaps the text nodes for its own, which would freeze the question and the timer. -->
<html lang="es-ES" translate="no">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self'; img-src 'self' data:; style-src 'self' 'unsafe-inline'; object-src 'none'; base-uri 'self'; form-action 'none'"
    />
    <title>Teórica Moto</title>
    <base href="./" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="description" content="Prepara sin conexión el examen teórico de los permisos A1 y A2." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f1f2ee" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0b0d0b" media="(prefers-color-scheme: dark)" />
    <meta name="google" content="notranslate" />
    <meta name="format-detection" content="telephone=no" />
    <link rel="icon" href="icons/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="icons/apple-touch-icon.png" />
    <link rel="manifest" href="manifest.webmanifest" />
    <link rel="preload" href="assets/content/syllabus.json" as="fetch" crossorigin />
    <style>
      /* The first paint: Home's header and board, where the real ones will be. */
      #shell {
        position: fixed;
        inset: 0;
        padding: var(--ion-safe-area-top, 0) var(--gutter) 0;
      }
      #shell .display {
        font-size: 24px;
        line-height: 56px;
      }
      #shell .board {
        height: 230px;
      }
    </style>
  </head>
  <body>
    <div id="shell" aria-hidden="true">
      <div class="display">Teórica Moto</div>
      <div class="board"></div>
    </div>
    <app-root></app-root>
    <noscript>Esta aplicación necesita JavaScript.</noscript>
  </body>
</html>

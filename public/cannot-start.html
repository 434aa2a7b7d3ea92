<!doctype html>
<!-- The phone app opens this when its WebView is too old or the app fails to load. Keep it to old CSS and no script. -->
<html lang="es-ES">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; img-src 'self'; style-src 'unsafe-inline'"
    />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Teórica Moto</title>
    <style>
      body {
        max-width: 30em;
        margin: 0 auto;
        padding: 64px 20px;
        background: #f1f2ee;
        color: #111410;
        font: 17px/1.5 sans-serif;
      }
      img {
        width: 72px;
        height: 72px;
      }
      h1 {
        font-size: 26px;
        line-height: 1.2;
      }
      li {
        margin-bottom: 8px;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b0d0b;
          color: #f1f4ec;
        }
      }
    </style>
  </head>
  <body>
    <main>
      <img src="icons/icon.svg" alt="" />
      <h1>Teórica Moto no ha podido abrirse</h1>
      <p>
        Cierra la app del todo y vuelve a abrirla. Si ya habías estudiado con ella, no la desinstales: perderías tu
        progreso.
      </p>
      <p>
        Si el aviso se repite en Android, lo más probable es que tengas que actualizar el componente del móvil que
        muestra sus pantallas:
      </p>
      <ol>
        <li>Abre la tienda de aplicaciones.</li>
        <li>
          Actualiza <b>WebView del sistema Android</b> (Android System WebView) y <b>Chrome</b>. Hace falta la versión
          119 o una posterior.
        </li>
        <li>Vuelve a abrir Teórica Moto.</li>
      </ol>
    </main>
  </body>
</html>

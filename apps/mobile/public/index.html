<!doctype html>
<html lang="pt-BR" data-theme="system">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Diário de Treino</title>
    <meta name="description" content="Seus treinos, técnicas e faixas, mesmo sem conexão." />
    <meta name="theme-color" content="#F6F3EC" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121317" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" type="image/png" href="/icons/icon-192.png" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <script src="/restore-theme.js"></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior-y: none;
      }
      #root {
        display: flex;
      }
      /*
       * The stack navigator hides a covered screen with `display: none`. FlashList then measures
       * each row as 0 high, renders all of them and loses its scroll position, so keep the layout.
       */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
        content-visibility: hidden;
      }
      html {
        color-scheme: light;
        background: #f6f3ec;
      }
      html[data-theme='dark'] {
        color-scheme: dark;
        background: #121317;
      }
      @media (prefers-color-scheme: dark) {
        html[data-theme='system'] {
          color-scheme: dark;
          background: #121317;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Ative o JavaScript para usar o Diário de Treino.</noscript>
    <div id="root"></div>
  </body>
</html>

<!doctype html>
<html lang="cs">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#F4F6FA" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#0F141C" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f4f6fa, #0f141c);
      }
      input:focus-visible,
      textarea:focus-visible {
        outline: 2px solid light-dark(#2450c5, #98b4ff);
        outline-offset: -1px;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript
      >Aplikace potřebuje JavaScript. Aplikácia potrebuje JavaScript. This app needs
      JavaScript.</noscript
    >
    <div id="root"></div>
  </body>
</html>

<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Tresse</title>
    <meta
      name="description"
      content="Tresses, locks, vanilles et soins : réservez votre styliste pour cheveux afro et naturels."
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FAF9F7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#161419" media="(prefers-color-scheme: dark)" />
    <link
      rel="preload"
      href="/fonts/young-serif-400.woff2"
      as="font"
      type="font/woff2"
      crossorigin
    />
    <link
      rel="preload"
      href="/fonts/source-sans-400.woff2"
      as="font"
      type="font/woff2"
      crossorigin
    />
    <link
      rel="preload"
      href="/fonts/source-sans-600.woff2"
      as="font"
      type="font/woff2"
      crossorigin
    />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #faf9f7;
        color: #332c85;
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        inset: 0;
        z-index: -1;
        display: grid;
        place-items: center;
        font:
          44px Georgia,
          serif;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #161419;
          color: #b9b3ff;
        }
      }
    </style>
  </head>
  <body>
    <noscript
      >Tresse a besoin de JavaScript. <span lang="en">Tresse needs JavaScript.</span></noscript
    >
    <div id="splash" aria-hidden="true">Tresse</div>
    <div id="root"></div>
  </body>
</html>

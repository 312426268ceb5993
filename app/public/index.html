<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FAF9F7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#161419" media="(prefers-color-scheme: dark)" />
    <!-- The server fills the two marked parts for a stylist's link. -->
    <!-- head -->
    <title>Tresse</title>
    <meta
      name="description"
      content="Tresses, locks, vanilles et soins : réservez votre styliste pour cheveux afro et naturels."
    />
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
    <!-- /head -->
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
      #preview {
        position: fixed;
        inset: 0;
        z-index: 1;
        background: inherit;
        text-align: center;
      }
      #preview img {
        display: block;
        width: 100%;
        aspect-ratio: 4 / 5;
        object-fit: cover;
        object-position: 50% 20%;
      }
      #preview h1 {
        margin: 32px 16px;
        font:
          28px Georgia,
          serif;
      }
      @media (min-width: 720px) {
        #preview img {
          width: 400px;
          margin: 48px auto 0;
        }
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
    <!-- body -->
    <div id="splash" aria-hidden="true">Tresse</div>
    <!-- /body -->
    <div id="root"></div>
    <script>
      addEventListener('DOMContentLoaded', async () => {
        // On a slow network the app would hold up the stylist's photo, so the photo goes first.
        const photo = document.querySelector('#preview img');
        if (photo) {
          const painted = new Promise((resolve) => {
            photo
              .decode()
              .finally(() => requestAnimationFrame(() => setTimeout(resolve, 50)))
              .catch(() => {});
          });
          await Promise.race([painted, new Promise((resolve) => setTimeout(resolve, 2000))]);
        }
        for (const { href } of document.querySelectorAll('link[data-chunk=first]')) {
          const script = Object.assign(document.createElement('script'), {
            src: href,
            async: false,
          });
          document.body.append(script);
        }
      });
    </script>
  </body>
</html>

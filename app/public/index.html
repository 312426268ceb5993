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
    <!-- The server fills the marked parts, for the screen that the address opens. -->
    <!-- head -->
    <title>Tresse</title>
    <meta
      name="description"
      content="Tresses, locks, vanilles et soins : réservez votre styliste pour cheveux afro et naturels."
    />
    <!-- /head -->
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
    <template id="preloads">
      <link rel="manifest" href="/manifest.webmanifest" />
      <!-- preloads --><!-- /preloads -->
    </template>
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
        const chunks = `link[data-chunk=first], link[data-chunk=${likelyCatalogue()}]`;
        for (const { href } of document.querySelectorAll(chunks)) {
          const script = Object.assign(document.createElement('script'), {
            src: href,
            async: false,
          });
          document.body.append(script);
        }
        // The first use of Intl loads its tables, which is slow. Until the app arrives there is time.
        new Intl.DateTimeFormat().format();
      });

      // Only a guess: the app chooses the language, and fetches the other catalogue if it must.
      function likelyCatalogue() {
        let language = navigator.language;
        try {
          language = localStorage.getItem('tresse.language') ?? language;
        } catch {
          // The browser keeps nothing for this site.
        }
        return language.startsWith('fr') ? 'french' : 'english';
      }
    </script>
  </body>
</html>

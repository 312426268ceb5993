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
    <style>
      /* Each file is named after its content, since browsers keep it for good. */
      @font-face {
        font-family: 'Tresse Serif';
        font-weight: 400;
        font-display: swap;
        src: url(/fonts/young-serif-400-8c60057f.woff2);
      }
      @font-face {
        font-family: 'Tresse Sans';
        font-weight: 400;
        font-display: swap;
        src: url(/fonts/source-sans-400-446ab33f.woff2);
      }
      @font-face {
        font-family: 'Tresse Sans';
        font-weight: 600;
        font-display: swap;
        src: url(/fonts/source-sans-600-45ac5ffe.woff2);
      }
      /* Scaled to the width of the real face, so that lines break alike before and after it. */
      @font-face {
        font-family: 'Tresse Serif Fallback';
        font-weight: 400;
        size-adjust: 113%;
        src: local('Georgia');
      }
      @font-face {
        font-family: 'Tresse Sans Fallback';
        font-weight: 400;
        size-adjust: 94%;
        src: local('Arial'), local('Liberation Sans'), local('Roboto');
      }
      @font-face {
        font-family: 'Tresse Sans Fallback';
        font-weight: 600;
        size-adjust: 91%;
        src: local('Arial Bold'), local('Liberation Sans Bold'), local('Roboto Medium');
      }
    </style>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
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
      }
      #preview.of-discover {
        display: flex;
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
        text-align: center;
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
    <!-- Discover's first line of cards, where the app draws it on a phone. -->
    <template id="first-cards">
      <style>
        section {
          flex: 1;
          display: grid;
          grid: 246px auto / 1fr 1fr;
          align-content: start;
          gap: 0 12px;
          padding: 0 16px;
        }
        p {
          grid-column: 1 / -1;
          margin: auto;
          font:
            44px Georgia,
            serif;
        }
        a {
          min-width: 0;
          overflow-wrap: break-word;
          font:
            17px/24px 'Tresse Serif Fallback',
            serif;
          color: CanvasText;
          text-decoration: none;
        }
        div {
          aspect-ratio: 4 / 5;
          margin-bottom: 8px;
          border-radius: 4px;
          overflow: hidden;
          background: #8882;
        }
        img {
          display: block;
          width: 100%;
          height: 100%;
          object-fit: cover;
          object-position: 50% 20%;
        }
      </style>
      <section>
        <p>Tresse</p>
        <!-- cards --><!-- /cards -->
      </section>
    </template>
    <template id="preloads">
      <link rel="preload" as="font" href="/fonts/young-serif-400-8c60057f.woff2" crossorigin />
      <link rel="preload" as="font" href="/fonts/source-sans-400-446ab33f.woff2" crossorigin />
      <link rel="preload" as="font" href="/fonts/source-sans-600-45ac5ffe.woff2" crossorigin />
      <link rel="manifest" href="/manifest.webmanifest" />
      <!-- preloads --><!-- /preloads -->
    </template>
    <script>
      const isDiscover = location.pathname + location.search === '/';
      const preview = isDiscover ? previewDiscover() : document.querySelector('#preview');

      addEventListener('DOMContentLoaded', async () => {
        const catalogue = likelyLanguage() === 'fr' ? 'french' : 'english';
        const chunks = `link[data-chunk=first], link[data-chunk=${catalogue}]`;
        const scripts = Array.from(document.querySelectorAll(chunks), ({ href }) => href);

        if (isDiscover) {
          // Whoever opens Discover has come to search, so the app's download does not wait.
          for (const href of scripts) add('link', { rel: 'preload', as: 'script', href });
        }
        await Promise.race([photoPainted(), new Promise((resolve) => setTimeout(resolve, 2000))]);

        for (const src of scripts) add('script', { src, async: false });
        // The first use of Intl loads its tables, which is slow. Until the app arrives there is time.
        new Intl.DateTimeFormat().format();
      });

      // The app's download and its start would hold up the first photo, so the photo goes first.
      async function photoPainted() {
        const photo = (await preview)?.querySelector('img');
        if (!photo) return;
        await photo.decode().catch(() => {});
        await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 50)));
      }

      async function previewDiscover() {
        const owner = stored('tresse.owner');
        const saved = stored('tresse.personal.screen');
        if (owner) {
          // Her search starts from her own address, or she opens on another screen.
          const { content } = document.querySelector('#preloads');
          for (const link of content.querySelectorAll('[as=fetch], [as=image]')) link.remove();
        }
        const html = saved || owner ? lastScreen(saved, owner) : firstCards();
        if (!html) return null;

        const host = add('div', { id: 'preview', className: 'of-discover' });
        if (saved) {
          // The browser has them, but would otherwise lay the page out in their fallbacks first.
          const faces = [...document.fonts].filter(({ family }) => !family.includes('Fallback'));
          await Promise.allSettled(faces.map((face) => face.load()));
        }
        // The app sets `aria-hidden` once it runs.
        const touches = `<style>
          :host([aria-hidden]), :host([aria-hidden]) * { pointer-events: none !important }
          :host([aria-hidden]) a[href^='/stylists/'] { pointer-events: auto !important }
        </style>`;
        // Its styles may be those of an older version, and must not reach the app.
        return Object.assign(host.attachShadow({ mode: 'closed' }), { innerHTML: html + touches });
      }

      // As src/platform/preview/saved-screen.web.ts left it, if the app would draw it alike today.
      function lastScreen(saved, owner) {
        try {
          const { owner: savedBy, value } = JSON.parse(saved);
          const { html, media, language, until } = value;
          const isAlike = matchMedia(media).matches && language === likelyLanguage();
          return savedBy === owner && isAlike && Date.now() < until ? html : null;
        } catch {
          return null;
        }
      }

      function firstCards() {
        const template = document.querySelector('#first-cards');
        const hasTwoColumns =
          matchMedia('(min-width: 352px) and (max-width: 511px)').matches &&
          getComputedStyle(document.documentElement).fontSize === '16px';
        return hasTwoColumns && template.content.querySelector('a') ? template.innerHTML : null;
      }

      // Only a guess: the app chooses the language, and fetches the other catalogue if it must.
      function likelyLanguage() {
        return (stored('tresse.language') ?? navigator.language).startsWith('fr') ? 'fr' : 'en';
      }

      function add(tag, properties) {
        return document.body.appendChild(Object.assign(document.createElement(tag), properties));
      }

      function stored(key) {
        try {
          return localStorage.getItem(key);
        } catch {
          // The browser keeps nothing for this site.
          return null;
        }
      }
    </script>
  </body>
</html>

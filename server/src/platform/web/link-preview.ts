import escape from 'escape-html';

import { fillSlot } from './slots';

/** What a page says of itself before the app has loaded, to people and to messaging apps. */
export interface LinkPreview {
  url: string;
  heading: string;
  title: string;
  description: string;
  /** `shown` is small enough to arrive at once, and `shared` a JPEG, which every scraper reads. */
  photo: { shown: string; shared: string } | null;
}

export function withPreview(shell: string, preview: LinkPreview): string {
  const { url, heading, title, description, photo } = preview;
  const properties = {
    site_name: 'Tresse',
    type: 'profile',
    url,
    title,
    description,
    image: photo?.shared,
  };
  const head = [
    `<title>${escape(title)}</title>`,
    `<link rel="canonical" href="${escape(url)}" />`,
    `<meta name="description" content="${escape(description)}" />`,
    `<meta name="twitter:card" content="${photo ? 'summary_large_image' : 'summary'}" />`,
    ...Object.entries(properties).map(([name, content]) =>
      content ? `<meta property="og:${name}" content="${escape(content)}" />` : '',
    ),
  ].join('');
  const picture = photo ? `<img src="${escape(photo.shown)}" alt="" fetchpriority="high" />` : '';
  const body = `<div id="preview">${picture}<h1>${escape(heading)}</h1></div>`;

  return fillSlot(fillSlot(shell, 'head', head), 'body', body);
}

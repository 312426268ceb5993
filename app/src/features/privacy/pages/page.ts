export const PAGE_NAMES = ['privacy', 'terms', 'ranking', 'contact'] as const;

interface Page {
  title: string;
  lead: string;
  /** Paragraphs, by heading. */
  sections: Record<string, string[]>;
}

/** Kept out of the message catalogues, which every first screen loads whole. */
export type Pages = Record<(typeof PAGE_NAMES)[number], Page>;

// The shell declares these faces, since its copy of the last screen needs them before the app runs.
const sans = '"Tresse Sans", "Tresse Sans Fallback", sans-serif';

export const fonts = {
  serif: { fontFamily: '"Tresse Serif", "Tresse Serif Fallback", serif', fontWeight: '400' },
  regular: { fontFamily: sans, fontWeight: '400' },
  strong: { fontFamily: sans, fontWeight: '600' },
} as const;

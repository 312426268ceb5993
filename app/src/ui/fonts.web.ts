const sans = '"Tresse Sans", "Tresse Sans Fallback", sans-serif';

export const fonts = {
  serif: { fontFamily: '"Tresse Serif", "Tresse Serif Fallback", serif', fontWeight: '400' },
  regular: { fontFamily: sans, fontWeight: '400' },
  strong: { fontFamily: sans, fontWeight: '600' },
} as const;

function addFace(family: string, weight: string, file: string) {
  const face = new FontFace(family, `url(/fonts/${file}.woff2)`, { weight, display: 'swap' });
  document.fonts.add(face);
  // Otherwise it would be fetched only once some text is laid out. If it fails, its fallback stays.
  face.load().catch(console.warn);
}

/** Scaled to the width of the real face, so that lines break alike before and after it arrives. */
function addFallback(family: string, weight: string, locals: string[], percent: number) {
  const source = locals.map((name) => `local("${name}")`).join();
  const look = { weight, sizeAdjust: `${percent}%` };
  document.fonts.add(new FontFace(`${family} Fallback`, source, look));
}

// Each file is named after its content, since browsers keep it for good.
addFace('Tresse Serif', '400', 'young-serif-400-a94526f6');
addFace('Tresse Sans', '400', 'source-sans-400-2401e633');
addFace('Tresse Sans', '600', 'source-sans-600-cdba81b1');
addFallback('Tresse Serif', '400', ['Georgia'], 113);
addFallback('Tresse Sans', '400', ['Arial', 'Liberation Sans', 'Roboto'], 94);
addFallback('Tresse Sans', '600', ['Arial Bold', 'Liberation Sans Bold', 'Roboto Medium'], 91);

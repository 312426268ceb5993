/** Half the side of the smallest target that WCAG allows. */
const REACH = 12;

const MARKER = '.maplibregl-marker';

/**
 * Hides each pin whose middle is off the map or under one of the screen's controls. A press aimed at
 * it would land on the control, and Tab would stop on something out of sight.
 */
export function hideCoveredPins(map: HTMLElement): void {
  const view = map.getBoundingClientRect();
  const controls = [...(map.closest('main') ?? map).querySelectorAll('a, button')]
    .filter((control) => !control.closest(MARKER))
    .map((control) => control.getBoundingClientRect());
  const pins = pinsOf(map);
  const covered = pins.map((pin) => {
    const box = pin.getBoundingClientRect();
    return !holdsMiddle(view, box, -REACH) || controls.some((at) => holdsMiddle(at, box, REACH));
  });
  for (const [index, pin] of pins.entries()) pin.style.visibility = covered[index] ? 'hidden' : '';
}

export function showAllPins(map: HTMLElement): void {
  for (const pin of pinsOf(map)) pin.style.visibility = '';
}

const pinsOf = (map: HTMLElement) => [...map.querySelectorAll<HTMLElement>(`${MARKER} button`)];

function holdsMiddle(area: DOMRect, { x, y, width, height }: DOMRect, margin: number): boolean {
  const [across, down] = [x + width / 2, y + height / 2];
  return (
    across > area.left - margin &&
    across < area.right + margin &&
    down > area.top - margin &&
    down < area.bottom + margin
  );
}

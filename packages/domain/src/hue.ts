// Adjacent entries are far apart on the colour wheel, so consecutive registrations look distinct.
export const HUES = [
  'blue',
  'orange',
  'green',
  'pink',
  'teal',
  'amber',
  'violet',
  'red',
  'sky',
  'lime',
] as const;

export type Hue = (typeof HUES)[number];

export function findLeastUsedHue(usedHues: readonly Hue[]): Hue {
  const countUses = (hue: Hue): number => usedHues.filter((usedHue) => usedHue === hue).length;
  return HUES.reduce((leastUsed, hue) => (countUses(hue) < countUses(leastUsed) ? hue : leastUsed));
}

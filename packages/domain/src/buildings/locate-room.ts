import type { Building } from './building.ts';

export type LocatedRoom = {
  kind: 'located';
  /** The normalized name of one room, such as `3A204`. */
  name: string;
  building: Building;
  floor: number;
};

export type RoomLocation = LocatedRoom | { kind: 'unknown' };

// Three digits, of which the first is the floor, and an optional subdivision as in `3A204-1`.
const ROOM_NUMBER_PATTERN = /^([1-9])\d{2}(-\d+)?$/;
const NUMBER_AFTER_SPACE_PATTERN = /(\D)\s+(?=\d{3}(?!\d))/g;
const SEPARATOR_PATTERN = /[\s,、・/]+/;

function normalizeRoomText(text: string): string {
  return text.normalize('NFKC').toUpperCase();
}

/** Splits text such as `7A106,7C202` or `３Ａ４０３ ３Ａ２０９` into distinct, normalized room names. */
export function listRoomNames(room: string): string[] {
  const names = normalizeRoomText(room)
    .replace(NUMBER_AFTER_SPACE_PATTERN, '$1')
    .split(SEPARATOR_PATTERN);
  return [...new Set(names)].filter((name) => name !== '');
}

function locateRoomName(name: string, buildings: readonly Building[]): RoomLocation {
  const [match, ...otherMatches] = buildings.flatMap((building) =>
    building.roomPrefixes.map(normalizeRoomText).flatMap((prefix): LocatedRoom[] => {
      const floor =
        name.startsWith(prefix) && ROOM_NUMBER_PATTERN.exec(name.slice(prefix.length))?.[1];
      return floor ? [{ kind: 'located', name, building, floor: Number(floor) }] : [];
    }),
  );
  const isUnambiguous = otherMatches.every(({ building }) => building === match?.building);
  return match && isUnambiguous ? match : { kind: 'unknown' };
}

/**
 * Returns the building and floor of `room`. Text that lists several rooms is located, as its first
 * room, only when all of them are in one building: otherwise the student could be in any of them.
 */
export function locateRoom(room: string | null, buildings: readonly Building[]): RoomLocation {
  const [first, ...others] = listRoomNames(room ?? '').map((name) =>
    locateRoomName(name, buildings),
  );
  if (first?.kind !== 'located') return { kind: 'unknown' };
  const isOneBuilding = others.every(
    (other) => other.kind === 'located' && other.building === first.building,
  );
  return isOneBuilding ? first : { kind: 'unknown' };
}

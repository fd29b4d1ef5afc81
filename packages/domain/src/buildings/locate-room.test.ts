import { describe, expect, it } from 'vitest';

import type { Building } from './building.ts';
import { listRoomNames, locateRoom } from './locate-room.ts';

function createBuilding(id: string, roomPrefixes: string[]): Building {
  return { id, name: id, nameEn: null, lat: 36.11, lng: 140.1, roomPrefixes };
}

const BUILDINGS = [
  createBuilding('3a', ['3A']),
  createBuilding('7a', ['7A']),
  createBuilding('7c', ['7C']),
  createBuilding('natural-sciences', ['自然B']),
  createBuilding('humanities', ['人社A']),
];

describe('locateRoom', () => {
  it.each([
    ['3A204', '3a', 2],
    ['自然B118', 'natural-sciences', 1],
    ['人社A823', 'humanities', 8],
    ['３Ａ４０２', '3a', 4],
    ['3a204', '3a', 2],
    [' 3A 204 ', '3a', 2],
    ['3A204-1', '3a', 2],
  ])('locates %s in building %s on floor %i', (room, buildingId, floor) => {
    expect(locateRoom(room, BUILDINGS)).toMatchObject({ building: { id: buildingId }, floor });
  });

  it('locates several rooms of one building as the first', () => {
    expect(locateRoom('3A403 3A209', BUILDINGS)).toMatchObject({ name: '3A403', floor: 4 });
  });

  it.each([
    ['no room', null],
    ['empty text', ''],
    ['a description', '研究室'],
    ['an unlisted prefix', '9Z101'],
    ['a prefix without a number', '3A'],
    ['a number that is too short', '3A20'],
    ['a number that is too long', '3A2040'],
    ['a number without a floor', '3A004'],
    ['a prefix in the middle of the text', '13A204'],
    ['rooms in different buildings', '7A106,7C202'],
    ['a known room beside an unknown one', '3A204,研究室'],
  ])('reports %s as unknown', (_description, room) => {
    expect(locateRoom(room, BUILDINGS)).toEqual({ kind: 'unknown' });
  });

  it('reports a prefix that two buildings claim as unknown', () => {
    const buildings = [...BUILDINGS, createBuilding('annex', ['3A'])];

    expect(locateRoom('3A204', buildings)).toEqual({ kind: 'unknown' });
  });
});

describe('listRoomNames', () => {
  it.each([
    ['7A106,7C202', ['7A106', '7C202']],
    ['3A403 3A209', ['3A403', '3A209']],
    ['７Ａ１０６、７Ｃ２０２', ['7A106', '7C202']],
    ['3A204\n3A204', ['3A204']],
  ])('splits %j', (room, expectedNames) => {
    expect(listRoomNames(room)).toEqual(expectedNames);
  });
});

import type { Building } from '@campus/domain/buildings/building';
import type { Feature, Position } from 'geojson';

type Point = [lat: number, lng: number];
type Road = { name: string; nameEn: string; kind: string; points: Point[] };
/** An ellipse. The angle is in degrees counterclockwise from east. */
type Area = [lat: number, lng: number, lengthMeters: number, widthMeters: number, angle: number];

const METERS_PER_LATITUDE_DEGREE = 111_000;
const METERS_PER_LONGITUDE_DEGREE = 90_000;
const ELLIPSE_POINT_COUNT = 32;
const SMOOTHING_PASS_COUNT = 3;
// The buildings of the central campus are aligned about 25° from the east-west axis.
const BUILDING_ANGLE = 25;
// prettier-ignore
const BUILDING_CORNERS_METERS = [[-22, -11], [22, -11], [22, 11], [-22, 11], [-22, -11]] as const;

// prettier-ignore
const ROADS: Road[] = [
  { name: 'かえで通り', nameEn: 'Kaede Street', kind: 'major_road', points: [[36.0994, 140.1018], [36.1032, 140.1015], [36.1055, 140.1011], [36.1077, 140.1], [36.1102, 140.0985], [36.1126, 140.0976]] },
  { name: 'けやき通り', nameEn: 'Keyaki Street', kind: 'major_road', points: [[36.1126, 140.0976], [36.1136, 140.1008], [36.1131, 140.1028], [36.1113, 140.1037], [36.1084, 140.1041], [36.1066, 140.1055], [36.1032, 140.1069], [36.1003, 140.1059], [36.0994, 140.1042], [36.0994, 140.1018]] },
  { name: 'すずかけ通り', nameEn: 'Suzukake Street', kind: 'major_road', points: [[36.1126, 140.0976], [36.1155, 140.0962], [36.1185, 140.0958], [36.1209, 140.0976], [36.1192, 140.0994], [36.1162, 140.1023], [36.1134, 140.1017]] },
  { name: 'ゆりのき通り', nameEn: 'Yurinoki Street', kind: 'major_road', points: [[36.0994, 140.1018], [36.0975, 140.1021], [36.0932, 140.1038], [36.0907, 140.1053], [36.0877, 140.1074], [36.0845, 140.1104], [36.0823, 140.1128]] },
  { name: '東大通り', nameEn: 'Higashi Avenue', kind: 'highway', points: [[36.128, 140.097], [36.1195, 140.1025], [36.1115, 140.1058], [36.103, 140.1098], [36.092, 140.1132], [36.078, 140.1205]] },
  { name: '西大通り', nameEn: 'Nishi Avenue', kind: 'highway', points: [[36.122, 140.089], [36.109, 140.094], [36.099, 140.0975], [36.089, 140.1025], [36.076, 140.111]] },
  { name: '平塚通り', nameEn: 'Hiratsuka Street', kind: 'major_road', points: [[36.1035, 140.09], [36.1055, 140.0985], [36.1068, 140.1035], [36.1088, 140.1085], [36.1105, 140.116]] },
  { name: '北大通り', nameEn: 'Kita Avenue', kind: 'highway', points: [[36.0868, 140.1035], [36.0885, 140.1095], [36.0903, 140.114]] },
  { name: 'つばき通り', nameEn: 'Tsubaki Street', kind: 'minor_road', points: [[36.1106, 140.1038], [36.1113, 140.1058], [36.1132, 140.1095], [36.1128, 140.1134]] },
  { name: '', nameEn: '', kind: 'minor_road', points: [[36.1003, 140.1058], [36.0973, 140.1061], [36.0944, 140.1068], [36.0925, 140.1059], [36.0907, 140.1053]] },
  { name: 'ペデストリアン', nameEn: 'Pedestrian Way', kind: 'minor_road', points: [[36.119, 140.0988], [36.1128, 140.0999], [36.1103, 140.1014], [36.1078, 140.1023], [36.1052, 140.1026], [36.1015, 140.1031], [36.0972, 140.1033], [36.0925, 140.1047]] },
];

// prettier-ignore
const PONDS: Area[] = [
  [36.1076, 140.1033, 130, 55, 35], [36.1092, 140.1051, 120, 45, 25], [36.1007, 140.1041, 170, 80, 10],
  [36.117, 140.0972, 240, 90, 80], [36.1164, 140.0992, 170, 55, 0], [36.0953, 140.1053, 80, 65, 0],
  [36.0906, 140.108, 140, 90, 10], [36.0856, 140.1112, 120, 90, 40],
];

// prettier-ignore
const WOODS: Area[] = [
  [36.1172, 140.0985, 620, 520, 20], [36.1133, 140.0952, 400, 260, 100], [36.1088, 140.0968, 460, 190, 110],
  [36.1098, 140.1051, 380, 170, 100], [36.1138, 140.1036, 300, 130, 120], [36.1006, 140.1043, 300, 190, 10],
  [36.1076, 140.1034, 190, 110, 35], [36.0962, 140.1052, 380, 130, 90], [36.0968, 140.1008, 360, 150, 105],
  [36.1039, 140.0985, 330, 200, 100], [36.0906, 140.108, 230, 170, 10], [36.0856, 140.1112, 220, 170, 40],
];

function offsetPoint(
  [lat, lng]: Point,
  [x, y]: readonly [number, number],
  angle: number,
): Position {
  const radians = (angle * Math.PI) / 180;
  const eastMeters = x * Math.cos(radians) - y * Math.sin(radians);
  const northMeters = x * Math.sin(radians) + y * Math.cos(radians);
  return [
    lng + eastMeters / METERS_PER_LONGITUDE_DEGREE,
    lat + northMeters / METERS_PER_LATITUDE_DEGREE,
  ];
}

function interpolatePoint(start: Point, end: Point, ratio: number): Point {
  return [start[0] + (end[0] - start[0]) * ratio, start[1] + (end[1] - start[1]) * ratio];
}

/** Chaikin's corner cutting, which keeps both end points. */
function smoothLine(points: Point[], passCount: number): Point[] {
  if (passCount === 0) return points;
  const smoothedPoints = points.flatMap((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    return previous && next
      ? [interpolatePoint(point, previous, 0.25), interpolatePoint(point, next, 0.25)]
      : [point];
  });
  return smoothLine(smoothedPoints, passCount - 1);
}

function createPolygon(kind: string, ring: Position[]): Feature {
  return {
    type: 'Feature',
    properties: { kind },
    geometry: { type: 'Polygon', coordinates: [ring] },
  };
}

function createEllipse(kind: string, [lat, lng, lengthMeters, widthMeters, angle]: Area): Feature {
  const ring = Array.from({ length: ELLIPSE_POINT_COUNT + 1 }, (_, index) => {
    const radians = (2 * Math.PI * (index % ELLIPSE_POINT_COUNT)) / ELLIPSE_POINT_COUNT;
    const x = (Math.cos(radians) * lengthMeters) / 2;
    const y = (Math.sin(radians) * widthMeters) / 2;
    return offsetPoint([lat, lng], [x, y], angle);
  });
  return createPolygon(kind, ring);
}

function createRoad({ name, nameEn, kind, points }: Road): Feature {
  const coordinates = smoothLine(points, SMOOTHING_PASS_COUNT).map(([lat, lng]) => [lng, lat]);
  return {
    type: 'Feature',
    properties: { kind, name, 'name:en': nameEn },
    geometry: { type: 'LineString', coordinates },
  };
}

function createFootprint({ lat, lng }: Building): Feature {
  const ring = BUILDING_CORNERS_METERS.map((corner) =>
    offsetPoint([lat, lng], corner, BUILDING_ANGLE),
  );
  return createPolygon('building', ring);
}

function createBuildingLabel({ name, nameEn, lat, lng }: Building): Feature {
  return {
    type: 'Feature',
    properties: { name, 'name:en': nameEn },
    geometry: { type: 'Point', coordinates: [lng, lat] },
  };
}

/** Returns a hand-drawn approximation of the campus, keyed by the tile archive's layer names. */
export function createSchematicFeatures(buildings: readonly Building[]): Record<string, Feature[]> {
  return {
    landuse: WOODS.map((area) => createEllipse('wood', area)),
    water: PONDS.map((area) => createEllipse('water', area)),
    roads: ROADS.map(createRoad),
    buildings: buildings.map(createFootprint),
    building_names: buildings.map(createBuildingLabel),
  };
}

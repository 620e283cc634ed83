import { getSafeZoneOutline } from './safeZones';

it.each([
  ['tiktok', '120,240 960,240 960,840 780,840 780,1260 120,1260'],
  ['reels', '65,269 1015,269 1015,1248 65,1248'],
  ['shorts', '48,288 888,288 888,1248 48,1248'],
])('outlines the %s safe zone on 1080×1920', (safeZone, expectedVertices) => {
  expect(getSafeZoneOutline(safeZone).join(' ')).toBe(expectedVertices);
});

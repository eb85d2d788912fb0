import {
  assignDialSlots,
  DIAL_SIZE,
  getMarkerPosition,
} from '../../src/views/radar/dialLayout';
import {createSeededRandom} from '../simulation/seededRandom';

const BANDS = ['near', 'medium', 'far'];

function buildCrowd(count, seed = 1) {
  const random = createSeededRandom(seed);
  return Array.from({length: count}, (_, index) => ({
    peerId: Buffer.from(random.getBytes(16)).toString('hex'),
    band: BANDS[index % BANDS.length],
  }));
}

function getCircle(marker) {
  const {radiusRatio, angleDegrees, size} = getMarkerPosition(marker);
  const distance = (radiusRatio * DIAL_SIZE) / 2;
  const angle = (angleDegrees * Math.PI) / 180;
  return {
    x: distance * Math.sin(angle),
    y: distance * Math.cos(angle),
    radius: size / 2,
  };
}

function getSmallestGap(markers) {
  const circles = markers.map(getCircle);
  const gaps = circles.flatMap((a, index) =>
    circles
      .slice(index + 1)
      .map(b => Math.hypot(a.x - b.x, a.y - b.y) - a.radius - b.radius),
  );
  return Math.min(...gaps);
}

test('no two avatars overlap in a crowd', () => {
  const gaps = Array.from({length: 50}, (_, seed) =>
    getSmallestGap(assignDialSlots([], buildCrowd(300, seed))),
  );

  expect(Math.min(...gaps)).toBeGreaterThan(0);
});

test('everyone in a small group is on the dial', () => {
  expect(assignDialSlots([], buildCrowd(15))).toHaveLength(15);
});

test('an avatar keeps its slot when nearer people arrive', () => {
  const crowd = buildCrowd(30);
  const [marker] = assignDialSlots([], crowd.slice(-1));

  expect(assignDialSlots([marker], crowd)).toContain(marker);
});

test('an avatar changes its ring with its band', () => {
  const [peer] = buildCrowd(1);
  const markers = assignDialSlots([], [peer]);

  expect(assignDialSlots(markers, [{...peer, band: 'far'}])).toMatchObject([
    {band: 'far'},
  ]);
});

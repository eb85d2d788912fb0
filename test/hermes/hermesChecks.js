import './installGlobals';
import {normalizeBuzzText} from '../../src/domain/buzzText';
import {foldForSearch} from '../../src/domain/text';
import {buildVCards} from '../../src/domain/vCard';
import {formatFieldValue} from '../../src/domain/fieldLink';
import {createThumbnail} from '../../src/image/createThumbnail';
import {FIELD_CASES, normalizeInput} from '../domain/fieldCases';
import {
  buildExif,
  buildJpeg,
  buildPng,
  decodeThumbnail,
  drawImage,
  drawQuadrants,
  getQuadrantColors,
  STORED_COLORS_BY_ORIENTATION,
  UPRIGHT_COLORS,
} from '../image/imageFixtures';
import {replayVectors} from '../protocol/replayVectors';
import {runMain} from './runMain';

// Each function returns `[{name, actual, expected}]`; `scripts/testOnHermes.mjs` compares them.

function runFieldCases() {
  return FIELD_CASES.map(({type, input, expectedResult}) => ({
    name: `${type} ${JSON.stringify(input)}`,
    actual: normalizeInput(type, input),
    expected: expectedResult,
  }));
}

function runTextCases() {
  const card = {username: 'mira', fields: [], thumb: null};
  return [
    {
      name: 'search folding',
      actual: foldForSearch('Ｃａｆé Straße'),
      expected: 'cafe strasse',
    },
    {
      name: 'buzz text',
      actual: normalizeBuzzText('\u202eHi\n👩\u200d💻\ud83d'),
      expected: {value: 'Hi 👩\u200d💻'},
    },
    {
      name: 'phone number format',
      actual: formatFieldValue({type: 'whatsapp', value: '+447400123456'}),
      expected: '+44 7400 123456',
    },
    {
      name: 'vCard folding',
      actual: buildVCards([{card, note: '🌞'.repeat(18)}])
        .split('\r\n')
        .slice(4, 6),
      expected: [`NOTE:${'🌞'.repeat(17)}`, ' 🌞'],
    },
  ];
}

async function getThumbnailColors(bytes) {
  const {value, error} = await createThumbnail(bytes, async () => {});
  return error ?? getQuadrantColors(decodeThumbnail(value));
}

function runThumbnailCases() {
  const cases = [
    ...STORED_COLORS_BY_ORIENTATION.map(({orientation, colors}) => ({
      name: `JPEG with orientation ${orientation}`,
      bytes: buildJpeg(drawQuadrants(colors), {exif: buildExif({orientation})}),
      expected: UPRIGHT_COLORS,
    })),
    {
      name: 'PNG with transparency',
      bytes: buildPng(drawImage(32, 32, x => [255, 0, 0, x < 16 ? 0 : 255])),
      expected: ['white', 'red', 'white', 'red'],
    },
    {
      name: 'truncated JPEG',
      bytes: buildJpeg(drawQuadrants(UPRIGHT_COLORS)).slice(0, -100),
      expected: 'corrupt',
    },
  ];
  return Promise.all(
    cases.map(async ({name, bytes, expected}) => ({
      name,
      actual: await getThumbnailColors(bytes),
      expected,
    })),
  );
}

runMain(async () => ({
  'wire vectors': replayVectors(),
  'field cases': runFieldCases(),
  'text cases': runTextCases(),
  thumbnails: await runThumbnailCases(),
}));

import fc from 'fast-check';
import ICAL from 'ical.js';
import {buildVCards} from '../../src/domain/vCard';

// RFC 2426 section 2.3 requires `\;` in text. ical.js unescapes it only in its iCalendar
// text type, because its vCard 3.0 design reuses the text type of vCard 4.0.
ICAL.design.vcard3.value.text = ICAL.design.icalendar.value.text;

function buildContact({note = '', ...cardOverrides} = {}) {
  return {
    card: {
      username: 'mira',
      interests: ['jazz'],
      fields: [],
      thumb: null,
      ...cardOverrides,
    },
    note,
  };
}

/** Reads the export of one contact with ical.js, an independent parser. */
function exportAndParse(contact) {
  return new ICAL.Component(ICAL.parse(buildVCards([contact])));
}

test('exports the username as the name', () => {
  const vCard = exportAndParse(buildContact());

  expect(vCard.getFirstPropertyValue('fn')).toBe('mira');
});

test('exports one vCard for each contact', () => {
  const text = buildVCards([buildContact(), buildContact({username: 'tovin'})]);

  const names = ICAL.parse(text).map(jCard =>
    new ICAL.Component(jCard).getFirstPropertyValue('fn'),
  );

  expect(names).toEqual(['mira', 'tovin']);
});

test.each([
  ['whatsapp', '+447400123456', 'tel', '+447400123456'],
  ['email', "o'quill@example.net", 'email', "o'quill@example.net"],
  ['website', 'https://example.com/a,b;c', 'url', 'https://example.com/a,b;c'],
  ['x', 'mira', 'url', 'https://x.com/mira'],
  ['other', 'Signal; mira, 07', 'note', 'Signal; mira, 07'],
])(
  'exports the %s value %s as %s',
  (type, value, propertyName, expectedValue) => {
    const vCard = exportAndParse(buildContact({fields: [{type, value}]}));

    expect(vCard.getFirstPropertyValue(propertyName)).toBe(expectedValue);
  },
);

test.each([
  ['commas and semicolons', 'Row 3, seat 4; likes jazz'],
  ['line breaks', 'First line\nSecond line'],
  ['backslashes', 'C:\\new\\, and \\n'],
  ['non-Latin text across folds', 'ミラ 👩‍💻 Мира ميرا '.repeat(12)],
  ['vCard syntax', 'a\nEND:VCARD\nBEGIN:VCARD\nTEL:+12025550143'],
])('keeps %s in a note', (title, note) => {
  const vCard = exportAndParse(buildContact({note}));

  expect(vCard.getFirstPropertyValue('note')).toBe(note);
});

test('exports a carriage return as a line break and drops other control characters', () => {
  const vCard = exportAndParse(buildContact({note: 'a\r\nb\rc\u0000d'}));

  expect(vCard.getFirstPropertyValue('note')).toBe('a\nb\ncd');
});

test('exports the photo', () => {
  const thumb = Buffer.alloc(5400, 'photo').toString('base64');

  const vCard = exportAndParse(buildContact({thumb}));

  expect(vCard.getFirstPropertyValue('photo').value).toBe(thumb);
});

test('exports no meeting position', () => {
  const contact = buildContact();

  const text = buildVCards([{...contact, position: {lat: 38.71, lng: -9.14}}]);

  expect(text).toBe(buildVCards([contact]));
});

test('folds lines to at most 75 octets of whole characters', () => {
  const note = fc.string({unit: 'grapheme', minLength: 40, maxLength: 200});

  fc.assert(
    fc.property(note, text => {
      const lines = buildVCards([
        buildContact({note: text, thumb: 'A'.repeat(200)}),
      ]).split('\r\n');

      expect(
        lines.filter(
          line => Buffer.byteLength(line) > 75 || !line.isWellFormed(),
        ),
      ).toEqual([]);
    }),
    {seed: 1},
  );
});

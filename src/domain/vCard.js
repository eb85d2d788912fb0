import {getFieldUrl} from './fieldLink';

const LINE_BREAK = '\r\n';
const MAX_LINE_OCTETS = 75;
const NETWORK_LABELS = {instagram: 'Instagram', linkedin: 'LinkedIn', x: 'X'};

/** Escapes `text` as a vCard text value and removes control characters other than tab. */
function escapeText(text) {
  return text
    .replace(/[\\,;]/g, '\\$&')
    .replace(/\r\n|[\r\n\u2028\u2029]/g, '\\n')
    .replace(/(?!\t)\p{Cc}/gu, '');
}

function countUtf8Octets(character) {
  const codePoint = character.codePointAt(0);
  if (codePoint < 0x80) {
    return 1;
  }
  if (codePoint < 0x800) {
    return 2;
  }
  return codePoint < 0x10000 ? 3 : 4;
}

/** Splits `line` between code points. A continuation line starts with one space. */
function foldLine(line) {
  const segments = [];
  let segmentStart = 0;
  let index = 0;
  let octetCount = 0;
  for (const character of line) {
    const characterOctets = countUtf8Octets(character);
    if (octetCount + characterOctets > MAX_LINE_OCTETS) {
      segments.push(line.slice(segmentStart, index));
      segmentStart = index;
      octetCount = 1;
    }
    octetCount += characterOctets;
    index += character.length;
  }
  return [...segments, line.slice(segmentStart)].join(`${LINE_BREAK} `);
}

/** Base64 has one octet a character, so it folds without a pass over its code points. */
function foldAsciiLine(line) {
  return line.match(/.{1,74}/g).join(`${LINE_BREAK} `);
}

/** `X-ABLabel` names the URL of the same `group` in the contact apps of Apple and Google. */
function buildUrlLines(field, group) {
  const url = getFieldUrl(field);
  const label = NETWORK_LABELS[field.type];
  if (url === null) {
    return [];
  }
  return label
    ? [`${group}.URL:${url}`, `${group}.X-ABLabel:${label}`]
    : [`URL:${url}`];
}

function buildFieldLines(field, index) {
  switch (field.type) {
    case 'whatsapp':
      return [`TEL;TYPE=CELL:${escapeText(field.value)}`];
    case 'email':
      return [`EMAIL;TYPE=INTERNET:${escapeText(field.value)}`];
    default:
      return buildUrlLines(field, `item${index + 1}`);
  }
}

/** `other` fields have no vCard property, so they follow the note. */
function buildNoteLines(card, note) {
  const otherValues = card.fields
    .filter(field => field.type === 'other')
    .map(field => field.value);
  const text = [note, ...otherValues].filter(Boolean).join('\n');
  return text ? [`NOTE:${escapeText(text)}`] : [];
}

function buildVCard({card, note}) {
  const name = escapeText(card.username);
  const textLines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `FN:${name}`,
    `N:;${name};;;`,
    ...card.fields.flatMap(buildFieldLines),
    ...buildNoteLines(card, note),
  ];
  const photoLines = card.thumb
    ? [`PHOTO;ENCODING=b;TYPE=JPEG:${card.thumb}`]
    : [];
  const lines = [
    ...textLines.map(foldLine),
    ...photoLines.map(foldAsciiLine),
    'END:VCARD',
  ];
  return lines.join(LINE_BREAK) + LINE_BREAK;
}

/**
 * Returns one vCard 3.0 (RFC 2426) for each `{card, note}` of `contacts`. The meeting
 * position and time are never exported.
 */
export function buildVCards(contacts) {
  return contacts.map(buildVCard).join('');
}

import {normalizeForParsing} from '../text';

const ENCLOSING_PAIRS = new Set([
  '""',
  "''",
  '``',
  '()',
  '[]',
  '<>',
  '“”',
  '‘’',
  '„“',
  '„”',
  '””',
  '«»',
  '»«',
  '「」',
  '『』',
  '【】',
  '《》',
]);
const SENTENCE_PUNCTUATION = new Set('.,;:!?。、،؛؟');
// A label ends with ": ", or precedes the `@` of a handle or the `+` of a number.
const SIGNATURE_LABEL =
  /^(?:[emtwx]|cell|e-?mail|ig|insta|instagram|linkedin|mail|mobile|phone|tel|twitter|web|website|whatsapp)(?:: |(?::|\.? )(?=[@+]))/i;
const HTTP_PREFIX = /https?:\/\//i;

function removeEnclosingPunctuation(text) {
  let start = 0;
  let end = text.length - 1;
  while (start <= end) {
    if (text[start] === ' ') {
      start += 1;
    } else if (text[end] === ' ' || SENTENCE_PUNCTUATION.has(text[end])) {
      end -= 1;
    } else if (start < end && ENCLOSING_PAIRS.has(text[start] + text[end])) {
      start += 1;
      end -= 1;
    } else {
      break;
    }
  }
  return text.slice(start, end + 1);
}

/** Share sheets put a sentence before the URL: "See my profile https://…". */
function removeShareMessage(text) {
  const lastWordIndex = text.lastIndexOf(' ') + 1;
  const endsWithOnlyUrl = text.search(HTTP_PREFIX) === lastWordIndex;
  return endsWithOnlyUrl ? text.slice(lastWordIndex) : text;
}

/**
 * Returns `input` without what copying adds to a handle, number or address: invisible
 * characters, quotes, brackets, closing punctuation, the label of an e-mail signature
 * and the message of a share sheet.
 */
export function cleanPastedText(input) {
  const text = removeEnclosingPunctuation(normalizeForParsing(input));
  return removeShareMessage(text.replace(SIGNATURE_LABEL, ''));
}

/** Returns `text` with its percent-escapes decoded, or unchanged if one is malformed. */
export function decodePercentEscapes(text) {
  if (!text.includes('%')) {
    return text;
  }
  try {
    return normalizeForParsing(decodeURIComponent(text));
  } catch {
    return text;
  }
}

import {MAX_SEARCH_LENGTH} from './limits';
import {foldForSearch} from './text';

// Ignored on both sides, so "@mara.k" finds "mara.k" and "(202) 555-0143" finds "+12025550143".
const SEPARATOR_PATTERN = /[@+().-]/g;

function normalizeSearchText(text) {
  return foldForSearch(text).replace(SEPARATOR_PATTERN, '');
}

/** Returns the text that a search over `card` and `note` looks in. */
export function buildSearchText(card, note = '') {
  const values = card.fields.map(field => field.value);
  const parts = [card.username, ...card.interests, ...values, note];
  return normalizeSearchText(parts.join(' '));
}

/** Returns the terms of `query`. A match contains all of them, in any order. */
export function parseSearchTerms(query) {
  return normalizeSearchText(query.slice(0, MAX_SEARCH_LENGTH))
    .split(/\s+/)
    .filter(term => term !== '');
}

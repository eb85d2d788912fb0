import {INTEREST_GROUPS} from '../../../src/domain/interests';
import {createSeededRandom} from '../../../test/simulation/seededRandom';

/**
 * A sample card is `{username, interests, fields, distanceM, portrait}`.
 * `portrait` holds the options of `drawPortrait`, or is null for a person without a photo.
 * E-mail and web addresses use reserved example domains.
 */

export const MAX_SAMPLE_COUNT = 300;

function createPortrait(seed, hairNumber, options) {
  return {
    seed,
    hair: [`variant${hairNumber}`],
    beardProbability: 0,
    ...options,
  };
}

export const OWN_CARD = {
  username: 'sunny_dev',
  interests: ['hiking', 'jazz', 'coffee'],
  fields: [
    {type: 'instagram', value: 'sunny.dev'},
    {type: 'email', value: 'sunny@example.com', visible: false},
    {type: 'whatsapp', value: '+447400123456', visible: false},
  ],
  portrait: createPortrait('sunny', '13', {backgroundColor: ['ffd9c9']}),
};

export const PHONE_B_CARD = {
  username: 'robin_b',
  interests: ['jazz', 'coffee', 'travel', 'film'],
  fields: [
    {type: 'instagram', value: 'robin.b.example'},
    {type: 'website', value: 'https://robin.example.com'},
    {type: 'email', value: 'robin@example.com', visible: false},
  ],
  portrait: createPortrait('robin', '58', {backgroundColor: ['d3e4ff']}),
};

export const NAMED_CARDS = [
  {
    username: 'mara_k',
    interests: ['jazz', 'hiking', 'photography', 'cycling', 'cooking'],
    fields: [
      {type: 'instagram', value: 'mara.k'},
      {type: 'linkedin', value: 'mara-k-example'},
    ],
    distanceM: 1,
    portrait: createPortrait('mara', '28', {backgroundColor: ['ffe9b0']}),
  },
  {
    username: 'theo_climbs',
    interests: ['coffee', 'climbing'],
    fields: [{type: 'instagram', value: 'theo.climbs'}],
    distanceM: 2,
    portrait: createPortrait('theo', '05', {backgroundColor: ['cdeeee']}),
  },
  {
    username: 'june',
    interests: ['board_games'],
    fields: [
      {type: 'email', value: 'june@example.com'},
      {type: 'website', value: 'https://june.example.org'},
    ],
    distanceM: 6,
    portrait: createPortrait('june', '36', {backgroundColor: ['ffd6e5']}),
  },
  {
    username: 'idris_w',
    interests: ['coffee', 'startups'],
    fields: [
      {type: 'linkedin', value: 'idris-w-example'},
      {type: 'email', value: 'idris@example.com'},
    ],
    distanceM: 8,
    portrait: createPortrait('idris', '20', {
      backgroundColor: ['e7d9ff'],
      beardProbability: 100,
    }),
  },
  {
    username: 'noor22',
    interests: ['books', 'languages', 'tea'],
    fields: [],
    distanceM: 20,
    portrait: createPortrait('noor', '41', {backgroundColor: ['d5ecc8']}),
  },
  {
    username: 'pablo_r',
    interests: ['hiking', 'jazz', 'coffee', 'football'],
    fields: [{type: 'x', value: 'pablo_r_example'}],
    distanceM: 24,
    portrait: createPortrait('pablo', '31', {backgroundColor: ['ffd9c9']}),
  },
  {
    username: 'lena_b',
    interests: ['film', 'travel', 'design'],
    fields: [{type: 'website', value: 'https://lena.example.net'}],
    distanceM: 10,
    portrait: createPortrait('lena', '46', {backgroundColor: ['d3e4ff']}),
  },
  {
    username: 'kenji',
    interests: ['programming', 'chess', 'running'],
    fields: [{type: 'other', value: 'Stand 14, Hall B'}],
    distanceM: 15,
    portrait: null,
  },
];

// The two counts are coprime, so the first 37 x 11 generated usernames are distinct.
const GIVEN_NAMES = (
  'ada amir bea caio dara eli emeka farah finn greta hana ines ivo jonas kaya leo lina malik ' +
  'mei milo nadia nico olga omar priya quinn rafa rosa sam sofia tariq tess uma vik wen yara zoe'
).split(' ');
const USERNAME_SUFFIXES = [
  '_m',
  '_writes',
  '88',
  '_on_tour',
  '_s',
  '_makes',
  '_dj',
  '07',
  '_lab',
  '_outside',
  '_v',
];
const INTEREST_IDS = INTEREST_GROUPS.flatMap(group => group.interestIds);
const MAX_GENERATED_INTEREST_COUNT = 6;
const MAX_DISTANCE_M = 25;

function generateCard(index) {
  const {getFloat} = createSeededRandom(index);
  const getInteger = limit => Math.floor(getFloat() * limit);
  const username =
    GIVEN_NAMES[index % GIVEN_NAMES.length] +
    USERNAME_SUFFIXES[index % USERNAME_SUFFIXES.length];
  const interests = Array.from(
    {length: 1 + getInteger(MAX_GENERATED_INTEREST_COUNT)},
    () => INTEREST_IDS[getInteger(INTEREST_IDS.length)],
  );

  return {
    username,
    interests: [...new Set(interests)],
    fields: [
      {type: 'instagram', value: `${username}.example`},
      {type: 'linkedin', value: `${username.replaceAll('_', '-')}-example`},
      {type: 'email', value: `${username}@example.com`},
    ].filter(() => getFloat() < 0.45),
    // The square root spreads people evenly over the area.
    distanceM: 2 + (MAX_DISTANCE_M - 2) * Math.sqrt(getFloat()),
    portrait: getFloat() < 0.9 ? {seed: username} : null,
  };
}

/** Returns the first `count` sample cards: the named ones, then generated ones. */
export function getSampleCards(count) {
  return Array.from(
    {length: count},
    (_, index) => NAMED_CARDS[index] ?? generateCard(index),
  );
}

/**
 * The interests that a profile can list. Cards carry these IDs, so an ID is never
 * renamed or reused. Labels are in the locale files.
 */
export const INTEREST_GROUPS = [
  {
    id: 'outdoors',
    interestIds: [
      'hiking',
      'travel',
      'camping',
      'climbing',
      'cycling',
      'surfing',
      'skiing',
      'sailing',
      'gardening',
      'wildlife',
    ],
  },
  {
    id: 'sports',
    interestIds: [
      'running',
      'football',
      'basketball',
      'tennis',
      'swimming',
      'yoga',
      'fitness',
      'martial_arts',
    ],
  },
  {
    id: 'music',
    interestIds: [
      'jazz',
      'rock',
      'pop',
      'hip_hop',
      'electronic',
      'classical',
      'live_music',
      'singing',
    ],
  },
  {
    id: 'arts',
    interestIds: [
      'film',
      'books',
      'photography',
      'art',
      'design',
      'theatre',
      'dance',
      'writing',
      'fashion',
    ],
  },
  {
    id: 'food',
    interestIds: [
      'coffee',
      'cooking',
      'baking',
      'tea',
      'wine',
      'craft_beer',
      'street_food',
      'vegan_food',
    ],
  },
  {
    id: 'work',
    interestIds: [
      'startups',
      'programming',
      'science',
      'ai',
      'marketing',
      'investing',
      'climate',
      'education',
    ],
  },
  {
    id: 'leisure',
    interestIds: [
      'board_games',
      'video_games',
      'chess',
      'anime',
      'comedy',
      'podcasts',
      'languages',
      'volunteering',
      'pets',
    ],
  },
];

const INTEREST_IDS = new Set(
  INTEREST_GROUPS.flatMap(group => group.interestIds),
);

export function isKnownInterest(id) {
  return INTEREST_IDS.has(id);
}

/** Returns the elements of `ids` that are also in `otherIds`, in the order of `ids`. */
export function getSharedInterests(ids, otherIds) {
  return ids.filter(id => otherIds.includes(id));
}

import {getSampleCards, NAMED_CARDS} from '../../../dev/web/people/sampleCards';

/**
 * Returns the sample card that `description` names: a sample username, or an object whose values
 * replace those of `baseCard`, by default the sample with its `username`. `hasPhoto: false` removes the photo.
 */
export function resolveCard(description, baseCard) {
  const overrides =
    typeof description === 'string' ? {username: description} : description;
  const {username, hasPhoto} = overrides;
  return {
    interests: ['jazz', 'travel'],
    fields: [],
    distanceM: 1.5,
    portrait: {seed: username},
    ...(baseCard ?? NAMED_CARDS.find(card => card.username === username)),
    ...overrides,
    ...(hasPhoto === false && {portrait: null}),
  };
}

/** `descriptions` is a count of sample people, or an array for `resolveCard`. */
export function resolveCards(descriptions = 0) {
  return Array.isArray(descriptions)
    ? descriptions.map(description => resolveCard(description))
    : getSampleCards(descriptions);
}

/**
 * The handle and profile URL syntax of each social network.
 *
 * - `hostPattern` matches the hosts of the network, link shorteners included.
 * - `profileUrlPatterns` match a whole profile URL without its scheme and capture the handle.
 *   They exclude posts, because the author of a copied post may be someone else.
 * - `handlePrefix` matches what people type before a handle.
 * - `handlePattern` matches a valid lower-case handle of any length.
 * - `reservedHandlePattern` matches a path of the network itself.
 */

export const INSTAGRAM = {
  hostPattern: /^(?:(?:www|m|l)\.)?(?:instagram\.com|instagr\.am|ig\.me)$/,
  profileUrlPatterns: [
    /^[^/]*(?:instagram\.com|instagr\.am)\/(?:_u\/)?([^/?#]+)(?:\/(?:profilecard|reels|reposts|tagged|saved|followers|following))?\/?(?:[?#]|$)/i,
    /^[^/]*ig\.me\/(?:m\/|u\/)?([^/?#]+)\/?(?:[?#]|$)/i,
  ],
  handlePrefix: /^@+ ?/,
  handlePattern: /^\w+(?:\.\w+)*$/,
  reservedHandlePattern:
    /^(?:_u|about|accounts|developer|direct|directory|explore|invites|legal|p|reels?|s|share|stories|tv|web)$/,
  minHandleLength: 1,
  maxHandleLength: 30,
};

export const X = {
  hostPattern: /^(?:(?:www|m|mobile)\.)?(?:x\.com|twitter\.com|t\.co)$/,
  profileUrlPatterns: [
    /^[^/]*\.com\/intent\/(?:user|follow)\/?\?(?:[^#]*&)?screen_name=([^&#]+)/i,
    /^[^/]*\.com\/(?:#!\/)?([^/?#]+)(?:\/(?:with_replies|highlights|articles|media|likes|photo|about|lists|followers|verified_followers|following))?\/?(?:[?#]|$)/i,
  ],
  handlePrefix: /^@+ ?/,
  handlePattern: /^\w+$/,
  reservedHandlePattern:
    /^(?:account|bookmarks|communities|compose|download|explore|hashtag|home|i|intent|jobs|lists|login|logout|messages|notifications|privacy|search|settings|share|signup|tos)$/,
  minHandleLength: 1,
  maxHandleLength: 15,
};

export const LINKEDIN = {
  hostPattern:
    /^(?:(?:www|m|touch|[a-z]{2})\.)?(?:linkedin\.com|linkedin\.cn|lnkd\.in)$/,
  profileUrlPatterns: [
    /^[^/]+\/(?:(?:m|mwlite|comm|public-profile)\/)?in\/([^/?#]+)/i,
  ],
  handlePrefix: /^(?:@|\/?in\/)/,
  handlePattern: /^[\p{L}\p{M}\p{Nd}_-]+$/u,
  // `acoaa…` is a member ID, which is case-sensitive and opens only after a login.
  reservedHandlePattern: /^(?:me|unavailable|acoaa[\w-]{20,})$/,
  minHandleLength: 2,
  maxHandleLength: 100,
};

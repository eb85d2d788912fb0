/**
 * The people of the Welcome artwork. Paths use a 100 × 100 view box with the face at (50, 46).
 * `backHairPath` is drawn behind the body, and `hairPath` over the face.
 */
export const PORTRAITS = {
  glasses: {
    background: '#FFD9C9',
    skin: '#F0B58F',
    hair: '#2B1B16',
    shirt: '#1F6F78',
    hasGlasses: true,
    hairPath:
      'M30 44C22 24 36 14 48 17C60 9 80 22 70 44C68 36 66 33 62 31C54 35 42 35 36 32C33 35 31 39 30 44Z',
  },
  bob: {
    background: '#FFE9AE',
    skin: '#F7CDB0',
    hair: '#1E1A22',
    shirt: '#C4401C',
    backHairPath: 'M24 48C22 10 78 10 76 48L78 66Q78 72 70 72H30Q22 72 22 66Z',
    hairPath: 'M29 46C28 16 72 16 71 46C62 43 52 38 47 31C44 38 37 43 29 46Z',
  },
  curls: {
    background: '#C9ECEC',
    skin: '#A5673F',
    hair: '#20140F',
    shirt: '#F2B53C',
    backHairPath:
      'M27 56A12 12 0 0 1 20 35A13 13 0 0 1 32 16A14 14 0 0 1 55 11A14 14 0 0 1 75 22A13 13 0 0 1 81 42A11 11 0 0 1 73 56Z',
    hairPath: 'M30 42C30 16 70 16 70 42C64 29 36 29 30 42Z',
  },
  bun: {
    background: '#E6D8FF',
    skin: '#D69A6E',
    hair: '#3B2018',
    shirt: '#5B4B9E',
    backHairPath: 'M50 6a11 11 0 1 0 .1 0Z',
    hairPath: 'M30 48C24 12 76 12 70 48C66 40 56 37 50 30C44 37 34 40 30 48Z',
  },
  beard: {
    background: '#D5EDC4',
    skin: '#F3C3A0',
    hair: '#8A4420',
    shirt: '#2F4858',
    hairPath:
      'M30 44C25 12 75 12 70 44L66 33Q50 28 34 33ZM31 48Q34 58 39 59Q50 68 61 59Q66 58 69 48C72 82 28 82 31 48Z',
  },
  waves: {
    background: '#FFD6E4',
    skin: '#F7D3BA',
    hair: '#D8922E',
    shirt: '#3C7A57',
    backHairPath:
      'M25 46C24 10 76 10 75 46C75 60 84 70 76 86H24C16 70 25 60 25 46Z',
    hairPath: 'M29 48C26 14 74 14 71 48C66 42 60 38 57 30C50 38 38 40 29 48Z',
  },
  cropped: {
    background: '#D6E6FF',
    skin: '#8F5734',
    hair: '#1A110D',
    shirt: '#FFFFFF',
    hairPath: 'M30 43C27 13 73 13 70 43L65 32H35Z',
  },
};

export const PORTRAIT_LINE_COLOR = '#221A17';

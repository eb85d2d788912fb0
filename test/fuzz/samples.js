/** A valid wire card with one field of each type. */
export const WIRE_CARD = {
  v: 1,
  eid: 'a91f3c00',
  u: 'sunny_dev',
  i: ['hiking', 'jazz'],
  f: [
    {t: 'instagram', v: 'sunny.dev'},
    {t: 'linkedin', v: 'sunny-dev'},
    {t: 'whatsapp', v: '+12025550143'},
    {t: 'email', v: 'sunny@example.com'},
    {t: 'x', v: 'sunny_dev'},
    {t: 'website', v: 'https://example.com/sunny?page=1'},
    {t: 'other', v: 'Row 3, yellow jacket'},
  ],
};

export const WIRE_BUZZ = {
  v: 1,
  type: 'buzz',
  from: 'a91f3c00',
  text: 'Hi from row 3!',
  at: 1785000000,
};

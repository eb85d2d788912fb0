/** A card at every limit: a 20-character username of wide letters, 10 interests and 10 links. */
export const EXTREME_CARD = {
  username: 'Maximilian_Wommwarth',
  interests: [
    'jazz',
    'hiking',
    'coffee',
    'photography',
    'martial_arts',
    'volunteering',
    'programming',
    'board_games',
    'street_food',
    'electronic',
  ],
  fields: [
    {type: 'instagram', value: 'maximilian.wommwarth.pictures'},
    {type: 'linkedin', value: 'maximilian-wommwarth-example-0123456789'},
    {type: 'whatsapp', value: '+4915123456789'},
    {
      type: 'email',
      value: 'maximilian.wommwarth@research.department.example.com',
    },
    {type: 'x', value: 'max_wommwarth_x'},
    {
      type: 'website',
      value: 'https://www.example.com/people/maximilian-wommwarth/portfolio',
    },
    {
      type: 'other',
      value:
        'Ask for me at stand 14 in Hall B, next to the coffee bar, any day after lunch',
    },
    {type: 'instagram', value: 'wommwarth.studio'},
    {type: 'email', value: 'max@example.org'},
    {type: 'website', value: 'https://blog.example.net'},
  ],
};

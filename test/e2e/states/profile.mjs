import {EXTREME_CARD} from '../support/cards.mjs';
import {press} from '../support/press.mjs';

const THREE_PROFILES = {isPro: true, extraProfiles: ['Work', 'Festival']};

async function openProfile({page, phone}, options) {
  await phone.start(options);
  await press(page, 'Profile', 'tab');
}

async function openManagement(context) {
  await openProfile(context, THREE_PROFILES);
  await press(context.page, 'Manage profiles');
}

export const states = {
  'profile-free': context => openProfile(context),
  'profile-minimal': context =>
    openProfile(context, {
      profile: {
        username: 'kai',
        hasPhoto: false,
        interests: ['jazz'],
        fields: [],
      },
    }),
  'profile-extreme': context => openProfile(context, {profile: EXTREME_CARD}),
  'profile-several': context => openProfile(context, THREE_PROFILES),
  'profile-manage': openManagement,
  'profile-rename': async context => {
    await openManagement(context);
    await press(context.page, 'Rename Work');
  },
  'profile-delete': async context => {
    await openManagement(context);
    await press(context.page, 'Delete Personal');
  },
  'profile-limit': async context => {
    await openProfile(context, {
      isPro: true,
      extraProfiles: ['Work', 'Festival', 'Travel', 'Conference week 2027'],
    });
    await press(context.page, 'Add profile');
  },
  'profile-locked': async context => {
    await openProfile(context, THREE_PROFILES);
    await context.phone.control('billing.expire');
    await press(context.page, 'Work, locked', 'radio');
  },
  'profile-pro-expired': async context => {
    await openProfile(context, THREE_PROFILES);
    await press(context.page, 'Work', 'radio');
    await context.page.getByText('Now using').waitFor();
    await context.phone.control('billing.expire');
    await context.page.getByText('Now using').waitFor({state: 'hidden'});
  },
};

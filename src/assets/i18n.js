import 'intl-pluralrules';
import {createInstance} from 'i18next';
import buzz from './locales/en/buzz.json';
import common from './locales/en/common.json';
import contacts from './locales/en/contacts.json';
import dates from './locales/en/dates.json';
import fields from './locales/en/fields.json';
import history from './locales/en/history.json';
import interests from './locales/en/interests.json';
import launch from './locales/en/launch.json';
import lists from './locales/en/lists.json';
import notifications from './locales/en/notifications.json';
import paywall from './locales/en/paywall.json';
import peer from './locales/en/peer.json';
import permissions from './locales/en/permissions.json';
import profile from './locales/en/profile.json';
import profileEditor from './locales/en/profileEditor.json';
import radar from './locales/en/radar.json';
import settings from './locales/en/settings.json';
import welcome from './locales/en/welcome.json';

/** Shared by the screens and by the runtime, which builds notifications with no screen mounted. */
export const i18n = createInstance();

i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Text is never parsed as markup, so escaping would only corrupt it.
  interpolation: {escapeValue: false},
  resources: {
    en: {
      translation: {
        buzz,
        common,
        contacts,
        dates,
        fields,
        history,
        interests,
        launch,
        lists,
        notifications,
        paywall,
        peer,
        permissions,
        profile,
        profileEditor,
        radar,
        settings,
        welcome,
      },
    },
  },
});

/** Icon name for each field type. */
export const FIELD_ICONS = {
  instagram: 'instagram',
  linkedin: 'linkedin',
  whatsapp: 'whatsapp',
  email: 'email-outline',
  x: 'x-logo',
  website: 'web',
  other: 'card-text-outline',
};

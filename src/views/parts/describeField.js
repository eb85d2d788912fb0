import {formatFieldValue} from '../../domain/fieldLink';

/** Returns the accessible name of `field`, such as "Instagram, sunny.dev". */
export function describeField(field, t) {
  return t('fields.name', {
    type: t(`fields.types.${field.type}`),
    value: formatFieldValue(field),
  });
}

/** Returns the subtitle of one of the user's own fields, such as "Instagram · Hidden". */
export function describeFieldVisibility(field, t) {
  const type = t(`fields.types.${field.type}`);
  return field.visible
    ? t('fields.visible', {type})
    : t('fields.hidden', {type});
}

import {formatFieldValue} from '../../domain/fieldLink';

/** Returns the accessible name of `field`, such as "Instagram, sunny.dev". */
export function describeField(field, t) {
  return t('fields.name', {
    type: t(`fields.types.${field.type}`),
    value: formatFieldValue(field),
  });
}

import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {INTEREST_ICONS} from '../assets/interestIcons';
import {spacing} from '../assets/theme';
import {isKnownInterest} from '../domain/interests';
import {Pill} from './Pill';

/**
 * Shows `interestIds`, with `sharedIds` first, in color and with their icon. Interests beyond `maxCount`
 * collapse into a count. IDs unknown to this version of the app are left out.
 */
export function InterestPills({
  interestIds,
  sharedIds = [],
  maxCount = Infinity,
  isSmall,
}) {
  const {t} = useTranslation();
  const knownIds = interestIds.filter(isKnownInterest);
  const shownIds = [
    ...knownIds.filter(id => sharedIds.includes(id)),
    ...knownIds.filter(id => !sharedIds.includes(id)),
  ].slice(0, maxCount);
  const collapsedCount = knownIds.length - shownIds.length;

  return (
    <View style={[styles.row, isSmall && styles.smallRow]}>
      {shownIds.map(id => (
        <Pill
          key={id}
          label={t(`interests.names.${id}`)}
          icon={
            isSmall && !sharedIds.includes(id) ? undefined : INTEREST_ICONS[id]
          }
          variant={sharedIds.includes(id) ? 'tonal' : 'muted'}
          isSmall={isSmall}
        />
      ))}
      {collapsedCount > 0 && (
        <Pill
          label={t('common.moreCount', {count: collapsedCount})}
          isSmall={isSmall}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    gap: spacing.small,
  },
  smallRow: {gap: 6},
});

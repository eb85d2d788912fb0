import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {FIELD_ICONS} from '../../assets/fieldIcons';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {InterestPills} from '../../components/InterestPills';
import {LabeledPart} from '../../components/LabeledPart';
import {useTheme} from '../../components/ThemeProvider';
import {getSharedInterests} from '../../domain/interests';
import {selectOwnInterests} from '../../redux/radar/peerSelectors';
import {SignalBars} from '../parts/SignalBars';

const MAX_INTEREST_COUNT = 2;
const MAX_FIELD_ICON_COUNT = 3;

function useIconSize() {
  return useTheme().isLargeText ? 28 : 18;
}

function joinNames(ids, keyPrefix, t) {
  return ids.map(id => t(`${keyPrefix}.${id}`)).join(t('radar.row.separator'));
}

export function PeerName({username, suffix, isSaved}) {
  const {t} = useTranslation();
  const {isLargeText} = useTheme();
  const iconSize = useIconSize();

  return (
    <View style={[styles.name, styles.shrink, isLargeText && styles.wrap]}>
      <AppText
        variant="bodyStrong"
        numberOfLines={isLargeText ? undefined : 1}
        style={styles.shrink}
      >
        {username}
      </AppText>
      {suffix && (
        <AppText variant="secondary" color="textSecondary">
          {t('peer.suffix', {suffix})}
        </AppText>
      )}
      {isSaved && (
        <LabeledPart label={t('radar.row.saved')}>
          <Icon name="account-check" size={iconSize} color="success" />
        </LabeledPart>
      )}
    </View>
  );
}

/**
 * A null `band` means out of range. The label leaves out the age, because a screen reader repeats
 * a focused name whenever it changes.
 */
export function PeerSignal({band, secondsSinceSeen}) {
  const {t} = useTranslation();
  const label = band ? t(`peer.bands.${band}`) : t('radar.row.outOfRange');
  const textKey =
    secondsSinceSeen === 0 ? 'radar.row.seenNow' : 'radar.row.seenAgo';

  return (
    <LabeledPart label={label}>
      <SignalBars band={band} />
      <AppText variant="secondary" color="textSecondary" style={styles.shrink}>
        {band ? t(textKey, {band: label, seconds: secondsSinceSeen}) : label}
      </AppText>
    </LabeledPart>
  );
}

export function PeerInterests({interestIds}) {
  const {t} = useTranslation();
  const sharedIds = getSharedInterests(
    interestIds,
    useSelector(selectOwnInterests),
  );
  const pills = (
    <InterestPills
      interestIds={interestIds}
      sharedIds={sharedIds}
      maxCount={MAX_INTEREST_COUNT}
      isSmall
    />
  );

  if (sharedIds.length === 0) {
    return pills;
  }
  const names = joinNames(sharedIds, 'interests.names', t);
  return (
    <LabeledPart
      label={t('radar.row.sharedInterests', {names})}
      style={styles.shrink}
    >
      {pills}
    </LabeledPart>
  );
}

export function PeerLinks({fields}) {
  const {t} = useTranslation();
  const iconSize = useIconSize();
  const types = [...new Set(fields.map(field => field.type))];

  if (types.length === 0) {
    return null;
  }
  const names = joinNames(types, 'fields.types', t);
  return (
    <LabeledPart label={t('radar.row.links', {names})}>
      {types.slice(0, MAX_FIELD_ICON_COUNT).map(type => (
        <Icon key={type} name={FIELD_ICONS[type]} size={iconSize} />
      ))}
    </LabeledPart>
  );
}

const styles = StyleSheet.create({
  name: {flexDirection: 'row', alignItems: 'center', gap: 5},
  shrink: {flexShrink: 1},
  wrap: {flexWrap: 'wrap', rowGap: 0},
});

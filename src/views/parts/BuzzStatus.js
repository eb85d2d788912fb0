import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {spacing} from '../../assets/theme';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {selectNowMs} from '../../redux/time/timeSlice';
import {formatAge} from './formatDate';

const STATUS_STYLES = {
  received: {icon: 'arrow-bottom-left', color: 'textSecondary'},
  sent: {icon: 'clock-outline', color: 'textSecondary'},
  delivered: {icon: 'check-all', color: 'success'},
  failed: {icon: 'alert-circle-outline', color: 'error'},
};

/** The status and age of `buzz`, such as "Delivered 5 min ago". */
export function BuzzStatus({buzz}) {
  const {t} = useTranslation();
  const age = useSelector(state => formatAge(selectNowMs(state) - buzz.at, t));
  const {icon, color} = STATUS_STYLES[buzz.status];

  return (
    <View style={styles.status}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="secondary" color={color} style={styles.text}>
        {t(`buzz.statuses.${buzz.status}`, {age})}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {flexDirection: 'row', alignItems: 'center', gap: spacing.tiny},
  text: {flexShrink: 1},
});

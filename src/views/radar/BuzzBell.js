import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {radius, spacing} from '../../assets/theme';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {useTheme} from '../../components/ThemeProvider';
import {selectUnreadBuzzCount} from '../../redux/buzzes/buzzesSlice';

const MAX_BADGE_COUNT = 9;

/** Opens Recent buzzes, and shows how many are unread. */
export function BuzzBell() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {colors} = useTheme();
  const count = useSelector(selectUnreadBuzzCount);

  return (
    <View>
      <IconButton
        icon={count > 0 ? 'bell' : 'bell-outline'}
        label={
          count > 0 ? t('radar.bell.unread', {count}) : t('buzz.recent.title')
        }
        variant="header"
        onPress={() => navigation.navigate('RecentBuzzes')}
      />
      {count > 0 && (
        <View
          aria-hidden
          style={[
            styles.badge,
            {backgroundColor: colors.headerButton, borderColor: colors.header},
          ]}
        >
          <AppText
            variant="tab"
            color="onHeaderButton"
            allowFontScaling={false}
          >
            {count > MAX_BADGE_COUNT
              ? t('radar.bell.overflow', {limit: MAX_BADGE_COUNT})
              : count}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.tiny,
    right: spacing.tiny,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.tiny,
    borderWidth: 2,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});

import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {SlideInUp, SlideOutUp} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {shadows, spacing, TRANSITION_DURATION_MS} from '../../assets/theme';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Chip} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {useTheme} from '../../components/ThemeProvider';
import {Touchable} from '../../components/Touchable';
import {useAnnouncement} from '../../components/useAnnouncement';
import {
  buzzBannerDismissed,
  selectBuzzBanner,
} from '../../redux/buzzes/buzzesSlice';
import {BlockDialog} from '../parts/BlockDialog';

const SLIDE_IN = SlideInUp.duration(TRANSITION_DURATION_MS);
const SLIDE_OUT = SlideOutUp.duration(TRANSITION_DURATION_MS);

/** Floats over every screen, sheet and dialog when a buzz arrives. A burst shows as one banner with a count. */
export function IncomingBuzzBanner() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const banner = useSelector(selectBuzzBanner);
  // Kept here, so the dialog outlives the banner and never switches to a later sender.
  const [personToBlock, setPersonToBlock] = useState(null);

  function dismissBanner() {
    dispatch(buzzBannerDismissed());
  }

  function showSender() {
    dismissBanner();
    setPersonToBlock(null);
    navigation.navigate('PeerDetail', {peerId: banner.buzz.peerId});
  }

  function askToBlock() {
    dismissBanner();
    setPersonToBlock(banner.buzz);
  }

  return (
    <>
      {banner && (
        <Banner
          key={banner.buzz.id}
          {...banner}
          onPress={showSender}
          onBlock={askToBlock}
          onDismiss={dismissBanner}
        />
      )}
      {personToBlock && (
        <BlockDialog
          person={personToBlock}
          onClose={() => setPersonToBlock(null)}
        />
      )}
    </>
  );
}

function Banner({buzz, additionalCount, onPress, onBlock, onDismiss}) {
  const {t} = useTranslation();
  const {colors, isLargeText} = useTheme();
  const insets = useSafeAreaInsets();
  const {username, thumb} = buzz.card;
  useAnnouncement(t('buzz.banner.announcement', {username, text: buzz.text}));

  return (
    <Animated.View
      entering={SLIDE_IN}
      exiting={SLIDE_OUT}
      style={[
        styles.banner,
        !isLargeText && styles.row,
        {
          top: insets.top + spacing.tiny,
          backgroundColor: colors.surface,
          borderColor: colors.divider,
        },
      ]}
    >
      <Touchable
        onPress={onPress}
        style={[styles.row, styles.message, !isLargeText && styles.fill]}
      >
        {!isLargeText && <Avatar username={username} thumb={thumb} size={44} />}
        <View style={styles.fill}>
          <AppText variant="bodyStrong">
            {t('notifications.buzz.title', {username})}
          </AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={3}>
            {buzz.text}
          </AppText>
          {additionalCount > 0 && (
            <AppText variant="chip" color="primary">
              {t('buzz.banner.more', {count: additionalCount})}
            </AppText>
          )}
        </View>
      </Touchable>
      <View style={[styles.row, isLargeText && styles.stackedActions]}>
        <Chip label={t('peer.block.action')} onPress={onBlock} />
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          onPress={onDismiss}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.small,
    right: spacing.small,
    borderWidth: 1,
    borderRadius: 20,
    ...shadows.floating,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  fill: {flex: 1},
  message: {gap: spacing.compact, padding: spacing.compact},
  stackedActions: {
    justifyContent: 'space-between',
    paddingLeft: spacing.compact,
    paddingBottom: spacing.small,
  },
});

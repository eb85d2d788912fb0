import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {radius, shadows, spacing} from '../../assets/theme';
import {AppText} from '../../components/AppText';
import {Section} from '../../components/Section';
import {useTheme} from '../../components/ThemeProvider';
import {selectRecentBuzzes} from '../../redux/buzzes/buzzesSlice';
import {markBuzzesRead} from '../../redux/buzzes/receiveBuzz';
import {selectIsForeground} from '../../redux/device/deviceSlice';
import {ignoreStorageError} from '../../redux/ignoreStorageError';
import {BuzzStatus} from '../parts/BuzzStatus';

const MAX_BUZZ_COUNT = 3;

/** The latest buzzes to and from `peerId`, oldest first. Seeing them marks them as read. */
export function PeerBuzzes({peerId}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {colors} = useTheme();
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const buzzes = useSelector(
    state =>
      selectRecentBuzzes(state)
        .filter(buzz => buzz.peerId === peerId)
        .slice(0, MAX_BUZZ_COUNT)
        .reverse(),
    shallowEqual,
  );

  useEffect(() => {
    if (isFocused && isForeground && buzzes.some(buzz => !buzz.isRead)) {
      dispatch(markBuzzesRead(peerId)).catch(ignoreStorageError);
    }
  }, [buzzes, dispatch, isFocused, isForeground, peerId]);

  if (buzzes.length === 0) {
    return null;
  }
  return (
    <Section title={t('buzz.latest')}>
      {buzzes.map(buzz => (
        <View
          key={buzz.id}
          accessible
          style={[
            styles.bubble,
            buzz.direction === 'in' ? styles.incoming : styles.outgoing,
            {backgroundColor: colors.surface},
          ]}
        >
          <AppText>{buzz.text}</AppText>
          <BuzzStatus buzz={buzz} />
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '90%',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
    ...shadows.card,
  },
  incoming: {alignSelf: 'flex-start', borderBottomLeftRadius: spacing.tiny},
  outgoing: {alignSelf: 'flex-end', borderBottomRightRadius: spacing.tiny},
});

import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {memo, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {radius, shadows, spacing} from '../../assets/theme';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {Pill} from '../../components/Pill';
import {Screen, useBottomInset} from '../../components/Screen';
import {useTheme} from '../../components/ThemeProvider';
import {Touchable} from '../../components/Touchable';
import {getNamesakeSuffixes} from '../../domain/person';
import {selectRecentBuzzes} from '../../redux/buzzes/buzzesSlice';
import {markBuzzesRead} from '../../redux/buzzes/receiveBuzz';
import {ignoreStorageError} from '../../redux/ignoreStorageError';
import {BuzzStatus} from '../parts/BuzzStatus';
import {formatName} from '../parts/formatName';

const BuzzRow = memo(function BuzzRow({buzz, suffix}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {colors, isLargeText} = useTheme();
  const {username, thumb} = buzz.card;
  const name = formatName(username, suffix, t);

  return (
    <Touchable
      onPress={() => navigation.navigate('PeerDetail', {peerId: buzz.peerId})}
      style={[styles.row, {backgroundColor: colors.surface}]}
    >
      {!isLargeText && <Avatar username={username} thumb={thumb} />}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" style={styles.title}>
            {buzz.direction === 'in'
              ? name
              : t('buzz.recent.recipient', {name})}
          </AppText>
          {!buzz.isRead && (
            <Pill label={t('buzz.recent.new')} variant="tonal" isSmall />
          )}
        </View>
        <AppText>{buzz.text}</AppText>
        <BuzzStatus buzz={buzz} />
      </View>
    </Touchable>
  );
});

export function RecentBuzzesScreen({navigation}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const bottomInset = useBottomInset();
  const buzzes = useSelector(selectRecentBuzzes, shallowEqual);
  const suffixes = getNamesakeSuffixes(buzzes);

  // Buzzes are marked as read on leaving, so the new ones stand out during the visit.
  useFocusEffect(
    useCallback(
      () => () => dispatch(markBuzzesRead()).catch(ignoreStorageError),
      [dispatch],
    ),
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <Header title={t('buzz.recent.title')} onBack={navigation.goBack} />
      }
    >
      <FlatList
        data={buzzes}
        renderItem={({item}) => (
          <BuzzRow buzz={item} suffix={suffixes[item.peerId]} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="hand-wave-outline"
            title={t('buzz.recent.empty.title')}
            message={t('buzz.recent.empty.message')}
            actionLabel={t('buzz.recent.empty.action')}
            onAction={navigation.goBack}
            isCentered
          />
        }
        ListFooterComponent={
          buzzes.length > 0 ? (
            <AppText
              variant="secondary"
              color="textSecondary"
              isCentered
              style={styles.footer}
            >
              {t('buzz.recent.retention')}
            </AppText>
          ) : null
        }
        contentContainerStyle={[
          styles.content,
          {paddingBottom: bottomInset + spacing.medium},
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: spacing.medium},
  row: {
    flexDirection: 'row',
    gap: spacing.compact,
    marginBottom: spacing.small,
    padding: spacing.compact,
    borderRadius: radius.card,
    ...shadows.card,
  },
  text: {flex: 1, gap: 2},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
  title: {flexShrink: 1},

  footer: {marginTop: spacing.small},
});

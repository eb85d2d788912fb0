import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {useSnackbar} from '../../components/SnackbarProvider';
import {unblockPerson} from '../../redux/blocks/blockThunks';
import {selectBlocks} from '../../redux/blocks/blocksSlice';
import {selectNowMs} from '../../redux/time/timeSlice';
import {formatDate} from '../parts/formatDate';
import {useSafeDispatch} from '../parts/useSafeDispatch';

export function BlockedPeopleScreen({navigation}) {
  const {t} = useTranslation();
  const blocks = useSelector(selectBlocks);

  return (
    <Screen
      header={
        <Header
          title={t('settings.blocked.title')}
          onBack={navigation.goBack}
        />
      }
    >
      {blocks.length === 0 ? (
        <EmptyState
          icon="shield-check-outline"
          title={t('settings.blocked.empty.title')}
          message={t('settings.blocked.empty.message')}
          isCentered
        />
      ) : (
        <>
          <AppText color="textSecondary">
            {t('settings.blocked.description')}
          </AppText>
          <Card>
            {blocks.map(block => (
              <BlockRow key={block.peerId} block={block} />
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}

function BlockRow({block}) {
  const {t} = useTranslation();
  const dispatchSafely = useSafeDispatch();
  const showSnackbar = useSnackbar();
  const date = useSelector(state =>
    formatDate(block.at, selectNowMs(state), t),
  );
  const username = block.displayName;

  async function handleUnblock() {
    const {isOk} = await dispatchSafely(unblockPerson(block.peerId));
    if (isOk) {
      showSnackbar({message: t('settings.blocked.unblocked', {username})});
    }
  }

  return (
    <ListRow
      leading={<Avatar username={username} thumb={null} size={40} />}
      title={username}
      subtitle={t('settings.blocked.since', {date})}
      action={
        <Chip
          label={t('settings.blocked.unblock')}
          aria-label={t('settings.blocked.unblockLabel', {username})}
          variant="tonal"
          onPress={handleUnblock}
        />
      }
    />
  );
}

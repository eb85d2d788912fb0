import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {InterestPills} from '../../components/InterestPills';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Spinner} from '../../components/Spinner';
import {findBlock} from '../../domain/block';
import {getSharedInterests, isKnownInterest} from '../../domain/interests';
import {selectBlocks} from '../../redux/blocks/blocksSlice';
import {selectOwnInterests} from '../../redux/radar/peerSelectors';
import {BlockDialog} from '../shared/BlockDialog';
import {FieldList} from '../shared/FieldList';
import {BuzzButton} from './BuzzButton';
import {BuzzSheet} from './BuzzSheet';
import {PeerBuzzes} from './PeerBuzzes';
import {PeerHero} from './PeerHero';
import {SaveContactButton} from './SaveContactButton';
import {useBuzzComposer} from './useBuzzComposer';
import {usePersonSnapshot} from './usePersonSnapshot';

/** Route params: `peerId`, and `isFromHistory` to save the encounter's time and position. */
export function PeerDetailScreen({navigation, route}) {
  const {t} = useTranslation();
  const {peerId, isFromHistory} = route.params;
  const {person, isLoading} = usePersonSnapshot(peerId);
  const isFocused = useIsFocused();
  const isBlocked = useSelector(
    state => person !== null && Boolean(findBlock(selectBlocks(state), person)),
  );

  // The block can also come from the buzz banner.
  useEffect(() => {
    if (isBlocked && isFocused) {
      navigation.goBack();
    }
  }, [isBlocked, isFocused, navigation]);

  const header = <Header onBack={navigation.goBack} />;
  if (person) {
    return (
      <PersonDetail
        header={header}
        person={person}
        isFromHistory={isFromHistory}
      />
    );
  }
  return (
    <Screen header={header}>
      {isLoading ? (
        <Spinner size="large" style={styles.centered} />
      ) : (
        <EmptyState
          icon="account-question-outline"
          title={t('peer.missing.title')}
          message={t('peer.missing.message')}
          isCentered
        />
      )}
    </Screen>
  );
}

function PersonDetail({header, person, isFromHistory}) {
  const {t} = useTranslation();
  const {peerId, card} = person;
  const composer = useBuzzComposer(person);

  return (
    <Screen
      header={header}
      hero={<PeerHero person={person} />}
      footer={
        <ButtonRow>
          <SaveContactButton peerId={peerId} isFromHistory={isFromHistory} />
          <BuzzButton composer={composer} />
        </ButtonRow>
      }
    >
      <PeerBuzzes peerId={peerId} />
      <InterestSections interestIds={card.interests} />
      <Section title={t('peer.links')}>
        {card.fields.length > 0 ? (
          <FieldList fields={card.fields} />
        ) : (
          <AppText color="textSecondary" style={styles.noLinks}>
            {t('peer.noLinks')}
          </AppText>
        )}
      </Section>
      <BlockButton person={person} />
      {composer.isOpen && <BuzzSheet card={card} composer={composer} />}
    </Screen>
  );
}

function InterestSections({interestIds}) {
  const {t} = useTranslation();
  const ownInterests = useSelector(selectOwnInterests);
  const sharedIds = getSharedInterests(interestIds, ownInterests);
  const otherIds = interestIds.filter(
    id => isKnownInterest(id) && !sharedIds.includes(id),
  );

  return (
    <>
      {sharedIds.length > 0 && (
        <Section title={t('peer.sharedInterests')}>
          <InterestPills interestIds={sharedIds} sharedIds={sharedIds} />
        </Section>
      )}
      {otherIds.length > 0 && (
        <Section
          title={t(
            sharedIds.length > 0 ? 'peer.otherInterests' : 'peer.interests',
          )}
        >
          <InterestPills interestIds={otherIds} />
        </Section>
      )}
    </>
  );
}

function BlockButton({person}) {
  const {t} = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <Button
        label={t('peer.block.action')}
        icon="cancel"
        variant="dangerText"
        onPress={() => setIsDialogOpen(true)}
        style={styles.blockButton}
      />
      {isDialogOpen && (
        <BlockDialog person={person} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  centered: {flexGrow: 1, justifyContent: 'center'},
  noLinks: {paddingHorizontal: 2},
  blockButton: {alignSelf: 'center', marginTop: 'auto'},
});

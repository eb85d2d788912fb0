import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {InterestPills} from '../../components/InterestPills';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Spinner} from '../../components/Spinner';
import {findBlock} from '../../domain/block';
import {getSharedInterests, isKnownInterest} from '../../domain/interests';
import {selectBlocks} from '../../redux/blocks/blocksSlice';
import {selectOwnInterests} from '../../redux/radar/peerSelectors';
import {BlockDialog} from '../parts/BlockDialog';
import {FieldList} from '../parts/FieldList';
import {BuzzButton} from './BuzzButton';
import {BuzzSheet} from './BuzzSheet';
import {PeerBuzzes} from './PeerBuzzes';
import {PeerHero} from './PeerHero';
import {SaveContactButton} from './SaveContactButton';
import {useBuzzComposer} from './useBuzzComposer';
import {usePersonSnapshot} from './usePersonSnapshot';

/** Scroll distance, in dp, after which the hero's name is out of view and the header shows it. */
const NAME_SCROLL_OFFSET = 150;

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

  if (person) {
    return (
      <PersonDetail
        onBack={navigation.goBack}
        person={person}
        isFromHistory={isFromHistory}
      />
    );
  }
  return (
    <Screen header={<Header onBack={navigation.goBack} />}>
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

function PersonDetail({person, isFromHistory, onBack}) {
  const {t} = useTranslation();
  const {peerId, card} = person;
  const composer = useBuzzComposer(person);
  const [isNameHidden, setIsNameHidden] = useState(false);

  return (
    <Screen
      header={
        <Header title={isNameHidden ? card.username : null} onBack={onBack} />
      }
      onScroll={({nativeEvent}) =>
        setIsNameHidden(nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)
      }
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
          <Card>
            <ListRow
              icon="link-variant-off"
              title={t('peer.noLinks.title')}
              subtitle={t('peer.noLinks.message')}
            />
          </Card>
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

  blockButton: {alignSelf: 'center', marginTop: 'auto'},
});

import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {spacing} from '../assets/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {ListRow} from './ListRow';
import {useTheme} from './ThemeProvider';
import {Touchable} from './Touchable';
import {resolveVariant} from './variants';

/**
 * A `ListRow` that reveals `swipeActions`, `{name, label, icon, variant, onPress}`, on a swipe.
 * Screen readers get the same actions on the row itself.
 */
export function SwipeableRow({swipeActions, onPress, ...rowProps}) {
  const {colors} = useTheme();
  const swipeableRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);

  function runAction(action) {
    swipeableRef.current.close();
    action.onPress();
  }

  function renderActions() {
    return (
      <View
        aria-hidden={!isOpen}
        style={[styles.actions, !isOpen && styles.hidden]}
      >
        {swipeActions.map(action => (
          <SwipeAction
            key={action.name}
            action={action}
            isOpen={isOpen}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={swipeActions.length > 0}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      childrenContainerStyle={{backgroundColor: colors.surface}}
    >
      <ListRow
        accessibilityActions={swipeActions.map(({name, label}) => ({
          name,
          label,
        }))}
        onAccessibilityAction={({nativeEvent}) =>
          swipeActions
            .find(({name}) => name === nativeEvent.actionName)
            ?.onPress()
        }
        onPress={() => !isOpen && onPress()}
        {...rowProps}
      />
    </Swipeable>
  );
}

function SwipeAction({action, isOpen, onPress}) {
  const {colors} = useTheme();
  const {backgroundStyle, foreground} = resolveVariant(action.variant, colors);

  return (
    <Touchable
      aria-label={action.label}
      disabled={!isOpen}
      onPress={onPress}
      style={[styles.action, backgroundStyle]}
    >
      <Icon name={action.icon} color={foreground} />
      <AppText variant="tab" color={foreground}>
        {action.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row'},
  // Covered actions would otherwise tint the row's rounded corners.
  hidden: {opacity: 0},
  action: {
    minWidth: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.small,
  },
});

import {StyleSheet, View} from 'react-native';
import {radius, sizes, spacing} from '../assets/theme';
import {AppText} from '../components/AppText';
import {Icon} from '../components/Icon';
import {useTheme} from '../components/ThemeProvider';
import {Touchable} from '../components/Touchable';

/** The bottom bar. Its height follows the text size, which React Navigation's own bar does not. */
export function TabBar({state, descriptors, navigation, insets}) {
  const {colors} = useTheme();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    paddingBottom: Math.max(insets.bottom, spacing.tiny),
  };

  function openTab(route) {
    navigation.emit({type: 'tabPress', target: route.key});
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          label={descriptors[route.key].options.title}
          icon={descriptors[route.key].options.icon}
          isSelected={index === state.index}
          onPress={() => openTab(route)}
        />
      ))}
    </View>
  );
}

function Tab({label, icon, isSelected, onPress}) {
  const {colors} = useTheme();
  const color = isSelected ? 'primary' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        collapsable={false}
        style={[
          styles.indicator,
          isSelected && {backgroundColor: colors.primaryContainer},
        ]}
      >
        <Icon name={icon} color={color} />
      </View>
      <AppText variant="tab" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderTopWidth: 1},
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: spacing.tiny,
  },
  indicator: {
    paddingHorizontal: spacing.medium,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});

import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../assets/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {IconTile} from './IconTile';
import {useTheme} from './ThemeProvider';
import {Touchable} from './Touchable';

/**
 * A row of a `Card`, and one focus stop for screen readers.
 * - Start: `icon` (a tile, dropped when the text is large) or any `leading` element.
 * - Middle: `title`, `subtitle`, then `children`. `isTitleTruncated` shortens a long title
 *   unless the text is large.
 * - End: `trailingIcon` (dropped when large text shares the row with `leading`) or any
 *   static `trailing` element.
 * - `action` is a separate control after the row. With large text it moves below the row,
 *   unless `isActionCompact`.
 * Other props go to the row's pressable.
 */
export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  children,
  trailing,
  trailingIcon,
  action,
  isActionCompact,
  isDestructive,
  isTitleTruncated,
  style,
  ...pressableProps
}) {
  const {isLargeText} = useTheme();
  const isStacked = isLargeText && action && !isActionCompact;
  const Content = pressableProps.onPress ? Touchable : View;

  return (
    <View style={[styles.row, isStacked && styles.stackedRow, style]}>
      <Content
        accessible
        style={[styles.content, !isStacked && styles.fill]}
        {...pressableProps}
      >
        {icon && !isLargeText && (
          <IconTile
            icon={icon}
            variant={isDestructive ? 'dangerTonal' : 'tonal'}
          />
        )}
        {leading}
        <View style={styles.fill}>
          <AppText
            variant="bodyStrong"
            color={isDestructive ? 'error' : 'text'}
            numberOfLines={isTitleTruncated && !isLargeText ? 1 : undefined}
            ellipsizeMode="middle"
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
          {children}
        </View>
        {trailing}
        {trailingIcon && !(isLargeText && leading) && (
          <Icon name={trailingIcon} size={22} />
        )}
      </Content>
      {action && (
        <View style={isStacked && styles.stackedAction}>{action}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.small,
    paddingHorizontal: 14,
  },
  stackedRow: {flexDirection: 'column', alignItems: 'stretch'},
  content: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    paddingVertical: spacing.compact,
  },
  fill: {flex: 1},
  stackedAction: {alignItems: 'flex-start', paddingBottom: spacing.compact},
});

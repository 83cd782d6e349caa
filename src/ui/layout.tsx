import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from './theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the spare room in a row. */
  grow?: boolean;
}

/** Children one above another. */
export function Column({
  gap,
  grow,
  style,
  ...props
}: LayoutProps): ReactElement {
  return (
    <View {...props} style={[gap && gaps[gap], grow && styles.grow, style]} />
  );
}

interface RowProps extends LayoutProps {
  /** Moves children to the next line when text is large. */
  wrap?: boolean;
  /** Pushes the first and last child apart. */
  spread?: boolean;
}

/** Children side by side. */
export function Row({
  gap = 's',
  wrap,
  spread,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <Column
      {...props}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(
    Object.entries(space).map(([name, gap]) => [name, { gap }]),
  ),
);
const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

import type { ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageFrame, type PageFrameProps } from './page-frame';
import { column, palette, space } from './theme';
import { usePullToRefresh } from './use-pull-to-refresh';

interface PageProps extends PageFrameProps {
  /** Turns on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** A scrolling page. Its children are spaced evenly. */
export function Page({
  onRefresh,
  children,
  ...frame
}: PageProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const pull = usePullToRefresh(onRefresh);
  return (
    <PageFrame {...frame}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        // A page of text alone must still scroll by keyboard.
        tabIndex={0}
        refreshControl={
          onRefresh && <RefreshControl {...pull} tintColor={palette.green} />
        }
        contentContainerStyle={[
          styles.content,
          { paddingBottom: space.xl + (frame.footer ? 0 : bottom) },
        ]}
      >
        {children}
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    ...column,
    gap: space.l,
    paddingHorizontal: space.l,
    paddingTop: space.xs,
  },
});

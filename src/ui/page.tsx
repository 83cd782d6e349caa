import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageFrame, type PageFrameProps } from './page-frame';
import { column, palette, space } from './theme';
import { usePullToRefresh } from './use-pull-to-refresh';

interface PageProps extends PageFrameProps {
  /** Stays in view below the content. For one main button. */
  footer?: ReactNode;
  /** Turns on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** A scrolling page. Its children are spaced evenly. */
export function Page({
  footer,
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
          { paddingBottom: space.xl + (footer ? 0 : bottom) },
        ]}
      >
        {children}
      </ScrollView>
      {footer ? (
        <View
          style={[
            styles.footer,
            { paddingBottom: space.m + (frame.root ? 0 : bottom) },
          ]}
        >
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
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
  footer: {
    paddingTop: space.m,
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  footerContent: { ...column, gap: space.s, paddingHorizontal: space.l },
});

import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import {
  createContext,
  memo,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { TAB_ORDER_PROPS } from './list-tab-order';
import { RefreshControl } from './refresh-control';
import { spacing, useTheme, type Spacing } from './theme';
import { useIsFirstFrame } from './use-is-first-frame';

export interface ListProps<Item> extends Omit<
  FlashListProps<Item>,
  | 'onScroll'
  | 'onRefresh'
  | 'refreshing'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
> {
  ref?: RefObject<FlashListRef<Item> | null>;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown while `data` is empty: the empty, loading or error state. */
  empty?: ReactNode;
  /** The space between items; none for rows that form one card. */
  gap?: Spacing;
  /** Enables pull to refresh, which spins until the returned promise settles. */
  onRefresh?: () => unknown;
}

/** Wraps the results under a pinned search field. A new value scrolls their list to the top. */
export const SearchQueryContext = createContext<string | undefined>(undefined);

/** Several screens of rows, so that the first frame never reaches the list's end. */
const FIRST_FRAME_ITEM_COUNT = 100;
/** FlashList's default on phones. Its default in a browser is twice as many points. */
const DRAW_DISTANCE = 250;
/** Until the first scroll. At the top of a list, FlashList draws twice this far ahead. */
const INITIAL_DRAW_DISTANCE = 80;

/** FlashList measures its rows on every render, which would delay the screen that covers it. */
const RenderWhileFocused = memo(
  function RenderWhileFocused({ children }: { isFocused: boolean; children: ReactNode }) {
    return children;
  },
  (_previousProps, { isFocused }) => !isFocused,
);

/** A virtualized list that fills a `Screen` or a `Sheet` whose `scroll` is false. */
export function List<Item>({
  ref,
  data,
  header,
  footer,
  empty,
  gap = 'none',
  onRefresh,
  ...listProps
}: ListProps<Item>) {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [hasScrolled, setHasScrolled] = useState(false);
  const Separator = useCallback(() => <View style={{ height: spacing[gap] }} />, [gap]);
  // FlashList lays out every item on mount, so a long list gets the rest after its first frame.
  const isTruncated = useIsFirstFrame((data?.length ?? 0) > FIRST_FRAME_ITEM_COUNT);

  const defaultRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? defaultRef;
  const searchQuery = use(SearchQueryContext);
  useEffect(() => {
    if (searchQuery !== undefined) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchQuery, listRef]);

  async function refreshItems() {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <View style={styles.container}>
      <RenderWhileFocused isFocused={isFocused}>
        <FlashList
          ref={listRef}
          data={isTruncated ? data?.slice(0, FIRST_FRAME_ITEM_COUNT) : data}
          drawDistance={hasScrolled ? DRAW_DISTANCE : INITIAL_DRAW_DISTANCE}
          onScroll={() => setHasScrolled(true)}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          onEndReachedThreshold={0.5}
          // When enabled, an item added at the top is inserted above the viewport, out of sight.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          ItemSeparatorComponent={gap === 'none' ? undefined : Separator}
          ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
          ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
          ListEmptyComponent={<View>{empty}</View>}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={() => void refreshItems()}
                tintColor={colors.accent}
                colors={[colors.accent]}
                progressBackgroundColor={colors.card}
              />
            )
          }
          {...(Platform.OS === 'web' && TAB_ORDER_PROPS)}
          {...listProps}
        />
      </RenderWhileFocused>
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends over the parent's gutters, so that the scroll indicator does not cover the items.
  container: { flex: 1, marginHorizontal: -spacing.xl },
  content: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  header: { gap: spacing.md, paddingTop: 2, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.lg },
});

import { useIsFocused } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { createContext, use, useState, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView } from './form-scroll-view';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { ToastAnchor } from './overlay-outlet';
import { createThemedStyles, sizes, spacing, useIsWide } from './theme';
import { useDocumentTitle } from './use-document-title';

/** App-wide status, such as the offline banner, that the focused screen shows above its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenProps extends ScreenHeaderProps {
  /** Pass `false` when a child, such as `List` or `Table`, scrolls by itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** On a wide window, allows the width of a table and moves `footer` into the header. */
  wide?: boolean;
  /** The main action, pinned above the tab bar and the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({
  scroll = true,
  scrollRef,
  wide,
  footer,
  children,
  ...header
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined && !isWide;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const column = [styles.column, wide && styles.wideColumn];
  const isFooterInHeader = wide && isWide;
  const hasFooter = !!footer && !isFooterInHeader;

  return (
    <View
      role="main"
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingBottom: bottomInset,
          // On a wide window, the side rail covers this inset.
          paddingLeft: isWide ? 0 : insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <DocumentTitle title={header.title} />
      {/* Edge-to-edge Android does not resize the window, so it needs the padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <BannerSlot />
        <View style={column}>
          <ScreenHeader
            {...header}
            actions={
              isFooterInHeader ? (
                <>
                  {header.actions}
                  {footer}
                </>
              ) : (
                header.actions
              )
            }
          />
        </View>
        {scroll ? (
          <FormScrollView
            ref={scrollRef}
            style={isWide && hasFooter && styles.fitContent}
            contentContainerStyle={[column, styles.scrollingBody]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[column, styles.fixedBody]}>{children}</View>
        )}
        <ToastSlot />
        {hasFooter && <View style={[column, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

// These components read the focus themselves, so that navigation does not render all of `Screen`.

function DocumentTitle({ title }: { title: string }) {
  useDocumentTitle(title);
  return null;
}

function ToastSlot() {
  return useIsFocused() && <ToastAnchor />;
}

/** Keeps the banner's height on blur, so that the screen does not shift behind a sheet. */
function BannerSlot() {
  const isFocused = useIsFocused();
  const banner = use(ScreenBannerContext);
  const [height, setHeight] = useState(0);
  return (
    <View
      style={!isFocused && { height }}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {isFocused && banner}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  fitContent: { flexGrow: 0 },
  column: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
  },
  wideColumn: { maxWidth: sizes.wideContentWidth },
  scrollingBody: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  fixedBody: { flex: 1, gap: spacing.md, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.lg },
}));

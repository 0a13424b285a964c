import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useRef, useState, type TouchEvent } from 'react';
import { ActivityIndicator, View, type RefreshControlProps } from 'react-native';
import { Icon } from './icon';
import { createThemedStyles, radii, sizes, spacing } from './theme';

/** How far a finger drags down, in pixels, before releasing it refreshes. */
const REFRESH_DISTANCE = 120;
const INDICATOR_SIZE = sizes.touchTarget;

/** Pull to refresh, which react-native-web omits. Its ScrollView passes itself as `children`. */
export function RefreshControl({
  refreshing,
  onRefresh,
  tintColor,
  style,
  children,
}: RefreshControlProps) {
  const styles = useStyles();
  /** Null unless the current touch began with the list at its top. */
  const startY = useRef<number | null>(null);
  const [pullRatio, setPullRatio] = useState(0);
  /** A touch can end before its last move is rendered. */
  const latestPullRatio = useRef(0);

  function changePullRatio(ratio: number) {
    latestPullRatio.current = ratio;
    setPullRatio(ratio);
  }

  function startPull(event: TouchEvent) {
    startY.current = refreshing ? null : getPullY(event);
  }

  function updatePull(event: TouchEvent) {
    const currentY = getPullY(event);
    if (startY.current === null || currentY === null) return cancelPull();
    changePullRatio(Math.min(Math.max((currentY - startY.current) / REFRESH_DISTANCE, 0), 1));
  }

  function cancelPull() {
    startY.current = null;
    changePullRatio(0);
  }

  function releasePull() {
    if (latestPullRatio.current === 1) void onRefresh?.();
    cancelPull();
  }

  const ratio = refreshing ? 1 : pullRatio;
  const transform = [
    { translateY: ratio * (INDICATOR_SIZE + spacing.md) },
    { rotate: `${ratio * 180}deg` },
  ];
  return (
    <View style={[styles.container, style]}>
      <div
        style={{ display: 'contents' }}
        onTouchStart={startPull}
        onTouchMove={updatePull}
        onTouchEnd={releasePull}
        onTouchCancel={cancelPull}
      >
        {children}
      </div>
      {ratio > 0 && (
        <View style={[styles.indicator, { transform }]}>
          {refreshing ? (
            <ActivityIndicator aria-label="Atualizando" color={tintColor} />
          ) : (
            <Icon icon={RefreshCw} tone={ratio === 1 ? 'accent' : 'muted'} />
          )}
        </View>
      )}
    </View>
  );
}

/** The finger's position, or null when the list is scrolled or several fingers are down. */
function getPullY({ currentTarget, touches }: TouchEvent): number | null {
  const scrollTop = currentTarget.firstElementChild?.scrollTop ?? 0;
  return scrollTop <= 0 && touches.length === 1 ? touches.item(0).clientY : null;
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, overflow: 'hidden' },
  indicator: {
    position: 'absolute',
    top: -INDICATOR_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
}));

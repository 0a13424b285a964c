import { formatMediaName } from '@diario/core/rules/media-text';
import type { MediaItem } from '@diario/core/sync/media/media-items';
import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { createThemedStyles, radii, spacing, useIsWide } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { ClipSlide } from './clip-slide';
import { MediaPill } from './media-pill';
import { MediaThumbnail } from './media-thumbnail';
import { PhotoSlide } from './photo-slide';
import { UploadStatus } from './upload-status';
import { useTechniqueMedia, type TechniqueMediaProps } from './use-technique-media';

/** Renders nothing for a technique that has no media. */
export function MediaCarousel({ techniqueId, media }: TechniqueMediaProps) {
  const items = useTechniqueMedia(techniqueId, media);
  return items.length > 0 && <Carousel key={techniqueId} items={items} />;
}

function useFrameAspectRatio(hasPlayedPortrait: boolean): number {
  const { width, height } = useWindowDimensions();
  if (useIsWide()) return 16 / 9;
  return hasPlayedPortrait && height > width ? 3 / 4 : 5 / 4;
}

function Carousel({ items }: { items: readonly MediaItem[] }) {
  const styles = useStyles();
  // Set by a press and never reset, so that the layout does not shift without user input.
  const [hasPlayedPortrait, setHasPlayedPortrait] = useState(false);
  const aspectRatio = useFrameAspectRatio(hasPlayedPortrait);
  const isFocused = useIsFocused();
  const scrollView = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const activeIndex = Math.max(0, Math.min(scrolledIndex, items.length - 1));

  function scrollToSlide(index: number) {
    scrollView.current?.scrollTo({ x: index * width, animated: false });
  }

  return (
    <Column gap="sm">
      <View
        style={[styles.frame, { aspectRatio }]}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <ScrollView
          ref={scrollView}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          // A rotation resizes the slides, and phones keep the previous offset in points.
          onContentSizeChange={() => scrollToSlide(activeIndex)}
          onScroll={({ nativeEvent }) => {
            if (width > 0) setScrolledIndex(Math.round(nativeEvent.contentOffset.x / width));
          }}
        >
          {items.map((item, index) => {
            const Slide = item.kind === 'photo' ? PhotoSlide : ClipSlide;
            const isActive = isFocused && index === activeIndex;
            return (
              <View key={item.id} style={[styles.slide, { width }]}>
                <Slide
                  item={item}
                  name={formatMediaName(item, index)}
                  isActive={isActive}
                  onPlayPortrait={() => setHasPlayedPortrait(true)}
                />
              </View>
            );
          })}
        </ScrollView>
        {items.length > 1 && (
          <View style={styles.counter}>
            <MediaPill label={`${activeIndex + 1}/${items.length}`} />
          </View>
        )}
      </View>
      {items.length > 1 && (
        <ScrollView horizontal>
          <Row gap="xs" role="radiogroup" aria-label="Mídias">
            {items.map((item, index) => (
              <Touchable
                key={item.id}
                role="radio"
                label={formatMediaName(item, index)}
                aria-checked={index === activeIndex}
                onPress={() => scrollToSlide(index)}
                style={[styles.option, index === activeIndex && styles.activeOption]}
              >
                <MediaThumbnail item={item} />
              </Touchable>
            ))}
          </Row>
        </ScrollView>
      )}
      <UploadStatus items={items} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.media,
  },
  slide: { height: '100%' },
  counter: { position: 'absolute', right: spacing.sm, bottom: spacing.md, pointerEvents: 'none' },
  option: { padding: 2, borderWidth: 2, borderRadius: radii.lg, borderColor: 'transparent' },
  activeOption: { borderColor: colors.accent },
}));

import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { SlideImage } from './slide-parts';

const MAX_SCALE = 4;

export function ZoomablePhoto({ uri, label }: { uri: string; label: string }) {
  const { width, height } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(width / height);
  return (
    // On Android, the content of a modal needs its own gesture root.
    <GestureHandlerRootView>
      <ResumableZoom maxScale={MAX_SCALE} extendGestures>
        <View style={fitContainer(aspectRatio, { width, height })}>
          <SlideImage
            uri={uri}
            label={label}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            allowDownscaling={false}
          />
        </View>
      </ResumableZoom>
    </GestureHandlerRootView>
  );
}

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../ui/touchable';
import { PhotoViewer } from './photo-viewer';
import { MediaFile, SlideImage, SlidePoster, type SlideProps } from './slide-parts';

function FullPhoto({ uri, name }: { uri: string; name: string }) {
  const [isFullScreen, setIsFullScreen] = useState(false);
  return (
    <>
      <Touchable
        label={`Ver ${name} em tela cheia`}
        onPress={() => setIsFullScreen(true)}
        style={StyleSheet.absoluteFill}
      >
        <SlideImage uri={uri} label={name} />
      </Touchable>
      {isFullScreen && <PhotoViewer uri={uri} name={name} onClose={() => setIsFullScreen(false)} />}
    </>
  );
}

export function PhotoSlide({ item, name, isActive }: SlideProps) {
  return (
    <>
      <SlidePoster item={item} />
      {isActive && (
        <MediaFile item={item}>{(uri) => <FullPhoto uri={uri} name={name} />}</MediaFile>
      )}
    </>
  );
}

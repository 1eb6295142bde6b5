import type { ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import clamp from 'lodash/clamp';

import type { AttachmentSource } from '@data/records/attachment';

interface PhotoPagerProps {
  photos: AttachmentSource[];
  height: number;
  initialIndex?: number;
  isScrollEnabled?: boolean;
  onIndexChange(index: number): void;
  renderPhoto(photo: AttachmentSource, index: number): ReactElement;
}

/** Window-wide pages. Only the current page and its neighbours hold a decoded image. */
export function PhotoPager({
  photos,
  height,
  initialIndex = 0,
  isScrollEnabled = true,
  onIndexChange,
  renderPhoto,
}: PhotoPagerProps): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <FlatList
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEnabled={isScrollEnabled && photos.length > 1}
      data={photos}
      keyExtractor={photo => photo.id}
      renderItem={({ item, index }) => (
        <View style={{ width, height }}>{renderPhoto(item, index)}</View>
      )}
      getItemLayout={(_, index) => ({
        index,
        length: width,
        offset: width * index,
      })}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        const index = Math.round(nativeEvent.contentOffset.x / width);
        onIndexChange(clamp(index, 0, photos.length - 1));
      }}
    />
  );
}

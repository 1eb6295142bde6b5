import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Picture } from '@app/components/Picture';
import { useAttachmentUri } from '@data/hooks/useAttachmentUri';
import type { AttachmentSource } from '@data/records/attachment';

import { PhotoPlaceholder } from '../photos/PhotoPlaceholder';

interface CarouselPhotoProps {
  photo: AttachmentSource;
  label: string;
  onPress(): void;
}

export function CarouselPhoto({
  photo,
  label,
  onPress,
}: CarouselPhotoProps): ReactElement {
  const { uri, ...download } = useAttachmentUri(photo, 'original');
  if (uri === null) {
    return <PhotoPlaceholder {...download} />;
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={styles.fill}
    >
      <Picture uri={uri} style={styles.fill} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

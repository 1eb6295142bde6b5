import type { ReactElement } from 'react';
import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useTheme } from '@app/theme/useTheme';
import { DURATIONS_MS } from '@data/design/tokens';

import type { IconTileProps } from './IconTile';
import { IconTile } from './IconTile';

interface PictureProps extends Partial<IconTileProps> {
  uri: string | null | undefined;
}

function FadingImage({
  uri,
  onError,
}: {
  uri: string;
  onError(): void;
}): ReactElement {
  const [opacity] = useState(() => new Animated.Value(0));
  return (
    <Animated.Image
      aria-hidden
      accessibilityIgnoresInvertColors
      source={{ uri }}
      resizeMode="cover"
      fadeDuration={0}
      onLoad={() =>
        Animated.timing(opacity, {
          toValue: 1,
          duration: DURATIONS_MS.fade,
          useNativeDriver: true,
        }).start()
      }
      onError={onError}
      style={[StyleSheet.absoluteFill, { opacity }]}
    />
  );
}

/** A photo that fades in. Shows an icon tile when `uri` is missing or fails to load. */
export function Picture({
  uri,
  icon = 'image-outline',
  color = 'gray',
  size,
  glyphSize,
  style,
}: PictureProps): ReactElement {
  const { colors, radii } = useTheme();
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (!uri || uri === failedUri) {
    return (
      <IconTile
        icon={icon}
        color={color}
        size={size}
        glyphSize={glyphSize}
        style={style}
      />
    );
  }
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.fill },
        size !== undefined && {
          width: size,
          height: size,
          borderRadius: radii.thumbnail,
        },
        style,
      ]}
    >
      <FadingImage key={uri} uri={uri} onError={() => setFailedUri(uri)} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});

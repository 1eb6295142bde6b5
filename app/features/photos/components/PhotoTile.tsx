import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@app/components/Icon';
import { Picture } from '@app/components/Picture';
import { Touchable } from '@app/components/Touchable';
import { useTheme } from '@app/theme/useTheme';
import { useAttachmentUri } from '@data/hooks/useAttachmentUri';
import type { AttachmentDraft } from '@data/records/attachment';

import { REMOVE_BUTTON_OVERHANG, tileStyles } from './tileStyles';

interface PhotoTileProps {
  photo: AttachmentDraft;
  /** The photo's position, from 1. */
  photoNumber: number;
  isCover: boolean;
  onChooseCover?(): void;
  onRemove(): void;
}

export function PhotoTile({
  photo,
  photoNumber,
  isCover,
  onChooseCover,
  onRemove,
}: PhotoTileProps): ReactElement {
  const { colors } = useTheme();
  const { uri } = useAttachmentUri(photo, 'thumbnail');
  const picture = <Picture uri={uri} glyphSize={28} style={tileStyles.tile} />;
  return (
    <View>
      {onChooseCover ? (
        <Touchable
          role="radio"
          aria-label={`Use photo ${photoNumber} as the cover`}
          aria-checked={isCover}
          onPress={onChooseCover}
        >
          {picture}
          {isCover && (
            <View
              style={[
                styles.circle,
                styles.cover,
                { backgroundColor: colors.accent },
              ]}
            >
              <Icon name="star" size={14} color="onAccent" />
            </View>
          )}
        </Touchable>
      ) : (
        <View accessible role="img" aria-label={`Photo ${photoNumber}`}>
          {picture}
        </View>
      )}
      <Touchable
        aria-label={`Remove photo ${photoNumber}`}
        onPress={onRemove}
        style={styles.remove}
      >
        <View style={[styles.circle, { backgroundColor: colors.surface }]}>
          <Icon name="close" size={14} color="text" />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
  },
  cover: { position: 'absolute', left: 4, bottom: 4 },
  // 44 square. It overhangs the tile, whose middle stays free to choose the cover.
  remove: {
    position: 'absolute',
    top: -REMOVE_BUTTON_OVERHANG,
    right: 0,
    paddingTop: REMOVE_BUTTON_OVERHANG + 4,
    paddingRight: 4,
    paddingBottom: 6,
    paddingLeft: 18,
  },
});

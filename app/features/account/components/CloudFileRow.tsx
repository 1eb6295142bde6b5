import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@app/components/IconButton';
import { ListRow } from '@app/components/list/ListRow';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';
import { useCatalog } from '@data/hooks/useInventory';
import type { Attachment } from '@data/records/attachment';
import { formatBytes } from '@data/values/formatCount';

import { AttachmentThumbnail } from './AttachmentThumbnail';

interface CloudFileRowProps {
  file: Attachment;
  onDelete(): void;
}

/** Opens the file's Thing. The delete button is a sibling: VoiceOver skips a nested one. */
export function CloudFileRow({
  file,
  onDelete,
}: CloudFileRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { isLargeText, minTouchSize } = useTheme();
  const { thingId, fileName, bytes } = file;
  const thing = useCatalog().getThing(thingId);
  return (
    <View style={styles.container}>
      <ListRow
        title={thing?.name ?? fileName}
        subtitle={`${formatBytes(bytes)} · ${fileName}`}
        numberOfLines={1}
        style={styles.row}
        leading={!isLargeText && <AttachmentThumbnail attachment={file} />}
        trailing={<View style={{ width: minTouchSize - SPACING.md }} />}
        onPress={() => navigation.push('ThingDetail', { thingId })}
      />
      <IconButton
        icon="trash-can-outline"
        color="textSecondary"
        label={`Delete ${fileName}`}
        onPress={onDelete}
        style={styles.deleteButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  row: { minHeight: 64 },
  deleteButton: { position: 'absolute', right: SPACING.xs },
});

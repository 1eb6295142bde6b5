import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@app/components/IconButton';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/list/ListRow';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { SPACING } from '@data/design/tokens';
import type { AttachmentDraft } from '@data/records/attachment';
import { formatBytes } from '@data/values/formatCount';

interface FileRowProps {
  file: AttachmentDraft;
  onRemove(): void;
}

/** A PDF's row. The remove button is the row's sibling, so that a screen reader reaches both. */
export function FileRow({ file, onRemove }: FileRowProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={styles.container}>
      <ListRow
        title={file.fileName}
        subtitle={`PDF · ${formatBytes(file.bytes)}`}
        numberOfLines={2}
        leading={
          <IconTile icon="file-document-outline" color="orange" size={32} />
        }
        trailing={<View style={styles.buttonSpace} />}
        onPress={() => navigation.navigate('PdfViewer', { file })}
      />
      <IconButton
        icon="close"
        color="textSecondary"
        label={`Remove ${file.fileName}`}
        onPress={onRemove}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  buttonSpace: { width: SPACING.xxl },
  button: { position: 'absolute', right: SPACING.xs },
});

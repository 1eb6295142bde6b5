import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormAction } from '@app/components/form/FormAction';
import { FormGroup } from '@app/components/form/FormGroup';
import { useTheme } from '@app/theme/useTheme';
import type { AttachmentDrafts } from '@data/hooks/useAttachmentDrafts';

import { usePickPdfs } from '../hooks/usePickPdfs';
import { FileRow } from './FileRow';

/** An editor's PDFs. The editor's PhotoStrip shows their import errors. */
export function FileDraftGroup({
  attachments,
}: {
  attachments: AttachmentDrafts;
}): ReactElement {
  const { colors, radii, isAndroid } = useTheme();
  const pickPdfs = usePickPdfs(attachments);
  const rows = attachments.drafts
    .filter(({ type }) => type === 'file')
    .map(file => (
      <FileRow
        key={file.id}
        file={file}
        onRemove={() => attachments.removeDraft(file.id)}
      />
    ));

  return (
    <FormGroup>
      {isAndroid
        ? rows.length > 0 && (
            <View
              style={[
                styles.androidRows,
                {
                  backgroundColor: colors.background,
                  borderRadius: radii.card,
                },
              ]}
            >
              {rows}
            </View>
          )
        : rows}
      <FormAction
        title="Attach PDF"
        icon="paperclip"
        isLoading={pickPdfs.isRunning}
        onPress={pickPdfs.runAction}
      />
    </FormGroup>
  );
}

const styles = StyleSheet.create({ androidRows: { overflow: 'hidden' } });

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@app/components/Text';
import { useServices } from '@app/services/useServices';
import { useTheme } from '@app/theme/useTheme';
import { COLORS, SPACING } from '@data/design/tokens';
import { PAPERS } from '@data/documents/paper';
import {
  createPreview,
  type PrintDocument,
  renderHtml,
} from '@data/documents/PrintDocument';

interface PagePreviewProps {
  document: PrintDocument;
  caption: string;
  maxWidth: number;
}

/** A miniature of a document's first page. */
export function PagePreview({
  document,
  caption,
  maxWidth,
}: PagePreviewProps): ReactElement {
  const { HtmlView } = useServices().views;
  const { colors } = useTheme();
  const width = Math.min(
    maxWidth,
    useWindowDimensions().width - 2 * SPACING.xxxl,
  );
  const { widthPt, heightPt } = PAPERS[document.paper];
  return (
    <View style={styles.container}>
      <View style={[styles.page, { borderColor: colors.separator }]}>
        <HtmlView
          html={renderHtml(createPreview(document, width))}
          accessibilityLabel="Preview of the first page"
          style={{ width, height: (width * heightPt) / widthPt }}
        />
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.xs },
  page: {
    borderWidth: 1,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: COLORS.light.surface,
  },
});

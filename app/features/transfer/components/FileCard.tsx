import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile, type IconTileProps } from '@app/components/IconTile';
import { ListGroup } from '@app/components/list/ListGroup';
import { useTheme } from '@app/theme/useTheme';

interface FileCardProps extends Pick<IconTileProps, 'icon' | 'color'> {
  fileName: string;
  description: string;
}

export function FileCard({
  fileName,
  description,
  icon,
  color,
}: FileCardProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <ListGroup>
      <ListGroup.Row
        title={fileName}
        titleWeight="600"
        subtitle={description}
        style={styles.row}
        leading={
          !isLargeText && <IconTile icon={icon} color={color} size={48} />
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 72 } });

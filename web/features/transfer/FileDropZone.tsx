import type { ReactElement } from 'react';
import { Button, FileTrigger } from 'react-aria-components';

import type { SourceFile } from '@data/files/FileStore';
import { Icon } from '@web/components/Icon';
import { useIncomingFiles } from '@web/features/attachments/useIncomingFiles';
import { toSourceFile } from '@web/files/toSourceFile';

import styles from './Transfer.module.css';

interface FileDropZoneProps {
  label: string;
  icon: string;
  extensions: string[];
  onChoose(source: SourceFile): void;
}

export function FileDropZone({
  label,
  icon,
  extensions,
  onChoose,
}: FileDropZoneProps): ReactElement {
  function chooseFirst(files: Iterable<File> | null): void {
    const [file] = files ?? [];
    if (file) {
      onChoose(toSourceFile(file));
    }
  }
  const isDragging = useIncomingFiles(chooseFirst);

  return (
    <FileTrigger acceptedFileTypes={extensions} onSelect={chooseFirst}>
      <Button
        aria-label={label}
        className={styles.dropZone}
        data-drop-target={isDragging || undefined}
      >
        <Icon path={icon} size={36} />
        <span>
          <strong>{label}</strong> or drop it here
        </span>
      </Button>
    </FileTrigger>
  );
}

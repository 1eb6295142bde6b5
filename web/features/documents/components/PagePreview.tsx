import { type ReactElement, useLayoutEffect, useRef } from 'react';

import { PAPERS } from '@data/documents/paper';
import {
  createPreview,
  type PrintDocument,
} from '@data/documents/PrintDocument';
import textStyles from '@web/theme/text.module.css';

import { showPages } from '../printDocument';
import styles from './Documents.module.css';

const WIDTH = 280;

interface PagePreviewProps {
  document: PrintDocument;
  caption: string;
}

/** A miniature of a document's first page. */
export function PagePreview({
  document,
  caption,
}: PagePreviewProps): ReactElement {
  const host = useRef<HTMLDivElement>(null);
  const { widthPt, heightPt } = PAPERS[document.paper];
  useLayoutEffect(() => {
    showPages(host.current as HTMLElement, createPreview(document, WIDTH));
  }, [document]);

  return (
    <figure className={styles.preview}>
      <div
        ref={host}
        role="img"
        aria-label="Preview of the first page"
        className={styles.page}
        style={{ width: WIDTH, height: (WIDTH * heightPt) / widthPt }}
      />
      <figcaption className={textStyles.caption}>{caption}</figcaption>
    </figure>
  );
}

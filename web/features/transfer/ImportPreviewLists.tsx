import type { ReactElement } from 'react';
import {
  mdiAlertCircleOutline,
  mdiCheckCircleOutline,
  mdiInformationOutline,
} from '@mdi/js';
import kebabCase from 'lodash/kebabCase';

import {
  describeUnchangedRows,
  formatCellAddress,
  type ImportPreview,
  listImportCounts,
} from '@data/csv/describeImport';
import type { Draft } from '@data/csv/DraftTree';
import { IMPORT_MESSAGES } from '@data/csv/importMessages';
import { Banner } from '@web/components/Banner';
import { ThingPicture } from '@web/components/Picture';
import textStyles from '@web/theme/text.module.css';

import { ColorTile } from './ColorTile';
import { LimitBanner } from './LimitBanner';
import { RowGroup, type RowProps } from './RowGroup';
import styles from './Transfer.module.css';

export function ImportPreviewLists({
  preview,
}: {
  preview: ImportPreview;
}): ReactElement {
  const unchangedMessage = describeUnchangedRows(preview);

  function getDraftRowProps(draft: Draft): RowProps {
    return {
      icon: <ThingPicture thing={{ ...draft, cover: null }} size={36} />,
      title: draft.name,
      description: preview.describeDraft(draft),
    };
  }

  return (
    <>
      <dl className={styles.counts}>
        {listImportCounts(preview).map(({ label, count, color }) => (
          <div key={label}>
            <dt className={textStyles.caption}>{label}</dt>
            <dd style={{ color: `var(--color-${kebabCase(color)})` }}>
              {count}
            </dd>
          </div>
        ))}
      </dl>
      {preview.limitMessage && <LimitBanner message={preview.limitMessage} />}
      {unchangedMessage && (
        <Banner tone="accent" icon={mdiCheckCircleOutline}>
          {unchangedMessage}
        </Banner>
      )}
      <RowGroup
        isPaged
        title="Problems"
        footer={IMPORT_MESSAGES.problems}
        items={preview.problems}
        getRowProps={problem => ({
          icon: <ColorTile icon={mdiAlertCircleOutline} color="orange" />,
          title: formatCellAddress(problem),
          description: problem.message,
        })}
      />
      <RowGroup
        isPaged
        title="Good to know"
        items={preview.notices}
        getRowProps={notice => ({
          icon: <ColorTile icon={mdiInformationOutline} color="gray" />,
          title: formatCellAddress(notice),
          description: notice.message,
        })}
      />
      <RowGroup
        isPaged
        title="Things to update"
        items={preview.updates}
        getRowProps={getDraftRowProps}
      />
      <RowGroup
        isPaged
        title="Things to add"
        items={preview.additions}
        getRowProps={getDraftRowProps}
      />
    </>
  );
}

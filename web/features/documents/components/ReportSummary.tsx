import type { ReactElement } from 'react';

import {
  describeReportScope,
  describeReportValue,
} from '@data/documents/report/describeReport';
import {
  EVIDENCE_KINDS,
  listItemsWithout,
} from '@data/documents/report/missingEvidence';
import type { Report } from '@data/documents/report/readReport';
import { useCatalog, useInventory } from '@data/hooks/useInventory';
import { formatCount } from '@data/values/formatCount';
import { useOpenThingEditor } from '@web/features/editor/hooks/useOpenThingEditor';
import textStyles from '@web/theme/text.module.css';

import styles from './Documents.module.css';

/** The report's totals, and which Things lack a photo, a value or a receipt. */
export function ReportSummary({ report }: { report: Report }): ReactElement {
  const { locale } = useInventory();
  const catalog = useCatalog();
  const { editThing } = useOpenThingEditor();
  return (
    <>
      <p className={styles.totals}>
        <strong>{describeReportValue(report, locale)}</strong>
        {describeReportScope(report)}
      </p>
      <div className={styles.evidence}>
        <h3>What an insurer looks for</h3>
        {EVIDENCE_KINDS.map(kind => {
          const items = listItemsWithout(report, kind);
          return items.length === 0 ? (
            <p key={kind}>Every Thing has a {kind}</p>
          ) : (
            <details key={kind}>
              <summary>
                No {kind}: <strong>{formatCount(items.length, 'Thing')}</strong>
              </summary>
              <ul>
                {items.map(({ id, name, parentId }) => (
                  <li key={id}>
                    <button
                      type="button"
                      aria-label={`Edit ${name}`}
                      onClick={() => editThing(id)}
                    >
                      {name}
                    </button>{' '}
                    <span className={textStyles.caption}>
                      {catalog.formatPath(parentId)}
                    </span>
                  </li>
                ))}
              </ul>
            </details>
          );
        })}
      </div>
    </>
  );
}

import type { ReactElement } from 'react';
import { mdiImageOutline, mdiPaperclip } from '@mdi/js';

import { useInventory } from '@data/hooks/useInventory';
import { useToday } from '@data/hooks/useToday';
import { isOverdue } from '@data/maintenance/dueEntries';
import type { Attachment } from '@data/records/attachment';
import type { MaintenanceEntry } from '@data/records/entry';
import { selectPhotos } from '@data/things/thingPhotos';
import { formatDate, formatShortDate } from '@data/values/calendarDate';
import { formatCount } from '@data/values/formatCount';
import { formatMoney } from '@data/values/formatMoney';
import { useOpenDialog } from '@web/components/dialog/useDialog';
import { Icon } from '@web/components/Icon';
import { PdfDialog } from '@web/features/attachments/PdfDialog';
import { PhotoDialog } from '@web/features/attachments/PhotoDialog';
import textStyles from '@web/theme/text.module.css';

import { useOpenEntryEditor } from '../hooks/useOpenEntryEditor';
import styles from './Maintenance.module.css';

interface LogEntryProps {
  entry: MaintenanceEntry;
  /** Null without a due date, and once a later entry has closed it. */
  openDueDate: string | null;
  attachments: Attachment[];
}

export function LogEntry({
  entry,
  openDueDate,
  attachments,
}: LogEntryProps): ReactElement {
  const { locale } = useInventory();
  const today = useToday();
  const openEditor = useOpenEntryEditor();
  const openDialog = useOpenDialog();
  const photos = selectPhotos(attachments, entry.id);
  const { id, thingId, title, cost, currency, notes } = entry;

  return (
    <li className={styles.entry}>
      <div className={styles.entryHeader}>
        <button
          type="button"
          aria-label={`Edit ${title}`}
          onClick={() => openEditor({ thingId, entryId: id })}
        >
          {title}
        </button>
        {cost !== null && (
          <span>{formatMoney({ amount: cost, currency }, locale)}</span>
        )}
      </div>
      <div className={styles.entryFacts}>
        <span>{formatDate(entry.date, locale)}</span>
        {openDueDate && (
          <span>
            {isOverdue(openDueDate, today) ? (
              <span className={textStyles.danger}>Overdue</span>
            ) : (
              `Due ${formatShortDate(openDueDate, today, locale)}`
            )}
          </span>
        )}
        {attachments
          .filter(({ type }) => type === 'file')
          .map(file => (
            <span key={file.id}>
              <button
                type="button"
                onClick={() => openDialog(<PdfDialog file={file} />)}
              >
                <Icon path={mdiPaperclip} size={14} />
                {file.fileName}
              </button>
            </span>
          ))}
        {photos.length > 0 && (
          <span>
            <button
              type="button"
              onClick={() =>
                openDialog(
                  <PhotoDialog
                    title={title}
                    photos={photos}
                    initialIndex={0}
                  />,
                )
              }
            >
              <Icon path={mdiImageOutline} size={14} />
              {formatCount(photos.length, 'photo')}
            </button>
          </span>
        )}
      </div>
      {notes && <p className={styles.notes}>{notes}</p>}
    </li>
  );
}

import type { ReactElement } from 'react';

import { Banner } from '@app/components/Banner';
import { Icon } from '@app/components/Icon';
import { IconTile } from '@app/components/IconTile';
import type { ListRowProps } from '@app/components/list/ListRow';
import {
  describeUnchangedRows,
  formatCellAddress,
  type ImportPreview,
} from '@data/csv/describeImport';
import type { Draft } from '@data/csv/DraftTree';
import { IMPORT_MESSAGES } from '@data/csv/importMessages';
import type { CsvImportFlow } from '@data/csv/useCsvImport';
import { getThingAppearance } from '@data/design/thingIcons';

import { ImportCounts } from './ImportCounts';
import { LimitBanner } from './LimitBanner';
import { PagedGroup } from './PagedGroup';
import { TransferScreen } from './TransferScreen';

interface PreviewStepProps {
  flow: CsvImportFlow;
  preview: ImportPreview;
}

export function PreviewStep({ flow, preview }: PreviewStepProps): ReactElement {
  const unchangedMessage = describeUnchangedRows(preview);

  function getDraftRowProps(draft: Draft): ListRowProps {
    return {
      title: draft.name,
      subtitle: preview.describeDraft(draft),
      numberOfLines: 2,
      leading: <IconTile {...getThingAppearance(draft)} size={40} />,
    };
  }

  return (
    <TransferScreen
      title="Preview"
      task={flow}
      primaryAction={{
        label: preview.confirmLabel,
        onPress: flow.confirmImport,
        isDisabled: preview.fittingDrafts.length === 0,
      }}
      onBack={flow.showMapping}
    >
      <ImportCounts preview={preview} />
      {preview.limitMessage && <LimitBanner message={preview.limitMessage} />}
      {unchangedMessage && (
        <Banner
          tone="accent"
          icon="check-circle-outline"
          message={unchangedMessage}
        />
      )}
      <PagedGroup
        header="Problems"
        footer={IMPORT_MESSAGES.problems}
        items={preview.problems}
        getRowProps={problem => ({
          overline: formatCellAddress(problem),
          title: problem.message,
          leading: <Icon name="alert-circle" size={24} color="danger" />,
        })}
      />
      <PagedGroup
        header="Good to know"
        items={preview.notices}
        getRowProps={notice => ({
          overline: formatCellAddress(notice),
          title: notice.message,
          leading: <Icon name="information-outline" size={24} />,
        })}
      />
      <PagedGroup
        header="Things to update"
        items={preview.updates}
        getRowProps={getDraftRowProps}
      />
      <PagedGroup
        header="Things to add"
        items={preview.additions}
        getRowProps={getDraftRowProps}
      />
    </TransferScreen>
  );
}

import type { EvidenceKind } from '@data/documents/report/missingEvidence';
import type { DocumentScope } from '@data/documents/scope';

export type DocumentsRoutes = {
  /** Without params, the screen offers a choice of Things. */
  Labels: { thingIds: string[] } | undefined;
  ContentsSheet: { thingId: string };
  InsuranceReport: DocumentScope | undefined;
  MissingEvidence: { scope: DocumentScope; kind: EvidenceKind };
  DocumentPreview: { uri: string; fileName: string };
};

export type DocumentsRoutes = {
  Labels: { thingIds: string[] };
  InsuranceReport: { spaceId?: string; thingIds?: string[] } | undefined;
};

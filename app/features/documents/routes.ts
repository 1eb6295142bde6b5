export type DocumentsRoutes = {
  Labels: { thingIds: string[] } | undefined;
  InsuranceReport: { spaceId?: string; thingIds?: string[] } | undefined;
};

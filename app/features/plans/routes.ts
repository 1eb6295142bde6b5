export type PlansRoutes = {
  Plans: { reason?: 'thingLimit' | 'storageQuota' } | undefined;
};

export type PlansResults = {
  Plans: 'upgraded';
};

export type PlansRoutes = {
  Plans: { reason?: 'thingLimit' } | undefined;
};

export type PlansResults = {
  Plans: 'upgraded';
};

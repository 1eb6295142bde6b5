export type OnboardingRoutes = {
  Onboarding: undefined;
};

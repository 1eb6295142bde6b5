import type { ReactElement } from 'react';

import { Banner } from '@app/components/Banner';
import type { ThingLimitError } from '@data/errors';

interface ThingLimitBannerProps {
  error: ThingLimitError;
  /** Tries the write again, which opens Plans. */
  onRetry(): void;
}

export function ThingLimitBanner({
  error,
  onRetry,
}: ThingLimitBannerProps): ReactElement {
  return (
    <Banner
      tone="warning"
      icon="lock-outline"
      title="Not saved yet"
      message={`${error.message} Get Plus to add more.`}
      onPress={onRetry}
    />
  );
}

import type { ReactElement } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { StatusBar } from '@app/components/StatusBar';
import { useServices } from '@app/services/useServices';
import { useAttachmentUri } from '@data/hooks/useAttachmentUri';
import type { AttachmentSource } from '@data/records/attachment';

const BRIGHT_LUMINANCE = 0.5;

/** Keeps the status bar legible on `photo`. Until it is measured, the theme's style applies. */
export function PhotoStatusBar({
  photo,
}: {
  photo: AttachmentSource;
}): ReactElement | null {
  const { imageAnalyzer } = useServices();
  const isFocused = useIsFocused();
  const { uri } = useAttachmentUri(photo, 'thumbnail');
  const { data: luminance } = useQuery({
    queryKey: ['topLuminance', uri],
    queryFn: uri ? () => imageAnalyzer.measureTopLuminance(uri) : skipToken,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });

  if (!isFocused || uri === null || luminance === undefined) {
    return null;
  }
  return (
    <StatusBar
      animated
      barStyle={luminance > BRIGHT_LUMINANCE ? 'dark-content' : 'light-content'}
    />
  );
}

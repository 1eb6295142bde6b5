import { Image } from 'react-native';
import { skipToken, useQuery } from '@tanstack/react-query';

export interface Size {
  width: number;
  height: number;
}

/** Returns the size of an image when it is fitted into `frame`, or `frame` until that is known. */
export function useFittedSize(uri: string | null, frame: Size): Size {
  const { data: size } = useQuery({
    queryKey: ['imageSize', uri],
    queryFn: uri
      ? () =>
          new Promise<Size>((resolve, reject) =>
            Image.getSize(
              uri,
              (width, height) => resolve({ width, height }),
              reject,
            ),
          )
      : skipToken,
    staleTime: Infinity,
  });
  if (!size) {
    return frame;
  }
  const scale = Math.min(frame.width / size.width, frame.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

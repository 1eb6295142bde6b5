import { useEffect, useEffectEvent } from 'react';

export function useWindowEvent<Type extends keyof WindowEventMap>(
  type: Type,
  listener: (event: WindowEventMap[Type]) => void,
): void {
  const onEvent = useEffectEvent(listener);
  useEffect(() => {
    const handleEvent = (event: WindowEventMap[Type]): void => onEvent(event);
    window.addEventListener(type, handleEvent);
    return () => window.removeEventListener(type, handleEvent);
  }, [type]);
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useApp } from './appContext';

/** Whether someone can see this screen. One on a locked phone still counts as focused. */
export function useIsWatched(): boolean {
  const { shell } = useApp();
  const [isInFront, setIsInFront] = useState(true);
  useEffect(() => shell.onFrontChange(setIsInFront), [shell]);
  return useIsFocused() && isInFront;
}

import { AppState } from 'react-native';

/** Returns a function that stops listening. */
export function onFrontChange(listener: (isInFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

export async function untilInFront(): Promise<void> {
  if (AppState.currentState === 'active') return;
  await new Promise<void>((resolve) => {
    const stopListening = onFrontChange((isInFront) => {
      if (!isInFront) return;
      stopListening();
      resolve();
    });
  });
}

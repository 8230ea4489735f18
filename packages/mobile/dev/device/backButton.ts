// Stand-in for Android's back button, which react-native-web lacks: the Escape key presses it.
import { BackHandler } from 'react-native';

export function installBackButton(): void {
  const handlers = new Set<() => boolean | null | undefined>();
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, handler: () => boolean) {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    },
  });
  addEventListener('keyup', ({ key }) => {
    if (key === 'Escape') {
      // The latest handler runs first, and returning true consumes the press.
      [...handlers].reverse().some(handler => handler());
    }
  });
}

// Keeps the appearance preference in the device's storage, and styles the status bar to match.
import { useCallback, useEffect, useState, type PropsWithChildren } from 'react';
import { StatusBar } from 'react-native';

import { AppearanceProvider, useAppearance, type AppearancePreference } from './AppearanceContext';
import { useDevice } from './DeviceContext';

const STORAGE_KEY = 'appearance';

function ThemedStatusBar() {
  const { scheme } = useAppearance();
  return <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />;
}

export function StoredAppearanceProvider({ children }: PropsWithChildren) {
  const { storage } = useDevice();
  const [preference, setPreference] = useState<AppearancePreference | null>(null);

  useEffect(() => {
    storage.getItem(STORAGE_KEY).then(
      value => setPreference(value === 'light' || value === 'dark' ? value : 'system'),
      () => setPreference('system'),
    );
  }, [storage]);

  const savePreference = useCallback(
    (value: AppearancePreference) => {
      setPreference(value);
      void storage.setItem(STORAGE_KEY, value);
    },
    [storage],
  );

  return (
    preference && (
      <AppearanceProvider preference={preference} onPreferenceChange={savePreference}>
        <ThemedStatusBar />
        {children}
      </AppearanceProvider>
    )
  );
}

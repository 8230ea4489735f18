// Renders the app with the browser's stand-ins for its device adapters.
import './phone.css';

import type { ComponentType } from 'react';
import { createRoot } from 'react-dom/client';
import { TextInput, View, type ViewProps } from 'react-native';

import { App } from '../App';
import { previewAdapters } from './device/adapters';
import { installBackButton } from './device/backButton';
import { interceptTransports } from './device/transports';

// react-native-web takes the layout direction from `dir`; the phone takes it from I18nManager.
const DirectionalView = View as ComponentType<ViewProps & { dir?: 'rtl' }>;

/** The bottom sheet's text input finds its native node through methods that the browser lacks. */
function polyfillSheetTextInputs(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.querySelector('input:focus, textarea:focus'),
  });
  for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
    Object.assign(prototype, {
      getScrollableNode() {
        return this;
      },
    });
  }
}

export function renderPhone(rootElement: HTMLElement): void {
  interceptTransports();
  installBackButton();
  polyfillSheetTextInputs();

  createRoot(rootElement).render(
    <DirectionalView dir="rtl" style={{ flex: 1 }}>
      <App adapters={previewAdapters} serverUrl={location.origin} />
    </DirectionalView>,
  );
}

// Everything that a spec file imports.
export { expect, type Page } from '@playwright/test';

export { capture } from './capture';
export { tapNotification, updateDevice, waitForDeviceEvent } from './device';
export { test } from './fixtures';
export { PERSONAS } from './personas';
export { type Server } from './server';

import { readDeviceLocale } from '@regulars/app/device/device-locale.ts';
import type { DeviceLocale } from '@regulars/app/services.ts';

/** Chromium on Linux can report a POSIX locale such as `en-US@posix`, which Intl rejects. */
export function readBrowserLocale(): DeviceLocale {
  return { ...readDeviceLocale(), locale: new Intl.DateTimeFormat().resolvedOptions().locale };
}

import { exportWebBundle } from '@regulars/dev/host/expo-cli.ts';

/** Set `REUSE_BUNDLE=1` to skip the export when only tests or server code changed. */
export default async function buildBundle() {
  if (!process.env.REUSE_BUNDLE) await exportWebBundle();
}

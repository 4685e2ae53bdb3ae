import { UserError } from '@regulars/core/errors/user-error.ts';
import * as Sms from 'expo-sms';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import type { Launcher } from '../services.ts';

async function openUrl(url: string, failureMessage: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch {
    // iOS also rejects when the owner cancels its confirmation of a call.
    if (!(await Linking.canOpenURL(url))) throw new UserError(failureMessage);
  }
}

export const launcher: Launcher = {
  startCall: (phone) => openUrl(`tel:${phone}`, 'This device can’t make calls.'),
  async composeText(phone, body) {
    if (!(await Sms.isAvailableAsync())) throw new UserError('This device can’t send texts.');
    const { result } = await Sms.sendSMSAsync(phone, body);
    return result !== 'cancelled';
  },
  composeEmail(email, subject, body) {
    const recipient = email.split('@').map(encodeURIComponent).join('@');
    return openUrl(
      `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`,
      'There is no mail app on this device.',
    );
  },
  async openWebPage(url) {
    await openBrowserAsync(url);
  },
  openAppSettings: () => Linking.openSettings(),
};

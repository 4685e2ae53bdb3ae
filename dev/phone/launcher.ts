import type { Launcher } from '@regulars/app/services.ts';
import { showPermissionSettings } from './permissions.ts';
import { showSystemDialog } from './system-dialog.ts';

export const launcher: Launcher = {
  async startCall(phone) {
    await showSystemDialog({ title: 'Phone app', content: [`Calling ${phone}`], buttons: ['End call'] });
  },
  async composeText(phone, body) {
    return (
      (await showSystemDialog({
        title: 'Messages app',
        content: [`To: ${phone}`, body],
        buttons: ['Send', 'Cancel'],
      })) === 'Send'
    );
  },
  async composeEmail(email, subject, body) {
    await showSystemDialog({
      title: 'Mail app',
      content: [`To: ${email}`, subject, body],
      buttons: ['Send', 'Cancel'],
    });
  },
  openWebPage(url) {
    open(url, '_blank', 'noopener');
    return Promise.resolve();
  },
  openAppSettings: showPermissionSettings,
};

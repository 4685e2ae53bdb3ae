import type { PhoneCommand } from '../protocol.ts';
import { setNetworkType } from './network.ts';
import { restartWithSetup } from './setup-tasks.ts';

export function listenForCommands(): void {
  addEventListener('message', ({ source, data: command }: MessageEvent<PhoneCommand>) => {
    if (source !== parent) return;
    switch (command.type) {
      case 'setNetwork':
        return setNetworkType(command.network);
      case 'reinstall':
      case 'loadSampleBook':
        return restartWithSetup(command);
    }
  });
}

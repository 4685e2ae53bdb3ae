import { createContext } from 'react';

export interface ScreenFrame {
  /** Undefined on the first screen of a tab. */
  goBack?: () => void;
  /** The height that the tab bar or the home indicator covers. */
  bottomInset: number;
}

/** What the navigator tells `Screen` about its surroundings. */
export const ScreenFrameContext = createContext<ScreenFrame>({ bottomInset: 0 });

/** A warning that `Screen` pins below its header. */
export const ScreenWarningContext = createContext<string | null>(null);

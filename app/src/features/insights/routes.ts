import type { Figure } from '@regulars/book/insights/figure-clients.ts';
import type { GapSearch } from '@regulars/book/insights/gap-queries.ts';
import type { ScreenDefinitions } from '../../navigation/routes.ts';
import { FigureClientsScreen } from './FigureClientsScreen.tsx';
import { FillGapScreen } from './gaps/FillGapScreen.tsx';
import { InsightsScreen } from './InsightsScreen.tsx';
import { RhythmsScreen } from './rhythms/RhythmsScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Insights: undefined;
    FigureClients: { figure: Figure };
    Rhythms: undefined;
    FillGap: GapSearch;
  }
}

export const insightScreens: ScreenDefinitions = {
  Insights: { getComponent: () => InsightsScreen },
  FigureClients: { getComponent: () => FigureClientsScreen },
  Rhythms: { getComponent: () => RhythmsScreen },
  FillGap: { getComponent: () => FillGapScreen },
};

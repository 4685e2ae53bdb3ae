import type { Figure } from '@regulars/book/insights/figure-clients.ts';
import { useAppNavigation } from '../../navigation/routes.ts';

/** Returns the function that opens the list of a figure's clients. */
export function useOpenFigure(): (figure: Figure) => void {
  const navigation = useAppNavigation();
  return (figure) => navigation.navigate('FigureClients', { figure });
}

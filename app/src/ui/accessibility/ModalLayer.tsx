import { without } from 'es-toolkit';
import {
  createContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { useRequiredContext } from '../../state/required-context.ts';

/** The ids of the mounted layers, from the bottom to the top. */
const LayerStackContext = createContext<[string[], Dispatch<SetStateAction<string[]>>] | null>(null);

export function ModalLayerProvider({ children }: PropsWithChildren): ReactElement {
  return <LayerStackContext value={useState<string[]>([])}>{children}</LayerStackContext>;
}

/**
 * Fills its parent. Screen readers reach only the layer that was mounted last: Android ignores
 * `aria-modal`, and iOS applies it only to sibling views, which a portal does not have.
 */
export function ModalLayer(props: Pick<ViewProps, 'children' | 'onAccessibilityEscape'>): ReactElement {
  const [layerIds, setLayerIds] = useRequiredContext(LayerStackContext, 'ModalLayerProvider');
  const layerId = useId();
  const isCovered = layerIds.slice(0, -1).includes(layerId);

  useEffect(() => {
    setLayerIds((ids) => [...ids, layerId]);
    return () => setLayerIds((ids) => without(ids, layerId));
  }, [layerId, setLayerIds]);

  return (
    <View
      {...props}
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={{ flex: 1 }}
    />
  );
}

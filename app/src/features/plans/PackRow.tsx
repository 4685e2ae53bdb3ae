import type { Pack } from '@regulars/core/plans/products.ts';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { ListRow } from '../../ui/ListRow.tsx';

interface PackRowProps {
  pack: Pack;
  price: string | undefined;
  isPending: boolean;
  onBuy: (pack: Pack) => void;
}

export function PackRow({ pack, price, isPending, onBuy }: PackRowProps): ReactElement {
  return (
    <ListRow
      title={pack.name}
      subtitle={price}
      trailing={
        <Button
          isCompact
          label="Buy"
          accessibleName={`Buy ${pack.name}`}
          variant="tonal"
          isDisabled={!price}
          isPending={isPending}
          onPress={() => onBuy(pack)}
        />
      }
    />
  );
}

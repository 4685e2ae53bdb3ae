import { updateWebsiteDraft } from '@regulars/book/website/website-draft.ts';
import { PALETTE_NAMES, PALETTES, type PaletteName } from '@regulars/core/website/palettes.ts';
import type { WebsiteContent } from '@regulars/core/website/website-content.ts';
import { capitalize } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBookAction } from '../../state/use-action.ts';
import { Card } from '../../ui/Card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme/ThemeProvider.tsx';
import { MIN_TARGET_SIZE, radius, spacing } from '../../ui/theme/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { PhotoImage } from '../photos/PhotoImage.tsx';

const COVER_WIDTH = 96;

function PaletteSwatch({ palette, isSelected }: { palette: PaletteName; isSelected: boolean }): ReactElement {
  const borderColor = useColors().outline;
  const updateDraft = useBookAction(updateWebsiteDraft);
  const { hero, onHero } = PALETTES[palette];
  return (
    <Touchable
      role="radio"
      aria-label={capitalize(palette)}
      aria-checked={isSelected}
      onPress={() => updateDraft.run({ palette })}
      style={[styles.swatch, { backgroundColor: hero, borderColor }]}
    >
      {isSelected && <View style={[styles.selectionMark, { backgroundColor: onHero }]} />}
    </Touchable>
  );
}

/** A miniature of the top of the page, with the choice of palettes. */
export function PaletteCard({ content }: { content: WebsiteContent }): ReactElement {
  const { hero, onHero } = PALETTES[content.palette];
  const [coverPhotoId] = content.photoIds;
  const businessName = content.businessName || 'Your business';
  return (
    <Card style={styles.card}>
      <Row gap="lg" align="flex-end" style={[styles.hero, { backgroundColor: hero }]}>
        <Column fill gap="xs" justify="center" style={styles.heroText}>
          {content.headline ? (
            <Text variant="small" numberOfLines={1} style={{ color: onHero }}>
              {businessName}
            </Text>
          ) : null}
          <Text variant="title" numberOfLines={3} style={{ color: onHero }}>
            {content.headline || businessName}
          </Text>
        </Column>
        {coverPhotoId && <PhotoImage photoId={coverPhotoId} variant="thumbnail" style={styles.cover} />}
      </Row>
      <Row role="radiogroup" aria-label="Colors" justify="space-around" style={styles.swatches}>
        {PALETTE_NAMES.map((palette) => (
          <PaletteSwatch key={palette} palette={palette} isSelected={palette === content.palette} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  hero: { paddingHorizontal: spacing.lg },
  heroText: { minHeight: 136, paddingVertical: spacing.lg },
  cover: {
    width: COVER_WIDTH,
    height: 120,
    borderTopLeftRadius: COVER_WIDTH / 2,
    borderTopRightRadius: COVER_WIDTH / 2,
  },
  swatches: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  swatch: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  selectionMark: { width: spacing.lg, height: spacing.lg, borderRadius: radius.pill },
});

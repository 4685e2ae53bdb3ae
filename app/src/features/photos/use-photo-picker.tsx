import { useState, type ReactNode } from 'react';
import { useAction } from '../../state/use-action.ts';
import { useServices } from '../../state/use-services.ts';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { ActionSheet } from '../../ui/Sheet.tsx';
import type { PhotoKind, PhotoSource, PickedPhoto } from './photo-picker.ts';

const SHEET_TITLES = { gallery: 'Add photos', avatar: 'Profile photo', logo: 'Logo' };

const DENIAL_EXPLANATIONS = {
  camera: {
    title: 'Camera access is off',
    message: 'Regulars uses the camera only when you take a photo. Turn it on in Settings, then try again.',
  },
  library: {
    title: 'Photo access is off',
    message: 'Regulars copies only the photos you choose. Turn on access in Settings, then try again.',
  },
};

export interface PhotoPickerControl {
  openSheet: () => void;
  /** The choice between camera and library. The caller renders it. */
  sheet: ReactNode;
  isPending: boolean;
}

/** `onPick` receives at least one photo. The photos are released when it settles. */
export function usePhotoPicker(kind: PhotoKind, onPick: (photos: PickedPhoto[]) => Promise<void>): PhotoPickerControl {
  const { photoPicker, launcher } = useServices();
  const { confirm } = useFeedback();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function explainDenial(source: PhotoSource): Promise<void> {
    if (await confirm({ ...DENIAL_EXPLANATIONS[source], confirmLabel: 'Settings', cancelLabel: 'Not now' }))
      await launcher.openAppSettings();
  }

  const pickPhotos = useAction(async (source: PhotoSource) => {
    const photos = await photoPicker.pickPhotos(source, kind);
    if (photos === 'denied') return explainDenial(source);
    try {
      if (photos.length > 0) await onPick(photos);
    } finally {
      for (const photo of photos) await photo.release();
    }
  });

  return {
    openSheet: () => setIsSheetOpen(!pickPhotos.isPending),
    isPending: pickPhotos.isPending,
    sheet: isSheetOpen && (
      <ActionSheet
        title={SHEET_TITLES[kind]}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          { label: 'Take photo', icon: 'camera-outline', onPress: () => pickPhotos.run('camera') },
          { label: 'Choose from library', icon: 'image-multiple-outline', onPress: () => pickPhotos.run('library') },
        ]}
      />
    ),
  };
}

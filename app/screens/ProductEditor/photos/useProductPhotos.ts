import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';

import type { Product } from '@/api';
import { useServices } from '@/services';
import { useAppDispatch } from '@/store';

import { type DraftPhoto, savePhotoDraft } from './savePhotoDraft';

export type SaveStatus = 'idle' | 'saving' | 'failed';

export interface ProductPhotos {
  /** In display order. The first is the cover. */
  items: DraftPhoto[];
  hasChanges: boolean;
  saveStatus: SaveStatus;
  addPhoto: (uri: string) => void;
  movePhoto: (photo: DraftPhoto, targetIndex: number) => void;
  removePhoto: (photo: DraftPhoto) => void;
  /** Rejects with the first error, and is safe to repeat. */
  savePhotos: (savedProduct: Product) => Promise<void>;
}

/** A product's photos as a draft, which follows the server until its first edit. */
export function useProductPhotos(product: Product | undefined): ProductPhotos {
  const dispatch = useAppDispatch();
  const { serverUrl } = useServices();
  const [editedPhotos, setEditedPhotos] = useState<DraftPhoto[]>();
  const [removedUrls, setRemovedUrls] = useState<string[]>([]);
  const [saveStatus, setSaveStatus] = useState<SaveStatus>('idle');

  const storedPhotos = (product?.imageUrls ?? []).map((imageUrl) => ({
    id: imageUrl,
    uri: serverUrl + imageUrl,
    imageUrl,
  }));
  const photos: DraftPhoto[] = editedPhotos ?? storedPhotos;
  const hasChanges = editedPhotos !== undefined;

  function addPhoto(uri: string): void {
    setEditedPhotos([...photos, { id: nanoid(), uri }]);
  }

  function movePhoto(photo: DraftPhoto, targetIndex: number): void {
    const otherPhotos = photos.filter(({ id }) => id !== photo.id);
    setEditedPhotos([
      ...otherPhotos.slice(0, targetIndex),
      photo,
      ...otherPhotos.slice(targetIndex),
    ]);
  }

  function removePhoto(photo: DraftPhoto): void {
    setEditedPhotos(photos.filter(({ id }) => id !== photo.id));
    if (photo.imageUrl) {
      setRemovedUrls([...removedUrls, photo.imageUrl]);
    }
  }

  function replacePhoto(newPhoto: DraftPhoto): void {
    setEditedPhotos((currentPhotos) =>
      currentPhotos?.map((photo) => (photo.id === newPhoto.id ? newPhoto : photo)),
    );
  }

  async function savePhotos(savedProduct: Product): Promise<void> {
    if (!hasChanges) {
      return;
    }
    setSaveStatus('saving');
    try {
      await dispatch(savePhotoDraft(savedProduct.id, { photos, removedUrls }, replacePhoto));
      setSaveStatus('idle');
    } catch (error) {
      setSaveStatus('failed');
      throw error;
    }
  }

  return { items: photos, hasChanges, saveStatus, addPhoto, movePhoto, removePhoto, savePhotos };
}

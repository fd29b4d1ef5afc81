import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useAppContext, useAppMutation } from '../../data/app-context-hooks';
import { deleteUnusedPhotos, pickPhoto } from '../../data/events/event-photos';
import { runLogged } from '../../jobs/run-logged';
import type { PhotoSource } from '../../platform/photos/photos';

/** A photo is stored as soon as it is picked, so closing the editor deletes the unsaved ones. */
export function usePickPhotoMutation(
  onPicked: (photoPath: string) => void,
): UseMutationResult<void, Error, PhotoSource> {
  const context = useAppContext();
  const pickedPathsRef = useRef<string[]>([]);

  useEffect(() => {
    const pickedPaths = pickedPathsRef.current;
    return () => {
      void runLogged(context, 'photo cleanup', () => deleteUnusedPhotos(context, pickedPaths));
    };
  }, [context]);

  return useAppMutation(async (_context, source: PhotoSource) => {
    const result = await pickPhoto(context, source);
    if (result.kind !== 'picked') return;
    pickedPathsRef.current.push(result.photoPath);
    onPicked(result.photoPath);
  });
}

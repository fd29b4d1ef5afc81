import { writePersonalData, type AppContext } from '../app-context';
import { putSettings, readSettings } from '../settings/settings';

export function setStopFavorite(
  context: AppContext,
  { stopName, isFavorite }: { stopName: string; isFavorite: boolean },
): Promise<void> {
  return writePersonalData(context, async (transaction) => {
    const { favoriteStopNames } = await readSettings(transaction);
    const otherNames = favoriteStopNames.filter((name) => name !== stopName);
    await putSettings(transaction, {
      favoriteStopNames: isFavorite ? [...otherNames, stopName] : otherNames,
    });
  });
}

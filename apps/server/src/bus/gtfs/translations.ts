import { readOptionalTable, type GtfsFiles, type TableName } from './gtfs-table.ts';

type TranslatedField = { tableName: TableName; recordId: string | null; text: string };

export type Translations = {
  findEnglish: (field: TranslatedField) => string | null;
  findKana: (field: TranslatedField) => string | null;
};

const NAME_FIELD_PATTERN = /_(name|headsign)$/;

/** Feeds pad names with ideographic spaces. */
export function normalizeName(name: string): string {
  return name.replaceAll(/\s+/g, ' ');
}

/**
 * Reads the translations of names and headsigns, which a feed keys by record or by value.
 * GTFS-JP before version 3 has only the columns `trans_id`, `lang` and `translation`.
 */
export function readTranslations(files: GtfsFiles): Translations {
  const translationsByKey = new Map<string, string>();
  for (const row of readOptionalTable(files, 'translations')) {
    const fieldName = row.findText('field_name');
    const translation = row.findText('translation');
    if (translation === null || (fieldName && !NAME_FIELD_PATTERN.test(fieldName))) continue;

    const language = (row.findText('language') ?? row.getText('lang')).toLowerCase();
    const sourceText = row.findText('field_value') ?? row.findText('trans_id');
    const key = sourceText
      ? [language, normalizeName(sourceText)]
      : [language, row.findText('table_name'), row.findText('record_id')];
    translationsByKey.set(JSON.stringify(key), normalizeName(translation));
  }

  function findTranslation(language: string, { tableName, recordId, text }: TranslatedField) {
    const byRecord = translationsByKey.get(JSON.stringify([language, tableName, recordId]));
    return byRecord ?? translationsByKey.get(JSON.stringify([language, text])) ?? null;
  }

  return {
    findEnglish: (field) => findTranslation('en', field),
    findKana: (field) => findTranslation('ja-hrkt', field),
  };
}

import { CatalogImportError } from './catalog-import-error.ts';

/** The index of each column that is imported. 教室 is for university members only, so is not one. */
export type CatalogColumns = {
  code: number;
  title: number;
  credits: number;
  terms: number;
  slots: number;
  instructor: number;
  remarks: number;
  titleEn: number;
};

export const CODE_HEADER = '科目番号';

/** The columns of KdB's CSV export, which has no header row. */
export const DEFAULT_HEADER = [
  CODE_HEADER,
  '科目名',
  '授業方法',
  '単位数',
  '標準履修年次',
  '実施学期',
  '曜時限',
  '担当教員',
  '授業概要',
  '備考',
  '科目等履修生申請可否',
  '申請条件',
  '短期留学生申請可否',
  '申請条件',
  '英語(日本語)科目名',
  '科目コード',
  '要件科目名',
  'データ更新日',
];

export function findColumns(header: string[]): CatalogColumns {
  const names = header.map((name) => name.normalize('NFKC'));

  function findColumn(name: string): number {
    const index = names.indexOf(name);
    if (index === -1) throw new CatalogImportError(`The header row has no ${name} column.`);
    return index;
  }

  return {
    code: findColumn(CODE_HEADER),
    title: findColumn('科目名'),
    credits: findColumn('単位数'),
    terms: findColumn('実施学期'),
    slots: findColumn('曜時限'),
    instructor: findColumn('担当教員'),
    remarks: findColumn('備考'),
    titleEn: findColumn('英語(日本語)科目名'),
  };
}

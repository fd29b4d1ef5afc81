import { defineText } from '../define-text';

export const backupText = defineText({
  en: {
    title: 'Backup and export',
    restoreShortcut: 'Restore data',
    counts: {
      courses: 'Courses',
      classes: 'Classes',
      events: 'Events',
      assignments: 'Assignments',
      deadlines: 'Deadlines',
      photos: 'Photos',
    },
    file: {
      title: 'Backup',
      hint: 'Take everything to a new phone',
      emptyTitle: 'Moving from another phone?',
      emptyHint: 'Choose the backup you saved there',
      save: 'Save a backup',
      restore: 'Restore from a backup',
      footnote:
        'Includes attendance, points and settings.\nYour manaba password is never included.',
      saving: 'Making your backup…',
      checking: 'Checking the file…',
    },
    calendar: {
      title: 'Export to a calendar',
      hint: 'An .ics file for Apple or Google Calendar',
      range: 'Dates to export',
      export: 'Export calendar',
      deadlinePrefix: 'Due: ',
      emptyTitle: 'Nothing to export yet',
      emptyHint: 'Add a course, event or deadline.',
      footnote: 'Follows holidays and substitute days.\nLater changes are not synced.',
    },
    confirm: {
      title: 'Restore this backup?',
      message: 'It replaces the data on this phone.\nThis can’t be undone.',
      savedAt: 'Saved {{date}}, {{year}} at {{time}}',
      currentData: 'On this phone now (will be replaced)',
      currentDataHint: 'To keep it, cancel and save a backup first.',
      restore: 'Restore',
    },
    restoring: {
      title: 'Restoring…',
      hint: 'Keep the app open.',
      leaveBlocked: 'Wait until the restore finishes',
    },
    restored: {
      title: 'Backup restored',
      hint: 'Everything is back where it was.',
      linkLms: 'Link manaba again',
      linkLmsHint: 'To keep getting assignments',
      openTimetable: 'Open timetable',
    },
    error: {
      damaged: {
        title: 'This backup is damaged',
        message: 'Nothing was changed.\nCopy the file again or choose another.',
      },
      not_backup: {
        title: 'This file isn’t a backup',
        message: 'Nothing was changed.\nChoose a ZIP file that this app saved.',
      },
      newer_version: {
        title: 'This backup is from a newer version',
        message: 'Nothing was changed.\nUpdate the app, then try again.',
      },
      too_large: {
        title: 'This file is too large',
        message: 'Nothing was changed. A backup can be up to {{megabytes}} MB.',
      },
      too_many_photos: {
        title: 'Too much data for one backup',
        message: 'The limit is {{megabytes}} MB. Remove some event photos and try again.',
      },
      unreadable: 'Couldn’t open the file. Download it to this phone and try again.',
      restoreFailed: 'Couldn’t restore. Nothing was changed. Check your free storage.',
    },
  },
  ja: {
    title: '保存と書き出し',
    restoreShortcut: '引き継ぎ',
    counts: {
      courses: '科目',
      classes: '授業',
      events: '予定',
      assignments: '課題',
      deadlines: '締め切り',
      photos: '写真',
    },
    file: {
      title: 'バックアップ',
      hint: '機種変更や故障に備えて',
      emptyTitle: 'データの引き継ぎ',
      emptyHint: '前の端末から移せます',
      save: 'バックアップを保存',
      restore: 'ファイルから復元',
      footnote: '出欠・ポイント・設定も保存します。\nmanaba のパスワードは含みません。',
      saving: 'バックアップを作成中…',
      checking: 'ファイルを確認中…',
    },
    calendar: {
      title: 'カレンダーの書き出し',
      hint: 'Apple・Google 対応の .ics 形式',
      range: '書き出す期間',
      export: '書き出す',
      deadlinePrefix: '締め切り: ',
      emptyTitle: '予定がありません',
      emptyHint: '授業や予定を追加しましょう。',
      footnote: '休業日と振替授業日を反映します。\n自動では更新されません。',
    },
    confirm: {
      title: '復元しますか？',
      message: 'この端末のデータを置き換えます。\n元には戻せません。',
      savedAt: '{{year}}年{{date}} {{time}} に保存',
      currentData: '置き換わる今のデータ',
      currentDataHint: '残すには、先にバックアップしてください。',
      restore: '復元する',
    },
    restoring: {
      title: '復元しています…',
      hint: 'このままお待ちください。',
      leaveBlocked: '復元が終わるまでお待ちください',
    },
    restored: {
      title: '復元しました',
      hint: 'すぐに使えます。',
      linkLms: 'manaba と連携し直す',
      linkLmsHint: '課題の同期を再開します',
      openTimetable: '時間割を見る',
    },
    error: {
      damaged: {
        title: 'ファイルが壊れています',
        message: 'データは元のままです。\n別のバックアップを選んでください。',
      },
      not_backup: {
        title: 'バックアップではありません',
        message: 'データは元のままです。\n保存した ZIP を選んでください。',
      },
      newer_version: {
        title: '新しいバージョンのファイルです',
        message: 'データは元のままです。\nアプリの更新が必要です。',
      },
      too_large: {
        title: 'ファイルが大きすぎます',
        message: 'データは元のままです。\n復元できるのは {{megabytes}} MB までです。',
      },
      too_many_photos: {
        title: 'データが多すぎます',
        message: '保存できるのは {{megabytes}} MB までです。\n予定の写真を減らしてください。',
      },
      unreadable: 'ファイルを開けませんでした。\n先に端末へ保存してください。',
      restoreFailed: '復元できませんでした。\nデータは元のままです。\n空き容量をご確認ください。',
    },
  },
});

import type { refresh as english } from '../en/refresh';

export const refresh: typeof english = {
  action: '新しいメールを取り込む',
  checking: '新しいメールを確認中…',
  importing: 'メールを取り込み中',
  progress: '{{saved, number}} / {{total, number}}通',
  stop: '停止',
  newMessages_one: '新着メール {{count}}通',
  newMessages_other: '新着メール {{count, number}}通',
  upToDate: '最新の状態です',
  offline: 'オフラインです。取り込み済みのメールを表示しています',
  incomplete: '取り込めなかったメールがあります',
  sampleOnly:
    'サンプルメールは更新されません。メールボックスを追加すると、自分のメールを取り込めます。',
  noMailbox: 'メールボックスを追加すると、メールを取り込めます。',
  stopped: '取り込みを止めました。下に引くと再開します。',
  storageFull: '空き容量がないため、取り込みを止めました',
  saved_one: '{{count}}通を保存しました。',
  saved_other: '{{count, number}}通を保存しました。',
  skipped_one: '{{count}}通は取得できなかったため、次回もう一度試します。',
  skipped_other: '{{count, number}}通は取得できなかったため、次回もう一度試します。',
  inFolder: '{{folder}}: {{cause}}',
  editMailbox: 'メールボックスを編集',
  sampleOffer: {
    title: 'あなたのメールを取り込みました',
    body: '検索結果に混ざらないよう、サンプルメールを削除しますか？',
    remove: 'サンプルメールを削除',
  },
  sampleFailed: 'サンプルメールを変更できませんでした。端末の空き容量を確かめてください。',
};

import type { search as english } from '../en/search';

export const search: typeof english = {
  field: 'メールを検索',
  placeholder: 'メールに質問する',
  clear: '質問を消す',
  settings: '設定',
  welcome: {
    title: 'メールに聞いてみよう',
    body: '日時も金額も、ふだんの言葉で。\nメールは読み取るだけで、\n保存先はこの端末の中だけです。',
    addMailbox: 'メールボックスを追加',
    trySample: 'サンプルメールで試す',
  },
  emptyMailbox: {
    title: 'メールはまだありません',
    body: '下に引いて取り込むか、設定でメールボックスのフォルダを確かめてください。',
  },
  tryAsking: 'こんなふうに聞けます',
  examples: ['明日の予定', '今週の予定', '昨日届いたメール'],
  sampleExamples: ['駐車場の契約はいつ？', '明日の予定', '今週の予定'],
  newest: '最近のメール',
  updated: '{{messages}} · 更新 {{ago}}',
  results_one: '{{count}}件',
  results_other: '{{count}}件',
  topResults: '上位{{shown}}件',
  matchingMail: '該当するメール',
  searching: 'メールを読み込み中',
  arrived: '{{range}}に受信',
  from: '差出人: {{sender}}',
  showing: '「{{used}}」で検索',
  noMatch: {
    title: 'メールが見つかりません',
    body: '言葉を変えるか、下に引いて新しいメールを取り込んでみてください。',
    inRange:
      '{{range}}に該当するものはありません。日付を変えるか、下に引いて新しいメールを取り込んでみてください。',
  },
  tooLong: {
    title: '質問が長すぎます',
    body: '{{limit}}文字以内にしてください。キーワードだけでも探せます。',
  },
  failed: {
    title: 'メールを読み込めませんでした',
    body: 'データは無事です。もう一度お試しください。',
  },
  noSubject: '（件名なし）',
  noSender: '差出人不明',
  new: '新着',
  source: 'スター付きの出典',
  hasAttachments: '添付ファイルあり',
};

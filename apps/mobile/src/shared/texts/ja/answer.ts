import type { answer as english } from '../en/answer';

export const answer: typeof english = {
  ask: { device: '短い回答を見る', server: 'サーバーに質問する' },
  device: 'この端末で作った回答',
  server: 'あなたのサーバーの回答',
  scripted: 'デモ表示（AIではありません）',
  waiting: { device: 'メールを読んでいます…', server: 'サーバーに問い合わせています…' },
  sources_one: '出典',
  sources_other: '出典',
  closestMatch: 'いちばん近いメール',
  unverified: 'メールに見つからない内容: {{facts}}',
  reminder: '回答は要約です。大切な内容はスター付きのメールで確かめてください。',
  unavailable: 'AI回答は使えません（{{reason}}）',
  reason: {
    notSupported: '非対応の端末',
    turnedOff: '端末のAIがオフ',
    downloading: 'ダウンロード中',
    disabled: '設定でオフ',
  },
  schedule: {
    title: 'メールにある予定',
    note: '原文のまま引用しています',
    none: 'この期間の予定が書かれたメールはありません。',
    changed: '変更・中止 {{count}}件',
    others_one: 'そのほか {{count}}件',
    others_other: 'そのほか {{count}}件',
    seeChange: '変更のメールを見る',
    dropped: '変更・中止',
  },
};

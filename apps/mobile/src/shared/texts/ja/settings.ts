import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: '設定',
  mailboxes: 'メールボックス',
  addDescription: 'Gmail、iCloudなど',
  status: {
    idle: '正常',
    syncing: '取り込み中…',
    error: '取り込みに失敗',
    authFailed: 'パスワードが必要',
  },
  synced: '最終同期：{{ago}}',
  neverSynced: '初回の取り込みは未完了',
  answers: '回答',
  ai: {
    title: 'AI回答',
    available: 'この端末で使えます',
    unchecked: 'オンにすると、使えるかどうかを確かめます',
    notSupported: '利用不可：端末内AIに対応していません',
    unreachable: '利用不可：端末のAIに接続できません。Gemini Nano v4には未対応です',
    byServer: 'サーバー連携がオンの間は、サーバーが回答します',
    turnedOff: '利用不可：端末の設定でAIをオンにしてください',
    downloading: 'モデルのダウンロードが終わると使えます',
    consent:
      'AI回答をオンにすると、Googleの端末内コンポーネントが端末情報、識別子、処理時間などの利用状況をGoogleに送る場合があります。',
  },
  serverOn: 'オン',
  serverOff: 'オフ · 上級者向け',
  sample: {
    title: 'サンプルデータ',
    mailbox: 'サンプルのメール',
    load: 'サンプルを読み込む',
    loadDescription: '架空のメール12通で試せます',
    remove: 'サンプルを削除',
    removeDescription: 'ご自身のメールは残ります',
  },
  deleteAll: {
    title: '端末内のデータをすべて削除',
    description: 'メール、パスワード、設定',
    question: 'すべてのデータを削除しますか？',
    consequence:
      'メールボックス、取り込んだメール、パスワード、設定をすべてこの端末から削除します。サーバー上のメールは変わりません。',
    done: '端末内のデータをすべて削除しました',
  },
  version: 'メール検索 {{version}}',
  readFailed: '端末から読み込めませんでした。続く場合はアプリを再起動してください。',
  saveFailed: '保存できませんでした。端末の空き容量を確かめて、もう一度お試しください。',
};

import type { form as english } from '../en/form';

export const form: typeof english = {
  paste: '貼り付け',
  nothingToPaste: '貼り付ける内容がありません。先にコピーするか、入力してください。',
  show: '入力内容を表示',
  hide: '入力内容を隠す',
  delete: '削除する',
  passwordsRemain:
    'パスワードを削除できませんでした。端末のロックを解除して、もう一度お試しください。',
  deleteFailed: '削除を完了できませんでした。端末の空き容量を確かめて、もう一度お試しください。',
  discard: {
    title: '入力内容を破棄しますか？',
    body: 'まだ保存されていません。',
    confirm: '破棄する',
    stay: '入力を続ける',
  },
};

import type { message as english } from '../en/message';

export const message: typeof english = {
  title: 'メール',
  from: '差出人',
  to: '宛先',
  date: '日時',
  moreRecipients: '{{total, number}}件すべて表示',
  attachments_one: '添付ファイル {{count}}件',
  attachments_other: '添付ファイル {{count, number}}件',
  namesOnly: '保存しているのはファイル名だけです。ファイルはメールアプリで開いてください。',
  truncated: {
    title: 'このメールは一部が省略されています',
    body: '256 KBを超えるため、はじめの部分だけを取り込みました。全体はメールアプリで読めます。',
    end: '取り込んだ部分はここまでです。',
  },
  noText: 'このメールに本文はありません。',
  copy: '本文をコピー',
  copied: '本文をコピーしました',
  notCopied: '本文をコピーできませんでした',
  position: '{{position, number}} / {{total, number}}',
  matches_one: '{{count}}件の一致',
  matches_other: '{{count, number}}件の一致',
  top: '件名と添付ファイルへ移動',
  previous: '前の一致',
  next: '次の一致',
  removed: {
    title: 'このメールは削除されました',
    body: 'この端末にはもうありません。メールサーバー上では何も変更していません。',
    back: '検索に戻る',
  },
};

import type { startup as english } from '../en/startup';

export const startup: typeof english = {
  newerSchema: {
    title: '新しいバージョンが必要です',
    body: 'この端末のメールは、より新しいバージョンで保存されています。データは変更していません。アプリを更新してから開いてください。',
  },
  inUse: {
    title: '別のタブで開いています',
    body: 'メールを開けるのは一度に1つのタブだけです。もう一方のタブを閉じてからお試しください。',
  },
  failed: {
    title: 'メールを開けませんでした',
    body: 'データは削除されていません。端末の空き容量を確かめてからお試しください。',
  },
  crashed: {
    title: '問題が起きました',
    body: 'メールは無事です。もう一度お試しください。',
  },
};

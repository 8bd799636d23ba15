import type { common as english } from '../en/common';

export const common: typeof english = {
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  tryAgain: 'もう一度試す',
  sample: 'サンプル',
  step: 'ステップ {{step}} / {{steps}}',
  messages_one: '{{count, number}}通',
  messages_other: '{{count, number}}通',
  justNow: 'たった今',
  minutesAgo: '{{amount}}分前',
  hoursAgo: '{{amount}}時間前',
  daysAgo_one: '{{count}}日前',
  daysAgo_other: '{{count, number}}日前',
};

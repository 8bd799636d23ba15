import type { problem as english } from '../en/problem';

export const problem: typeof english = {
  hostNotFound: 'メールサーバーが見つかりません。通信状況を確かめてください。',
  offline: 'ネットワークに接続できませんでした。',
  refused: 'メールサーバーに接続できませんでした。',
  timeout: 'メールサーバーから時間内に応答がありませんでした。',
  dropped: 'メールサーバーとの接続が切れました。',
  certificateUntrusted: 'サーバーの証明書を信頼できないため、パスワードは送っていません。',
  certificateWrongName: 'サーバーの証明書が別の名前のものだったため、パスワードは送っていません。',
  notTls: 'このポートではTLSを使えません。サーバー設定を確かめてください。',
  notImap: 'IMAPサーバーが応答しません。ホストとポートを確かめてください。',
  loginDisabled: 'この接続ではパスワードを受け付けないサーバーです。TLSがオンか確かめてください。',
  authFailed: 'ログインできませんでした。アプリパスワードを入力し直してください。',
  appPasswordNeeded: 'このプロバイダでは、通常のパスワードではなくアプリパスワードが必要です。',
  passwordMissing: 'キーチェーンにパスワードがありません。もう一度入力してください。',
  keychainUnavailable: 'キーチェーンを読み取れません。端末のロックを解除してお試しください。',
  exportRefused: '古いメール用のサーバーにログインできませんでした。時間をおいてお試しください。',
  serverBusy: 'メールサーバーが混み合っています。数分後にお試しください。',
  overQuota: 'プロバイダのダウンロード上限に達しました。時間をおいてお試しください。',
  folderMissing: 'このフォルダはサーバーにありません。',
  badResponse: 'メールサーバーの応答を読み取れませんでした。',
  cancelled: '取り込みが中断されました。',
  storageFull: '端末の空き容量を増やしてから、下に引いて再開してください。検索はそのまま使えます。',
  storageDamaged:
    '端末内のメールが壊れています。設定で端末内のデータをすべて削除してから、メールボックスを追加し直してください。',
  storageFailed: 'この端末にメールを保存できませんでした。',
  unexpected: '予期しない問題が起きました。もう一度お試しください。',
};

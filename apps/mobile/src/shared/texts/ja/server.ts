import type { server as english } from '../en/server';

export const server: typeof english = {
  title: 'サーバー連携',
  warning: {
    title: 'メールが端末の外に送られます',
    body: 'オンの間は、質問と該当するメールの抜粋がこのサーバーに送られます。ご自身で運用するサーバーだけを指定してください。',
  },
  enabled: '自分のサーバーで回答',
  enabledDescription: '端末内AIの代わりに使います',
  url: 'エンドポイントURL',
  urlHint: 'httpsのみ使えます。',
  secret: 'Bearerシークレット（任意）',
  secretHint: 'この端末のキーチェーンに保管します。',
  secretKept: '保存済みです。空欄のままなら、それを使います。',
  removeSecret: '保存済みのシークレットを削除',
  test: 'テスト',
  reached: 'サーバーから応答がありました。テストではメールを送っていません。',
  save: '保存',
  savedOn: '保存しました。今後はあなたのサーバーが回答します。',
  savedOff: '保存しました。サーバー連携はオフです。',
  invalid: {
    urlRequired: 'サーバーのURLを入力してください。',
    urlInvalid: 'URLの形式ではないようです。https://example.com/answer のように入力してください。',
    urlNotHttps: 'メールを暗号化して送るため、https:// で始まるURLにしてください。',
    urlHasLogin: 'URLにはログイン情報を含めず、Bearerシークレットを使ってください。',
    secretInvalid: 'シークレットは半角の英数字と記号で、2,000文字までです。',
    secretNeeded: 'ホストが変わったため、シークレットを入力し直すか、削除してください。',
  },
  failure: {
    unreachable:
      'サーバーに接続できませんでした。URLと証明書をお確かめください。リダイレクトには従いません。',
    timeout: '20秒以内に応答がありませんでした。サーバーが動いているかお確かめください。',
    unauthorized: 'サーバーに拒否されました。Bearerシークレットをお確かめください。',
    badStatus: 'サーバーがエラーを返しました。URLのパスとサーバーのログをお確かめください。',
    badReply: 'サーバーの応答を読み取れませんでした。返している内容をお確かめください。',
    keychainUnavailable:
      'キーチェーンを使えません。端末のロックを解除するか再起動して、もう一度お試しください。',
    secretMissing: '保存したシークレットがこの端末にありません。もう一度入力してください。',
  },
};

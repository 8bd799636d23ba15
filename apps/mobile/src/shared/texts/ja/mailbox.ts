import type { mailbox as english } from '../en/mailbox';

const invalid: typeof english.invalid = {
  emailRequired: 'メールアドレスを入力してください。',
  emailInvalid: 'メールアドレスの形式ではないようです。name@example.com のように入力してください。',
  oauthOnly:
    'Outlook、Hotmail、Microsoft 365は追加できません。Microsoftは専用のサインイン画面（OAuth）しか受け付けず、パスワードでは接続できないためです。別のアドレスに転送して、そちらを追加してください。',
  idCommandNeeded:
    '163.comと126.comは追加できません。アプリの識別情報を送らないとメールを開けず、このアプリはそれを送らないためです。別のアドレスに転送して、そちらを追加してください。',
  passwordRequired: 'アプリパスワードを入力してください。',
  passwordNeededAgain: 'サーバーかログイン名が変わったため、パスワードをもう一度入力してください。',
  hostRequired: '受信（IMAP）サーバーを入力してください。プロバイダのヘルプに載っています。',
  hostInvalid: 'サーバー名の形式ではないようです。imap.example.com のように入力してください。',
  portInvalid: 'ポートは1〜65535の数字です。通常は993です。',
  folderRequired: 'フォルダを1つ以上追加してください。受信トレイの名前はINBOXです。',
  tooManyFolders: 'フォルダが多すぎます。50個までにしてください。',
  controlCharacter: '改行や見えない文字が含まれています。入力し直してください。',
  tooLong: '長すぎます。255文字までにしてください。',
};

const failure: typeof english.failure = {
  authFailed: 'このパスワードとユーザー名ではログインできませんでした。',
  appPasswordNeeded:
    'このアカウントには、普段のパスワードではなくアプリパスワードが必要です。プロバイダで作成して入力してください。',
  passwordMissing: '保存したパスワードがこの端末にありません。もう一度入力してください。',
  passwordNeededAgain: invalid.passwordNeededAgain,
  loginDisabled:
    'このサーバーは、この接続ではパスワードを受け付けません。TLSをオンにしてください。すでにオンの場合、このプロバイダは使えません。',
  exportRefused: '古いメール用のサーバーにログインできませんでした。時間をおいてお試しください。',
  serverBusy: 'サーバーが混み合っています。数分待ってから、もう一度お試しください。',
  overQuota: 'プロバイダがこのアカウントのダウンロードを一時停止しています。明日お試しください。',
  hostNotFound: 'サーバーが見つかりません。つづりと、インターネット接続をお確かめください。',
  offline: 'オフラインのようです。インターネットに接続して、もう一度お試しください。',
  timeout: 'サーバーから応答がありません。接続状況、ホスト、ポートをお確かめください。',
  refused: 'このポートには接続できません。ホストとポート（通常は993）をお確かめください。',
  dropped: '接続が切れました。接続状況を確かめて、もう一度お試しください。',
  certificateUntrusted:
    'サーバーの証明書を信頼できないため、パスワードは送信していません。端末の日付を確かめるか、別のネットワークで試すか、プロバイダにお問い合わせください。',
  certificateWrongName:
    'サーバーの証明書が別の名前のものだったため、パスワードは送信していません。プロバイダが案内するホスト名をそのまま入力してください。',
  notTls: 'このポートはTLSに対応していません。TLS用のIMAPポート（通常は993）を指定してください。',
  notImap:
    'このポートではIMAPサーバーが応答しません。ポートとTLS（通常は993でオン）をお確かめください。',
  badResponse: 'サーバーの応答を読み取れませんでした。ホストとポートをお確かめください。',
  folderMissing:
    'サーバーに{{names}}というフォルダはなく、別の呼び名でも見つかりませんでした。ウェブメールに表示される名前を入力するか、外してください。',
  keychainUnavailable:
    'キーチェーンを使えないため、何も保存していません。端末のロックを解除するか再起動して、もう一度お試しください。',
  storageFull: '端末の空き容量がありません。空きを作って、もう一度お試しください。',
  storageFailed: 'この端末に保存できませんでした。もう一度お試しください。',
  unexpected: '予期しない問題が起きました。もう一度お試しください。',
  alreadyAdded: 'このアドレスはすでに追加されています。設定から編集できます。',
  loginAlreadyAdded:
    'このログインは、すでに{{names}}として追加されています。メールはそちらに取り込まれます。',
  mailboxGone: 'このメールボックスは削除されました。設定からもう一度追加できます。',
  cancelled: '途中で停止しました。もう一度お試しください。',
};

const loginHint: typeof english.loginHint = {
  spaceInPassword:
    'パスワードの先頭か末尾に空白があります。貼り付けで入ったものなら、消してください。',
  userNameTooShort:
    'ユーザー名「{{userName}}」は短すぎるかもしれません。多くのサーバーではアドレス全体が必要です。空欄にすると、アドレスでログインします。',
  userNameWrong:
    'ユーザー名「{{userName}}」をお確かめください。空欄にすると、アドレスでログインします。',
  userNameNeeded:
    'パスワードをお確かめください。アプリパスワードが必要な場合もあります。「{{localPart}}」のような短いユーザー名を使うサーバーでは、「サーバーとフォルダ」で入力してください。',
  appPassword:
    '{{provider}}では、普段のパスワードではなくアプリパスワードが必要です。アドレスもお確かめください。',
  imapSwitch:
    '{{provider}}は、IMAPが無効のままだと正しいパスワードも受け付けません。ウェブ版のメールの設定でIMAPを有効にしてください。',
  providerRules:
    'パスワードとアドレスをお確かめください。{{provider}}では、メールアプリ用のパスワードや利用の許可が必要な場合があります。',
};

export const mailbox: typeof english = {
  add: 'メールボックスを追加',
  edit: 'メールボックスを編集',
  next: '次へ',
  import: 'メールを取り込む',
  signingIn: 'ログインしています…',
  promise:
    'メールは読み取るだけで、削除したり既読にしたりしません。取り込んだメールはこの端末にだけ保存されます。',
  gone: 'メールボックスがありません',
  lastProblem: '前回の取り込みで問題がありました',
  quoted: '「{{name}}」',
  serverSaid: 'サーバーの応答：「{{words}}」',
  address: {
    title: 'どのメールを探しますか？',
    body: 'まずはアドレスから。主なプロバイダなら、サーバーは自動で設定します。',
    label: 'メールアドレス',
    known: '{{provider}}のサーバーは自動で設定します。',
  },
  password: {
    title: '次はアプリパスワード',
    label: 'アプリパスワード',
    hint: 'この端末のキーチェーンに保管します。',
    keepHint: '空欄のままなら、保存済みのものを使います。',
    goesTo: 'パスワードの送信先：{{host}}',
    goesOpenlyTo: 'パスワードの送信先（暗号化なし）：{{host}}',
  },
  server: {
    title: 'サーバーとフォルダ',
    blank: '受信サーバーを教えてください',
    cleared: 'ドメインが変わったため、サーバー、フォルダ、パスワードの入力を消しました。',
    keep: '{{host}}を使い続ける',
    host: 'IMAPホスト',
    hostHint: '「受信サーバー」とも呼ばれます。',
    port: 'ポート',
    userName: 'ユーザー名（任意）',
    userNameHint: 'アドレス以外の名前でログインする場合だけ入力します。',
  },
  tls: {
    title: 'TLSを使う',
    on: '通信を暗号化します',
    off: 'オフ：パスワードとメールを盗み見られるおそれがあります',
    question: 'TLSをオフにしますか？',
    risk: 'パスワードとすべてのメールが暗号化されずに流れ、同じネットワークにいる人に読まれるおそれがあります。信頼できるネットワーク内のサーバーにだけ使ってください。',
    turnOff: 'TLSをオフにする',
    keep: 'オンのままにする',
  },
  folders: {
    title: '取り込むフォルダ',
    another: 'ほかのフォルダ',
    hint: 'メールアプリに表示される名前を入力してください。サーバー上の名前は自動で探します。',
    add: 'フォルダを追加',
    remove: '{{name}}を外す',
    sent: '送信済みも含める',
    archive: 'アーカイブも含める',
    allMail: 'Gmailの「すべてのメール」を取り込みます',
    allMailHidden: 'Gmailのラベル設定で、「すべてのメール」の「IMAPで表示」をオンにしてください。',
  },
  offer: {
    title: '受信トレイ以外も探しますか？',
    body: '{{email}}の送信済みメールやアーカイブも取り込めます。',
    sent: '送信済みを追加',
    archive: 'アーカイブを追加',
    seeking: '探しています…',
    decline: '追加しない',
    failed: 'フォルダを追加できませんでした',
  },
  removal: {
    account: {
      title: '別のアカウントに切り替えますか？',
      body: 'このログインでは同じメールが見つかりません。{{email}}から取り込んだメールをこの端末から削除し、最初から取り込み直します。サーバー上のメールは変わりません。',
    },
    folders: {
      title: '取り込んだメールを削除しますか？',
      body: '{{removed}}のメールをこの端末から削除し、今後は{{kept}}だけを取り込みます。サーバー上のメールは変わりません。',
    },
    confirm: '削除して取り込む',
  },
  delete: {
    title: 'メールボックスを削除',
    description: 'この端末からだけ削除します',
    question: 'このメールボックスを削除しますか？',
    consequence:
      '{{email}}のメール{{messages}}とパスワードを、この端末から削除します。サーバー上のメールは変わりません。',
    done: 'メールボックスを削除しました',
  },
  invalid,
  failure,
  loginHint,
};

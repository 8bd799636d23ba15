import type { providers as english } from '../en/providers';

const PASTE_ABOVE = '表示されたパスワードをコピーして、上の欄に貼り付けます。';

export const providers: typeof english = {
  unknown:
    'プロバイダによっては、アカウントのセキュリティ設定で作るアプリ専用のパスワードが必要です。その仕組みがなければ、普段のパスワードを入力してください。',
  imapSwitch:
    '先に、ウェブ版の{{provider}}の設定でIMAPを有効にしてください。プランによっては使えません。',
  issuedLogin:
    '先に、{{provider}}のメール設定でIMAP用のIDとパスワードを確認してください。パスワードは上の欄に、IDは下のユーザー名に入力します。',
  cannotOpen: 'ページを開けませんでした。{{url}} をご覧ください。',
  gmail: {
    title: 'Googleでアプリパスワードを作る',
    first: 'Googleアカウントの2段階認証をオンにします。',
    second: '「アプリ パスワード」を開き、「メール検索」という名前で作成します。',
    third: '16文字をコピーして、上の欄に貼り付けます。空白はそのままで大丈夫です。',
    link: 'Googleのページを開く',
  },
  icloud: {
    title: 'Appleでアプリ用パスワードを作る',
    first: 'Apple Accountにサインインし、「サインインとセキュリティ」を開きます。',
    second: '「アプリ用パスワード」を選んで作成します。',
    third: 'ハイフンごとコピーして、上の欄に貼り付けます。',
    link: 'Appleのページを開く',
  },
  yahoo: {
    title: 'Yahooでアプリパスワードを作る',
    first: 'Yahooにサインインし、「Account Security」を開きます。',
    second: '「Mail Search」という名前でアプリパスワードを作成します。',
    third: PASTE_ABOVE,
    link: 'Yahooのページを開く',
  },
  yahooJapan: {
    title: 'Yahoo!メールでIMAPを許可する',
    first: 'ブラウザでYahoo!メールを開き、設定に進みます。',
    second: '「IMAP/POP/SMTPアクセス」でIMAPを有効にします。',
    third: 'Yahoo! JAPAN IDのパスワードを、上の欄に入力します。',
    link: 'Yahoo!メールを開く',
  },
  aol: {
    title: 'AOLでアプリパスワードを作る',
    first: 'AOLにサインインし、「Account Security」を開きます。',
    second: '「Mail Search」という名前でアプリパスワードを作成します。',
    third: PASTE_ABOVE,
    link: 'AOLのページを開く',
  },
  fastmail: {
    title: 'Fastmailでアプリパスワードを作る',
    first: '設定の「Privacy & Security」を開きます。BasicプランではIMAPを使えません。',
    second: 'IMAPを使えるアプリパスワードを作成します。',
    third: PASTE_ABOVE,
    link: 'Fastmailのページを開く',
  },
};

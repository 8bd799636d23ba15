import type { providers as english } from '../en/providers';

const PASTE_HERE = '表示されたパスワードをコピーして、ここに貼り付けます。';

export const providers: typeof english = {
  unknown:
    'プロバイダによっては、アカウントのセキュリティ設定で作るアプリ専用のパスワードが必要です。その仕組みがなければ、普段のパスワードを入力してください。',
  cannotOpen: 'ページを開けませんでした。{{url}} をご覧ください。',
  gmail: {
    name: 'Gmail',
    title: 'Googleでアプリパスワードを作る',
    first: 'Googleアカウントの2段階認証をオンにします。',
    second: '「アプリ パスワード」を開き、「メール検索」という名前で作成します。',
    third: '16文字をコピーして、ここに貼り付けます。空白はそのままで大丈夫です。',
    link: 'Googleのページを開く',
  },
  icloud: {
    name: 'iCloud',
    title: 'Appleでアプリ用パスワードを作る',
    first: 'Apple Accountにサインインし、「サインインとセキュリティ」を開きます。',
    second: '「アプリ用パスワード」を選んで作成します。',
    third: 'ハイフンごとコピーして、ここに貼り付けます。',
    link: 'Appleのページを開く',
  },
  yahoo: {
    name: 'Yahoo Mail',
    title: 'Yahooでアプリパスワードを作る',
    first: 'Yahooにサインインし、「Account Security」を開きます。',
    second: '「Mail Search」という名前でアプリパスワードを作成します。',
    third: PASTE_HERE,
    link: 'Yahooのページを開く',
  },
  yahooJapan: {
    name: 'Yahoo!メール',
    title: 'Yahoo!メールでIMAPを許可する',
    first: 'ブラウザでYahoo!メールを開き、設定に進みます。',
    second: '「IMAP/POP/SMTPアクセス」でIMAPを有効にします。',
    third: 'Yahoo! JAPAN IDのパスワードを、ここに入力します。',
    link: 'Yahoo!メールを開く',
  },
  aol: {
    name: 'AOL Mail',
    title: 'AOLでアプリパスワードを作る',
    first: 'AOLにサインインし、「Account Security」を開きます。',
    second: '「Mail Search」という名前でアプリパスワードを作成します。',
    third: PASTE_HERE,
    link: 'AOLのページを開く',
  },
  fastmail: {
    name: 'Fastmail',
    title: 'Fastmailでアプリパスワードを作る',
    first: '設定の「Privacy & Security」を開きます。BasicプランではIMAPを使えません。',
    second: 'IMAPを使えるアプリパスワードを作成します。',
    third: PASTE_HERE,
    link: 'Fastmailのページを開く',
  },
};

/** Phones, the internet, devices, accounts and subscriptions. */
export const PHONES = `
phone, mobile, cell phone, cellphone, smartphone, 携帯, スマホ, スマートフォン, モバイル (cell, ケータイ, けいたい, でんわ, 携帯電話, 電話, けいたいでんわ) > wireless, handset, sim, iphone, android, 端末, 機種, pixel, galaxy
phone bill, mobile bill, wireless bill, cell phone bill, 携帯料金, 携帯電話料金, 通信料, 電話料金 (cell bill, スマホ代, 携帯代, 電話代, ケータイ代, 通信費, けいたいだい, mobile phone bill, スマホ料金, 携帯の請求, スマホの請求, スマホの料金, 携帯の料金, けいたいりょうきん, つうしんりょう, でんわりょうきん, すまほだい, でんわだい, けーたいだい, つうしんひ, すまほりょうきん) > mobile, wireless, data, ご利用料金, 携帯, モバイル, 通話料, 通信, verizon, vodafone, telstra, optus, giffgaff, airtime, docomo, ドコモ, ソフトバンク, ahamo, povo
phone plan, mobile plan, data plan, phone contract, 料金プラン (tariff, りょうきんぷらん, sim only, スマホのプラン) > sim, unlimited, プラン変更, gb
mobile data, data usage, data allowance, データ量, 通信量, データ容量 (data, ギガ, パケット, でーたりょう, つうしんりょう, でーたようりょう, out of data, data left, gigs, ギガ不足) > gb, 速度制限, データ残量, 低速
new phone, phone upgrade, handset, 機種変更 (機種変, きしゅへん, スマホ買い替え, きしゅへんこう) > 端末, 下取り, iphone, pixel, galaxy
iphone, アイフォン, アイフォーン (アイホン)
ドコモ, docomo > ahamo, dアカウント
ソフトバンク, softbank > ワイモバイル
sim, esim, simカード (シム) > activation, 開通
number transfer, porting, pac code, mnp, 乗り換え (keep my number, のりかえ) > 転出
roaming, international pass, ローミング, 海外利用 (かいがいりよう) > esim
landline, home phone, 固定電話 (家の電話, こていでんわ)
voicemail, voice message, 留守番電話, 留守電 (るすでん, るすばんでんわ, 留守電メッセージ) > missed call
text message, sms, ショートメッセージ, ショートメール
cracked screen, screen repair, screen replacement, 画面割れ, 画面修理 (broken screen, がめんわれ, がめんしゅうり)
internet, broadband, wifi, wi fi, fibre, fiber, インターネット, 回線, 光回線 (nbn, isp, ネット, ワイファイ, wireless, 無線lan, かいせん, ひかりかいせん) > router, modem, mbps, プロバイダ, ルーター, xfinity, comcast, spectrum, fios, openreach, virgin media, gig, フレッツ, nuro
internet bill, broadband bill, インターネット料金, 回線料金 (wifi bill, ネット代, インターネット代, プロバイダ料, wifi代, 回線代, ネット料金, かいせんりょうきん, ねっとだい, いんたーねっとだい, ぷろばいだりょう, かいせんだい, ねっとりょうきん) > broadband, fibre, fiber, ご利用料金, プロバイダ, 光回線, xfinity, comcast, spectrum, internet, nbn
router, modem, ルーター, ルータ, モデム (hub, wifi box, internet box, 親機, おやき) > gateway, onu, mesh, eero, ホームゲートウェイ
wifi password, network key, ssid, 暗号化キー, wi fi password, wireless password, network password, wireless key, wpa, セキュリティキー, 暗号キー (wifi code, wi fi code, wifi key, wifi details, wifi login, internet password, wifi name, wifiのパスワード, ワイファイのパスワード, wifiパスワード, ネットのパスワード, あんごうかきー, あんごうきー) > network name, wpa2, passphrase, ネットワーク名
wifi, wi fi, wireless network, 無線lan (ワイファイ) > ssid, network name, network, wpa2, 暗号化キー, ネットワーク名
outage, service disruption, downtime, 障害, 通信障害 (internet down, offline, 繋がらない, つながらない, wifi down, no internet, internet out, ネットが使えない, ネットが止ま, 不通, しょうがい, つうしんしょうがい) > restored, maintenance, 復旧, planned work, service interruption, メンテナンス
computer, laptop, pc, desktop, パソコン, ノートpc (notebook, mac, ノートパソコン) > macbook, chromebook, thinkpad, dell, lenovo, imac, レッツノート
tablet, タブレット, ipad (アイパッド) > e reader, kindle
printer, プリンター, プリンタ, 複合機 (ふくごうき) > ink, toner, インク, epson, canon, laserjet, エプソン
ink, toner, cartridge, インク, トナー
headphones, earphones, earbuds, headset, イヤホン, ヘッドホン (イヤフォン, ヘッドフォン, buds) > noise cancelling, airpods, bose, jabra
speaker, soundbar, スピーカー > sonos, bose, echo dot
video doorbell, security camera, 防犯カメラ, 見守りカメラ (ぼうはんかめら) > arlo, nest cam
passkey, authenticator, パスキー, 認証アプリ
magic link, login link, ログインリンク, ログイン用url (sign in link)
開通工事, 回線工事, 光回線工事, broadband installation, internet installation, activation date, go live date (internet setup, wifi setup, internet guy, cable guy, ネットの工事, ネット工事, かいつうこうじ) > technician, engineer, 開通
charger, charging cable, power adapter, power bank, 充電器, モバイルバッテリー (じゅうでんき) > usb
monitor, モニター, ディスプレイ (screen, display)
keyboard, キーボード > マウス
camera, カメラ (デジカメ) > lens, mirrorless, レンズ, canon, nikon, gopro
games console, video game, console, gaming, ゲーム (game) > nintendo, playstation, xbox, ps5, 任天堂, ニンテンドー
nintendo, 任天堂, ニンテンドー (スイッチ, にんてんどう)
playstation, ps5, プレイステーション (プレステ)
app, アプリ > download, ダウンロード
software, ソフトウェア (ソフト) > license key, ライセンス, microsoft 365, adobe
product key, license key, licence key, activation code, serial number, プロダクトキー, シリアル, ライセンスキー
antivirus, anti virus, security software, ウイルス対策, セキュリティソフト (ういるすたいさく) > malware, norton, mcafee, ウイルスバスター
cloud storage, backup, back up, クラウド, バックアップ, ストレージ (storage, 容量, ようりょう) > storage full, icloud, google one, dropbox, onedrive
domain, hosting, website, ドメイン, サーバー, ホームページ (web site) > dns, registrar, godaddy, namecheap, お名前
account, アカウント (profile, 垢) > マイページ
login, signin, logon, ログイン, サインイン (log in, sign in, log on) > username, password
username, user name, user id, ユーザー名, ユーザーid, ログインid (ゆーざーめい) > 会員id
password, passcode, passphrase, パスワード (pw, パスワ, pwd, pass word, 合言葉, あいことば) > reset, 再設定, 暗証番号, 暗号化キー
password reset, forgot password, パスワード再設定, パスワードリセット, パスワード変更, reset your password (new password, change password, パスワード忘れ, パスワードを忘れ, ぱすわーどへんこう) > 再設定
temporary password, initial password, 仮パスワード, 初期パスワード (temp password, かりぱすわーど, しょきぱすわーど)
pin, 暗証番号, pin number (あんしょうばんごう, ピン, 暗証, あんしょう) > passcode
verification code, security code, one time code, one time password, otp, 認証コード, 確認コード, ワンタイム, one time passcode, authentication code, login code, 認証番号, 確認番号, セキュリティコード, 認証キー (2fa, two factor, sign in code, signin code, log in code, auth code, mfa, two step code, 6 digit code, six digit code, sms code, text code, ワンタイムパスワード, ワンタイムコード, ログインコード, 二段階, 2段階, 6桁, にんしょうこーど, かくにんこーど, にんしょうばんごう, かくにんばんごう, にんしょうきー, にだんかい) > two step, 二段階認証, passcode, verify, single use, access code, パスコード, 認証
verify, verification, 本人確認, 認証 (にんしょう, ほんにんかくにん) > identity
security alert, new device, suspicious activity, 不正アクセス, 不正ログイン, セキュリティ通知 (hacked, 乗っ取り, someone logged in, strange login, new login, ふせいあくせす, ふせいろぐいん, せきゅりてぃつうち) > compromised, unrecognized, new sign, ログイン通知, 新しい端末
data breach, security incident, 情報漏洩, 漏えい, 流出 (data leak, じょうほうろうえい, ろうえい, りゅうしゅつ, leaked, breach) > credit monitoring, 不正アクセス, unauthorized access
scam, phishing, fraud, 詐欺, フィッシング (さぎ) > なりすまし, 注意喚起
spam, junk mail, 迷惑メール, スパム (めいわくめーる)
account locked, account suspended, 利用停止, アカウントロック, 利用制限 (locked out, 凍結, りようていし, りようせいげん)
close account, delete account, account closure, deactivate, 退会, アカウント削除 (たいかい, あかうんとさくじょ, アカウントを消)
subscription, membership, サブスクリプション, 定期購入, 定期便, 購読 (sub, サブスク, subs, 月額料, 会員費, ていきこうにゅう, ていきびん, こうどく, げつがくりょう, かいいんひ, 会員, recurring payment) > renews, plan, billing, 月額, 自動更新
auto renew, automatic renewal, recurring, 自動更新, 自動継続 (じどうこうしん, じどうけいぞく) > next billing
free trial, 無料体験, 無料期間, お試し, トライアル (おためし, trial, むりょうたいけん, むりょうきかん) > trial ends, trial period
unsubscribe, opt out, 配信停止, 配信解除 (はいしんていし, はいしんかいじょ)
streaming, 動画配信, 見放題, 音楽配信, 聴き放題 (ストリーミング, どうがはいしん, みほうだい, おんがくはいしん, ききほうだい) > subscription, episodes, netflix, spotify, hulu, disney, prime video, youtube, u next
netflix, ネットフリックス (ネトフリ)
spotify, スポティファイ (music subscription, music app)
youtube, ユーチューブ
google, グーグル
apple, アップル
microsoft, マイクロソフト
tv licence, tv license, cable tv, satellite tv, 受信料, ケーブルテレビ, tv licensing, 放送受信 (cable, じゅしんりょう, テレビ代, ほうそうじゅしん, てれびだい) > 放送, nhk, foxtel, directv
newspaper, 新聞 (paper, しんぶん, 新聞代, 新聞屋, しんぶんだい, しんぶんや) > digital edition, 購読, 朝刊, 電子版, gazette, tribune, herald, 購読料
magazine, 雑誌 (mag, ざっし) > 定期購読, 月号
customer service, customer support, help desk, helpdesk, support ticket, サポート, カスタマー (tech support, support, call centre, call center, 問い合わせ先, 窓口, まどぐち) > case number, お問い合わせ, コールセンター
privacy, personal data, personal information, 個人情報, プライバシー (こじんじょうほう)
phone case, screen protector, スマホケース, 保護フィルム (phone cover, ほごふぃるむ)
hard drive, ssd, memory card, sd card, ハードディスク, sdカード (hdd)
software update, firmware, アップデート, ファームウェア (アプデ)
recovery code, backup code, recovery key, バックアップコード, 復旧コード (ふっきゅうこーど)
email address, メールアドレス (メアド)
parental controls, screen time, フィルタリング, ペアレンタルコントロール
in app purchase, アプリ内課金, 課金 (かきん, あぷりないかきん) > receipt
downgrade, plan change, プラン変更 (change plan, ぷらんへんこう) > upgrade
`;

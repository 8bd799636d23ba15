/** Phones, the internet, devices, accounts and subscriptions. */
export const PHONES = `
phone, mobile, cell phone, cellphone, smartphone, 携帯, スマホ, スマートフォン, 電話, モバイル (cell, ケータイ, けいたい, でんわ, 携帯電話) > wireless, handset, sim, iphone, android, 端末, 機種
phone bill, mobile bill, wireless bill, cell phone bill, 携帯料金, 携帯電話料金, 通信料, 電話料金 (cell bill, スマホ代, 携帯代, 電話代, ケータイ代, 通信費, けいたいだい) > mobile, wireless, data, ご利用料金, 携帯, モバイル, 通話料, 通信
phone plan, mobile plan, data plan, phone contract, 料金プラン (tariff) > sim, unlimited, プラン変更
mobile data, data usage, data allowance, データ量, 通信量, データ容量 (data, ギガ, パケット) > gb, 速度制限
new phone, phone upgrade, handset, 機種変更 (機種変, きしゅへん) > 端末, 下取り
sim, esim, simカード (シム) > activation, 開通
number transfer, porting, pac code, mnp, 乗り換え (keep my number, のりかえ) > 転出
roaming, international pass, ローミング, 海外利用 > esim
landline, home phone, 固定電話 (家の電話)
voicemail, voice message, 留守番電話, 留守電 (るすでん) > missed call
text message, sms, ショートメッセージ, ショートメール
cracked screen, screen repair, screen replacement, 画面割れ, 画面修理 (broken screen)
internet, broadband, wifi, wi fi, fibre, fiber, インターネット, 回線, 光回線 (nbn, isp, ネット, ワイファイ) > router, modem, mbps, プロバイダ, ルーター
internet bill, broadband bill, インターネット料金, 回線料金 (wifi bill, ネット代) > broadband, fibre, fiber, ご利用料金, プロバイダ, 光回線
router, modem, ルーター, ルータ, モデム (hub) > gateway, onu
wifi password, network key, ssid, 暗号化キー > network name
outage, service disruption, downtime, 障害, 通信障害 (internet down, offline, 繋がらない, つながらない) > restored, maintenance, 復旧
computer, laptop, pc, desktop, パソコン, ノートpc (notebook) > macbook, chromebook
tablet, タブレット (ipad) > e reader
printer, プリンター, プリンタ, 複合機 > ink, toner, インク
ink, toner, cartridge, インク, トナー
headphones, earphones, earbuds, headset, イヤホン, ヘッドホン (イヤフォン, ヘッドフォン) > noise cancelling
speaker, soundbar, スピーカー
charger, charging cable, power adapter, power bank, 充電器, モバイルバッテリー (じゅうでんき) > usb
monitor, display, モニター, ディスプレイ (screen)
keyboard, キーボード > マウス
camera, カメラ (デジカメ) > lens, mirrorless, レンズ
games console, video game, console, gaming, ゲーム (game) > controller
app, アプリ > download, ダウンロード
software, ソフトウェア (ソフト) > license key, ライセンス
product key, license key, licence key, activation code, serial number, プロダクトキー, シリアル, ライセンスキー
antivirus, anti virus, security software, ウイルス対策, セキュリティソフト > malware
cloud storage, backup, back up, クラウド, バックアップ, ストレージ (storage, 容量) > storage full
domain, hosting, website, ドメイン, サーバー, ホームページ (web site) > dns, registrar
account, アカウント (profile, 垢) > マイページ
login, signin, logon, ログイン, サインイン (log in, sign in, log on) > username, password
username, user name, user id, ユーザー名, ユーザーid, ログインid > 会員id
password, passcode, passphrase, パスワード (pw, パスワ) > reset, 再設定
password reset, forgot password, パスワード再設定, パスワードリセット, パスワード変更
pin, 暗証番号 (あんしょうばんごう)
verification code, security code, one time code, one time password, otp, 認証コード, 確認コード, ワンタイム (2fa, two factor, login code, 認証番号) > two step, 二段階認証
verify, verification, 本人確認, 認証 (にんしょう) > identity
security alert, new device, suspicious activity, 不正アクセス, 不正ログイン, セキュリティ通知 (hacked, 乗っ取り) > compromised, unrecognized
data breach, security incident, 情報漏洩, 漏えい, 流出 (data leak) > credit monitoring, 不正アクセス
scam, phishing, fraud, 詐欺, フィッシング (さぎ) > なりすまし, 注意喚起
spam, junk mail, 迷惑メール, スパム
account locked, account suspended, 利用停止, アカウントロック, 利用制限 (locked out, 凍結)
close account, delete account, account closure, deactivate, 退会, アカウント削除
subscription, membership, サブスクリプション, 定期購入, 定期便, 会員, 購読 (sub, サブスク) > renews, plan, billing, 月額, 自動更新
auto renew, automatic renewal, recurring, 自動更新, 自動継続 > next billing
free trial, trial, 無料体験, 無料期間, お試し, トライアル (おためし)
unsubscribe, opt out, 配信停止, 配信解除
streaming, 動画配信, 見放題, 音楽配信, 聴き放題 (ストリーミング) > subscription, episodes
tv licence, tv license, cable tv, satellite tv, 受信料, ケーブルテレビ (cable, じゅしんりょう) > 放送
newspaper, 新聞 (paper, しんぶん) > digital edition, 購読, 朝刊, 電子版
magazine, 雑誌 (mag, ざっし) > 定期購読, 月号
customer service, customer support, help desk, helpdesk, support ticket, サポート, カスタマー (tech support) > case number, お問い合わせ
privacy, personal data, personal information, 個人情報, プライバシー
phone case, screen protector, スマホケース, 保護フィルム (phone cover)
hard drive, ssd, memory card, sd card, ハードディスク, sdカード (hdd)
software update, firmware, アップデート, ファームウェア (アプデ)
recovery code, backup code, recovery key, バックアップコード, 復旧コード
email address, メールアドレス (メアド)
parental controls, screen time, フィルタリング, ペアレンタルコントロール
in app purchase, アプリ内課金, 課金 (かきん) > receipt
downgrade, plan change, プラン変更 (change plan) > upgrade
`;

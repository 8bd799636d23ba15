/** The verbs and nouns that turn up in every subject. */
export const GENERAL = `
cancel, cancellation, call off, called off, キャンセル, 取消, 取り消し, 中止 (とりけし, ちゅうし, 取りやめ, 取り消, なくなった, scrapped) > will not go ahead, 欠航, 運休, 見送り
cancel, cancellation, terminate, termination, 解約, 退会, 解除 (quit, かいやく, たいかい, やめる, やめた, 辞め, 止める) > sorry to see you go, final bill, 違約金, 休会
reschedule, postpone, new date, new time, rearrange, 延期, 日程変更, 順延, 日時変更 (moved, put off, put back, pushed back, brought forward, えんき, リスケ, ずれた, 延び) > changed, revised, 変更, 振替
change, amend, modify, revise, 変更, 改定 (alter, switch, へんこう, 変わ, 変え) > update, correction, 訂正
correction, corrected, amended, 訂正, 修正 (mistake, typo, ていせい, 間違) > apologies, error, 誤り, お詫び
book, booking, reservation, reserve, appointment, 予約 (appt, よやく, アポ) > confirmed, 来店, 来院
confirm, confirmation, 確認, 確定 (かくにん, かくてい) > 完了, 承りました
remind, reminder, リマインド, リマインダー > 再送, お忘れ
renew, renewal, 更新, 継続 (こうしん, けいぞく, roll over) > expire, auto renew, 満了, 満期, 有効期限
extend, extension, 延長 (prolong, えんちょう, 延ば)
expire, expiry, expiration, valid until, lapse, 有効期限, 満了, 失効, 期限切れ (run out, runs out, 切れ, ゆうこうきげん) > renewal, ends, 更新, 満期
end, finish, 終了 (終わ, しゅうりょう) > until, last day, expire, 満了, 最終日
deadline, due, closing date, cutoff, 締切, 締め切り, 締切り, 〆切, 期限, 期日 (cut off, しめきり, きげん) > no later than, 必着
start, begin, commence, 開始, スタート (始ま, 始め, かいし) > first day, 初日, 初回
apply, application, 申込, 申し込み, 申請, 応募 (もうしこみ, しんせい, おうぼ, 申し込) > 受付
register, registration, sign up, signup, enrol, enroll, enrolment, enrollment, 登録, 申込, 申し込み, 入会 (join, とうろく, にゅうかい) > welcome, 加入
submit, submission, 提出 (send in, ていしゅつ, hand in, turn in)
approve, approval, accepted, granted, 承認, 許可, 受理 (しょうにん, 通った, go ahead) > successful, 決定, 審査結果
reject, declined, denied, refused, unsuccessful, 却下, 不承認, 見送り (turned down, 落ちた, 断ら) > regret, unfortunately, 残念ながら
buy, purchase, order, 購入, 注文, 買い上げ (こうにゅう, ちゅうもん, 買, 買い物, かいもの, 頼んだ, ポチ) > receipt, 領収
sell, sale, 売却, 販売, 買取, 出品 (売, ばいきゃく) > buyer, 査定, 売上
send, 送付, 送信, 郵送 (送, そうふ) > attached, enclosed, 添付
collect, collection, pick up, pickup, 受け取り, 受取, 引き取り, 引取 (うけとり, 受け取, 取りに) > ready, 店頭
drop off, dropoff, 持ち込み, 持込, お預かり (預け, もちこみ)
bring, 持ち物, 持参, 持ってくる (もちもの, 持って, 必要なもの, what to take, pack) > packing list, kit list, 用意, 準備
borrow, lend, 貸出, 貸し出し (借り, 貸し, かしだし, on loan) > due back, 返却
give back, due back, return, 返却 (へんきゃく, 返す) > overdue, 延滞
hire, rental, rent, レンタル, 貸出 (借り)
repair, fix, mend, 修理, 修繕, 補修 (しゅうり, 直し, 直す, 直っ) > technician, engineer, replacement, fault, 故障, 部品, 交換
broken, faulty, defective, damaged, not working, out of order, 故障, 不具合, 破損, 不良 (break, busted, こしょう, 壊れ, こわれた, 動かない) > repair, fault, 修理
replace, replacement, swap, exchange, 交換, 取り替え, 取替 (こうかん, 買い替え) > 再発行
install, installation, set up, setup, 設置, 取り付け, 取付 (put in, せっち, とりつけ, fitting) > installer, engineer, technician, 工事, 開通
inspect, inspection, 点検, 検査 (てんけん, けんさ) > inspector, safety check, 立ち会い
maintenance, メンテナンス, 整備, 保守, 点検 (upkeep, メンテ, せいび, servicing)
clean, 掃除, 清掃, クリーニング (そうじ, せいそう) > 洗浄
delay, running late, held up, 遅延, 遅れ (late, ちえん, おくれ) > disruption, revised, 見合わせ
closed, closure, shut, 休業, 休館, 休診, 定休, 閉鎖 (休み, やすみ, きゅうぎょう) > reopen, holiday hours, 休校, 休園, 年末年始
opening hours, opening times, business hours, trading hours, 営業時間, 受付時間, 診療時間, 開館時間 (hours, えいぎょうじかん)
closing down, ceasing trading, going out of business, 閉店, 廃業, サービス終了 (shutting down, へいてん) > discontinued, 閉院
reopen, resume, restored, 再開, 復旧 (さいかい, ふっきゅう)
pause, suspend, suspension, freeze, 休止, 一時停止, 休会 (きゅうし, on hold) > skip, スキップ
lost, missing, misplaced, 紛失 (なくした, 失く, 無くし, 落とし, ふんしつ) > replacement, 再発行
lost property, lost and found, left behind, 忘れ物, 落とし物, 遺失物, 拾得物 (わすれもの, おとしもの)
stolen, theft, burglary, 盗難, 空き巣 (robbed, nicked, 盗ま, 泥棒, とうなん, break in) > police, crime reference, 被害届
complain, complaint, 苦情, クレーム (くじょう, 文句) > apologise, apologize, goodwill, お詫び
apology, apologise, apologize, sorry, お詫び, 謝罪 (おわび) > inconvenience, 申し訳
thanks, お礼, 御礼, 感謝 (おれい, thank you) > ありがとう
ask, enquiry, inquiry, question, 問い合わせ, 問合せ, 質問 (といあわせ, しつもん) > 回答
reply, response, answer, 返信, 返事, 回答 (get back, へんじ, へんしん)
invite, invitation, 招待, お誘い (しょうたい, 誘わ) > rsvp, join us, 出欠
rsvp, attendance, 出欠, 出席, 参加 (attend, しゅっけつ, さんか) > 欠席
notice, notification, announcement, お知らせ, 通知, 案内 (おしらせ, あんない, 連絡)
warning, alert, 警告, 注意喚起, 警報 (けいこく)
contract, agreement, 契約 (けいやく) > terms, signed, 約款
sign, signature, 署名, サイン, 押印, 捺印 (しょめい, はんこ, 判子) > 印鑑, 電子契約
terms and conditions, terms of service, terms of use, 利用規約, 約款, 規約 (small print, fine print, きやく)
rules, regulations, guidelines, 規則, ルール, 規定 (決まり) > policy, 注意事項
document, paperwork, form, 書類, 用紙, 資料 (papers, docs, しょるい, しりょう) > 申請書, 申込書
procedure, 手続き, 手続 (てつづき) > steps, 申請, 届出
certificate, proof, 証明書, 証明 (cert, しょうめいしょ)
instructions, manual, user guide, handbook, 説明書, マニュアル, 手順, 使い方 (取説, トリセツ, せつめいしょ)
result, outcome, 結果 (けっか) > report, 判定
schedule, timetable, programme, calendar, 日程, スケジュール, 予定表 (にってい) > agenda, itinerary
address, location, venue, 住所, 場所, 会場, 所在地 (place, じゅうしょ, ばしょ, かいじょう) > map, アクセス
道順, アクセス, 行き方, 地図 (map, ちず, getting here, how to get, directions) > 最寄り, 徒歩
phone number, telephone, tel, contact number, 電話番号, 連絡先 (contact details, でんわばんごう, れんらくさき)
reference number, confirmation number, booking reference, confirmation code, 予約番号, 受付番号, 確認番号 (ref, booking number, booking code, reservation number) > reference, 整理番号
account number, customer number, member number, membership number, お客様番号, お客さま番号, 会員番号 > 契約番号
waiting list, waitlist, wait list, キャンセル待ち, 順番待ち, 空き待ち > 繰り上げ, 待機
available, availability, vacancy, 空き, 空席, 空室 > slot
lottery, ballot, prize draw, raffle, 抽選, 抽せん (ちゅうせん, くじ) > 当選, 落選
win, won, winner, 当選, 当せん (当た, とうせん) > prize, congratulations, 賞品, 抽選
survey, questionnaire, feedback, アンケート (poll) > 調査, ご意見
review, rating, レビュー, 口コミ, 評価 (くちこみ)
newsletter, bulletin, メルマガ, メールマガジン, 会報, お便り (おたより)
photo, photograph, picture, image, 写真, 画像 (pic, snaps, しゃしん, 写メ) > album, jpg, アルバム
video, recording, footage, 動画, 録画, ビデオ (clip, どうが) > 映像
free, complimentary, no charge, free of charge, 無料, 無償 (むりょう, タダ)
urgent, asap, immediately, 至急, 緊急 (しきゅう, きんきゅう, 急ぎ) > action required
annual, yearly, per year, 年間, 年額, 毎年, 年次 > 年会費
monthly, per month, 月額, 毎月, 月々
recommend, recommendation, suggestion, おすすめ, お勧め, お薦め > 紹介
consultation, advice, 相談 (そうだん) > カウンセリング
visit, call out, callout, 訪問 (come round, coming round, ほうもん) > お伺い, 立ち会い, 在宅
centre, center, センター
colour, color, カラー (色)
grey, gray, グレー
programme, program, プログラム
catalogue, catalog, brochure, カタログ, パンフレット (leaflet, flyer, パンフ, チラシ)
organise, organize, arrange, 手配 (sort out, てはい)
authorise, authorize, authorisation, authorization, consent, permission, 同意, 承諾 (どうい)
favourite, favorite, お気に入り > wish list
cancelled, canceled
travelling, traveling
next steps, checklist, チェックリスト (todo, やること, to do list) > action required
eligible, eligibility, qualify, 対象者, 資格 (entitled) > requirements, 要件
limit, maximum, 上限, 限度 (max, cap, じょうげん)
remaining, 残り, 残数 (left over, のこり) > balance
indoor, 屋内, 室内
outdoor, 屋外, アウトドア
temporary, 臨時, 一時的 (temp, りんじ)
receive, 受領, 受け取り (もらった, 貰)
reissue, 再発行, 再交付 (さいはっこう) > replacement
cancellation fee, cancellation policy, キャンセル料, 取消料, キャンセルポリシー > non refundable
qr code, barcode, qrコード, バーコード, 二次元コード
`;

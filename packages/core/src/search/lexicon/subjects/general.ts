/** The verbs and nouns that turn up in every subject. */
export const GENERAL = `
cancel, cancellation, call off, called off, キャンセル, 取消, 取り消し, 中止 (とりけし, ちゅうし, 取りやめ, 取り消, なくなった, scrapped, axed, not happening, is off, なくなっ, 無くなっ, ドタキャン) > will not go ahead, 欠航, 運休, 見送り, no longer, unable to run, withdrawn, 休講, 休診
cancel, cancellation, terminate, termination, 解約, 退会 (quit, かいやく, たいかい, やめる, やめた, 辞め, 止める, stop, stopped, ditch, 辞める, やめ, 止めた, 解除, かいじょ) > sorry to see you go, final bill, 違約金, 休会, membership ended, will not renew, discontinued, 契約終了, 停止
reschedule, postpone, new date, new time, rearrange, 延期, 日程変更, 順延, 日時変更, rebook (moved, put off, put back, pushed back, brought forward, えんき, リスケ, ずれた, 延び, move, pushed, bumped, shifted, changed time, ずれ, ずらし, 延びた, にっていへんこう, じゅんえん, にちじへんこう, new day, different day, another day, 別の日, 日にち変更, 時間変更, 日程がかわ, 早ま, 前倒し, 後ろ倒し) > changed, revised, 変更, 振替, 振り替え, 変更後, 繰り下げ
change, amend, modify, revise, 変更, 改定 (alter, switch, へんこう, 変わ, 変え, かいてい, 変更点, かわった, 変わった) > update, correction, 訂正
correction, corrected, amended, 訂正, 修正 (mistake, typo, ていせい, 間違) > apologies, error, 誤り, お詫び
book, booking, reservation, reserve, appointment, 予約 (appt, よやく, アポ, booked in, slot, 予約した) > confirmed, 来店, 来院, scheduled, visit, 受付
confirm, confirmation, 確定 (かくにん, かくてい, 確認) > 完了, 承りました
remind, reminder, リマインド, リマインダー > 再送, お忘れ, upcoming
renew, renewal, 更新, 継続 (こうしん, けいぞく, roll over, re up, renews) > expire, auto renew, 満了, 満期, 有効期限, anniversary, 更改
extend, extension, 延長 (prolong, えんちょう, 延ば)
expire, expiry, expiration, valid until, lapse, 有効期限, 満了, 失効, 期限切れ (run out, runs out, 切れ, ゆうこうきげん, ran out, running out, good until, good till, use by, 切れる, きれる, 期限, まんりょう, しっこう, きげんぎれ, きげん) > renewal, ends, 更新, 満期, valid through, 有効期間
end, finish, 終了 (終わ, しゅうりょう, ends, 終わる, おわる) > until, last day, expire, 満了, 最終日
deadline, due, closing date, cutoff, 締切, 締め切り, 締切り, 〆切, 期限, 期日 (cut off, しめきり, きげん, last day, by when, due by, 期日まで, きじつ) > no later than, 必着, 提出期限
start, begin, commence, 開始, スタート (始ま, 始め, かいし, kick off, 始まる, はじまる, 始まり) > first day, 初日, 初回, 開演, 開講
apply, application, 申込, 申し込み, 申請, 応募 (もうしこみ, しんせい, おうぼ, 申し込) > 受付
register, registration, sign up, signup, enrol, enroll, enrolment, enrollment, 登録, 申込, 申し込み, 入会 (join, とうろく, にゅうかい, もうしこみ) > welcome, 加入
submit, submission, 提出 (send in, ていしゅつ, hand in, turn in)
approve, approval, accepted, 承認, 許可, 受理 (しょうにん, 通った, go ahead, got in, okayed, signed off, 受かった, きょか, granted) > successful, 決定, 審査結果, pleased to confirm, congratulations
no show, missed appointment, did not attend, 無断キャンセル (dna, むだんきゃんせる)
wait time, lead time, turnaround, 納期, 所要時間 (how long, のうき, しょようじかん)
reject, declined, denied, refused, unsuccessful, 却下, 不承認, 見送り (turned down, 落ちた, 断ら, きゃっか, ふしょうにん) > regret, unfortunately, 残念ながら
buy, purchase, order, 購入, 注文, 買い上げ, bought (こうにゅう, ちゅうもん, 買, 買い物, かいもの, 頼んだ, ポチ, 買った, かった, 買う, たのんだ, かいあげ) > receipt, 領収, order confirmation
sell, sale, 売却, 販売, 買取, 出品 (売, ばいきゃく, はんばい, かいとり, しゅっぴん) > buyer, 査定, 売上
send, 送付, 送信, 郵送 (送, そうふ, そうしん, ゆうそう) > attached, enclosed, 添付
collect, collection, pick up, pickup, 受け取り, 受取, 引き取り, 引取 (うけとり, 受け取, 取りに, ready, 取りに行, もらいに, 受け取る, ひきとり) > 店頭, ready for pickup, ready to collect, お渡し, 仕上がり
drop off, dropoff, 持ち込み, 持込, お預かり (預け, もちこみ, おあずかり)
bring, 持ち物, 持参, 持ってくる (もちもの, 持って, 必要なもの, what to take, pack, 持っていく, もっていく, いるもの, 要るもの, 用意するもの, 準備物, じさん, もってくる, じゅんびぶつ) > packing list, kit list, 用意, 準備, wear, 持ちもの
borrow, lend, 貸出, 貸し出し (借り, 貸し, かしだし, on loan) > due back, 返却
give back, due back, return, 返却 (へんきゃく, 返す, 返し, かえす, 返却日, take back, へんきゃくび) > overdue, 延滞
hire, rental, rent, レンタル, 貸出 (借り, 借りた, かりた, レンタル代, レンタル料, かしだし, れんたるだい, れんたるりょう)
repair, fix, mend, 修理, 修繕, 補修 (しゅうり, 直し, 直す, 直っ, fixed, repairman, repair guy, 修理代, 修理費, 修理屋, なおし, 直して, しゅうぜん, ほしゅう, しゅうりだい, しゅうりひ, しゅうりや) > technician, engineer, replacement, fault, 故障, 部品, 交換, work order, service call, service visit, 作業
technician, engineer, installer, 作業員, 担当者が訪問 (repair man, tech, 業者さん, 工事の人, さぎょういん) > service visit, arrival window, 訪問, 作業
broken, faulty, defective, damaged, not working, out of order, 故障, 不具合, 破損, 不良 (break, busted, こしょう, 壊れ, こわれた, 動かない, ふぐあい, はそん, wont start, wont turn on, stopped working, packed up, 壊れた, こわれ, 調子が悪い, つかない, 使えない) > repair, fault, 修理, error code, 異常
replace, replacement, swap, exchange, 交換, 取り替え, 取替 (こうかん, 買い替え, new one, 取り換え, 換え, とりかえ) > 再発行
install, installation, set up, setup, 設置, 取り付け, 取付 (put in, せっち, とりつけ, fitting, fitted, hooked up, hook up, 付け) > installer, engineer, technician, 工事, 開通, 据付
inspect, inspection, 点検, 検査 (てんけん, けんさ, safety test) > inspector, safety check, 立ち会い, 定期点検
maintenance, メンテナンス, 整備, 保守, 点検 (upkeep, メンテ, せいび, servicing, ほしゅ, てんけん)
clean, 掃除, 清掃, クリーニング (そうじ, せいそう) > 洗浄
delay, running late, held up, 遅延, 遅れ (late, ちえん, おくれ, 遅れる, おそくなる, 遅くな) > disruption, revised, 見合わせ, longer than expected, new estimated, postponed
closed, closure, shut, 休業, 休館, 休診, 定休, 閉鎖 (休み, やすみ, きゅうぎょう, not open, 閉ま, やってない, お休み, 休業日, 休診日, 定休日, きゅうかん, きゅうしん, ていきゅう, へいさ, きゅうぎょうび, きゅうしんび, ていきゅうび, shuts) > reopen, holiday hours, 休校, 休園, 年末年始, 臨時休, 閉館
opening hours, opening times, business hours, trading hours, 営業時間, 受付時間, 診療時間, 開館時間 (hours, えいぎょうじかん, open, opens, closing time, 開いて, やってる, うけつけじかん, しんりょうじかん, かいかんじかん)
closing down, ceasing trading, going out of business, 閉店, 廃業, サービス終了 (shutting down, へいてん, はいぎょう, さーびすしゅうりょう) > discontinued, 閉院
reopen, restored, 再開, 復旧 (さいかい, ふっきゅう, resume, back on, back up)
pause, suspend, suspension, freeze, 休止, 一時停止, 休会 (きゅうし, on hold, 止め, お休み, 休む, いちじていし) > skip, スキップ, hold
lost, missing, misplaced, 紛失 (なくした, 失く, 無くし, 落とし, ふんしつ, lose, なくし, 失くした) > replacement, 再発行
lost property, lost and found, left behind, 忘れ物, 落とし物, 遺失物, 拾得物 (わすれもの, おとしもの, いしつぶつ, しゅうとくぶつ)
stolen, theft, burglary, 盗難, 空き巣 (robbed, nicked, 盗ま, 泥棒, とうなん, break in, あきす, どろぼう) > police, crime reference, 被害届
complain, complaint, 苦情, クレーム (くじょう, 文句, もんく, moan) > apologise, apologize, goodwill, お詫び, dissatisfied, ombudsman
apology, apologise, apologize, お詫び, 謝罪 (おわび, sorry, しゃざい) > inconvenience, 申し訳
お礼, 御礼, 感謝 (おれい, thank you, thanks, かんしゃ) > ありがとう
enquiry, inquiry, 問い合わせ, 問合せ, 質問 (といあわせ, しつもん, ask, question) > 回答
reply, response, answer, 返信, 返事, 回答 (get back, へんじ, へんしん, かいとう, heard back, wrote back, 返答, へんとう)
invite, invitation, 招待, お誘い (しょうたい, 誘わ, おさそい) > rsvp, join us, 出欠
rsvp, attendance, 出欠, 出席, 参加 (attend, しゅっけつ, さんか, しゅっせき, 返事, 出席する) > 欠席, headcount, let us know, ご都合
notice, notification, announcement, お知らせ, 通知 (おしらせ, あんない, 連絡, 案内, つうち, れんらく)
warning, alert, 警告, 注意喚起, 警報 (けいこく, ちゅういかんき, けいほう)
contract, agreement, 契約 (けいやく) > terms, signed, 約款
signature, 署名, 押印, 捺印, docusign (しょめい, はんこ, 判子, sign, サイン, おういん, なついん) > 印鑑, 電子契約, signed
terms and conditions, terms of service, terms of use, 利用規約, 約款, 規約 (small print, fine print, きやく, りようきやく, やっかん)
rules, regulations, guidelines, 規則, ルール, 規定 (決まり) > policy, 注意事項
document, paperwork, 書類, 用紙 (papers, docs, しょるい, しりょう, form, 資料, 書面, しょめん) > 申請書, 申込書, attached, pdf
procedure, 手続き, 手続 (てつづき) > steps, 申請, 届出
certificate, proof, 証明書, 証明 (cert, しょうめいしょ, しょうめい)
instructions, manual, user guide, handbook, 説明書, マニュアル, 手順, 使い方 (取説, トリセツ, せつめいしょ, てじゅん, つかいかた)
result, outcome, 結果 (けっか, how did, 合否) > report, 判定, 通知
schedule, timetable, programme, calendar, 日程, スケジュール, 予定表 (にってい, よていひょう) > agenda, itinerary
address, location, venue, 住所, 場所, 会場, 所在地 (place, じゅうしょ, ばしょ, かいじょう, しょざいち, where is it) > map, アクセス, directions
道順, アクセス, 行き方, 地図 (map, ちず, getting here, how to get, directions, みちじゅん, いきかた) > 最寄り, 徒歩
phone number, telephone, tel, contact number, 電話番号, 連絡先 (contact details, でんわばんごう, れんらくさき)
reference number, confirmation number, booking reference, confirmation code, 予約番号, 受付番号, 確認番号, record locator, pnr, reservation code, booking id, 予約コード, 照会番号 (ref, booking number, booking code, reservation number, conf number, conf code, confirmation no, よやくばんごう, うけつけばんごう, かくにんばんごう, よやくこーど, しょうかいばんごう) > reference, 整理番号, confirmation, itinerary number
account number, customer number, member number, membership number, お客様番号, お客さま番号, 会員番号, customer id, member id, customer reference, 契約者番号 (acct, おきゃくさまばんごう, かいいんばんごう, けいやくしゃばんごう) > 契約番号
waiting list, waitlist, wait list, キャンセル待ち, 順番待ち, 空き待ち (きゃんせるまち, じゅんばんまち, あきまち) > 繰り上げ, 待機, place available, spot opened
available, availability, vacancy, 空き, 空席, 空室 (くうせき, くうしつ) > slot
lottery, ballot, prize draw, raffle, 抽選, 抽せん (ちゅうせん, くじ, 当落, 抽選結果, とうらく, ちゅうせんけっか) > 当選, 落選, 厳正
落選, not selected (外れ, はずれ, didnt win, らくせん) > 残念ながら, ご用意できません, 抽選
win, winner, 当選, 当せん (当た, とうせん, won, あたった, 当たった) > prize, congratulations, 賞品, 抽選, ご用意
survey, questionnaire, feedback, アンケート (poll) > 調査, ご意見
review, レビュー, 口コミ, 評価 (くちこみ, ひょうか, rating)
newsletter, bulletin, メルマガ, メールマガジン, 会報, お便り (おたより, かいほう)
photo, photograph, picture, image, 写真, 画像 (pic, snaps, しゃしん, 写メ, がぞう, しゃめ) > album, jpg, アルバム
video, recording, footage, 動画, 録画, ビデオ (clip, どうが, ろくが) > 映像
complimentary, no charge, free of charge, 無料, 無償 (むりょう, タダ, free, むしょう)
urgent, asap, 至急, 緊急 (しきゅう, きんきゅう, 急ぎ, immediately) > action required
annual, per year, 年間, 年額, 毎年, 年次 (ねんかん, ねんがく, まいとし, yearly) > 年会費
per month, 月額, 毎月, 月々 (げつがく, まいつき, つきづき, monthly)
recommend, recommendation, suggestion, おすすめ, お勧め, お薦め > 紹介
consultation, advice, 相談 (そうだん) > カウンセリング
visit, call out, callout, 訪問 (come round, coming round, ほうもん, coming, come out, 来る, くる, 来て) > お伺い, 立ち会い, 在宅, arrival window, technician, engineer, 作業
centre, center, センター
colour, color, カラー (色)
grey, gray, グレー
programme, program, プログラム
catalogue, catalog, brochure, カタログ, パンフレット (leaflet, flyer, パンフ, チラシ)
organise, organize, arrange, 手配 (sort out, てはい)
authorise, authorize, authorisation, authorization, consent, permission, 同意, 承諾 (どうい, しょうだく)
favourite, favorite, お気に入り > wish list
cancelled, canceled
travelling, traveling
next steps, checklist, チェックリスト (todo, やること, to do list) > action required
eligible, eligibility, qualify, 対象者, 資格 (entitled, たいしょうしゃ, しかく) > requirements, 要件
limit, maximum, 上限, 限度 (max, cap, じょうげん)
remaining, 残り, 残数 (left over, のこり, ざんすう) > balance
indoor, 屋内, 室内 (おくない, しつない)
outdoor, 屋外, アウトドア (おくがい)
temporary, 臨時, 一時的 (temp, りんじ, いちじてき)
receive, 受領, 受け取り (もらった, 貰, じゅりょう, うけとり)
reissue, 再発行, 再交付 (さいはっこう, さいこうふ) > replacement
cancellation fee, cancellation policy, キャンセル料, 取消料, キャンセルポリシー (きゃんせるりょう, とりけしりょう) > non refundable
qr code, barcode, qrコード, バーコード, 二次元コード (にじげんこーど)
予定, スケジュール (よてい)
時間, 時刻 (じかん, じこく)
名前, 氏名 (なまえ, しめい)
番号, ナンバー (ばんごう)
期間, duration (きかん)
方法, やり方, 仕方 (ほうほう, やりかた, しかた) > 手順
準備, 用意, 支度 (じゅんび, ようい)
担当, 担当者 (たんとう)
受付, 受け付け (うけつけ)
注意, 注意事項 (ちゅうい)
開催, 実施 (かいさい, じっし)
追加, 増設 (ついか)
`;

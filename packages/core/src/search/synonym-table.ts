/** Everyday words that people swap for one another, a group a line, in both languages. */
export const SYNONYM_TABLE = `
bill invoice statement 請求 明細 料金
cost price fee charge amount fare total 料金 費用 金額 値段 価格 代金 会費
pay payment debit 支払 引き落とし 引落 振替 振込 決済 納付 入金
receipt 領収 レシート
refund reimbursement repayment 返金 払い戻し 還付
salary wage payslip payroll paycheck 給料 給与
tax 税金 納税
discount coupon voucher 割引 クーポン 値引
raise rise increase 値上 改定 上がる
rent lease tenancy 家賃 賃料 賃貸
landlord owner 大家 家主 管理会社
apartment flat condo マンション アパート
house home 自宅 住宅
move relocation 引っ越し 引越 転居
contract agreement lease 契約
renew renewal extend extension 更新 継続 延長
end expire expiry expiration until 満了 終了 期限 切れる 終わる
deadline due 締切 締め切り 〆切 期限 期日
start begin commence 開始 始まる
cancel cancellation terminate quit キャンセル 解約 取消 取り消し 中止 退会
change reschedule postpone moved 変更 延期
appointment booking reservation book reserve 予約
apply application register registration signup enrol enroll 申込 申し込み 申請 登録 応募
subscription membership サブスク 定期購入 会員
buy purchase order 購入 注文 買った 買い物
package parcel delivery shipment 荷物 配達 配送 宅配 お届け 小包
arrive deliver delivery ship dispatch 届く 到着 お届け 配達 発送 出荷
return exchange 返品 返却 交換
warranty guarantee 保証
repair fix service maintenance 修理 点検 整備 修繕
broken faulty damaged 故障 壊れ 不具合 破損
doctor physician clinic gp hospital 医者 病院 医院 クリニック 診察 受診
dentist dental tooth 歯医者 歯科 デンタル
checkup examination screening 健診 検診 健康診断 人間ドック
medicine medication prescription pharmacy 薬 処方
vaccine vaccination jab immunisation immunization 予防接種 ワクチン 注射
flu influenza インフル
sick ill unwell 病気 体調
glasses spectacles specs optician lens 眼鏡 メガネ
vet veterinary veterinarian 獣医 動物病院
haircut hairdresser salon barber hair 美容院 美容室 床屋 散髪 サロン カット
gym fitness ジム フィットネス
insurance policy cover 保険
car vehicle auto automobile 車 自動車 車両
bike bicycle 自転車
parking garage 駐車場 パーキング 車庫
flight fly plane airline 飛行機 フライト 航空 搭乗
train rail railway 電車 列車 新幹線
taxi cab タクシー
hotel accommodation inn lodging stay ホテル 宿 旅館 宿泊
trip travel holiday vacation journey 旅行 ツアー
excursion outing trip 遠足 校外学習
leave depart departure 出発
ticket admission チケット 切符 入場券
concert gig recital performance コンサート ライブ 公演 演奏会 発表会
movie film cinema 映画
restaurant dinner table レストラン 食事 ディナー
lunch ランチ 昼食
party celebration パーティー 飲み会 懇親会 宴会
farewell leaving 送別 お別れ
wedding marriage 結婚式 披露宴 挙式
funeral 葬儀 葬式 告別式
gift present プレゼント 贈り物 ギフト
meeting conference 会議 打ち合わせ 打合せ ミーティング 面談
job position role employment 仕事 求人
resume cv 履歴書
school 学校
class lesson course 授業 レッスン 教室 講座
test exam 試験 テスト
nursery daycare preschool kindergarten 保育園 幼稚園 こども園
child kid 子供 子ども お子
mom mum mother 母 ママ
dad father 父 パパ
grandma grandmother granny gran nana 祖母 おばあちゃん
grandpa grandfather grandad 祖父 おじいちゃん
phone mobile cell telephone tel 電話 携帯 スマホ
internet broadband wifi fiber fibre ネット 回線
computer laptop pc パソコン
tv television テレビ
fridge refrigerator 冷蔵庫
aircon conditioner エアコン 空調 冷房
electricity electric power energy 電気 電力
water 水道
outage blackout shutoff interruption 停電 断水
trash garbage rubbish waste recycling ゴミ 廃棄 資源
password passcode pin パスワード 暗証番号
cookie biscuit クッキー
elevator lift エレベーター
petrol fuel gasoline ガソリン
sofa couch ソファ
lawyer solicitor attorney 弁護士
loan mortgage ローン 融資
donation donate 寄付 寄附
plumber plumbing leak 水漏れ 漏水
heater boiler heating 給湯 暖房
licence license permit 免許 許可
cancelled canceled
centre center
colour color
photo picture image 写真 画像
address location venue place 住所 場所 会場 所在地
closed closure shut 休み 休業 休館 休診 休校
bring 持ち物 持参 持って
quote estimate quotation 見積
deposit bond 敷金 保証金 頭金
tuition 授業料 月謝 学費 受講料
bank account 銀行 口座
transfer remittance wire 送金 振込
overdue arrears unpaid late 未納 滞納 延滞 未払
fine penalty 罰金 違約金 反則金
pension retirement 年金
points miles rewards ポイント マイル
collect collection pickup 受け取り 受取 引き取り
install installation setup fitting 設置 取り付け 工事 開通
renovation refurbishment remodel リフォーム 改装 改修
recall リコール 回収
lost missing 紛失 忘れ物 落とし物 遺失
clean cleaning laundry 掃除 清掃 クリーニング
kitchen キッチン 台所
bathroom toilet restroom トイレ 浴室 風呂
key lock 鍵 キー
surgery operation 手術
therapy treatment physio physiotherapy 治療 施術 整体 整骨 リハビリ
result outcome grade score 結果 成績
absent absence 欠席 休み
teacher tutor instructor 先生 担任 講師
university college 大学
library 図書館
swim pool 水泳 プール スイミング
soccer football サッカー
match game 試合
practice training rehearsal 練習 稽古 リハーサル
interview 面接
resign resignation 退職
birthday 誕生日 バースデー
baby birth newborn 赤ちゃん 出産
memorial 法事 法要 回忌
dog puppy pet 犬 わんちゃん ペット
cat kitten pet 猫 ペット
grooming trim トリミング
flower bouquet florist 花束 お花
food grocery 食品 食料
clothes clothing 洋服 衣類
shoe trainers sneakers boots 靴 シューズ スニーカー
tyre tire タイヤ
hire rental レンタル レンタカー
delay late 遅延 遅れ
login signin ログイン サインイン
document paperwork form 書類 用紙
certificate proof 証明
vote election ballot 選挙 投票
survey questionnaire アンケート 調査
council municipal 市役所 区役所 役場
`;

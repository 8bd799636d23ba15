/** Cars, bikes, parking and roads. */
export const CARS = `
car, vehicle, automobile, 自動車, 車両, お車, クルマ (auto, motor, 車, 愛車, マイカー, ute, suv) > motors, mileage, 車検
car service, vehicle service, scheduled maintenance, logbook service, 定期点検, 法定点検, 整備 (tune up, car servicing, 車の点検) > oil change, mileage, brake, service centre, オイル交換, 入庫
mechanic, garage, auto repair, auto shop, auto care, service centre, service center, 整備工場, 修理工場 (car repair, car shop) > automotive, motors, brake, vehicle, 整備, 入庫
mot, vehicle inspection, roadworthy, safety inspection, smog check, emissions test, 車検 (car inspection, pink slip, wof, しゃけん) > 自賠責, 重量税, 継続検査
vehicle registration, car registration, registration renewal, 車検証, 自動車登録 (rego, tags, tabs, car reg) > dmv, dvla, plate, vehicle tax
vehicle tax, car tax, road tax, 自動車税 (じどうしゃぜい, 車の税金) > dvla, registration, 種別割, 納税通知
number plate, license plate, licence plate, ナンバープレート, 車両番号 (ナンバー) > registration
driving licence, drivers license, drivers licence, driver license, 運転免許, 免許 (免許証, めんきょ) > dmv, dvla, 更新講習, 公安委員会
licence, license, permit, 免許, 許可証, ライセンス
driving lesson, driving school, driving test, road test, learner permit, 教習所, 自動車学校 (drivers ed, きょうしゅうじょ) > theory test, instructor, 教習, 仮免
car insurance, auto insurance, motor insurance, vehicle insurance, auto policy, 自動車保険, 任意保険 (車の保険) > comprehensive, collision, no claims, premium, ctp, 等級, 自賠責, 車両保険
oil change, オイル交換 > oil filter, synthetic, エンジンオイル
tyre, tire, タイヤ > wheel alignment, tread, rotation, puncture, スタッドレス
winter tyres, snow tires, winter tires, スタッドレス, 冬タイヤ > 履き替え, タイヤ交換
puncture, flat tyre, flat tire (パンク)
brake, ブレーキ > pads, rotors, discs
windscreen, windshield, auto glass, フロントガラス > wiper, chip, 飛び石
dent, scratch, bodywork, body shop, panel beater, smash repair, 板金, 鈑金 (へこみ, 傷) > bumper, バンパー
accident, crash, collision, 事故 (prang, fender bender, じこ, ぶつけ) > claim, incident, 示談, 過失
breakdown, roadside assistance, tow, ロードサービス, レッカー (broke down, jump start, バッテリー上がり) > recovery
recall, リコール, 自主回収, 無償修理 > safety notice, 改善対策
dealer, dealership, ディーラー, 販売店 > motors, test drive, 試乗, 納車
new car, used car, 新車, 中古車, 納車 (のうしゃ) > dealership, handover
part exchange, 下取り, 買取 (trade in, したどり) > valuation, 査定
car loan, auto loan, car finance, car lease, vehicle finance, 自動車ローン, マイカーローン, カーリース (car payment)
courtesy car, loaner, loan car, 代車 (だいしゃ)
petrol, fuel, gasoline, diesel, ガソリン, 給油 (gas station, servo, ガソリン代, ガソスタ) > unleaded, 燃料
ev, electric car, electric vehicle, 電気自動車 > charging, charger, 充電
car wash, 洗車 (せんしゃ, detailing) > valet, コーティング
parking, car park, carpark, parking lot, 駐車場, 駐車, パーキング (ちゅうしゃじょう) > garage, 月極, 車庫
parking permit, resident permit, parking pass, parking space, 月極, 車庫証明, 駐車許可 (parking spot, つきぎめ) > 区画
parking ticket, parking fine, penalty charge, parking citation, parking violation, pcn, 駐車違反, 放置違反 (駐禁) > infringement, citation, 反則金
fine, penalty, citation, infringement, violation, 罰金, 反則金, 違反 (ばっきん)
speeding, speeding ticket, speed camera, 速度違反, スピード違反 > infringement, demerit, penalty points, 反則金
toll, 高速料金, 通行料, etcカード, etc利用 (高速代, 高速, congestion charge) > toll road, turnpike, 高速道路
motorway, highway, freeway, expressway, 高速道路
road closure, roadworks, road work, detour, diversion, 通行止め, 交通規制, 道路工事 > resurfacing, paving, 迂回
traffic, congestion, 渋滞 (じゅうたい)
car seat, child seat, booster seat, チャイルドシート, ジュニアシート
dash cam, dashcam, ドライブレコーダー (ドラレコ)
sat nav, satnav, gps, カーナビ (ナビ)
carpool, car pool, lift share, 相乗り, 配車 (車出し) > 送迎
bike, bicycle, cycle, cycling, 自転車, サイクル (pushbike, ebike, チャリ, じてんしゃ) > helmet, 駐輪, 防犯登録
bike parking, bike storage, bike rack, 駐輪場, 駐輪 (ちゅうりんじょう, 自転車置き場)
motorbike, motorcycle, scooter, moped, バイク, オートバイ, 原付 > 二輪
vin, chassis number, 車台番号 > registration
odometer, mileage, 走行距離
car title, log book, v5c, 車検証 (logbook) > 名義変更
ev charging, charging station, charge point, 充電スタンド > kwh
bike shop, bike repair, bike service, 自転車店, 自転車修理 (自転車屋) > cycles, puncture, サイクル
helmet, ヘルメット
`;

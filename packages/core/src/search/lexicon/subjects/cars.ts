/** Cars, bikes, parking and roads. */
export const CARS = `
car, vehicle, automobile, 自動車, 車両, お車, クルマ (auto, motor, 車, 愛車, マイカー, ute, suv, truck, van, wheels, じどうしゃ, しゃりょう, おくるま, あいしゃ) > motors, mileage, 車検, toyota, honda, subaru, ford, mazda, nissan, hyundai, volkswagen, トヨタ, ホンダ, 日産, スバル
car service, vehicle service, scheduled maintenance, logbook service, 定期点検, 法定点検, 整備 (tune up, car servicing, 車の点検, car serviced, car checkup, car maintenance, 車のメンテ, ていきてんけん, ほうていてんけん, せいび) > oil change, mileage, brake, service centre, オイル交換, 入庫, multi point, tire rotation, service advisor, interim service, full service, ヶ月点検, か月点検
mechanic, garage, auto repair, auto shop, auto care, service centre, service center, 整備工場, 修理工場 (car repair, car shop, 車屋, 車の修理, せいびこうじょう, しゅうりこうじょう, くるまや) > automotive, motors, brake, vehicle, 整備, 入庫, autocentre, repair order, モータース, 自動車
mot, vehicle inspection, roadworthy, safety inspection, smog check, emissions test, 車検 (car inspection, pink slip, wof, しゃけん, 車検代, 車の検査, emissions, smog, しゃけんだい) > 自賠責, 重量税, 継続検査, advisories, dvsa, 満了日
vehicle registration, car registration, registration renewal, 車検証, 自動車登録 (rego, tags, tabs, car reg, plates, sticker, license sticker, plate renewal, car tags, しゃけんしょう, じどうしゃとうろく) > dmv, dvla, plate, vehicle tax, ctp, green slip
vehicle tax, car tax, road tax, 自動車税 (じどうしゃぜい, 車の税金, ved, 軽自動車税, けいじどうしゃぜい) > dvla, registration, 種別割, 納税通知, 軽自動車
number plate, license plate, licence plate, ナンバープレート, 車両番号 (ナンバー, しゃりょうばんごう) > registration
driving licence, drivers license, drivers licence, driver license, 運転免許, 免許 (免許証, めんきょ, 免許更新, 免許の更新, driver licence, うんてんめんきょ, めんきょしょう, めんきょこうしん) > dmv, dvla, 更新講習, 公安委員会, real id, photocard, 免許センター
licence, license, permit, 免許, 許可証, ライセンス (めんきょ, きょかしょう)
driving lesson, driving school, driving test, road test, learner permit, 教習所, 自動車学校 (drivers ed, きょうしゅうじょ, じどうしゃがっこう, learners, provisional, 車校) > theory test, instructor, 教習, 仮免, dvsa
car battery, バッテリー交換 (flat battery, dead battery) > alternator
timing belt, cambelt, cam belt, タイミングベルト
transmission, gearbox, clutch, ミッション > cvt
check engine, engine light, warning light, 警告灯 (けいこくとう) > diagnostic
car insurance, auto insurance, motor insurance, vehicle insurance, auto policy, 自動車保険, 任意保険 (車の保険, car cover, car policy, くるまの保険, じどうしゃほけん, にんいほけん) > comprehensive, collision, no claims, premium, ctp, 等級, 自賠責, 車両保険, geico, nrma, aami, liability, 対人, 対物
oil change, オイル交換 (lube, オイル, おいるこうかん) > oil filter, synthetic, エンジンオイル, oil and filter, 5w
tyre, tire, タイヤ (タイヤ代, たいやだい) > wheel alignment, tread, rotation, puncture, スタッドレス, michelin, goodyear, bridgestone, ブリヂストン
winter tyres, snow tires, winter tires, スタッドレス, 冬タイヤ (スノータイヤ, 冬用タイヤ, タイヤの履き替え, ふゆたいや, ふゆようたいや) > 履き替え, タイヤ交換
puncture, flat tyre, flat tire (パンク)
brake, ブレーキ (brakes squeak) > pads, rotors, discs, calipers
windscreen, windshield, auto glass, フロントガラス (cracked glass, stone chip) > wiper, chip, 飛び石, safelite, autoglass
dent, scratch, bodywork, body shop, panel beater, smash repair, 板金, 鈑金 (へこみ, 傷, ばんきん, ding, scrape, こすった, 擦った) > bumper, バンパー, collision center, collision repair
accident, crash, collision, 事故 (prang, fender bender, じこ, ぶつけ, bump, hit my car, rear ended) > claim, incident, 示談, 過失, third party
breakdown, roadside assistance, tow, ロードサービス, レッカー, breakdown cover (broke down, jump start, バッテリー上がり, aa, aaa, rac) > recovery, jaf, nrma, racv
recall, リコール, 自主回収, 無償修理 (じしゅかいしゅう, むしょうしゅうり) > safety notice, 改善対策, airbag, nhtsa, safety campaign
dealer, dealership, ディーラー, 販売店 (はんばいてん, ディーラーさん) > motors, test drive, 試乗, 納車, toyota, honda, subaru, ford, トヨタ, ホンダ, ネッツ
new car, used car, 新車, 中古車, 納車 (のうしゃ, しんしゃ, ちゅうこしゃ) > dealership, handover
part exchange, 下取り, 買取 (trade in, したどり, かいとり) > valuation, 査定
car loan, auto loan, car finance, car lease, vehicle finance, 自動車ローン, マイカーローン, カーリース (car payment, じどうしゃろーん)
courtesy car, loaner, loan car, 代車 (だいしゃ)
petrol, fuel, gasoline, diesel, ガソリン, 給油 (gas station, servo, ガソリン代, ガソスタ, 燃料代, きゅうゆ, がそりんだい, ねんりょうだい, gas receipt, gas money) > unleaded, 燃料, gallons, litres, eneos
ev, electric car, electric vehicle, 電気自動車 (でんきじどうしゃ) > charging, charger, 充電
car wash, 洗車 (せんしゃ, detailing) > valet, コーティング
parking, car park, carpark, parking lot, 駐車場, 駐車, パーキング (ちゅうしゃじょう, 駐車場代, 駐車代, 駐車料金, park the car, 車を停め, ちゅうしゃ, ちゅうしゃじょうだい, ちゅうしゃだい, ちゅうしゃりょうきん) > garage, 月極, 車庫, parking space, ringgo, spothero
parking permit, resident permit, parking pass, parking space, 月極, 車庫証明, 駐車許可 (parking spot, つきぎめ, しゃこしょうめい, ちゅうしゃきょか) > 区画
parking ticket, parking fine, penalty charge, parking citation, parking violation, pcn, 駐車違反, 放置違反 (駐禁, parking charge, 駐車の罰金, ちゅうしゃいはん, ほうちいはん, ちゅうきん) > infringement, citation, 反則金, notice of violation, contravention
penalty, citation, infringement, violation, 罰金, 反則金, 違反 (ばっきん, fine, ticket, はんそくきん, いはん)
speeding, speeding ticket, speed camera, 速度違反, スピード違反 (そくどいはん, すぴーどいはん) > infringement, demerit, penalty points, 反則金
toll, 高速料金, 通行料, etcカード, etc利用, tollway (高速代, 高速, congestion charge, toll tag, etc, etc代, こうそくりょうきん, つうこうりょう, こうそくだい) > toll road, turnpike, 高速道路, e zpass, ezpass, fastrak, sunpass, linkt, dart charge
motorway, highway, freeway, expressway, 高速道路 (こうそくどうろ)
road closure, roadworks, road work, detour, diversion, 通行止め, 交通規制, 道路工事 (つうこうどめ, こうつうきせい, どうろこうじ) > resurfacing, paving, 迂回
traffic, congestion, 渋滞 (じゅうたい)
car seat, child seat, booster seat, チャイルドシート, ジュニアシート
dash cam, dashcam, ドライブレコーダー (ドラレコ)
sat nav, satnav, gps, カーナビ (ナビ)
carpool, car pool, lift share, 相乗り, 配車 (車出し, あいのり) > 送迎
bike, bicycle, cycling, 自転車, サイクル (pushbike, ebike, チャリ, じてんしゃ, cycle, ママチャリ, 電動自転車, でんどうじてんしゃ) > helmet, 駐輪, 防犯登録, 電動アシスト
bike parking, bike storage, bike rack, 駐輪場, 駐輪 (ちゅうりんじょう, 自転車置き場, 駐輪場代, 駐輪代, ちゅうりん, じてんしゃおきば, ちゅうりんじょうだい, ちゅうりんだい)
motorbike, motorcycle, scooter, moped, バイク, オートバイ, 原付 (げんつき) > 二輪
vin, chassis number, 車台番号 (しゃだいばんごう) > registration
odometer, mileage, 走行距離 (そうこうきょり)
car title, log book, v5c, 車検証 (logbook, しゃけんしょう) > 名義変更
ev charging, charging station, charge point, 充電スタンド (じゅうでんすたんど) > kwh
bike shop, bike repair, bike service, 自転車店, 自転車修理 (自転車屋, じてんしゃてん, じてんしゃしゅうり, じてんしゃや) > cycles, puncture, サイクル
helmet, ヘルメット
`;

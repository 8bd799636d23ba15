/** Trips, flights, trains and places to stay. */
export const TRAVEL = `
trip, travel, holiday, vacation, journey, getaway, 旅行, ツアー (hols, vacay, 旅, りょこう, 旅行代, 旅費, たび, りょこうだい) > itinerary, flight, hotel, 旅程, 宿泊, booking, reservation, 予約
itinerary, travel plans, trip details, 旅程, 行程, 日程表 (しおり, にっていひょう, travel details) > e ticket, departure, trip summary
travel agent, travel agency, tour operator, 旅行会社, 旅行代理店 (りょこうがいしゃ, りょこうだいりてん) > itinerary, ツアー
flight, fly, plane, airline, airways, 飛行機, フライト, 航空, 搭乗 (airplane, aeroplane, ひこうき, 便, flew, flying, flights, 飛ぶ) > boarding, airport, departure, 空港, 便名, e ticket, itinerary, qantas, jetstar, easyjet, ryanair, jet2, jetblue, southwest, ana, jal, スカイマーク
ana, 全日空, 全日本空輸 (アナ, ぜんにっくう, ぜんにほんくうゆ)
jal, 日本航空 (ジャル, 日航, にほんこうくう, にっこう)
british airways (ba)
plane ticket, airline ticket, air ticket, e ticket, eticket, airfare, 航空券, eチケット (こうくうけん, 飛行機代, flight ticket, 飛行機のチケット, 航空券代, 航空代, ひこうきだい, こうくうけんだい, こうくうだい) > flight, itinerary, 搭乗, airlines, airways, 運賃
boarding pass, 搭乗券 (とうじょうけん) > gate, seat, boarding, チェックイン
checkin, チェックイン (check in, checking in) > arrival, boarding pass, 到着, arrive, self check
checkout, check out, チェックアウト > departure
airport, 空港 (くうこう) > gate, ターミナル, 国際線, 国内線
depart, departure, 出発 (leave, take off, set off, しゅっぱつ, leaving, takeoff, 出る, 発つ) > outbound, 発車, 出航
arrive, arrival, 到着 (land, get in, とうちゃく, 着く, landing, lands, gets in) > eta, 着陸
return flight, inbound, 復路, 帰国, 帰り (flight home, flight back, way back, coming home, かえり, fly home, flying home, fly back, 帰りの便, 帰りの飛行機, 帰る, きこく) > return
outbound, outward, 往路 (way there, flight out, 行き, 行きの便, 行きの飛行機, おうろ)
round trip, return ticket, 往復 (おうふく)
one way, 片道 (かたみち)
layover, stopover, connecting flight, 乗り継ぎ, 乗継, 経由 (connection, のりつぎ, けいゆ) > transit
schedule change, flight change, time change, 時刻変更, スケジュール変更 (じこくへんこう, すけじゅーるへんこう, flight moved, flight changed, new flight time, 便の変更, 時間が変わ) > rebooked, 欠航, 振替, retimed, revised itinerary, 運航スケジュール
flight cancelled, flight canceled, 欠航 (けっこう, 飛ばない, 飛ばなかった) > rebooked, disruption, 払い戻し, 運航中止
luggage, baggage, suitcase, checked bag, 手荷物, スーツケース (bags, carry on, 荷物, キャリーケース, bag allowance, 預け荷物, てにもつ, にもつ, あずけにもつ) > 受託, hold bag, cabin bag, kg
seat, seating, 座席, 指定席 (席, ざせき, 座る, sitting, していせき, せき) > aisle, row, 号車, 窓側, 座席番号
upgrade, アップグレード > business class
miles, frequent flyer, air miles, マイル, マイレージ > points, tier, avios, skymiles, mileageplus
lounge, ラウンジ
passport, パスポート, 旅券 (りょけん, passports, パスポート更新) > hmpo, department of state, 旅券事務所
visa, travel authorisation, travel authorization, ビザ, 査証, esta, 電子渡航認証 (エスタ, さしょう) > embassy, consulate, immigration, 大使館, 入国, eta, etias
customs, import duty, 税関, 関税, 通関 (ぜいかん, かんぜい, つうかん)
abroad, overseas, international, 海外, 国際線 (かいがい, こくさいせん) > 渡航
travel insurance, trip protection, travel cover, 旅行保険, 旅行傷害保険 (りょこうほけん, holiday insurance, trip insurance, 旅行の保険) > allianz, cover more, 海外旅行保険
hotel, accommodation, lodging, inn, motel, resort, ホテル, 旅館, 宿泊, お宿 (stay, place to stay, 宿, やど, 泊ま, りょかん, しゅくはく, staying, where we stay, ホテル代, 宿代, 宿泊費, 宿泊料, とまる, 泊まる, 泊まり, おやど, ほてるだい, やどだい, しゅくはくひ, しゅくはくりょう) > guest, nights, room, チェックイン, 客室, marriott, hilton, hyatt, travelodge, ibis, lodge, airbnb, じゃらん, 楽天トラベル, 一休, 東横イン, 素泊, 1泊
holiday rental, vacation rental, holiday home, holiday let, cottage, cabin, villa, 民泊, 貸別荘, コテージ, airbnb, vrbo, stayz (beach house, lake house, holiday house, holiday flat, holiday apartment, rental house, chalet, bach, エアビー, 別荘, みんぱく, かしべっそう, べっそう) > host, guests, lodge, 宿泊, self catering, sykes, lockbox, house rules, 一棟貸
bed and breakfast, guesthouse, guest house, hostel, 民宿, ゲストハウス, ペンション (bnb, b and b, みんしゅく)
room, 部屋, 客室 (へや, suite, きゃくしつ) > twin, 和室, 洋室
breakfast, 朝食, 朝ごはん (brekkie, ちょうしょく, あさごはん, 朝ご飯) > buffet, バイキング, continental
half board, full board, all inclusive, 2食付, 二食付, 夕朝食 (meals included, 食事付き, ご飯付き)
hot spring, onsen, 温泉 (おんせん, 温泉宿, 温泉旅行, おんせんやど, おんせんりょこう) > 露天風呂, 旅館, 大浴場, 源泉
camping, campsite, campground, caravan park, holiday park, キャンプ (glamping, グランピング, キャンプ場, きゃんぷじょう) > tent, pitch, テント, campervan, koa, オートサイト, バンガロー
caravan, campervan, motorhome, rv, camper, キャンピングカー
train, rail, railway, railroad, 電車, 列車, 新幹線, 鉄道 (でんしゃ, 電車の切符, れっしゃ, しんかんせん, てつどう) > platform, carriage, station, 乗車, 特急, 号車, amtrak, trainline, lner, avanti, gwr, eurostar, えきねっと
bullet train, shinkansen, 新幹線 (しんかんせん, 新幹線代, しんかんせんだい) > 号車, 指定席, 乗車, 特急券, のぞみ, はやぶさ, かがやき, こだま, スマートex, ex予約, えきねっと
train ticket, rail ticket, 乗車券, 切符, きっぷ, 特急券 (じょうしゃけん, とっきゅうけん, train fare, 新幹線の切符, 新幹線のチケット) > railcard, 指定席, off peak, anytime return, collection reference
delay repay, delay compensation, 遅延証明 (train refund, late train) > compensation
subway, metro, underground, tram, 地下鉄 (tube, ちかてつ) > transit
season ticket, transit pass, commuter pass, travel card, travelcard, bus pass, railcard, 定期券 (定期, ていきけん, 定期代, oyster, opal, myki, metrocard, ていきだい) > 通勤定期, 通学定期, suica, pasmo, icoca
suica, pasmo, icoca, 交通系 (スイカ, パスモ, イコカ, こうつうけい)
station, 最寄り駅 (駅, えき, もよりえき) > platform, 改札
bus, バス (coach) > shuttle, 停留所, 乗車
night bus, coach ticket, 高速バス, 夜行バス (coach, 深夜バス, こうそくばす, やこうばす, しんやばす) > 乗車, greyhound, national express, megabus, flixbus, willer
shuttle, airport transfer, 送迎, シャトル, リムジンバス (そうげい, pick us up, 迎えのバス) > pickup, driver, 送迎バス
taxi, cab, minicab, rideshare, タクシー, 配車, uber, lyft (ride, タクシー代, lift to the airport, たくしーだい) > driver, fare, 乗車, trip receipt
ferry, boat, フェリー, 乗船 (船, ふね, じょうせん) > sailing, crossing, port, 出港, stena, dfds, 汽船
cruise, クルーズ (ship) > stateroom, cabin, embarkation, 寄港, royal caribbean, carnival
rental car, car rental, car hire, hire car, rent a car, レンタカー, vehicle rental, vehicle hire, van hire (hired car, rented car, レンタカー代, 車を借り, 借りた車, れんたかーだい, かりたくるま) > vehicle, 免責補償, hertz, avis, europcar, sixt, alamo, thrifty, cdw, damage waiver, レンタリース
car share, car sharing, car club, カーシェア > zipcar, goget, タイムズカー
fare, 運賃, 交通費 (うんちん, 電車代, バス代, こうつうひ, でんしゃだい, ばすだい)
disruption, strike, service suspended, 運休, 運転見合わせ (うんきゅう, うんてんみあわせ) > replacement bus, 遅延
tour, sightseeing, excursion, 観光, ツアー, 見学 (day trip, かんこう, activity, アクティビティ, けんがく) > guide, ガイド, viator, getyourguide
meeting point, 集合場所, 集合, 待ち合わせ (where to meet, しゅうごう, まちあわせ, しゅうごうばしょ)
souvenir, お土産, おみやげ (土産, みやげ)
beach, seaside, ビーチ, 海水浴 (海, かいすいよく, うみ) > coast
ski, skiing, snowboard, スキー, スノーボード (スノボ, slopes) > lift pass, lift ticket, ゲレンデ, リフト券, ski hire, chalet, 索道
honeymoon, 新婚旅行, ハネムーン (しんこんりょこう)
帰省, 里帰り (きせい, trip home, 実家に帰, 帰る, さとがえり) > 実家, お盆, 年末年始
airport parking, long stay, 空港駐車場 (park at the airport, 空港の駐車場) > terminal, shuttle, meet and greet, economy lot
house manual, house rules, arrival instructions, welcome pack, ハウスマニュアル (check in instructions, check in details) > lockbox, wifi
national park, 国立公園 > campground, timed entry, nps
fuel policy, full to full, 満タン返し (まんたん)
late checkout, late check out, レイトチェックアウト
travel credit, flight credit, travel voucher, ecredit > 払い戻し
lost luggage, delayed baggage, delayed bag, ロストバゲージ (lost bag) > baggage claim
resort fee, tourist tax, city tax, 宿泊税, 入湯税 (しゅくはくぜい, にゅうとうぜい)
pocket wifi, モバイルwifi, ポケットwifi, レンタルwifi > esim
`;

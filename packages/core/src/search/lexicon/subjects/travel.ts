/** Trips, flights, trains and places to stay. */
export const TRAVEL = `
trip, travel, holiday, vacation, journey, getaway, 旅行, ツアー (hols, vacay, 旅, りょこう) > itinerary, flight, hotel, 旅程, 宿泊
itinerary, travel plans, trip details, 旅程, 行程, 日程表 (しおり) > e ticket, departure
travel agent, travel agency, tour operator, 旅行会社, 旅行代理店 > itinerary, ツアー
flight, fly, plane, airline, airways, 飛行機, フライト, 航空, 搭乗 (airplane, aeroplane, ひこうき, 便) > boarding, airport, departure, 空港, 便名
plane ticket, airline ticket, air ticket, e ticket, eticket, airfare, 航空券, eチケット (こうくうけん, 飛行機代) > flight, itinerary, 搭乗
boarding pass, 搭乗券 (とうじょうけん) > gate, seat, boarding, チェックイン
checkin, チェックイン (check in) > arrival, boarding pass, 到着
checkout, check out, チェックアウト > departure
airport, 空港 (くうこう) > terminal, gate, ターミナル
depart, departure, 出発 (leave, take off, set off, しゅっぱつ) > outbound, 発車
arrive, arrival, 到着 (land, get in, とうちゃく, 着く) > eta
return flight, inbound, 復路, 帰国, 帰り (flight home, flight back, way back, coming home, かえり)
outbound, outward, 往路 (way there)
round trip, return ticket, 往復 (おうふく)
one way, 片道 (かたみち)
layover, stopover, connecting flight, 乗り継ぎ, 乗継, 経由 (connection, のりつぎ) > transit
schedule change, flight change, time change, 時刻変更, スケジュール変更 > rebooked, 欠航, 振替
flight cancelled, flight canceled, 欠航 (けっこう) > rebooked, disruption, 払い戻し
luggage, baggage, suitcase, checked bag, 手荷物, スーツケース (bags, carry on, 荷物, キャリーケース) > allowance, 受託
seat, seating, 座席, 指定席 (席, ざせき) > aisle, row, 号車, 窓側
upgrade, アップグレード > business class
miles, frequent flyer, air miles, マイル, マイレージ > points, tier
lounge, ラウンジ
passport, パスポート, 旅券 (りょけん)
visa, travel authorisation, travel authorization, ビザ, 査証 > esta, embassy, consulate, immigration, 大使館, 入国
customs, import duty, 税関, 関税, 通関 (ぜいかん)
abroad, overseas, international, 海外, 国際線 (かいがい) > 渡航
travel insurance, trip protection, travel cover, 旅行保険, 旅行傷害保険
hotel, accommodation, lodging, inn, motel, resort, ホテル, 旅館, 宿泊, お宿 (stay, place to stay, 宿, やど, 泊ま, りょかん, しゅくはく) > guest, nights, room, チェックイン, 客室
holiday rental, vacation rental, holiday home, holiday let, cottage, cabin, villa, 民泊, 貸別荘, コテージ (beach house, airbnb) > host, guests, lodge, 宿泊
bed and breakfast, guesthouse, guest house, hostel, 民宿, ゲストハウス, ペンション (bnb, b and b)
room, suite, 部屋, 客室 (へや) > twin, 和室, 洋室
breakfast, 朝食, 朝ごはん (brekkie, ちょうしょく) > buffet, バイキング
hot spring, onsen, 温泉 (おんせん) > 露天風呂, 旅館, 大浴場
camping, campsite, campground, caravan park, holiday park, キャンプ (glamping, グランピング) > tent, pitch, テント
caravan, campervan, motorhome, rv, camper, キャンピングカー
train, rail, railway, railroad, 電車, 列車, 新幹線, 鉄道 (でんしゃ) > platform, carriage, station, 乗車, 特急, 号車
bullet train, shinkansen, 新幹線 (しんかんせん) > 号車, 指定席, 乗車, 特急券
train ticket, rail ticket, 乗車券, 切符, きっぷ, 特急券 > railcard, 指定席
subway, metro, underground, tram, 地下鉄 (tube, ちかてつ) > transit
season ticket, transit pass, commuter pass, travel card, travelcard, bus pass, railcard, 定期券 (定期, ていきけん) > 通勤定期, 通学定期
station, 最寄り駅 (駅, えき) > platform, 改札
bus, バス (coach) > shuttle, 停留所, 乗車
night bus, coach ticket, 高速バス, 夜行バス > 乗車
shuttle, airport transfer, 送迎, シャトル, リムジンバス (そうげい) > pickup, driver
taxi, cab, minicab, rideshare, タクシー, 配車 (ride, uber) > driver, fare, 乗車
ferry, boat, フェリー, 乗船 (船, ふね) > sailing, crossing, port, 出港
cruise, クルーズ (ship) > stateroom, cabin, embarkation, 寄港
rental car, car rental, car hire, hire car, rent a car, レンタカー > vehicle, 免責補償
car share, car sharing, car club, カーシェア
fare, 運賃, 交通費 (うんちん, 電車代, バス代)
disruption, strike, service suspended, 運休, 運転見合わせ (うんきゅう) > replacement bus, 遅延
tour, sightseeing, excursion, 観光, ツアー, 見学 (day trip, かんこう) > guide, ガイド
meeting point, 集合場所, 集合, 待ち合わせ (where to meet, しゅうごう, まちあわせ)
souvenir, お土産, おみやげ (土産)
beach, seaside, ビーチ, 海水浴 (海) > coast
ski, skiing, snowboard, スキー, スノーボード (スノボ) > lift pass, lift ticket, slopes, ゲレンデ, リフト券
honeymoon, 新婚旅行, ハネムーン
帰省, 里帰り (きせい, trip home) > 実家, お盆, 年末年始
airport parking, long stay, 空港駐車場 > terminal, shuttle
late checkout, late check out, レイトチェックアウト
travel credit, flight credit, travel voucher, ecredit > 払い戻し
lost luggage, delayed baggage, delayed bag, ロストバゲージ (lost bag) > baggage claim
resort fee, tourist tax, city tax, 宿泊税, 入湯税
pocket wifi, モバイルwifi, ポケットwifi, レンタルwifi > esim
`;

/** Utilities, housing, repairs, appliances, furniture, rubbish and the garden. */
export const HOME = `
electricity, electric, energy, power, 電気, 電力, でんき (leccy, hydro, electrics, でんりょく) > kwh, meter, tariff, 使用量, 検針, utility, pg e, edison, duke energy, octopus, edf, agl, tepco, 東電, 関電, 九電
electricity bill, electric bill, power bill, energy bill, energy statement, electricity statement, 電気料金, 電気代 (light bill, でんきだい, electric company, power company, 電気の請求, でんきりょうきん) > kwh, electricity, energy, usage, meter, ご使用量, 検針, 電力, でんき, 電気, electric, utility
gas, natural gas, ガス > therms, energy, meter, 検針, プロパン, 都市ガス, 瓦斯, ガス料金
gas bill, gas statement, ガス料金, ガス代 (heating bill, がすだい, がすりょうきん) > therms, energy, meter, ご使用量, 検針, ガス
water, 水道 (すいどう, 水, みず) > sewer, wastewater, 下水, 検針
water bill, water rates, water charges, 水道料金, 水道代 (すいどうだい, 水道料, 水代, 下水道代, すいどうりょうきん, すいどうりょう, みずだい, げすいどうだい) > sewer, wastewater, meter, gallons, 水道局, 下水道, 使用水量, 検針, 水道, water usage, sewerage, utility, ccf, kilolitres
utilities, utility bill, 光熱費, 公共料金 (こうねつひ, こうきょうりょうきん) > electricity, energy, gas, water, kwh, 電気, ガス, 水道, electric, sewer, 電力
meter reading, meter read, meter, 検針, メーター (けんしん, read the meter) > usage, kwh, 使用量, submit reading, 指示数
usage, consumption, 使用量, 利用量 (しようりょう, りようりょう) > kwh
power cut, power outage, outage, blackout, supply interruption, 停電, planned interruption, power shutoff (power off, power out, no power, ていでん, electricity off, no electricity, lights out, power down, 電気が止ま, 電気止ま, 電気が使えない) > planned works, restored, 復旧, service interruption, without power
water shutoff, water outage, water interruption, 断水, water shutdown (water off, no water, water shut off, だんすい, water cut, water turned off, water out, 水が止ま, 水止ま, 水が出ない, 水道が止ま, 水が使えない) > water main, water supply, 貯水槽, 給水, supply interruption, service interruption, low pressure, 受水槽
disconnection, disconnect, shutoff, 供給停止, 利用停止 (cut off, shut off, turned off, 止められ, 止ま, きょうきゅうていし, りようていし) > interruption, suspended, 停止, 停電, 断水
solar, photovoltaic, 太陽光, ソーラー (たいようこう, panels) > inverter, feed in tariff, 売電, 蓄電池, export, sunrun, enphase
heating oil, kerosene, propane, 灯油, プロパン (とうゆ)
rent, 家賃, 賃料 (やちん, 部屋代, ちんりょう, へやだい) > lease, tenancy, tenant, landlord, 賃貸, 共益費, 管理費, resident portal, ledger, pcm
lease, tenancy, rental agreement, 賃貸借, 賃貸契約, 賃貸 (ちんたい, rental contract, ちんたいしゃく, ちんたいけいやく) > tenant, landlord, 更新料, 契約更新, lessee
landlord, landlady, property manager, property management, letting agent, leasing office, 大家, 家主, 管理会社, 貸主 (おおや, lettings, rental agent, building manager, 大家さん, 管理人, 不動産屋, やぬし, かんりがいしゃ, かしぬし, かんりにん, ふどうさんや) > tenant, tenancy, lease, 入居者, residential, realty, 賃貸, 不動産
building manager, superintendent, concierge, caretaker, 管理人, 管理員, 管理事務室 (super, かんりにん, かんりいん, かんりじむしつ)
tenant, renter, lodger, 入居者, 借主 (にゅうきょしゃ, かりぬし) > resident
apartment, flat, condo, condominium, マンション, アパート (unit, apt) > residents, 号室, 管理組合, 居住者
house, 自宅, 住宅, 物件 (家, いえ, 戸建, マイホーム, home, property, じたく, じゅうたく, ぶっけん, こだて)
security deposit, tenancy deposit, rental bond, bond, 敷金, 保証金 (しききん, deposit back, ほしょうきん) > deposit, deductions, 原状回復, 精算, deposit protection, dps, tds
move, moving house, relocation, 引っ越し, 引越, 引越し, 転居 (ひっこし, 引っ越, てんきょ, moving day, 引越し日, 引っ越し日) > movers, removals, new address, 新居, move date, 搬出
movers, moving company, removals, removalist, 引越業者, 引越センター (moving van, 引っ越し屋, 引越し業者, 引っ越し業者, 引っ越し代, 引越し代, 引越代, 引っ越し費用, removal men, moving truck, ひっこしぎょうしゃ, ひっこしせんたー, ひっこしだい) > boxes, packing, crew, 引越, 引っ越し, 搬出, 搬入, relocation, u haul
move out, vacate, end of tenancy, 退去 (たいきょ, moving out, give notice, handing in notice, 退去日, 部屋を出) > final inspection, notice period, 明け渡し, 原状回復, notice to vacate, checkout inspection, 解約通知
入居, 鍵渡し, key collection, move in date (move in, にゅうきょ, かぎわたし) > keys, tenancy, lease, 引き渡し
change of address, new address, 住所変更, 転居届 (じゅうしょへんこう, てんきょとどけ) > mail forwarding, redirection, 転送
estate agent, realtor, real estate, realty, 不動産 (ふどうさん, 不動産屋, ふどうさんや) > 物件, 内見, 仲介, rightmove, zillow, suumo
open house, open home, 内見, 内覧 (showing, ないけん, viewing, ないらん) > property, 物件
conveyancing, conveyancer, escrow, settlement (house purchase, house sale, closing) > exchange of contracts, title, 売買契約, 登記
valuation, appraisal, 査定, 評価額 (worth, さてい, ひょうかがく) > surveyor
hoa, homeowners association, strata, body corporate, owners corporation, residents association, 管理組合 (condo board, condo association, かんりくみあい) > levy, agm, 理事会, 総会, 修繕積立金, homeowners, assessment
service charge, hoa dues, strata levy, ground rent, 管理費, 共益費, 修繕積立金, hoa fee, condo fee, strata fees, body corporate fees, maintenance fee (かんりひ, きょうえきひ) > assessment, levy
neighbourhood association, neighborhood association, 町内会, 自治会, 町会 (ちょうないかい, じちかい, ちょうかい) > 回覧, 班長
neighbour, neighbor, next door, 近隣, 近所, お隣 (きんじょ, きんりん, おとなり)
noise, noisy, 騒音 (loud, うるさい, そうおん) > quiet hours, 生活音
storage unit, self storage, トランクルーム, 貸倉庫 (lockup, かしそうこ, storage) > public storage, big yellow, kennards
key, 鍵 (キー, カギ, keys) > lock, fob, locksmith, 施錠, key fob, 合鍵, スペアキー
locksmith, lock, 鍵交換, シリンダー (locked out, 鍵屋, かぎこうかん, かぎや) > rekey, deadbolt, 合鍵
door code, gate code, entry code, access code, 暗証番号, 解錠, lockbox, key safe, keypad, lock code, キーボックス (get in, key code, door pin, 鍵の番号, 入り方, 鍵の開け方, あんしょうばんごう, はいりかた) > オートロック, self check, smart lock, access instructions, スマートロック
doorbell, intercom, インターホン, ドアホン (buzzer, ピンポン)
elevator, エレベーター, エレベータ (lift) > 昇降機
plumber, plumbing, 水道工事, 水道修理, 配管 (水道屋, 水道屋さん, すいどうこうじ, すいどうしゅうり, はいかん, すいどうや) > leak, drain, pipe, faucet, 水漏れ, 排水, sink, toilet, water heater, disposal, rooter, 水栓
sink, basin, シンク, 洗面台, 流し台 (流し, せんめんだい, ながしだい) > drain, faucet, plumber, 排水, 水栓
leak, water damage, 水漏れ, 漏水, 雨漏り (drip, みずもれ, leaky, dripping, burst pipe, 漏れ, ろうすい, あまもり) > plumber, plumbing, pipe, パッキン, faucet, washer, seepage
drain, blocked drain, clog, blockage, 排水管, 排水口, 詰まり (blocked, つまり, clogged, backed up, 詰ま, 排水, はいすいかん, はいすいこう, はいすい) > plumber, sewer, 高圧洗浄, rooter, 雑排水
faucet, 蛇口, 水栓 (じゃぐち, tap, すいせん) > mixer, plumber, plumbing, cartridge
toilet, restroom, lavatory, トイレ, 便器 (loo, dunny, wc, べんき) > cistern, flush, 便座
bathroom, shower, bathtub, 浴室, 風呂, ユニットバス (bath, ensuite, おふろ, よくしつ) > vanity, 浴槽, 洗面
kitchen, キッチン, 台所 (だいどころ) > worktop, countertop, cabinets, sink, シンク
electrician, electrical, wiring, 電気工事, 配線 (sparky, 電気屋, electrics, でんきこうじ, はいせん, でんきや) > socket, outlet, breaker, switchboard, 分電盤, コンセント, fuse box, consumer unit, eicr, rewire, panel upgrade
boiler, furnace, heating, heater, 暖房, ボイラー (heat, だんぼう, no heat, central heating, ストーブ, ヒーター) > hvac, radiator, thermostat, heat pump, gas safe, 給湯器, combi, worcester bosch, vaillant
water heater, hot water, boiler, 給湯器, 給湯, 温水器 (お湯, 湯沸かし, きゅうとうき, no hot water, お風呂が沸かない, きゅうとう, おんすいき) > cylinder, tankless, rheem, rinnai, エコキュート, リンナイ, ノーリツ
air conditioner, air conditioning, aircon, air con, hvac, エアコン, 空調, 冷房 (ac, クーラー, a c, エアコン代, くうちょう, れいぼう, えあこんだい) > cooling, split system, heat pump, 室外機, condenser, refrigerant, daikin, ダイキン, 霧ヶ峰
smoke alarm, smoke detector, fire alarm, 火災報知, 火災警報, 消防設備 (消防点検, 火災報知器, 火災報知機, かさいほうち, かさいけいほう, しょうぼうせつび, しょうぼうてんけん, かさいほうちき) > carbon monoxide, extinguisher, 消火器, 感知器, 消防用設備
burglar alarm, security system, home security, 防犯, ホームセキュリティ (alarm, ぼうはん) > cctv, adt, simplisafe, セコム, alsok
handyman, contractor, builder, tradesman, tradesperson, 工務店, 施工業者 (tradie, 業者, 大工, 職人, こうむてん, せこうぎょうしゃ, ぎょうしゃ, だいく, しょくにん) > quote, estimate, 施工
renovation, remodel, refurbishment, リフォーム, 改装, 改修, リノベーション (reno, リノベ) > builder, contractor, 工務店, 施工
construction, building work, roadworks, 工事 (works, こうじ) > scaffolding, 足場, 施工, 修繕
roof, roofer, roofing, 屋根 (やね, 屋根屋) > shingles, tiles, gutter, 雨漏り, ridge, slate
gutter, guttering, downpipe, downspout, 雨樋, 雨どい (あまどい)
painter, painting, decorator, 塗装, ペンキ (とそう, paint job, ペンキ屋, ぺんきや) > primer, 外壁, repaint, 塗り替え
wallpaper, 壁紙 (クロス, かべがみ) > 張り替え, 張替
window, glazing, glazier, サッシ, 窓ガラス (窓, まど, まどがらす, double glazing, new windows) > pane, 網戸, 内窓, upvc, sash
floor, flooring, carpet, フローリング, カーペット (床, ゆか) > laminate, hardwood, vinyl, 張り替え
tatami, 畳替え, 表替え (畳, たたみ, たたみがえ, おもてがえ) > 障子, ふすま
chimney, fireplace, wood burner, 煙突, 暖炉 (えんとつ, だんろ, sweep) > flue, firewood
mould, mold, damp, 結露 (カビ, けつろ, かび取り) > condensation, dehumidifier, mildew
insulation, 断熱 (だんねつ) > loft, attic
loft, attic, 屋根裏 (やねうら, ロフト)
balcony, patio, ベランダ, バルコニー (deck)
pest control, exterminator, 害虫, 駆除 (pest, bugs, 虫, くじょ, ants, roaches, spiders, wasps, bug guy, bug spray, 蜂, ハチの巣, がいちゅう, むし) > termite, rodent, cockroach, wasp, bait, シロアリ, ゴキブリ, terminix, orkin, rentokil, 消毒
termite, white ants, シロアリ, 白蟻 > pest, 防蟻
rodent, mice, rats, ネズミ > pest control, 駆除
cleaner, house cleaning, housekeeping, housekeeper, maid, ハウスクリーニング, 家事代行, cleaning service (cleaning lady, お掃除, かじだいこう, おそうじ) > deep clean, 清掃, ダスキン
dry cleaning, dry cleaner, laundry, クリーニング (洗濯, せんたく, クリーニング屋, クリーニング代, くりーにんぐや, くりーにんぐだい) > garments, 仕上がり, laundered, ワイシャツ
appliance, white goods, 家電, 電化製品 (かでん, でんかせいひん) > warranty, fridge, refrigerator, dishwasher, washing machine, washer, dryer, oven, 冷蔵庫, 洗濯機, エアコン, 電子レンジ, 掃除機
fridge, refrigerator, freezer, 冷蔵庫, 冷凍庫 (れいぞうこ, れいとうこ) > ice maker, french door, appliance, 家電
washing machine, washer, 洗濯機, 洗濯乾燥機 (せんたくき, laundry machine, せんたくかんそうき) > front load, laundry, ドラム式, top load, appliance, 洗濯, 家電
dryer, tumble dryer, 乾燥機 (drier, かんそうき) > appliance
dishwasher, 食洗機, 食器洗い, 食器洗浄 (しょくせんき, しょっきあらい, しょっきせんじょう) > appliance
oven, cooker, stove, hob, cooktop, コンロ, オーブン (range, gas stove, ガスコンロ, ガス台) > induction, クッキングヒーター, appliance
microwave, 電子レンジ, オーブンレンジ (レンジ, でんしれんじ)
extractor fan, range hood, rangehood, exhaust fan, 換気扇, レンジフード (かんきせん)
vacuum, vacuum cleaner, hoover, 掃除機, クリーナー (vac, そうじき, robovac) > cordless, dyson, roomba, ダイソン, ルンバ
kettle, ケトル, 電気ポット (やかん, でんきぽっと)
coffee machine, coffee maker, espresso machine, コーヒーメーカー > grinder, nespresso, keurig, delonghi, breville, ネスプレッソ, デロンギ
blender, mixer, food processor, ミキサー, ブレンダー > vitamix, nutribullet, kitchenaid
rice cooker, 炊飯器, 炊飯ジャー (すいはんき, すいはんじゃー)
air purifier, humidifier, dehumidifier, 空気清浄機, 加湿器, 除湿機 (くうきせいじょうき, かしつき, じょしつき) > filter, フィルター
electric fan, ceiling fan, 扇風機, サーキュレーター (fan, せんぷうき)
hair dryer, hairdryer, ドライヤー
tv, television, テレビ (telly) > oled, 液晶, qled, bravia, ブラビア, レグザ
lamp, lighting, light bulb, 照明, 電球 (light, しょうめい, でんきゅう, 電気スタンド, 蛍光灯, けいこうとう) > シーリングライト, led, pendant
battery, 電池, バッテリー (でんち, 乾電池, かんでんち) > alkaline
water filter, water cooler, water dispenser, 浄水器, ウォーターサーバー (じょうすいき) > cartridge, カートリッジ
furniture, 家具 (かぐ) > sofa, wardrobe, bookcase, assembly, インテリア, 組立, chair, mattress, dresser, dining table, desk, ikea, wayfair, ニトリ, ソファ, ベッド, テーブル
sofa, couch, settee, ソファ, ソファー (lounge suite) > loveseat, seater, recliner, chaise, furniture
bed, mattress, ベッド, マットレス (ベット) > headboard, 寝具, bed frame, divan, furniture
bedding, duvet, quilt, doona, 布団, ふとん, 寝具 (しんぐ, comforter, bed linen, sheets, blanket, 毛布, もうふ, シーツ) > pillow, 羽毛, 掛け布団, 敷布団
pillow, cushion, まくら, クッション (枕)
desk, テーブル, dining table, coffee table, 学習机 (机, つくえ, table, デスク, がくしゅうづくえ)
chair, armchair, stool, 椅子, チェア (いす)
shelf, shelving, bookcase, bookshelf, 本棚, シェルフ (棚, ラック, ほんだな, たな, カラーボックス) > billy, kallax
mirror, 姿見, ミラー (鏡, かがみ)
clock, 掛け時計, 目覚まし (めざまし)
体重計, 体組成計, bathroom scale (scales, たいじゅうけい)
体温計, thermometer, 血圧計 (たいおんけい, けつあつけい)
物干し, clothesline, drying rack (ものほし, clothes horse)
ゴミ袋, 指定袋, bin bags, trash bags, bin liners (ごみぶくろ)
仏壇, 位牌, 仏具 (ぶつだん, いはい)
grill, barbecue grill, グリル > weber, propane
patio furniture, outdoor furniture, garden furniture > parasol, rattan
garbage disposal, waste disposal unit, ディスポーザー > insinkerator
sump pump, basement, 地下室 > waterproofing
driveway, paving, 舗装 > asphalt, sealcoat
garage, carport, ガレージ, カーポート, 車庫 (しゃこ)
package room, mailroom, parcel room > locker, 宅配ボックス
laundry room, laundromat, launderette, コインランドリー
fire alarm test, alarm testing, sprinkler inspection, 消防設備点検, 消防用設備 (火災報知器の点検, 消防の点検, しょうぼうてんけん) > 入室, 感知器
排水管清掃, 排水管洗浄, 雑排水管, drain cleaning (排水管の掃除, 排水の掃除, 配管掃除, パイプ掃除) > 高圧洗浄
wardrobe, closet, dresser, chest of drawers, cupboard, cabinet, クローゼット, 収納 (タンス, しゅうのう)
curtain, blinds, drapes, shades, カーテン, ブラインド > shutters, roller blind, レース
rug, carpet, カーペット, 絨毯 (ラグ, じゅうたん)
frying pan, saucepan, skillet, cookware, フライパン (pan, pot, 鍋, なべ) > dutch oven, le creuset, ティファール
tools, drill, hardware, 工具 (diy, こうぐ) > ホームセンター
rubbish, trash, garbage, waste, bin, ゴミ, 廃棄物 (refuse, wheelie bin, bins, ごみ捨て, はいきぶつ) > recycling, sanitation, kerbside, curbside, 収集, 資源, 可燃, garbage cart
waste collection, bin collection, trash pickup, garbage collection, rubbish collection, ごみ収集, ゴミ出し, refuse collection, trash collection (bin day, bin night, trash day, garbage day, ゴミの日, ごみのひ, ごみだし, bin men, binmen, garbage pickup, garbage truck, bins out, ゴミ収集日, ごみ回収, ごみしゅうしゅう, ごみしゅうしゅうび) > recycling, waste, kerbside, curbside, 収集日, 可燃, 不燃, ごみ, collection day, sanitation, bin, 資源
recycling, recyclables, リサイクル, 資源ごみ, 資源回収 (しげんごみ, しげんかいしゅう) > 分別, 古紙
bulky waste, bulky item, bulk pickup, large item, hard rubbish, hard waste, junk removal, 粗大ごみ, 不用品 (そだいごみ, 大型ごみ, junk, old sofa, old mattress, council cleanup, 大きいごみ, ふようひん) > 処理券, 収集, 粗大, bulk collection
dispose, disposal, haul away, 処分, 廃棄, 回収 (throw away, throw out, get rid, 捨て, しょぶん, かいしゅう) > recycling, リサイクル
dumpster, skip hire, skip bin, landfill, recycling centre, transfer station, 清掃工場, クリーンセンター (dump, skip, tip, せいそうこうじょう)
garden waste, green waste, yard waste, compost, 剪定枝, 生ごみ (green bin, brown bin, せんていえだ, なまごみ)
garden, yard, backyard, gardening, ガーデニング, 園芸, お庭 (庭, にわ, えんげい, おにわ) > lawn, hedge, plants, 植木
gardener, landscaper, landscaping, lawn care, 造園, 植木屋, 庭師 (lawn guy, yard guy, yard work, 植木屋さん, ぞうえん, うえきや, にわし) > mowing, hedge, pruning, 剪定, 除草, lawn, aeration, mulch
lawn, grass, mow, mower, lawnmower, 芝生, 草刈り, 除草 (草むしり, 草取り, しばふ, くさかり, じょそう) > turf, weeds
tree surgeon, arborist, tree removal, pruning, 剪定, 伐採 (tree, せんてい, ばっさい) > stump, branches, 植木
plants, seeds, seedlings, bulbs, 植物, 苗木 (苗, 種, しょくぶつ, なえぎ) > garden centre, 園芸
allotment, community garden, 市民農園, 菜園 (畑, しみんのうえん, さいえん, はたけ) > plot, 区画
fence, fencing, フェンス (塀) > gate, boundary, 外構
shed, 物置 (ものおき)
sprinkler, irrigation, 散水, 水やり (さんすい, みずやり) > hose
snow removal, snow plow, gritting, 除雪, 雪かき (じょせつ, ゆきかき)
energy tariff, energy plan, electricity plan, fixed tariff, 電気料金プラン (energy deal) > unit rate, standing charge, kwh, 燃料費調整
gas safety, gas inspection, ガス点検, ガス設備 (gas check, ガスの点検, がすてんけん, がすせつび) > boiler, engineer, 保安, 法定点検, ガス
開栓, 閉栓, 使用開始, 使用停止 (gas connection, ガスの開始, ガスを止め, ガス開通, へいせん, しようかいし, しようていし, がすかいつう) > 立ち会い
fuse, circuit breaker, ブレーカー, 分電盤 (ぶんでんばん) > electrician
smart meter, スマートメーター > meter exchange
thermostat, サーモスタット > hvac, ecobee
iron, ironing, アイロン, 衣類スチーマー (いるいすちーまー)
こたつ, ホットカーペット, 電気毛布, electric blanket (炬燵, でんきもうふ)
dishes, crockery, dinnerware, cutlery, tableware, 食器 (plates, 皿, お皿, しょっき, さら, おさら) > mug, bowl, 茶碗
kitchen knife, chef knife, 包丁 (knives, knife, ほうちょう)
slow cooker, pressure cooker, instant pot, 圧力鍋, 電気調理鍋 (crockpot, あつりょくなべ, でんきちょうりなべ) > ホットクック
網戸, screen door, flyscreen (あみど) > 張り替え
回覧板, 回覧 (かいらんばん, かいらん) > 町内会, 自治会
町内会費, 自治会費, 町会費, 組合費 (ちょうないかいひ, じちかいひ, ちょうかいひ, くみあいひ) > 集金
灯油代, 灯油配達, oil delivery (とうゆだい, とうゆはいたつ) > 灯油
boiler service, furnace tune up, heating maintenance, hvac maintenance (furnace service, heating service, boiler check, furnace check, heating check) > boiler, furnace, engineer, technician, filter, gas safe, hvac
lease renewal, tenancy renewal, 契約更新, 更新料 (こうしんりょう, けいやくこうしん, renew lease, new lease, 部屋の更新, アパートの更新, マンションの更新, 賃貸の更新) > 賃貸借, 満了, renewal offer, lease, tenancy
rent increase, rent review, 賃料改定, 家賃改定 (rent rise, ちんりょうかいてい, やちんかいてい, rent going up, rent up, rent hike, new rent, 家賃値上げ, 家賃の値上げ, 家賃が上が) > lease, tenancy, monthly rent, renewal offer, 賃料
routine inspection, property inspection, home inspection, entry notice, 入室, 立ち入り (house inspection, flat inspection, landlord visit, walkthrough, walk through, にゅうしつ, たちいり) > tenant, 在宅, notice to enter
maintenance request, repair request, work order, 修理依頼, 修繕依頼 (しゅうりいらい, しゅうぜんいらい) > technician
大規模修繕, 外壁工事, scaffolding (足場, だいきぼしゅうぜん, がいへきこうじ, あしば) > 洗濯物, バルコニー
roommate, flatmate, housemate, ルームメイト, シェアハウス
guarantor, cosigner, 保証人, 保証会社 (ほしょうにん, ほしょうがいしゃ)
mailbox, letterbox, 郵便受け (ポスト, ゆうびんうけ)
garage door, roller door, シャッター
window cleaner, window cleaning, window washing, 窓掃除, ガラス清掃 (まどそうじ, がらすせいそう)
pressure washing, power washing, jet wash, 高圧洗浄 (こうあつせんじょう)
septic, cesspit, 浄化槽 (じょうかそう) > pump out
pool service, pool cleaning, pool maintenance, hot tub (pool guy) > chlorine
assembly, assemble, flat pack, 組み立て, 組立 (put together, くみたて) > taskrabbit, airtasker
towel, タオル > linen
sewing machine, ミシン
toaster, air fryer, トースター, ノンフライヤー
hazardous waste, e waste, electronics recycling, 有害ごみ, 小型家電, 家電リサイクル (ゆうがいごみ, こがたかでん, かでんりさいくる) > batteries
可燃ごみ, 燃えるごみ, 燃やすごみ, general waste (もえるごみ, かねんごみ, もやすごみ) > 収集
不燃ごみ, 燃えないごみ, 燃やさないごみ (もえないごみ, ふねんごみ, もやさないごみ) > 収集
cardboard, 段ボール, ダンボール > boxes, 古紙
`;

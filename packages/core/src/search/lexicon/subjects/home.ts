/** Utilities, housing, repairs, appliances, furniture, rubbish and the garden. */
export const HOME = `
electricity, electric, energy, power, 電気, 電力, でんき (leccy, hydro) > kwh, meter, tariff, 使用量, 検針
electricity bill, electric bill, power bill, energy bill, energy statement, electricity statement, 電気料金, 電気代 (light bill, でんきだい) > kwh, electricity, energy, usage, meter, ご使用量, 検針, 電力, でんき, 電気
gas, natural gas, ガス > therms, energy, meter, 検針, プロパン
gas bill, gas statement, ガス料金, ガス代 (heating bill, がすだい) > therms, energy, meter, ご使用量, 検針, ガス
water, 水道 (すいどう) > sewer, wastewater, 下水, 検針
water bill, water rates, water charges, 水道料金, 水道代 (すいどうだい) > sewer, wastewater, meter, gallons, 水道局, 下水道, 使用水量, 検針, 水道
utilities, utility bill, 光熱費, 公共料金 (こうねつひ) > electricity, energy, gas, water, kwh, 電気, ガス, 水道
meter reading, meter read, meter, 検針, メーター (けんしん) > usage, kwh, 使用量
usage, consumption, 使用量, 利用量 (しようりょう) > kwh
power cut, power outage, outage, blackout, supply interruption, 停電 (power off, power out, no power, ていでん) > planned works, restored, 復旧
water shutoff, water outage, water interruption, 断水 (water off, no water, water shut off, だんすい) > water main, water supply, 貯水槽, 給水
solar, photovoltaic, 太陽光, ソーラー > inverter, feed in tariff, panels, 売電, 蓄電池
heating oil, kerosene, propane, 灯油, プロパン (とうゆ)
rent, 家賃, 賃料 (やちん) > lease, tenancy, tenant, landlord, 賃貸, 共益費, 管理費
lease, tenancy, rental agreement, 賃貸借, 賃貸契約, 賃貸 (ちんたい) > tenant, landlord, 更新料, 契約更新
landlord, landlady, property manager, property management, letting agent, leasing office, 大家, 家主, 管理会社, 貸主 (おおや, lettings) > tenant, tenancy, lease, 入居者
tenant, renter, lodger, 入居者, 借主 > resident
apartment, flat, condo, condominium, マンション, アパート (unit, apt) > residents, 号室
house, home, property, 自宅, 住宅, 物件 (家, いえ, 戸建, マイホーム)
security deposit, tenancy deposit, rental bond, bond, 敷金, 保証金 (しききん) > deposit, deductions, 原状回復, 精算
move, moving house, relocation, 引っ越し, 引越, 引越し, 転居 (ひっこし, 引っ越) > movers, removals, new address, 新居
movers, moving company, removals, removalist, 引越業者, 引越センター (moving van, 引っ越し屋, 引越し業者, 引っ越し業者) > boxes, packing, crew, 引越, 引っ越し, 搬出, 搬入
move out, vacate, end of tenancy, 退去 (たいきょ) > final inspection, notice period, 明け渡し, 原状回復
入居, 鍵渡し, key collection, move in date (move in, にゅうきょ) > keys, tenancy, lease, 引き渡し
change of address, new address, 住所変更, 転居届 > mail forwarding, redirection, 転送
estate agent, realtor, real estate, realty, 不動産 (ふどうさん) > 物件, 内見, 仲介
open house, open home, 内見, 内覧 (showing, ないけん, viewing) > property, 物件
conveyancing, conveyancer, escrow, settlement (house purchase, house sale, closing) > exchange of contracts, title, completion, 売買契約, 登記
valuation, appraisal, 査定, 評価額 (worth, さてい) > surveyor
hoa, homeowners association, strata, body corporate, owners corporation, residents association, 管理組合 (condo board) > levy, agm, 理事会, 総会, 修繕積立金
service charge, hoa dues, strata levy, ground rent, 管理費, 共益費, 修繕積立金 (かんりひ)
neighbourhood association, neighborhood association, 町内会, 自治会, 町会 (ちょうないかい) > 回覧, 班長
neighbour, neighbor, next door, 近隣, 近所, お隣 (きんじょ)
noise, noisy, 騒音 (loud, うるさい, そうおん) > quiet hours, 生活音
storage unit, self storage, トランクルーム, 貸倉庫 (lockup)
key, 鍵 (キー, カギ) > lock, fob, locksmith, 施錠
locksmith, lock, 鍵交換, シリンダー (locked out, 鍵屋) > rekey, deadbolt, 合鍵
door code, gate code, entry code, access code, 暗証番号, 解錠 > keypad, lockbox, key safe, オートロック
doorbell, intercom, インターホン, ドアホン (buzzer, ピンポン)
elevator, lift, エレベーター, エレベータ > 昇降機
plumber, plumbing, 水道工事, 水道修理, 配管 (水道屋) > leak, drain, pipe, faucet, 水漏れ, 排水
leak, water damage, 水漏れ, 漏水, 雨漏り (drip, みずもれ) > plumber, plumbing, pipe, パッキン
drain, blocked drain, clog, blockage, 排水管, 排水口, 詰まり (blocked, つまり) > plumber, sewer, 高圧洗浄
tap, faucet, 蛇口, 水栓 (じゃぐち) > mixer, plumber
toilet, restroom, lavatory, トイレ, 便器 (loo, dunny, wc) > cistern, flush, 便座
bathroom, shower, bathtub, 浴室, 風呂, ユニットバス (bath, ensuite, おふろ) > vanity, 浴槽, 洗面
kitchen, キッチン, 台所 (だいどころ) > worktop, countertop, cabinets, sink, シンク
electrician, electrical, wiring, 電気工事, 配線 (sparky, 電気屋) > socket, outlet, breaker, switchboard, 分電盤, コンセント
boiler, furnace, heating, heater, 暖房, ボイラー (heat, だんぼう) > hvac, radiator, thermostat, heat pump, gas safe, 給湯器
water heater, hot water, boiler, 給湯器, 給湯, 温水器 (お湯, 湯沸かし, きゅうとうき) > cylinder, tankless
air conditioner, air conditioning, aircon, air con, hvac, エアコン, 空調, 冷房 (ac, クーラー) > cooling, split system, heat pump, 室外機
smoke alarm, smoke detector, fire alarm, 火災報知, 火災警報, 消防設備 (消防点検) > carbon monoxide, extinguisher, 消火器
burglar alarm, security system, home security, 防犯, ホームセキュリティ (alarm, ぼうはん) > cctv, monitoring
handyman, contractor, builder, tradesman, tradesperson, 工務店, 施工業者 (tradie, 業者, 大工, 職人) > quote, estimate, 施工
renovation, remodel, refurbishment, リフォーム, 改装, 改修, リノベーション (reno, リノベ) > builder, contractor, 工務店, 施工
construction, building work, roadworks, 工事 (works, こうじ) > scaffolding, 足場, 施工, 修繕
roof, roofer, roofing, 屋根 (やね) > shingles, tiles, flashing, gutter, 雨漏り
gutter, guttering, downpipe, downspout, 雨樋, 雨どい
painter, painting, decorator, 塗装, ペンキ (とそう) > primer, 外壁
wallpaper, 壁紙 (クロス, かべがみ) > 張り替え, 張替
window, glazing, glazier, サッシ, 窓ガラス (窓, まど) > pane, 網戸, 内窓
floor, flooring, carpet, フローリング, カーペット (床) > laminate, hardwood, vinyl, 張り替え
tatami, 畳替え, 表替え (畳, たたみ) > 障子, ふすま
chimney, fireplace, wood burner, 煙突, 暖炉 > sweep, flue, firewood
mould, mold, damp, 結露 (カビ) > condensation, dehumidifier
insulation, 断熱 > loft, attic
loft, attic, 屋根裏, ロフト
balcony, patio, deck, ベランダ, バルコニー
pest control, exterminator, 害虫, 駆除 (pest, bugs, 虫, くじょ) > termite, rodent, cockroach, wasp, bait, シロアリ, ゴキブリ
termite, white ants, シロアリ, 白蟻 > pest, 防蟻
rodent, mice, rats, ネズミ > pest control, 駆除
cleaner, house cleaning, housekeeping, housekeeper, maid, ハウスクリーニング, 家事代行 (cleaning lady) > deep clean, 清掃
dry cleaning, dry cleaner, laundry, クリーニング (洗濯, せんたく) > garments, 仕上がり
appliance, white goods, 家電, 電化製品 (かでん) > warranty
fridge, refrigerator, freezer, 冷蔵庫, 冷凍庫 (れいぞうこ)
washing machine, washer, 洗濯機, 洗濯乾燥機 (せんたくき) > front load, laundry, ドラム式
dryer, tumble dryer, 乾燥機 (drier, かんそうき)
dishwasher, 食洗機, 食器洗い (しょくせんき)
oven, cooker, stove, hob, cooktop, コンロ, オーブン (range) > induction, クッキングヒーター
microwave, 電子レンジ, オーブンレンジ (レンジ)
extractor fan, range hood, rangehood, exhaust fan, 換気扇, レンジフード (かんきせん)
vacuum, vacuum cleaner, hoover, 掃除機, クリーナー (vac, そうじき) > cordless
kettle, ケトル, 電気ポット (やかん)
coffee machine, coffee maker, espresso machine, コーヒーメーカー > grinder
blender, mixer, food processor, ミキサー, ブレンダー
rice cooker, 炊飯器, 炊飯ジャー (すいはんき)
air purifier, humidifier, dehumidifier, 空気清浄機, 加湿器, 除湿機 > filter, フィルター
electric fan, ceiling fan, 扇風機, サーキュレーター (fan, せんぷうき)
hair dryer, hairdryer, ドライヤー
tv, television, テレビ (telly) > oled, 液晶
lamp, lighting, light bulb, 照明, 電球 (light, しょうめい) > シーリングライト
battery, 電池, バッテリー (でんち)
water filter, water cooler, water dispenser, 浄水器, ウォーターサーバー > cartridge, カートリッジ
furniture, 家具 (かぐ) > sofa, wardrobe, bookcase, assembly, インテリア, 組立
sofa, couch, settee, ソファ, ソファー (lounge suite) > loveseat, seater
bed, mattress, ベッド, マットレス (ベット) > headboard, 寝具
bedding, duvet, comforter, quilt, doona, 布団, ふとん, 寝具 > pillow, sheets, 羽毛
pillow, cushion, まくら, クッション (枕)
desk, table, デスク, テーブル (机, つくえ)
chair, armchair, stool, 椅子, チェア (いす)
shelf, shelving, bookcase, bookshelf, 本棚, シェルフ (棚, ラック, ほんだな)
wardrobe, closet, dresser, chest of drawers, cupboard, cabinet, クローゼット, 収納 (タンス)
curtain, blinds, drapes, shades, カーテン, ブラインド > shutters
rug, carpet, カーペット, 絨毯 (ラグ, じゅうたん)
frying pan, saucepan, skillet, cookware, フライパン (pan, pot, 鍋)
tools, drill, hardware, 工具 (diy) > ホームセンター
rubbish, trash, garbage, waste, bin, ゴミ, 廃棄物 (refuse, wheelie bin) > recycling, sanitation, kerbside, curbside, 収集, 資源, 可燃
waste collection, bin collection, trash pickup, garbage collection, rubbish collection, ごみ収集, ゴミ出し (bin day, bin night, trash day, garbage day, ゴミの日, ごみのひ, ごみだし) > recycling, waste, kerbside, curbside, 収集日, 可燃, 不燃, ごみ
recycling, recyclables, リサイクル, 資源ごみ, 資源回収 > 分別, 古紙
bulky waste, bulky item, bulk pickup, large item, hard rubbish, hard waste, junk removal, 粗大ごみ, 不用品 (そだいごみ, 大型ごみ) > 処理券, 収集, 粗大
dispose, disposal, haul away, 処分, 廃棄, 回収 (throw away, throw out, get rid, 捨て, しょぶん) > recycling, リサイクル
dumpster, skip hire, skip bin, landfill, recycling centre, transfer station, 清掃工場, クリーンセンター (dump, skip, tip)
garden waste, green waste, yard waste, compost, 剪定枝, 生ごみ (green bin, brown bin)
garden, yard, backyard, gardening, ガーデニング, 園芸, お庭 (庭, にわ) > lawn, hedge, plants, 植木
gardener, landscaper, landscaping, lawn care, 造園, 植木屋, 庭師 > mowing, hedge, pruning, 剪定, 除草
lawn, grass, mow, mower, lawnmower, 芝生, 草刈り, 除草 (草むしり, 草取り) > turf, weeds
tree surgeon, arborist, tree removal, pruning, 剪定, 伐採 (tree, せんてい) > stump, branches, 植木
plants, seeds, seedlings, bulbs, 植物, 苗木 (苗, 種) > garden centre, 園芸
allotment, community garden, 市民農園, 菜園 (畑) > plot, 区画
fence, fencing, フェンス (塀) > gate, boundary, 外構
shed, 物置 (ものおき)
sprinkler, irrigation, 散水, 水やり > hose
snow removal, snow plow, gritting, 除雪, 雪かき
energy tariff, energy plan, electricity plan, fixed tariff, 電気料金プラン (energy deal) > unit rate, standing charge, kwh, 燃料費調整
gas safety, gas inspection, ガス点検, ガス設備 (gas check, ガスの点検) > boiler, engineer, 保安, 法定点検, ガス
開栓, 閉栓, 使用開始, 使用停止 (gas connection) > 立ち会い
boiler service, furnace tune up, heating maintenance, hvac maintenance (furnace service, heating service) > boiler, furnace, engineer, technician, filter
lease renewal, tenancy renewal, 契約更新, 更新料 (こうしんりょう) > 賃貸借, 満了
rent increase, rent review, 賃料改定, 家賃改定 (rent rise) > lease, tenancy
routine inspection, property inspection, home inspection, entry notice, 入室, 立ち入り (house inspection, flat inspection) > tenant, 在宅
maintenance request, repair request, work order, 修理依頼, 修繕依頼 > technician
大規模修繕, 外壁工事, scaffolding (足場) > 洗濯物, バルコニー
roommate, flatmate, housemate, ルームメイト, シェアハウス
guarantor, cosigner, 保証人, 保証会社 (ほしょうにん)
mailbox, letterbox, 郵便受け (ポスト)
garage door, roller door, シャッター > opener
window cleaner, window cleaning, window washing, 窓掃除, ガラス清掃
pressure washing, power washing, jet wash, 高圧洗浄
septic, cesspit, 浄化槽 > pump out
pool service, pool cleaning, pool maintenance, hot tub (pool guy) > chlorine
assembly, assemble, flat pack, 組み立て, 組立 (put together, くみたて)
towel, タオル > linen
sewing machine, ミシン
toaster, air fryer, トースター, ノンフライヤー
hazardous waste, e waste, electronics recycling, 有害ごみ, 小型家電, 家電リサイクル > batteries
可燃ごみ, 燃えるごみ, 燃やすごみ, general waste (もえるごみ) > 収集
不燃ごみ, 燃えないごみ, 燃やさないごみ (もえないごみ) > 収集
cardboard, 段ボール, ダンボール > boxes, 古紙
`;

/** Orders, deliveries, clothes and food. */
export const SHOPPING = `
order confirmation, order number, 注文確認, 注文番号, ご注文 (ちゅうもんかくにん, ちゅうもんばんごう, ごちゅうもん) > order summary
package, parcel, delivery, shipment, 荷物, 配達, 配送, 宅配, お届け, 小包 (にもつ, はいたつ, たくはい, 宅急便, pkg, 宅配便, 届け物, 配達物, はいそう, おとどけ, こづつみ, たっきゅうびん, たくはいびん, とどけもの, はいたつぶつ) > tracking, courier, shipped, dispatched, 発送, 伝票番号, fedex, usps, dhl, royal mail, evri, dpd, auspost, ヤマト, 佐川, ゆうパック
deliver, arrive, お届け, 配達, 到着 (turn up, 届, とどく, とどいた, coming, come, get here, show up, arriving, eta, 届く, 届いた, 来る, くる, 着く, つく, おとどけ, はいたつ, とうちゃく) > shipped, dispatched, tracking, 発送, 配送, out for delivery, shipment
ship, dispatch, despatch, 発送, 出荷, shipped (sent out, on its way, はっそう, posted, 送られ, しゅっか) > tracking, courier, 配送, consignment
tracking, tracking number, consignment, 追跡, 伝票番号, 送り状番号, 追跡番号 (track, ついせき, 荷物番号, where is my, でんぴょうばんごう, おくりじょうばんごう, ついせきばんごう, にもつばんごう) > お問い合わせ番号, waybill, 問い合わせ伝票, 送り状
courier, carrier, delivery driver, 宅配便, 配送業者, 運輸 (配達員, 宅配業者, 運送屋, 運送会社, たくはいびん, はいそうぎょうしゃ, うんゆ, はいたついん, たくはいぎょうしゃ, うんそうや, うんそうがいしゃ) > parcel, fedex, usps, dhl, evri, dpd, ヤマト, 佐川
ヤマト運輸, クロネコ, ヤマト, yamato (黒猫, やまとうんゆ) > 宅急便
佐川急便, 佐川, sagawa (さがわきゅうびん, さがわ) > 飛脚
日本郵便, ゆうパック, japan post (郵パック, にほんゆうびん) > レターパック, ゆうパケット
royal mail, parcelforce (postie, postman)
usps, postal service (mailman)
australia post, auspost (postie)
amazon, アマゾン (アマプラ)
楽天, rakuten (らくてん)
メルカリ, mercari > 出品, 取引
ニトリ, nitori
イケア, ikea
ユニクロ, uniqlo
無印良品, muji (無印, むじるしりょうひん, むじるし)
ヨドバシ, yodobashi
コストコ, costco
woolworths, woolies
marks and spencer, marks spencer (m and s, marks and sparks)
missed delivery, redelivery, delivery attempt, attempted delivery, 再配達, 不在 (さいはいたつ, 不在票, missed parcel, missed package, 受け取れな, 留守, 不在通知, ふざい, ふざいひょう, ふざいつうち) > 持ち帰り, 持ち戻り, unable to deliver, ご不在連絡
parcel locker, pickup point, collection point, click and collect, 宅配ボックス, 宅配ロッカー, 店舗受取, 置き配 (locker, たくはいぼっくす, たくはいろっかー, てんぽうけとり, おきはい, 置配, 荷物の暗証番号) > collection code, pickup code, inpost, amazon locker, luxer, pudo
postage, shipping fee, delivery charge, shipping cost, 送料, 配送料 (そうりょう, はいそうりょう)
post office, postal, 郵便 (post, ゆうびん, 郵便局, ゆうびんきょく) > registered mail, 書留
cash on delivery, 代引き, 代金引換, 着払い (だいびき, だいきんひきかえ, ちゃくばらい)
return, send back, 返品, 返送, return label, returns label (take back, へんぴん, sent back, sending back, 返した, 送り返, へんそう, 返品方法) > refund, rma, exchange, 返金, 交換, return authorization, drop off, 返送先
warranty, guarantee, 保証 (ほしょう, 保証書, 保証期間, ほしょうしょ, ほしょうきかん) > protection plan, serial number, applecare, extended cover, service plan, 延長保証
out of stock, sold out, backorder, back order, 在庫切れ, 品切れ, 欠品, 売り切れ, 完売 (ざいこぎれ, しなぎれ, けっぴん, うりきれ, かんばい, not in stock, 在庫なし, 売切) > unavailable, 入荷待ち, 入荷未定
back in stock, restock, 再入荷, 入荷 (にゅうか, さいにゅうか) > 取り寄せ
preorder, pre order, 予約注文, 予約商品, 予約販売 (よやくちゅうもん, よやくしょうひん, よやくはんばい) > release date, 発売
discount, coupon, voucher, promo code, discount code, 割引, クーポン, 値引 (promo, money off, わりびき, ねびき, code off, 割引券, わりびきけん) > 優待
sale, special offer, clearance, セール, 特価, キャンペーン (bargain, バーゲン, 安売り, deal, とっか) > discount
shop, store, retailer, 店舗, ショップ, ストア, お店 (店, みせ, 屋, 屋さん, てんぽ, おみせ)
online shopping, online order, online store, 通販, オンラインショップ, オンラインストア (つうはん) > 注文
cart, basket, 買い物かご (trolley, カート, かいものかご)
second hand, secondhand, pre owned, preloved, refurbished, 中古, フリマ (thrift, ちゅうこ) > marketplace, 出品, ebay, vinted, gumtree, craigslist, メルカリ, ヤフオク
auction, bid, オークション, 入札, 落札 (にゅうさつ, らくさつ) > outbid
size, sizing, サイズ, 寸法 (measurements, dimensions, すんぽう)
clothes, clothing, apparel, 洋服, 衣類, 衣料 (outfit, 服, ふく, ようふく, いるい) > shirt, dress, jacket, trousers, ファッション, jeans, sweater, jumper, coat, シャツ, パンツ, ワンピース, ジャケット
shoe, footwear, 靴, シューズ (くつ, kicks) > trainers, sneakers, boots, sandals, スニーカー, ブーツ, loafers, heels, cleats, nike, adidas, asics, new balance, パンプス, サンダル, ローファー, 上履き
trainers, sneakers, running shoes, スニーカー, 運動靴, ランニングシューズ (runners, tennis shoes, gym shoes, うんどうくつ) > shoes, nike, adidas, asics, hoka, brooks, new balance, シューズ
boots, wellies, wellingtons, gumboots, ブーツ, 長靴 (ながぐつ) > shoes, シューズ
sandals, flip flops, slippers, サンダル, スリッパ (thongs)
coat, jacket, parka, raincoat, anorak, コート, ジャケット, アウター (上着, ダウン, waterproof, rain jacket, ジャンパー, うわぎ) > puffer, fleece, windbreaker, gilet, outerwear, ブルゾン
jumper, sweater, pullover, cardigan, hoodie, sweatshirt, セーター, パーカー (トレーナー, ニット) > knit
trousers, pants, jeans, chinos, leggings, ズボン, パンツ, ジーンズ (ジーパン, slacks, shorts, trackies) > denim, デニム, joggers, levis
shirt, tshirt, blouse, シャツ, ブラウス (t shirt, tee) > トップス, polo
dress, gown, ワンピース, ドレス (frock, ワンピ) > skirt, midi, maxi
tuxedo, スーツ, 礼服 (tux, 背広, suit, れいふく, せびろ) > tailor, blazer
underwear, socks, bra, 下着, 靴下, 肌着 (undies, knickers, くつした, したぎ, はだぎ) > インナー, ソックス, tights, boxers, ヒートテック
pyjamas, pajamas, sleepwear, パジャマ (pjs)
swimsuit, swimwear, swimming costume, bathing suit, 水着 (bathers, togs, swimmers, cossie, みずぎ) > goggles, trunks
hat, beanie, 帽子, キャップ (ぼうし, cap)
gloves, mittens, scarf, 手袋, マフラー (てぶくろ)
kimono, yukata, 着物, 浴衣, 振袖 (きもの, ゆかた, ふりそで) > 着付け
alterations, tailor, hem, お直し, 裾上げ (すそあげ, おなおし)
bag, handbag, tote, バッグ, かばん (purse, 鞄) > backpack, crossbody, satchel, トート, リュック
wallet, purse, 財布 (さいふ) > ウォレット
jewellery, jewelry, necklace, earrings, bracelet, ジュエリー, アクセサリー, ネックレス (アクセ) > jeweller, pendant, ピアス, sterling
wedding ring, engagement ring, 指輪 (ring, ゆびわ) > jeweller, jeweler, リング
wristwatch, smartwatch, 腕時計, 時計, ウォッチ (watch, とけい, fitness tracker, うでどけい) > apple watch, garmin, fitbit
umbrella, 雨傘, 日傘, 折りたたみ傘, 傘 (brolly, かさ, あまがさ, ひがさ, おりたたみかさ)
makeup, cosmetics, skincare, 化粧品, コスメ, スキンケア (けしょうひん, make up, メイク, 化粧, けしょう) > moisturiser, moisturizer, serum, lipstick, 化粧水, 美容液, mascara, foundation, sephora, ファンデーション
perfume, fragrance, cologne, 香水 (aftershave) > eau de
toiletries, household essentials, 日用品, 消耗品 (にちようひん, しょうもうひん) > shampoo, detergent, toilet paper, 洗剤, トイレットペーパー
detergent, washing powder, laundry liquid, 洗剤 (せんざい) > 柔軟剤, dishwasher tablets, laundry pods
razor, shaver, シェーバー, 髭剃り (ひげそり, カミソリ) > blades, 替刃
toothbrush, toothpaste, 歯ブラシ, 歯磨き (はぶらし, はみがき) > oral b, sonicare, brush heads
nappy, diaper, おむつ (オムツ代, おむつだい) > wipes, おしりふき, pampers, huggies, パンパース, メリーズ, ムーニー
pram, pushchair, stroller, buggy, ベビーカー
cot, crib, bassinet, ベビーベッド
baby formula, baby food, 粉ミルク, 離乳食 (formula, こなみるく, りにゅうしょく, ミルク) > aptamil, enfamil, ほほえみ
toy, おもちゃ, 玩具 > puzzle, doll, ぬいぐるみ, lego, playset, レゴ, トミカ
paperback, hardback, hardcover, novel, 書籍, 文庫, 単行本 (本, ほん, book, 本屋, 本代, しょせき, ぶんこ, たんこうぼん, ほんや, ほんだい) > bookshop, bookstore, author, isbn, 書店, kindle, waterstones, 著者
ebook, e book, audiobook, 電子書籍, オーディオブック (でんししょせき) > kindle, audible, kobo
comic, manga, 漫画, マンガ, コミック > 新刊
groceries, grocery, supermarket, food shop, 食料品, 食品, 食材 (food, weekly shop, big shop, food order, food delivery, shopping delivery, 食費, ネットスーパー, スーパー, しょくりょうひん, しょくひん, しょくざい, しょくひ) > substitutions, delivery slot, 生協, tesco, sainsburys, ocado, asda, instacart, kroger, coles, woolworths, コープ
meal kit, recipe box, veg box, produce box, ミールキット, 食材宅配 (food box, しょくざいたくはい) > recipes, 生協, hellofresh, gousto, blue apron, marley spoon, オイシックス
takeaway, takeout, take out, food delivery, 出前, デリバリー, テイクアウト, 持ち帰り (でまえ, もちかえり) > pizza, ピザ, doordash, uber eats, deliveroo, grubhub, menulog, 出前館
vegetables, veggies, fruit, 野菜, 果物, フルーツ (veg, やさい, くだもの, 八百屋, やおや) > 農園, produce, tomatoes, トマト, じゃがいも, 玉ねぎ
fruit, 果物, フルーツ (くだもの) > oranges, berries, peaches, みかん, りんご, ぶどう, いちご, メロン, マスカット, さくらんぼ, マンゴー
みかん, 蜜柑, mandarin, satsuma > 柑橘, 温州
りんご, 林檎
ぶどう, 葡萄, grapes > マスカット, 巨峰
いちご, strawberry (苺) > あまおう
白桃, peach (桃, もも, はくとう)
さくらんぼ, cherries > 佐藤錦
さつまいも, sweet potato (薩摩芋, 芋, いも) > 紅はるか
meat, butcher, beef, pork, お肉, 精肉, 牛肉, 豚肉 (肉, 肉屋, おにく, せいにく, ぎゅうにく, ぶたにく, にく, にくや) > 和牛, steak, lamb, chicken, turkey, sausages, 鶏肉, ステーキ, すき焼き, しゃぶしゃぶ
seafood, fish, 海鮮, 鮮魚, 魚介 (魚, さかな, 魚屋, かいせん, せんぎょ, ぎょかい, さかなや) > salmon, prawns, shrimp, oysters, crab, ホタテ, ズワイ, うなぎ, 明太子
ズワイガニ, タラバガニ, 毛ガニ, crab (蟹, かに, けがに)
うなぎ, 蒲焼, eel (鰻, かばやき)
ホタテ, 帆立, scallops
牡蠣, oysters
明太子, 辛子明太 (めんたい, めんたいこ, からしめんたい)
たまご, 鶏卵, eggs (卵, 玉子, けいらん)
ラーメン, ramen, noodles (拉麺, 麺) > うどん, 蕎麦
rice, お米, 白米, 玄米, 新米 (米, こめ, 米代, おこめ, はくまい, げんまい, しんまい, こめだい) > 精米, コシヒカリ, あきたこまち, ひとめぼれ, つや姫, 無洗米
bread, bakery, ベーカリー, 食パン (パン, パン屋, しょくぱん, ぱんや) > sourdough, loaf
milk, dairy, 牛乳 (ぎゅうにゅう)
cake, ケーキ (ケーキ屋, けーきや) > bakery, patisserie, cupcakes, 洋菓子, gateau, buttercream, ショートケーキ, デコレーション
sweets, candy, lollies, chocolate, snacks, お菓子, スイーツ, チョコ (おかし, おやつ, 菓子, 手土産, てみやげ, 和菓子, わがし) > 羊羹, 饅頭, せんべい, どら焼き
cookie, biscuit, クッキー, ビスケット
coffee, コーヒー, 珈琲 (コーヒー豆, こーひーまめ) > beans, roast, espresso, 焙煎, pods, capsules, ブレンド
tea, お茶, 紅茶, 緑茶 (おちゃ, こうちゃ, りょくちゃ, 麦茶, むぎちゃ) > 茶葉, 煎茶, ほうじ茶
調味料, 醤油, 味噌, seasoning (しょうゆ, みそ, ちょうみりょう)
餃子, ギョーザ, dumplings (ぎょうざ)
うどん, 蕎麦, そうめん (そば, 素麺)
はちみつ, 蜂蜜, honey
チーズ, cheese > cheddar, brie
ヨーグルト, yogurt, yoghurt
冷凍食品, frozen food (れいとうしょくひん, 冷食)
turkey, christmas ham > butcher, thanksgiving
notebook, pens, pencils, 鉛筆, ボールペン, 筆箱 (えんぴつ, ふでばこ, 消しゴム, けしごむ) > 文具
絵本, picture book, 児童書, 図鑑 (えほん, ずかん)
lego, レゴ > bricks
scooter, skateboard, キックボード, スケートボード (スケボー)
treadmill, exercise bike, dumbbells, ダンベル, ルームランナー (weights) > peloton
yoga mat, ヨガマット
christmas tree, クリスマスツリー (xmas tree) > nordmann, fraser fir
photo book, photobook, photo prints, フォトブック, 写真プリント (アルバム) > shutterfly, photobox, しまうまプリント
substitution, substituted, 代替品, 代品 (swapped, だいたいひん) > unavailable, 欠品
wine, ワイン > winery, vineyard, cellar, pinot, chardonnay, shiraz, sauvignon, merlot, prosecco, champagne
beer, alcohol, liquor, ビール, お酒, 日本酒 (booze, 酒, おさけ, 酒屋, grog, にほんしゅ, さけ, さかや) > brewery, 酒造, whisky, lager, 焼酎, 純米, 吟醸
ミネラルウォーター, 天然水, 炭酸水, bottled water (水, みず, てんねんすい, たんさんすい)
face mask, マスク
convenience store, コンビニ (corner shop)
department store, shopping centre, shopping center, mall, 百貨店, デパート, ショッピングモール (ひゃっかてん)
delivery date, delivery window, delivery slot, estimated delivery, お届け予定, 配達予定, 配送予定 (delivery time, 配達日, 届く日, おとどけよてい, はいたつよてい, はいそうよてい, はいたつび, とどくひ, delivery day, 配達時間, 届く時間, お届け日) > 時間帯, arriving, scheduled delivery
wrong item, missing item, 誤配送, 欠品 (ごはいそう, けっぴん) > replacement
gift wrap, gift message, ラッピング, 包装 (熨斗, ほうそう)
sunglasses, サングラス (sunnies, shades)
sunscreen, sunblock, sun cream, 日焼け止め (ひやけどめ) > spf
shampoo, シャンプー (conditioner)
toilet paper, toilet roll, tissues, トイレットペーパー, ティッシュ (loo roll, tp, paper towels, kitchen roll) > charmin, andrex
water bottle, flask, 水筒 (drink bottle, すいとう) > ボトル
tent, sleeping bag, テント, 寝袋 (ねぶくろ)
skirt, スカート
生協, コープ, coop (co op, せいきょう) > 組合員, 宅配, パルシステム, 生活クラブ, グリーンコープ
おせち, お節 > 三段重
`;

/** Orders, deliveries, clothes and food. */
export const SHOPPING = `
order confirmation, order number, 注文確認, 注文番号, ご注文 > order summary
package, parcel, delivery, shipment, 荷物, 配達, 配送, 宅配, お届け, 小包 (にもつ, はいたつ, たくはい, 宅急便) > tracking, courier, shipped, dispatched, 発送, 伝票番号
deliver, arrive, お届け, 配達, 到着 (turn up, 届, とどく, とどいた) > shipped, dispatched, tracking, 発送, 配送
ship, dispatch, despatch, 発送, 出荷 (sent out, on its way, はっそう) > tracking, courier, 配送
tracking, tracking number, consignment, 追跡, 伝票番号, 送り状番号 (track, ついせき) > お問い合わせ番号
courier, carrier, delivery driver, 宅配便, 配送業者, 運輸 > parcel
missed delivery, redelivery, delivery attempt, attempted delivery, 再配達, 不在 (さいはいたつ, 不在票) > 持ち帰り, 持ち戻り
parcel locker, pickup point, collection point, click and collect, 宅配ボックス, 宅配ロッカー, 店舗受取, 置き配 (locker) > collection code, pickup code
postage, shipping fee, delivery charge, shipping cost, 送料, 配送料 (そうりょう)
post office, postal, 郵便 (post, ゆうびん, 郵便局) > registered mail, 書留
cash on delivery, 代引き, 代金引換, 着払い (だいびき)
return, send back, 返品, 返送 (take back, へんぴん) > return label, refund, rma, exchange, 返金, 交換
warranty, guarantee, 保証 (ほしょう, 保証書) > protection plan, serial number
out of stock, sold out, backorder, back order, 在庫切れ, 品切れ, 欠品, 売り切れ, 完売 > unavailable, 入荷待ち
back in stock, restock, 再入荷, 入荷 (にゅうか) > 取り寄せ
preorder, pre order, 予約注文, 予約商品, 予約販売 > release date, 発売
discount, coupon, voucher, promo code, discount code, 割引, クーポン, 値引 (promo, money off, わりびき) > 優待
sale, deal, special offer, clearance, セール, 特価, キャンペーン (bargain, バーゲン, 安売り) > discount
shop, store, retailer, 店舗, ショップ, ストア, お店 (店, みせ)
online shopping, online order, online store, 通販, オンラインショップ, オンラインストア (つうはん) > 注文
cart, basket, 買い物かご (trolley, カート)
second hand, secondhand, pre owned, preloved, refurbished, 中古, フリマ (thrift, ちゅうこ) > marketplace, 出品
auction, bid, オークション, 入札, 落札 > outbid
size, sizing, サイズ, 寸法 (measurements, dimensions)
clothes, clothing, apparel, 洋服, 衣類, 衣料 (outfit, 服, ふく) > shirt, dress, jacket, trousers, ファッション
shoe, footwear, 靴, シューズ (くつ) > trainers, sneakers, boots, sandals, スニーカー, ブーツ
trainers, sneakers, running shoes, スニーカー, 運動靴, ランニングシューズ (runners)
boots, wellies, wellingtons, gumboots, ブーツ, 長靴
sandals, flip flops, slippers, サンダル, スリッパ (thongs)
coat, jacket, parka, raincoat, anorak, コート, ジャケット, アウター (上着, ダウン) > puffer, fleece
jumper, sweater, pullover, cardigan, hoodie, sweatshirt, セーター, パーカー (トレーナー, ニット) > knit
trousers, pants, jeans, chinos, leggings, ズボン, パンツ, ジーンズ (ジーパン) > denim, デニム
shirt, tshirt, tee, blouse, シャツ, ブラウス (t shirt) > トップス
dress, gown, ワンピース, ドレス (frock, ワンピ) > skirt
suit, tuxedo, スーツ, 礼服 (tux, 背広) > tailor
underwear, socks, bra, 下着, 靴下, 肌着 (undies, knickers, くつした) > インナー, ソックス
pyjamas, pajamas, sleepwear, パジャマ (pjs)
swimsuit, swimwear, swimming costume, bathing suit, 水着 (bathers, togs, swimmers, cossie, みずぎ) > goggles, trunks
hat, cap, beanie, 帽子, キャップ (ぼうし)
gloves, mittens, scarf, 手袋, マフラー
kimono, yukata, 着物, 浴衣, 振袖 (きもの, ゆかた) > 着付け
alterations, tailor, hem, お直し, 裾上げ (すそあげ)
bag, handbag, tote, バッグ, かばん (purse, 鞄)
wallet, purse, 財布 (さいふ) > ウォレット
jewellery, jewelry, necklace, earrings, bracelet, ジュエリー, アクセサリー, ネックレス > jeweller, pendant, ピアス
wedding ring, engagement ring, 指輪 (ring, ゆびわ) > jeweller, jeweler, リング
wristwatch, smartwatch, 腕時計, 時計, ウォッチ (watch, とけい)
umbrella, 雨傘, 日傘, 折りたたみ傘 (brolly, 傘, かさ)
makeup, cosmetics, skincare, 化粧品, コスメ, スキンケア (けしょうひん) > moisturiser, moisturizer, serum, lipstick, 化粧水, 美容液
perfume, fragrance, cologne, 香水 (aftershave) > eau de
toiletries, household essentials, 日用品, 消耗品 > shampoo, detergent, toilet paper, 洗剤, トイレットペーパー
detergent, washing powder, laundry liquid, 洗剤 (せんざい) > 柔軟剤
razor, shaver, シェーバー, 髭剃り (ひげそり, カミソリ) > blades, 替刃
toothbrush, toothpaste, 歯ブラシ, 歯磨き (はぶらし)
nappy, diaper, おむつ > wipes, おしりふき
pram, pushchair, stroller, buggy, ベビーカー
cot, crib, bassinet, ベビーベッド
baby formula, baby food, 粉ミルク, 離乳食 (formula)
toy, おもちゃ, 玩具 > puzzle, doll, ぬいぐるみ
book, paperback, hardback, hardcover, novel, 書籍, 文庫, 単行本 (本, ほん) > bookshop, bookstore, author, isbn, 書店
ebook, e book, audiobook, 電子書籍, オーディオブック
comic, manga, 漫画, マンガ, コミック > 新刊
groceries, grocery, supermarket, food shop, 食料品, 食品, スーパー, 食材 (food, weekly shop, big shop) > substitutions, delivery slot, 生協
meal kit, recipe box, veg box, produce box, ミールキット, 食材宅配 (food box) > recipes, 生協
takeaway, takeout, take out, food delivery, 出前, デリバリー, テイクアウト, 持ち帰り (でまえ) > pizza, ピザ
vegetables, veggies, fruit, 野菜, 果物, フルーツ (veg, やさい, くだもの) > 農園
meat, butcher, beef, pork, お肉, 精肉, 牛肉, 豚肉 (肉) > 和牛
seafood, fish, 海鮮, 鮮魚, 魚介 (魚, さかな)
rice, お米, 白米, 玄米, 新米 (米, こめ) > 精米
bread, bakery, ベーカリー, 食パン (パン, パン屋) > sourdough, loaf
milk, dairy, 牛乳 (ぎゅうにゅう)
cake, ケーキ > bakery, patisserie, cupcakes, 洋菓子
sweets, candy, lollies, chocolate, snacks, お菓子, スイーツ, チョコ (おかし, おやつ) > 和菓子
cookie, biscuit, クッキー, ビスケット
coffee, コーヒー, 珈琲 > beans, roast, espresso, 焙煎
tea, お茶, 紅茶, 緑茶 (おちゃ) > 茶葉
wine, ワイン > winery, vineyard, cellar
beer, alcohol, liquor, ビール, お酒, 日本酒 (booze, 酒, おさけ) > brewery, 酒造
convenience store, コンビニ (corner shop)
department store, shopping centre, shopping center, mall, 百貨店, デパート, ショッピングモール
delivery date, delivery window, delivery slot, estimated delivery, お届け予定, 配達予定, 配送予定 (delivery time, 配達日, 届く日) > お届け日, 時間帯
wrong item, missing item, 誤配送, 欠品 > replacement
gift wrap, gift message, ラッピング, 包装 (熨斗)
sunglasses, サングラス (sunnies, shades)
sunscreen, sunblock, sun cream, 日焼け止め (ひやけどめ) > spf
shampoo, conditioner, シャンプー
toilet paper, toilet roll, tissues, トイレットペーパー, ティッシュ (loo roll)
water bottle, flask, 水筒 (drink bottle, すいとう) > ボトル
tent, sleeping bag, テント, 寝袋
skirt, スカート
生協, コープ, coop (co op, せいきょう) > 組合員, 宅配
おせち, お節 > 三段重
`;

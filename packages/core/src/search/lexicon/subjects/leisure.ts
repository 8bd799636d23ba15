/** Sport, hobbies, events and eating out. */
export const LEISURE = `
restaurant, bistro, brasserie, レストラン, 飲食店, 食堂 (eat out, eating out, 外食, お店) > table, dining, ご来店, コース, 名様
dinner, supper, dining, 夕食, ディナー, 食事, 夕飯 (meal, 晩ごはん, 晩ご飯, ごはん, ご飯, しょくじ) > restaurant, table, レストラン
lunch, brunch, ランチ, 昼食 (お昼, 昼ごはん, 昼ご飯)
table reservation, table booking, dinner reservation, restaurant booking, 席の予約 > table, guests, ご来店, 名様
drinks, happy hour, 飲み会, 懇親会, 宴会 (night out, のみかい, 打ち上げ) > pub, 居酒屋, 幹事, 飲み放題
pub, bar, tavern, 居酒屋, 酒場 (バー, いざかや)
cafe, coffee shop, カフェ, 喫茶
barbecue, bbq, barbeque, cookout, バーベキュー (barbie) > grill
potluck, bring a plate, bring a dish, 持ち寄り
picnic, ピクニック
sushi, 寿司, お鮨 (鮨, すし)
焼肉, 焼き肉, yakiniku (やきにく)
italian, イタリアン, イタリア料理 > trattoria, osteria, pizzeria, トラットリア
pizza, pizzeria, ピザ, ピッツァ
catering, caterer, ケータリング, 仕出し > buffet, オードブル
menu, メニュー, 献立 (こんだて)
recipe, レシピ, 作り方 > ingredients, 材料, 大さじ
cooking, cookery, baking, 料理 (りょうり) > recipe
vegetarian, vegan, gluten free, dietary, ベジタリアン, ヴィーガン > allergies
ticket, admission, チケット, 入場券, 前売 (tix, チケ) > box office, seat, 発券, 入場
event, イベント, 行事, 催し (ぎょうじ) > 開催
concert, gig, live music, コンサート, ライブ, 公演, 演奏会 > doors open, tour, orchestra, symphony, 開演, 開場
theatre, theater, musical, 劇場, 舞台, 演劇, ミュージカル, 観劇 (play, show, panto, 芝居) > performance, matinee, stalls, box office, 公演, 開演
recital, performance, showcase, 発表会, リサイタル (はっぴょうかい) > rehearsal, リハーサル
comedy, comedian, お笑い, 落語, 寄席 (stand up)
movie, film, cinema, 映画, シネマ (flick, えいが) > screening, showtime, 上映, シアター
museum, gallery, exhibition, exhibit, 美術館, 博物館, 展覧会 (びじゅつかん, はくぶつかん) > 企画展, 特別展, 入館
zoo, aquarium, wildlife park, 動物園, 水族館 (どうぶつえん, すいぞくかん) > 入園
theme park, amusement park, water park, 遊園地, テーマパーク (ゆうえんち) > rides, 入園, アトラクション
park, playground, 公園 (こうえん)
festival, fair, carnival, 祭り (祭, まつり, 夏祭り, フェス) > parade, 盆踊り, 屋台
fireworks, 花火 (bonfire night, はなび)
cherry blossom, 花見 (桜, はなみ)
flea market, garage sale, yard sale, car boot, jumble sale, フリーマーケット, バザー (フリマ)
fan club, ファンクラブ (推し) > presale, 先行
annual pass, season pass, 年間パスポート, 年間パス (年パス)
gym, fitness, health club, leisure centre, ジム, フィットネス, スポーツクラブ (workout, exercise, 筋トレ) > membership, personal training, トレーニング
personal trainer, personal training, パーソナルトレーニング (pt, パーソナル)
yoga, pilates, ヨガ, ピラティス > vinyasa, studio
spa, sauna, サウナ, 銭湯 (スパ) > massage, 岩盤浴
swim, swimming, pool, aquatic, 水泳, プール, スイミング (すいえい) > goggles, 進級テスト
soccer, football, サッカー, フットサル (footy) > fc, kickoff, kick off, cleats, shin guards
baseball, softball, little league, 野球, ソフトボール (tee ball, やきゅう) > innings, ballpark, 球場
basketball, netball, バスケ, バスケットボール (hoops) > ミニバス
volleyball, バレーボール (バレー)
tennis, テニス > racket, racquet, ラケット
badminton, バドミントン (バトミントン)
table tennis, ping pong, 卓球 (たっきゅう)
golf, ゴルフ > tee time, clubhouse, カントリークラブ, コンペ
rugby, ラグビー (footy)
cricket, クリケット > nets, wicket
skating, ice rink, hockey, スケート, ホッケー > rink
gymnastics, 体操 (たいそう) > tumbling
dance, ballet, ダンス, バレエ > recital, leotard
martial arts, karate, judo, taekwondo, jiu jitsu, 空手, 柔道, 剣道, 武道 (からて) > dojo, grading, belt, 道場, 昇級
marathon, fun run, race, 5k, 10k, マラソン, ランニング (running, jogging) > bib, runners, ゼッケン, エントリー
hike, hiking, trek, bushwalk, ハイキング, 登山, トレッキング (山登り, とざん) > trail, 山小屋
climbing, bouldering, ボルダリング, クライミング
fishing, angling, 釣り (つり) > 釣船
surfing, diving, scuba, snorkel, サーフィン, ダイビング
kayak, canoe, paddle, カヤック, カヌー
bowling, ボウリング (ボーリング)
match, game, fixture, 試合 (しあい) > kickoff, league, 対戦, 観戦
tournament, competition, championship, contest, 大会, コンクール, トーナメント (comp, たいかい) > 予選, 決勝
practice, training, rehearsal, 練習, 稽古, リハーサル (れんしゅう, けいこ, リハ)
tryout, try out, audition, オーディション, セレクション (trials)
coach, コーチ, 監督
team, squad, チーム > league, 少年団
jersey, team kit, ユニフォーム, ユニホーム (kit)
stadium, arena, スタジアム, アリーナ, 競技場, 体育館 > グラウンド
music lesson, music school, 音楽教室 > piano, violin, guitar, ピアノ
piano, ピアノ > tuning, recital, 調律, 発表会
tuning, tuner, 調律 (ちょうりつ)
violin, バイオリン, ヴァイオリン
guitar, ギター > ukulele
instrument, 楽器 (がっき)
choir, chorus, singing, 合唱, コーラス (がっしょう) > rehearsal
orchestra, band, symphony, オーケストラ, 吹奏楽, 楽団 (バンド)
karaoke, カラオケ
art class, drawing, 絵画, 美術, お絵かき (art, 絵) > watercolour, watercolor, アトリエ
pottery, ceramics, 陶芸 (とうげい) > kiln, clay, glaze
knitting, sewing, crochet, craft, 手芸, 編み物, 裁縫 > yarn, fabric, 毛糸, ミシン
book club, reading group, book group, 読書会
chess, board game, 将棋, 囲碁, チェス, ボードゲーム
quiz night, trivia, pub quiz, クイズ
scouts, cubs, brownies, ボーイスカウト, ガールスカウト, 子ども会 (子供会) > troop
lotto, lottery, 宝くじ (たからくじ) > jackpot, 当せん
`;

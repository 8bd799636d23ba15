/** Sport, hobbies, events and eating out. */
export const LEISURE = `
restaurant, bistro, brasserie, レストラン, 飲食店, 食堂 (eat out, eating out, 外食, お店, dinner place, ごはん屋, ご飯屋, いんしょくてん, しょくどう, がいしょく, おみせ, ごはんや, lunch place) > table, dining, ご来店, 名様, opentable, resy, trattoria, grill, 食べログ, ぐるなび, 飲食
dinner, supper, dining, 夕食, ディナー, 食事, 夕飯 (meal, 晩ごはん, 晩ご飯, ごはん, ご飯, しょくじ, 夜ごはん, 夜ご飯, 食事会, ゆうしょく, ゆうはん, ばんごはん, よるごはん, しょくじかい) > restaurant, table, レストラン, reservation, bistro, ご来店, 会食, 名様
lunch, brunch, ランチ, 昼食 (お昼, 昼ごはん, 昼ご飯, ちゅうしょく, おひる, ひるごはん)
table reservation, table booking, dinner reservation, restaurant booking, 席の予約 (店の予約, お店の予約) > table, guests, ご来店, 名様, opentable, resy
drinks, happy hour, 飲み会, 懇親会, 宴会 (night out, のみかい, 打ち上げ, 飲み代, 飲み, beers, pints, こんしんかい, えんかい, のみだい) > pub, 居酒屋, 幹事, 飲み放題, 忘年会, 新年会, 歓迎会, 送別会
pub, tavern, 居酒屋, 酒場 (バー, いざかや, bar, 飲み屋, さかば, のみや)
cafe, coffee shop, カフェ, 喫茶 (きっさ)
barbecue, bbq, barbeque, cookout, バーベキュー (barbie) > grill
potluck, bring a plate, bring a dish, 持ち寄り (もちより)
picnic, ピクニック
sushi, 寿司, お鮨 (鮨, すし, 寿司屋, お寿司, おすし, すしや) > omakase, 握り
焼肉, 焼き肉, yakiniku (やきにく, 焼肉屋, 焼き肉屋, やきにくや) > カルビ, ホルモン
italian, イタリアン, イタリア料理 (いたりありょうり) > trattoria, osteria, pizzeria, トラットリア
pizza, pizzeria, ピザ, ピッツァ
catering, caterer, ケータリング, 仕出し (しだし, food for the party) > buffet, オードブル, platters
menu, メニュー, 献立 (こんだて)
recipe, レシピ, 作り方 (つくりかた) > ingredients, 材料, 大さじ
cooking, cookery, baking, 料理 (りょうり, 料理教室, りょうりきょうしつ, cooking class) > recipe, apron, エプロン
vegetarian, vegan, gluten free, dietary, ベジタリアン, ヴィーガン > allergies
ticket, admission, チケット, 入場券, 前売 (tix, チケ, チケット代, seats, にゅうじょうけん, まえうり, ちけっとだい) > box office, seat, 発券, 入場, ticketmaster, eventbrite, ticketek, ぴあ, イープラス, ローチケ
event, イベント, 行事, 催し (ぎょうじ, もよおし) > 開催
concert, gig, live music, コンサート, ライブ, 公演, 演奏会 (ライヴ, こうえん, えんそうかい) > doors open, tour, orchestra, symphony, 開演, 開場, ticketmaster, arena, general admission, support act
theatre, theater, musical, 劇場, 舞台, 演劇, ミュージカル, 観劇 (play, show, panto, 芝居, げきじょう, ぶたい, えんげき, かんげき, しばい) > performance, matinee, stalls, box office, 公演, 開演, broadway, west end, dress circle, 劇団, 歌舞伎, 宝塚
recital, performance, showcase, 発表会, リサイタル (はっぴょうかい) > rehearsal, リハーサル
comedy, comedian, お笑い, 落語, 寄席 (stand up, おわらい, らくご)
movie, film, cinema, 映画, シネマ (flick, えいが, 映画館, えいがかん) > screening, showtime, 上映, シアター, imax, odeon, cineworld, amc, hoyts, fandango, toho
museum, gallery, exhibition, exhibit, 美術館, 博物館, 展覧会 (びじゅつかん, はくぶつかん, てんらんかい, 展示, てんじ) > 企画展, 特別展, 入館, timed entry
zoo, aquarium, wildlife park, 動物園, 水族館 (どうぶつえん, すいぞくかん) > 入園
theme park, amusement park, water park, 遊園地, テーマパーク (ゆうえんち) > rides, 入園, アトラクション, disneyland, legoland, universal studios, ディズニー, usj
park, playground, 公園 (こうえん)
festival, carnival, 祭り (祭, まつり, 夏祭り, フェス, fair) > parade, 盆踊り, 屋台, 祭典, 縁日
fireworks, 花火 (bonfire night, はなび)
cherry blossom, 花見 (桜, はなみ, さくら)
flea market, garage sale, yard sale, car boot, jumble sale, フリーマーケット, バザー (フリマ)
fan club, ファンクラブ (推し) > presale, 先行
annual pass, season pass, 年間パスポート, 年間パス (年パス, ねんかんぱすぽーと, ねんかんぱす, ねんぱす, membership card)
gym, fitness, health club, leisure centre, ジム, フィットネス, スポーツクラブ (workout, exercise, 筋トレ, ジム代, きんとれ, じむだい) > membership, personal training, トレーニング, planet fitness, puregym, ymca, anytime fitness, crossfit, ルネサンス, コナミスポーツ
personal trainer, personal training, パーソナルトレーニング (pt, パーソナル)
yoga, pilates, ヨガ, ピラティス > vinyasa, studio
spa, sauna, サウナ, 銭湯 (スパ, せんとう) > massage, 岩盤浴
swim, swimming, pool, aquatic, 水泳, プール, スイミング (すいえい, swimmers, swim class, プール教室, ぷーるきょうしつ) > goggles, 進級テスト, aquatics, lifeguard, freestyle, 進級
soccer, football, サッカー, フットサル (footy, footie) > fc, kickoff, kick off, cleats, shin guards, ayso, 少年団, premier league, fixtures, jリーグ
baseball, softball, little league, 野球, ソフトボール (tee ball, やきゅう) > innings, ballpark, 球場, mlb, first pitch, bleachers, 内野, 外野, ドーム
basketball, netball, バスケ, バスケットボール (hoops) > ミニバス, nba, tipoff
volleyball, バレーボール (バレー)
tennis, テニス > racket, racquet, ラケット
badminton, バドミントン (バトミントン)
table tennis, ping pong, 卓球 (たっきゅう)
golf, ゴルフ > tee time, clubhouse, カントリークラブ, コンペ, green fee, 打ちっぱなし
rugby, ラグビー (footy) > afl, nrl, auskick
cricket, クリケット > wicket
skating, ice rink, hockey, スケート, ホッケー > rink
gymnastics, 体操 (たいそう) > tumbling
dance, ballet, ダンス, バレエ > recital, leotard, jazz, hip hop, pointe
summer league, season registration, player registration, 入団 (sports signup, にゅうだん) > roster
race number, bib, ゼッケン, アスリートビブス, ナンバーカード
doors open, 開場, 開演 (show starts, curtain, かいえん)
rain date, 予備日, 雨天順延, 雨天中止 (if it rains, 雨の場合, 雨なら, 雨だったら, よびび, うてんじゅんえん, うてんちゅうし) > inclement weather
martial arts, karate, judo, taekwondo, jiu jitsu, 空手, 柔道, 剣道, 武道 (からて, じゅうどう, けんどう, ぶどう) > dojo, grading, belt, 道場, 昇級
marathon, fun run, 5k, 10k, マラソン, ランニング (running, jogging, race, run) > bib, runners, ゼッケン, エントリー, parkrun, race pack, packet pickup, 完走
hike, hiking, trek, bushwalk, ハイキング, 登山, トレッキング (山登り, とざん, ramble, walking group) > trail, 山小屋, trailhead, 登山口
climbing, bouldering, ボルダリング, クライミング
fishing, angling, 釣り (つり) > 釣船
surfing, diving, scuba, snorkel, サーフィン, ダイビング
kayak, canoe, paddle, カヤック, カヌー
bowling, ボウリング (ボーリング)
fixture, 試合 (しあい, match, game) > kickoff, league, 対戦, 観戦, opponent, away game, home game
tournament, competition, championship, contest, 大会, コンクール, トーナメント (comp, たいかい) > 予選, 決勝
practice, rehearsal, 練習, 稽古, リハーサル (れんしゅう, けいこ, リハ, training)
tryout, try out, audition, オーディション, セレクション (trials)
coach, コーチ, 監督 (かんとく)
squad, チーム (team) > league, 少年団
jersey, team kit, ユニフォーム, ユニホーム (kit)
stadium, arena, スタジアム, アリーナ, 競技場, 体育館 (きょうぎじょう, たいいくかん) > グラウンド
music lesson, music school, 音楽教室 (おんがくきょうしつ) > piano, violin, guitar, ピアノ
piano, ピアノ > tuning, recital, 調律, 発表会, abrsm, keyboard, ヤマハ
tuning, tuner, 調律 (ちょうりつ)
violin, バイオリン, ヴァイオリン
guitar, ギター > ukulele
instrument, 楽器 (がっき)
choir, chorus, singing, 合唱, コーラス (がっしょう, choral) > rehearsal, soprano, alto, 合唱団
orchestra, symphony, オーケストラ, 吹奏楽, 楽団 (バンド, band, すいそうがく, がくだん)
karaoke, カラオケ
art class, drawing, 絵画, 美術, お絵かき (art, 絵, かいが, びじゅつ, おえかき) > watercolour, watercolor, アトリエ
pottery, ceramics, 陶芸 (とうげい) > kiln, clay, glaze
knitting, sewing, crochet, craft, 手芸, 編み物, 裁縫 (しゅげい, あみもの, さいほう) > yarn, fabric, 毛糸, ミシン
book club, reading group, book group, 読書会 (どくしょかい, bookclub) > discussion
chess, board game, 将棋, 囲碁, チェス, ボードゲーム (しょうぎ)
quiz night, trivia, pub quiz, クイズ
scouts, cubs, brownies, ボーイスカウト, ガールスカウト, 子ども会 (子供会, こどもかい, beavers, girl guides) > troop, pack meeting, akela
生け花, 華道, 茶道, ikebana, tea ceremony (いけばな, さどう)
相撲, 大相撲, sumo (すもう)
いちご狩り, ぶどう狩り, 果物狩り, 潮干狩り, apple picking, fruit picking (いちごがり, ぶどうがり, しおひがり) > orchard, 農園
紅葉, もみじ狩り, autumn leaves, fall foliage (こうよう, もみじ)
escape room, trampoline park, soft play, laser tag > waiver
lotto, lottery, 宝くじ (たからくじ) > jackpot, 当せん
`;

/** Prefectures, cities and resorts, with their readings, short names and airports. */
export const PLACES = `
北海道, hokkaido (ほっかいどう) > 札幌, 新千歳, 函館, 旭川, 小樽, 富良野
青森, aomori (あおもり)
岩手, iwate (いわて) > 盛岡
宮城, miyagi (みやぎ) > 仙台
秋田, akita (あきた)
山形, yamagata (やまがた)
福島, fukushima (ふくしま) > 会津
茨城, ibaraki (いばらき) > 水戸
栃木, tochigi (とちぎ) > 宇都宮, 那須
群馬, gunma (ぐんま) > 草津, 高崎
埼玉, saitama (さいたま)
千葉, chiba (ちば)
東京, tokyo (とうきょう, 東京都) > haneda, narita, 羽田
神奈川, kanagawa (かながわ) > 横浜
新潟, niigata (にいがた)
富山, toyama (とやま)
石川, ishikawa (いしかわ) > 金沢
福井, fukui (ふくい)
山梨, yamanashi (やまなし) > 甲府, 河口湖
長野, nagano (ながの, 信州) > 軽井沢, 松本, 白馬
岐阜, gifu (ぎふ) > 高山, 下呂
静岡, shizuoka (しずおか) > 浜松, 熱海, 伊豆
愛知, aichi (あいち) > 名古屋
三重 (みえけん) > 伊勢, 鳥羽
滋賀, shiga (しがけん) > 琵琶湖
京都, kyoto (きょうと)
大阪, osaka (おおさか) > 伊丹, 関西空港, 梅田, 難波
兵庫, hyogo (ひょうご) > 神戸
奈良, nara (ならけん)
和歌山, wakayama (わかやま) > 白浜
鳥取, tottori (とっとり)
島根, shimane (しまね) > 出雲, 松江
岡山, okayama (おかやま) > 倉敷
広島, hiroshima (ひろしま) > 宮島
山口, yamaguchi (やまぐち)
徳島, tokushima (とくしま)
香川, kagawa (かがわ) > 高松
愛媛, ehime (えひめ) > 松山, 道後
高知, kochi (こうち)
福岡, fukuoka (ふくおか) > hakata, 博多
佐賀 (さがけん) > 嬉野, 唐津
長崎, nagasaki (ながさき) > 佐世保, ハウステンボス
熊本, kumamoto (くまもと) > 阿蘇, 黒川温泉
大分, oita (おおいた) > 別府, 由布院, 湯布院
宮崎, miyazaki (みやざき)
鹿児島, kagoshima (かごしま) > 指宿, 屋久島, 霧島
沖縄, okinawa (おきなわ) > naha, 那覇, 石垣, 宮古島, 恩納, 名護
九州, kyushu (きゅうしゅう)
四国, shikoku (しこく)
東北, tohoku (とうほく)
関西, kansai (かんさい)
札幌, sapporo (さっぽろ) > 新千歳
函館, hakodate (はこだて)
小樽, otaru (おたる)
旭川, asahikawa (あさひかわ)
富良野, furano (ふらの)
ニセコ, niseko
盛岡, morioka (もりおか)
仙台, sendai (せんだい)
日光, nikko (にっこう) > 鬼怒川
那須, nasu (なすこうげん)
草津, kusatsu (くさつ)
横浜, yokohama (よこはま)
川崎, kawasaki (かわさき)
鎌倉, kamakura (かまくら)
箱根, hakone (はこね) > 強羅, 仙石原, 芦ノ湖
熱海, atami (あたみ)
伊豆, izu (いず) > 伊東, 修善寺, 下田
軽井沢, karuizawa (かるいざわ)
白馬, hakuba (はくば)
富士山, mount fuji, mt fuji (ふじさん) > 河口湖
河口湖, kawaguchiko (かわぐちこ)
金沢, kanazawa (かなざわ)
名古屋, nagoya (なごや) > セントレア
伊勢, ise (いせ)
神戸, kobe (こうべ) > 三宮, 有馬
有馬, arima (ありま)
城崎, kinosaki (きのさき)
淡路, awaji (あわじ, あわじしま)
出雲, izumo (いずも)
松山, matsuyama (まつやま) > 道後
博多, hakata (はかた) > 福岡
北九州, kitakyushu (きたきゅうしゅう) > 小倉
別府, beppu (べっぷ)
由布院, 湯布院, yufuin (ゆふいん)
阿蘇, aso (あそ)
屋久島, yakushima (やくしま)
那覇, naha (なは) > 沖縄
石垣, ishigaki (いしがき, いしがきじま)
宮古島, miyakojima (みやこじま)
新宿, shinjuku (しんじゅく)
渋谷, shibuya (しぶや)
池袋, ikebukuro (いけぶくろ)
品川, shinagawa (しながわ)
銀座, ginza (ぎんざ)
浅草, asakusa (あさくさ)
上野, ueno (うえの)
梅田, umeda (うめだ)
難波, なんば, namba
天神, tenjin (てんじん)
羽田, haneda, hnd (はねだ)
成田, narita, nrt (なりた)
関西空港, 関西国際空港, 関空, kix (かんくう)
伊丹, itami, itm (いたみくうこう)
新千歳, chitose (しんちとせ)
ディズニー, disney, disneyland (tdl, tdr) > 舞浜
usj, ユニバーサル, universal studios (ユニバ)
ハワイ, hawaii > honolulu, maui, oahu, waikiki, kauai, hnl, ホノルル, ワイキキ
グアム, guam
韓国, korea (かんこく) > seoul, incheon, ソウル, 仁川, 釜山
台湾, taiwan (たいわん) > taipei, 台北, 桃園
香港, hong kong (ほんこん) > hkg
中国, china (ちゅうごく) > beijing, shanghai, 北京, 上海
thailand, バンコク, bangkok (タイ) > phuket, bkk, プーケット
ベトナム, vietnam > hanoi, da nang, ハノイ, ダナン, ホーチミン
シンガポール, singapore > changi
bali, バリ島 > denpasar, ubud
japan (日本, にほん) > tokyo, osaka, kyoto, haneda, narita
india, インド > delhi, mumbai, bengaluru
fiji, フィジー > nadi
new zealand, nz, ニュージーランド > auckland, queenstown, christchurch, wellington
australia, オーストラリア (oz) > sydney, melbourne, brisbane, シドニー, ケアンズ
sydney, syd, シドニー
melbourne, メルボルン (melb) > tullamarine
brisbane, bne, ブリスベン (brissie)
gold coast, ゴールドコースト > coolangatta, surfers paradise
tasmania, タスマニア (tassie) > hobart, launceston
queensland, qld > brisbane, cairns, gold coast, noosa
london, ロンドン > heathrow, gatwick, stansted, lhr, euston, paddington, kings cross
heathrow, lhr, ヒースロー
gatwick, lgw
scotland, スコットランド > edinburgh, glasgow, inverness, highlands
wales, ウェールズ > cardiff, snowdonia, pembrokeshire
cornwall, cornish > st ives, newquay, padstow, penzance
lake district, cumbria (the lakes) > windermere, keswick, ambleside
ireland, アイルランド > dublin, cork, galway
イギリス, 英国, britain > ロンドン
france, フランス > paris, lyon, cdg, パリ
paris (パリ) > cdg, eurostar
spain, スペイン > madrid, barcelona, malaga, alicante, mallorca, tenerife, seville, バルセロナ
majorca, mallorca > palma, pmi
canaries, canary islands > tenerife, lanzarote, gran canaria, fuerteventura
portugal, ポルトガル > lisbon, porto, faro, algarve
lisbon, lisboa, リスボン
italy, イタリア > rome, milan, venice, florence, naples, tuscany, ローマ, ミラノ
rome, roma, ローマ > fiumicino, fco
greece, ギリシャ > athens, crete, corfu, rhodes, santorini
germany, ドイツ > berlin, munich, frankfurt
netherlands, holland, オランダ > amsterdam, schiphol
switzerland, スイス > zurich, geneva
iceland, アイスランド > reykjavik, keflavik
アメリカ, 米国, usa > ニューヨーク, ロサンゼルス
new york, nyc, ニューヨーク > jfk, laguardia, lga, newark, manhattan, brooklyn
los angeles, lax, ロサンゼルス (la, ロス)
san francisco, sfo, サンフランシスコ (sf, san fran, bay area)
las vegas, vegas, ラスベガス
washington dc, dca (dc, dulles)
chicago, シカゴ > midway, mdw
boston, ボストン > logan
seattle, シアトル > seatac
philadelphia, philly, phl
new orleans, nola, msy
atlanta, atl
dallas, dfw
phoenix, phx
minneapolis, msp
florida, フロリダ > orlando, miami, tampa, fort lauderdale, mco
orlando, mco > disney world
california, カリフォルニア > los angeles, san francisco, san diego
colorado, コロラド > denver, breckenridge, vail
canada, カナダ > toronto, vancouver, montreal, バンクーバー
mexico, メキシコ > cancun, cabo, puerto vallarta, tulum
`;

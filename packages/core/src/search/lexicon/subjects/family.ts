/** Relatives and celebrations. */
export const FAMILY = `
mom, mum, mother, お母さん, 母親, 母, mama, mommy, mummy, mam, かあさん, おかあさん, おかん (はは, 母さん, ma, momma, mumsy, 母ちゃん, かあちゃん, おふくろ, お袋, ははおや, ママ) > 実家
dad, father, お父さん, パパ, 父親, 父, daddy, papa, とうさん, おとうさん, おとん, 親父 (ちち, 父さん, pa, pop, pops, old man, 父ちゃん, とうちゃん, ちちおや) > 実家
parents, 両親, 実家 (folks, 親, じっか, りょうしん) > mom, mum, dad, お母さん, お父さん, mother, father, 母, 父
grandma, grandmother, granny, gran, nana, 祖母, おばあちゃん, ばあば, nan, nanna, ばあちゃん, お祖母 (grammy, nanny, nonna, oma, abuela, おばあさん, 婆ちゃん, そぼ, おそぼ)
grandpa, grandfather, grandad, granddad, 祖父, おじいちゃん, じいじ, gramps, grandpop, じいちゃん, お祖父 (pop, poppy, nonno, opa, abuelo, おじいさん, 爺ちゃん, そふ, おそふ)
grandchild, grandchildren, grandkids, grandson, granddaughter, お孫, 孫 (まご, おまご)
child, kid, 子供, 子ども, こども, お子様, お子さま, お子さん, children (kiddo, little one, うちの子, おこさま, おこさん) > キッズ, 児童, son, daughter, 息子, 娘, 園児
son, 息子, 長男, 次男 (むすこ, boy, lad, ちょうなん, じなん) > child, お子様, お子さま
daughter, 長女, 次女, 娘さん, 娘 (むすめ, girl, ちょうじょ, じじょ, むすめさん) > child, お子様, お子さま
husband, wife, spouse, 配偶者, 旦那, 奥さん, hubby, 妻 (partner, 夫, 嫁, だんな, wifey, missus, other half, 家内, 奥様, 旦那さん, かみさん, はいぐうしゃ, しゅじん, おくさん, つま, よめ, おくさま, 主人)
brother, お兄ちゃん, 兄さん, 兄弟, 兄, 弟, bro, 兄ちゃん, 兄貴 (おとうと, お兄さん, にいちゃん, おにいちゃん, にいさん, きょうだい, あに, あにき) > sibling
sister, お姉ちゃん, 姉さん, 姉妹, 姉, 妹, sis, 姉ちゃん, 姉貴 (いもうと, お姉さん, ねえちゃん, おねえちゃん, ねえさん, あね, あねき) > sibling
aunt, auntie, aunty, 叔母, 伯母, おばさん, おばちゃん (叔母さん, 伯母さん)
uncle, 叔父, 伯父, おじさん, おじちゃん (叔父さん, 伯父さん)
cousin, 従兄弟, 従姉妹, 従兄, 従妹 (いとこ)
niece, nephew, 姪っ子, 甥っ子 (姪, 甥, めいっこ, おいっこ)
義母, 義父, 義実家, お義母さん, お義父さん, お義姉, お義兄 (in laws, mother in law, father in law, 姑, 舅, mil, fil, 義理の母, 義理の父, 義両親, ぎぼ, ぎじっか, ぎりょうしん)
family, 家族, 親戚, 親族 (かぞく, しんせき, relatives, しんぞく)
friend, 友達, 友人, 友だち (mate, buddy, ともだち, ママ友, 親友, ゆうじん, ままとも, しんゆう)
baby, newborn, infant, 赤ちゃん, ベビー, 乳児 (bub, あかちゃん, にゅうじ) > 出産
birth, 出産 (born, しゅっさん, 生まれ) > baby, 予定日
baby shower, 出産祝い (しゅっさんいわい) > registry, 内祝い
birthday, bday, 誕生日, バースデー, 誕生会 (たんじょうび, 誕プレ, b day, 誕生日会, お誕生日, たんじょうかい, たんじょうびかい, おたんじょうび) > party, cake
party, celebration, パーティー, パーティ, お祝い (bash, おいわい) > rsvp, invitation, 誕生会
playdate, play date, sleepover, お泊まり, お泊り (遊ぶ約束, おとまり, あそぶやくそく)
anniversary, 記念日, 周年 (きねんび, しゅうねん)
wedding, marriage, 結婚式, 披露宴, 挙式, 結婚, ウェディング (getting married, けっこんしき, nuptials, big day, 式場, ひろうえん, きょしき, けっこん, しきじょう) > bride, groom, ceremony, reception, rsvp, 新郎, 新婦, 二次会, save the date, 招待状
engagement, 婚約 (engaged, こんやく) > 顔合わせ, 結納
hen party, stag party, bachelorette, bachelor party, bridal shower (hen do, stag do, bucks night, hens night)
gift registry, wedding list, wish list, wishlist, ほしい物リスト (registry, ほしいものりすと)
gift, プレゼント, 贈り物, ギフト (present, pressie, おくりもの, prezzie, pressies) > gift wrap, ラッピング, のし紙
お中元, お歳暮, 御中元, 御歳暮 (おちゅうげん, おせいぼ) > ギフト
内祝い, お返し, 内祝 (うちいわい, おかえし) > カタログギフト
ご祝儀, お祝い金 (祝儀, ごしゅうぎ, おいわいきん, しゅうぎ)
flowers, bouquet, florist, 花束, お花, フラワー (花, はな, 花屋, お花代, 花代, はなたば, おはな, はなや, おはなだい, はなだい) > roses, アレンジメント, lilies, tulips, interflora, カーネーション, 胡蝶蘭, 供花
greeting card, christmas card, 年賀状, 年賀, 喪中 (ねんがじょう, ねんが, もちゅう) > はがき
funeral, memorial service, 葬儀, 葬式, 告別式, 通夜 (wake, そうしき, そうぎ, こくべつしき, つや) > passed away, cremation, celebration of life, 訃報, 斎場, 香典
passed away, death, obituary, bereavement, 訃報, 逝去, 永眠 (died, 亡くな, ふほう, せいきょ, えいみん) > condolences, funeral, お悔やみ
memorial, 法事, 法要, 回忌, 一周忌, 四十九日, 三回忌, 七回忌, 十三回忌, 初盆, 新盆 (ほうじ, お坊さん, ほうよう, いっしゅうき, しじゅうくにち, さんかいき, しちかいき, じゅうさんかいき, はつぼん, にいぼん) > お寺, お布施, 納骨, 住職, 読経
香典, 御霊前, 御仏前, お布施, 供花 (お香典, こうでん, ごれいぜん, ごぶつぜん, おふせ, おこうでん)
grave, cemetery, お墓, 墓参り, 霊園, 墓地 (墓, おはか, はかまいり, れいえん, はか) > headstone, お彼岸
church, parish, chapel, 教会 > worship, congregation, 礼拝
temple, shrine, お寺, 神社, 寺院 (寺, じんじゃ, おてら) > 参拝, 祈祷
christening, baptism, naming day, お宮参り, 洗礼 (おみやまいり) > godparent
七五三 (しちごさん) > 祈祷, 着付け, 撮影
成人式, 二十歳のつどい, coming of age (せいじんしき, はたちのつどい) > 振袖, 前撮り
還暦, 古希, 喜寿, 米寿 (かんれき, きじゅ, べいじゅ) > 長寿
christmas, xmas, クリスマス (chrissie, chrimbo) > santa, festive, サンタ
secret santa, kris kringle, gift exchange, white elephant, プレゼント交換 (ぷれぜんとこうかん)
お年玉, new year money (おとしだま)
ひな祭り, 初節句, こどもの日, 雛人形, 五月人形 (ひなまつり, こいのぼり, はつぜっく, ひなにんぎょう, ごがつにんぎょう)
敬老の日, 敬老会 (けいろうかい)
new year, 正月, 新年, 年末年始, 元旦 (nye, しょうがつ, 大晦日, しんねん, ねんまつねんし, がんたん, おおみそか) > おせち, 初詣
thanksgiving, 感謝祭 (かんしゃさい) > turkey
easter, イースター > egg hunt, good friday
halloween, ハロウィン, ハロウィーン > trick or treat, costume, 仮装
mothers day, mothering sunday, 母の日 > カーネーション
fathers day, 父の日
valentine, バレンタイン > ホワイトデー
お盆, obon (おぼん, 盆休み) > 帰省, 夏季休業
ゴールデンウィーク, 大型連休, golden week (gw, おおがたれんきゅう)
reunion, 同窓会, クラス会, 同期会 (どうそうかい, くらすかい, どうきかい) > alumni
housewarming, 新築祝い, 引越し祝い (しんちくいわい, ひっこしいわい)
get together, gathering, meetup, meet up, 集まり (hang out, あつまり) > 食事会
costume, fancy dress, dress up, 衣装, 仮装 (いしょう)
dress code, attire, 服装, ドレスコード (what to wear, ふくそう) > black tie
photographer, photo shoot, photoshoot, photo session, portrait, 撮影, 写真館, フォトスタジオ (さつえい, しゃしんかん) > gallery, 前撮り
`;

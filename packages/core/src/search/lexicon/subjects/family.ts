/** Relatives and celebrations. */
export const FAMILY = `
mom, mum, mother, お母さん, ママ, 母親 (mommy, mummy, mam, mama, 母, はは, おかあさん, 母さん, おかん)
dad, father, お父さん, パパ, 父親 (daddy, papa, 父, ちち, おとうさん, 父さん, 親父)
parents, 両親, 実家 (folks, 親, じっか, りょうしん) > mom, mum, dad, お母さん, お父さん
grandma, grandmother, granny, gran, nana, 祖母, おばあちゃん, ばあば (nan, nanna, ばあちゃん)
grandpa, grandfather, grandad, granddad, 祖父, おじいちゃん, じいじ (gramps, じいちゃん)
grandchild, grandchildren, grandkids, grandson, granddaughter, お孫 (孫, まご)
child, kid, 子供, 子ども, こども, お子様, お子さま, お子さん > キッズ, 児童
son, 息子, 長男, 次男 (むすこ)
daughter, 長女, 次女, 娘さん (娘, むすめ)
husband, wife, spouse, 配偶者, 主人, 旦那, 奥さん (partner, hubby, 夫, 妻, 嫁, だんな)
brother, お兄ちゃん, 兄さん, 兄弟 (bro, 兄, 弟, おとうと) > sibling
sister, お姉ちゃん, 姉さん, 姉妹 (sis, 姉, 妹, いもうと) > sibling
aunt, auntie, aunty, 叔母, 伯母, おばさん
uncle, 叔父, 伯父, おじさん
cousin, いとこ, 従兄弟
niece, nephew, 姪っ子, 甥っ子 (姪, 甥)
義母, 義父, 義実家, お義母さん, お義父さん (in laws, mother in law, father in law)
family, 家族, 親戚, 親族 (かぞく, しんせき, relatives)
friend, 友達, 友人, 友だち (mate, buddy, ともだち)
baby, newborn, infant, 赤ちゃん, ベビー, 乳児 (bub, あかちゃん) > 出産
birth, 出産 (born, しゅっさん, 生まれ) > baby, 予定日
baby shower, 出産祝い > registry, 内祝い
birthday, bday, 誕生日, バースデー, 誕生会 (たんじょうび, 誕プレ) > party, cake
party, celebration, パーティー, パーティ, お祝い (bash, おいわい) > rsvp, invitation
playdate, play date, sleepover, お泊まり, お泊り (遊ぶ約束)
anniversary, 記念日, 周年 (きねんび)
wedding, marriage, 結婚式, 披露宴, 挙式, 結婚, ウェディング (getting married, けっこんしき) > bride, groom, ceremony, reception, rsvp, 新郎, 新婦, 二次会
engagement, 婚約 (engaged) > 顔合わせ, 結納
hen party, stag party, bachelorette, bachelor party, bridal shower (hen do, stag do, bucks night, hens night)
gift registry, wedding list, wish list, wishlist, ほしい物リスト (registry)
gift, プレゼント, 贈り物, ギフト (present, pressie, おくりもの) > gift wrap, ラッピング, のし紙
お中元, お歳暮, 御中元, 御歳暮 (おちゅうげん, おせいぼ) > ギフト
内祝い, お返し, 内祝 (うちいわい) > カタログギフト
ご祝儀, お祝い金 (祝儀, ごしゅうぎ)
flowers, bouquet, florist, 花束, お花, フラワー (花, はな, 花屋) > roses, アレンジメント
greeting card, christmas card, 年賀状, 年賀, 喪中 (ねんがじょう) > はがき
funeral, memorial service, 葬儀, 葬式, 告別式, 通夜 (wake, そうしき) > passed away, cremation, celebration of life, 訃報, 斎場, 香典
passed away, death, obituary, bereavement, 訃報, 逝去, 永眠 (died, 亡くな, ふほう) > condolences, funeral, お悔やみ
memorial, 法事, 法要, 回忌, 一周忌, 四十九日 (ほうじ) > お寺, お布施, 納骨
grave, cemetery, お墓, 墓参り, 霊園, 墓地 (墓, おはか) > headstone, お彼岸
church, parish, chapel, 教会 > worship, congregation, 礼拝
temple, shrine, お寺, 神社, 寺院 (寺, じんじゃ, おてら) > 参拝, 祈祷
christening, baptism, naming day, お宮参り, 洗礼 > godparent
七五三 (しちごさん) > 祈祷, 着付け, 撮影
成人式, 二十歳のつどい, coming of age (せいじんしき) > 振袖, 前撮り
還暦, 古希, 喜寿, 米寿 (かんれき) > 長寿
christmas, xmas, クリスマス (chrissie) > santa, festive, サンタ
new year, 正月, 新年, 年末年始, 元旦 (nye, しょうがつ, 大晦日) > おせち, 初詣
thanksgiving, 感謝祭 > turkey
easter, イースター > egg hunt, good friday
halloween, ハロウィン, ハロウィーン > trick or treat, costume, 仮装
mothers day, mothering sunday, 母の日 > カーネーション
fathers day, 父の日
valentine, バレンタイン > ホワイトデー
お盆, obon (おぼん, 盆休み) > 帰省, 夏季休業
ゴールデンウィーク, 大型連休, golden week (gw)
reunion, 同窓会, クラス会, 同期会 (どうそうかい) > alumni
housewarming, 新築祝い, 引越し祝い
get together, gathering, meetup, meet up, 集まり (hang out, あつまり) > 食事会
costume, fancy dress, dress up, 衣装, 仮装 (いしょう)
dress code, attire, 服装, ドレスコード (what to wear, ふくそう) > black tie
photographer, photo shoot, photoshoot, photo session, portrait, 撮影, 写真館, フォトスタジオ (さつえい) > gallery, 前撮り
`;
